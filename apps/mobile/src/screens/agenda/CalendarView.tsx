import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, FactRow, Notice, QueryView, Skeleton } from '../../components';
import { iconImages } from '../../constants/art';
import { usePlants } from '../../hooks/queries/plants';
import { buildDayRows } from '../../utils/agenda-rows';
import { AgendaList } from './AgendaList';
import { MonthGrid, type DateSelectionProps } from './MonthGrid';
import { styles } from './styles/AgendaScreen.styles';
import { useCalendarMonth, type CalendarDay } from './useCalendarMonth';
import { WeatherCredit } from '../../components/agenda/WeatherCredit';

export function CalendarView(selection: DateSelectionProps) {
  const { t } = useTranslation('agenda');
  const { today, selectedDate } = selection;
  const { monthQuery, getDay } = useCalendarMonth(selectedDate, today);
  const day = getDay(selectedDate);

  return (
    <AgendaList
      query={monthQuery}
      rows={buildDayRows(selectedDate, day.tasks)}
      today={today}
      header={
        <View style={styles.section}>
          <MonthGrid {...selection} getDay={getDay} />
          <WeatherCredit />
        </View>
      }
      footer={
        monthQuery.isPaused && !monthQuery.data ? (
          <Notice tone="neutral" icon="cloud-offline-outline" message={t('calendar.offline')} />
        ) : (
          <QueryView query={monthQuery} skeleton={<Skeleton rowCount={1} />}>
            {() => <DayFooter day={day} />}
          </QueryView>
        )
      }
    />
  );
}

function DayFooter({ day }: { day: CalendarDay }) {
  const { t } = useTranslation('agenda');
  const { data: plants = [] } = usePlants();
  const projectedIds = new Set(day.projectedPlantIds);

  if (projectedIds.size === 0) {
    return (
      day.tasks.length === 0 && (
        <Card>
          <AppText color="secondary">{t('calendar.emptyDay')}</AppText>
        </Card>
      )
    );
  }

  const names = plants
    .filter((plant) => projectedIds.has(plant.id))
    .map((plant) => plant.commonName);
  return (
    <Card>
      <FactRow
        image={iconImages.drop}
        tone="water"
        label={t('calendar.markers.projected')}
        value={[...new Set(names)].join(', ')}
        detail={t('calendar.projectionHint')}
      />
    </Card>
  );
}
