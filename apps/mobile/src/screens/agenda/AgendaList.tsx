import { useCallback, useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FlashListRef } from '@shopify/flash-list';
import { Button, EmptyState, QueryList } from '../../components';
import type { QueryState } from '../../components/QueryView';
import { spotImages } from '../../constants/art';
import { useOpenRounds } from '../../hooks/agenda/useOpenRounds';
import { useTasks } from '../../hooks/queries/agenda';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { findLockedTaskIds } from '../../utils/task-state';
import type { AgendaRow } from '../../utils/agenda-rows';
import { DayHeading } from './DayHeading';
import { styles } from './styles/AgendaScreen.styles';
import { RoundRow } from '../../components/agenda/RoundRow';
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
  const { entries, openKeys, toggleRound } = useOpenRounds(rows);

  const renderRow = useCallback(
    ({ item: row }: { item: AgendaRow }) => {
      if (row.type === 'task') {
        return (
          <View style={styles.row}>
            <TaskRow
              task={row.task}
              today={today}
              isLocked={lockedIds.has(row.task.id)}
              isInRound={row.isInRound}
            />
          </View>
        );
      }
      if (row.type === 'round') {
        return (
          <View style={styles.row}>
            <RoundRow
              round={row}
              today={today}
              isExpanded={openKeys.includes(row.key)}
              lockedIds={lockedIds}
              onPress={toggleRound}
            />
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
    [lockedIds, openKeys, today, toggleRound],
  );

  return (
    <QueryList
      ref={ref}
      query={query}
      items={entries}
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
