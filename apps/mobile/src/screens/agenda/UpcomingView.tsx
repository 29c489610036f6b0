import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useTasks } from '../../hooks/queries/agenda';
import { ReminderOffer } from '../../components/reminders/ReminderOffer';
import { buildAgendaRows } from '../../utils/agenda-rows';
import { AgendaList } from './AgendaList';
import { styles } from './styles/AgendaScreen.styles';
import { WeatherCredit } from '../../components/agenda/WeatherCredit';

const ListHeader = memo(function ListHeader() {
  return (
    <View style={styles.section}>
      <ReminderOffer />
      <WeatherCredit />
    </View>
  );
});

export function UpcomingView({ today }: { today: string }) {
  const tasksQuery = useTasks();
  const rows = useMemo(
    () => buildAgendaRows(tasksQuery.data ?? [], today),
    [tasksQuery.data, today],
  );

  return <AgendaList query={tasksQuery} rows={rows} today={today} header={<ListHeader />} />;
}
