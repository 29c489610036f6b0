import type { Plant, Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, QueryView, Skeleton, Sprite } from '../../components';
import { iconImages } from '../../constants/art';
import { TASK_TYPE_IMAGES } from '../../constants/task-images';
import { usePlantHistory } from '../../hooks/queries/plants';
import { useFormatters } from '../../hooks/useFormatters';
import { getCalendarDate } from '../../utils/dates';
import { styles } from './styles/PlantHistoryCard.styles';

const ENTRY_IMAGES = {
  ...TASK_TYPE_IMAGES,
  skipped: iconImages.cloud,
  added: iconImages.flower,
};

export function PlantHistoryCard({ plant }: { plant: Plant }) {
  const { t } = useTranslation('plants');
  const historyQuery = usePlantHistory(plant.id);

  function renderTask(task: Task) {
    const kind = task.state === 'skipped' ? 'skipped' : task.type;
    const date = task.completedOn ?? task.dueOn;
    return <HistoryEntry key={task.id} kind={kind} title={task.title} date={date} />;
  }

  return (
    <Card title={t('history.title')}>
      <QueryView query={historyQuery} skeleton={<Skeleton rowCount={2} rowHeight={40} />}>
        {({ pages }) => (
          <>
            {pages.flatMap((page) => page.items).map(renderTask)}
            {historyQuery.hasNextPage ? (
              <Button
                variant="plain"
                label={t('history.more')}
                isLoading={historyQuery.isFetchingNextPage}
                onPress={historyQuery.fetchNextPage}
              />
            ) : (
              <HistoryEntry kind="added" date={getCalendarDate(new Date(plant.createdAt))} />
            )}
          </>
        )}
      </QueryView>
    </Card>
  );
}

interface HistoryEntryProps {
  kind: keyof typeof ENTRY_IMAGES;
  title?: string | null;
  date: string;
}

function HistoryEntry({ kind, title, date }: HistoryEntryProps) {
  const { t } = useTranslation('plants');
  const { formatDate } = useFormatters();

  return (
    <View accessible style={styles.entry}>
      <Sprite source={ENTRY_IMAGES[kind]} size={32} />
      <View style={styles.texts}>
        <AppText variant="captionStrong">{title ?? t(`history.entries.${kind}`)}</AppText>
        <AppText variant="caption" color="secondary">
          {formatDate(date)}
        </AppText>
      </View>
    </View>
  );
}
