import { useCallback, useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FlashListRef } from '@shopify/flash-list';
import { Button, EmptyState, QueryList } from '../../components';
import type { QueryState } from '../../components/QueryView';
import { spotImages } from '../../constants/art';
import { useTasks } from '../../hooks/queries/agenda';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { findLockedTaskIds } from '../../utils/task-state';
import type { AgendaRow } from '../../utils/agenda-rows';
import { DayHeading } from './DayHeading';
import { styles } from './styles/AgendaScreen.styles';
import { TaskRow } from '../../components/agenda/TaskRow';
import { ZoneHeading } from './ZoneHeading';

interface AgendaListProps {
  query: QueryState<unknown>;
  rows: AgendaRow[];
  today: string;
  header: ReactElement;
  footer?: ReactElement;
  ref?: Ref<FlashListRef<AgendaRow>>;
}

export function AgendaList({ query, rows, today, header, footer, ref }: AgendaListProps) {
  const { data: upcomingTasks } = useTasks();
  const lockedIds = useMemo(
    () => findLockedTaskIds(upcomingTasks ?? [], today),
    [today, upcomingTasks],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: AgendaRow }) => {
      if (row.type === 'task') {
        return (
          <View style={styles.row}>
            <TaskRow task={row.task} today={today} isLocked={lockedIds.has(row.task.id)} />
          </View>
        );
      }
      const tasks = row.tasks.filter((task) => !lockedIds.has(task.id));
      return row.type === 'day' ? (
        <DayHeading date={row.date} tasks={tasks} today={today} />
      ) : (
        <ZoneHeading zone={row.zone} date={row.date} tasks={tasks} today={today} />
      );
    },
    [lockedIds, today],
  );

  return (
    <QueryList
      ref={ref}
      query={query}
      items={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      emptyState={<EmptyAgenda />}
    />
  );
}

function EmptyAgenda() {
  const { t } = useTranslation(['agenda', 'plants']);
  const navigation = useAppNavigation();

  return (
    <EmptyState image={spotImages.calendar} title={t('empty.title')} message={t('empty.message')}>
      <Button
        icon="camera"
        label={t('plants:add.scan')}
        onPress={() => navigation.navigate('Scan')}
      />
    </EmptyState>
  );
}
