import type { Plant, Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useState } from 'react';
import { AppText, Button, Card, IconButton, QueryView, Skeleton, Sprite } from '../../components';
import { iconImages } from '../../constants/art';
import { TASK_TYPE_IMAGES } from '../../constants/task-appearances';
import { usePlantHistory } from '../../hooks/queries/plants';
import { useFormatters } from '../../hooks/useFormatters';
import { getCalendarDate } from '../../utils/dates';
import { WateringLogButtons } from '../../components/agenda/WateringLogButtons';
import { isLiving } from '../../utils/plant-mood';
import { styles } from './styles/PlantHistoryCard.styles';
import { WateringSheet } from './WateringSheet';

const ENTRY_IMAGES = {
  ...TASK_TYPE_IMAGES,
  skipped: iconImages.cloud,
  added: iconImages.flower,
};

export function PlantHistoryCard({ plant, today }: { plant: Plant; today: string }) {
  const { t } = useTranslation('plants');
  const historyQuery = usePlantHistory(plant.id);
  const [sheet, setSheet] = useState<{ watering: Task; isVisible: boolean } | null>(null);

  function renderTask(task: Task) {
    const kind = task.state === 'skipped' ? 'skipped' : task.type;
    const date = task.completedOn ?? task.dueOn;
    const onEdit =
      kind === 'water' ? () => setSheet({ watering: task, isVisible: true }) : undefined;
    return (
      <HistoryEntry key={task.id} kind={kind} title={task.title} date={date} onEdit={onEdit} />
    );
  }

  return (
    <Card title={t('history.title')}>
      {isLiving(plant.status) && <WateringLogButtons plant={plant} today={today} />}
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
      {sheet && (
        <WateringSheet
          {...sheet}
          today={today}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </Card>
  );
}

interface HistoryEntryProps {
  kind: keyof typeof ENTRY_IMAGES;
  title?: string | null;
  date: string;
  onEdit?(): void;
}

function HistoryEntry({ kind, title, date, onEdit }: HistoryEntryProps) {
  const { t } = useTranslation(['plants', 'agenda']);
  const { formatDate } = useFormatters();

  return (
    <View style={styles.entry}>
      <Sprite source={ENTRY_IMAGES[kind]} size={32} />
      <View accessible style={styles.texts}>
        <AppText variant="captionStrong">{title ?? t(`history.entries.${kind}`)}</AppText>
        <AppText variant="caption" color="secondary">
          {formatDate(date)}
        </AppText>
      </View>
      {onEdit && (
        <IconButton
          icon="pencil"
          color="secondary"
          label={`${t('agenda:log.changeDate')}: ${formatDate(date)}`}
          onPress={onEdit}
        />
      )}
    </View>
  );
}
