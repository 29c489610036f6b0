import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, QueryList } from '../../components';
import type { QueryState } from '../../components/QueryView';
import { spotImages } from '../../constants/art';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AgendaRow } from './agenda-rows';
import { DayHeading } from './DayHeading';
import { styles } from './styles/AgendaScreen.styles';
import { TaskRow } from './TaskRow';
import { ZoneHeading } from './ZoneHeading';

interface AgendaListProps {
  query: QueryState<unknown>;
  rows: AgendaRow[];
  today: string;
  header: ReactElement;
  footer?: ReactElement;
}

export function AgendaList({ query, rows, today, header, footer }: AgendaListProps) {
  const renderRow = useCallback(
    ({ item: row }: { item: AgendaRow }) => {
      if (row.type === 'day') return <DayHeading date={row.date} tasks={row.tasks} today={today} />;
      if (row.type === 'zone')
        return <ZoneHeading zone={row.zone} tasks={row.tasks} today={today} />;
      return (
        <View style={styles.row}>
          <TaskRow task={row.task} today={today} />
        </View>
      );
    },
    [today],
  );

  return (
    <QueryList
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
