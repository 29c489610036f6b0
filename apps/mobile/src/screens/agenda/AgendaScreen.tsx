import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Header, Page, QueryList } from '../../components';
import { spotImages } from '../../constants/art';
import { useTasks } from '../../hooks/queries/agenda';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGardenToday } from '../../hooks/useGardenToday';
import { buildAgendaRows } from './agenda-rows';
import { DayHeading } from './DayHeading';
import { styles } from './styles/AgendaScreen.styles';
import { TaskRow } from './TaskRow';
import { WeatherCredit } from './WeatherCredit';

export function AgendaScreen() {
  const { t } = useTranslation(['agenda', 'plants']);
  const navigation = useAppNavigation();
  const today = useGardenToday();
  const tasksQuery = useTasks();
  const rows = useMemo(
    () => buildAgendaRows(tasksQuery.data ?? [], today),
    [tasksQuery.data, today],
  );

  return (
    <Page header={<Header title={t('title')} />} isScrollable={false}>
      <QueryList
        query={tasksQuery}
        items={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.type === 'day' ? (
              <DayHeading date={row.date} today={today} />
            ) : (
              <TaskRow task={row.task} today={today} />
            )}
          </View>
        )}
        ListFooterComponent={WeatherCredit}
        ListFooterComponentStyle={styles.footer}
        emptyState={
          <EmptyState
            image={spotImages.calendar}
            title={t('empty.title')}
            message={t('empty.message')}
          >
            <Button
              icon="camera"
              label={t('plants:add.scan')}
              onPress={() => navigation.navigate('Scan')}
            />
          </EmptyState>
        }
      />
    </Page>
  );
}
