import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarDay } from '@plotling/contract';
import { AppText, MonthCalendar, Sprite } from '../../components';
import { taskImages } from '../../constants/art';
import { getMonthStart } from '../../utils/calendar-month';
import { DayCell, MARKERS, PICTURED_TYPES } from './DayCell';
import { styles } from './styles/MonthGrid.styles';
import { useForecastSummaries } from './useForecastSummaries';

export interface DateSelectionProps {
  today: string;
  selectedDate: string;
  onSelect(date: string): void;
}

interface MonthGridProps extends DateSelectionProps {
  getDay(date: string): CalendarDay;
  onDayPress(date: string): void;
}

export function MonthGrid({ today, selectedDate, onSelect, getDay, onDayPress }: MonthGridProps) {
  const { t } = useTranslation('agenda');
  const { summarizeForecast } = useForecastSummaries();

  function showMonth(monthStart: string) {
    onSelect(monthStart === getMonthStart(today) ? today : monthStart);
  }

  function renderCell(date: string) {
    return (
      <DayCell
        day={getDay(date)}
        forecast={summarizeForecast(date)}
        isToday={date === today}
        isSelected={date === selectedDate}
        onPress={() => onDayPress(date)}
      />
    );
  }

  return (
    <MonthCalendar month={selectedDate} onMonthChange={showMonth} renderDay={renderCell}>
      {MARKERS.map((marker) => (
        <View key={marker} style={styles.legendItem}>
          <View style={[styles.marker, styles[`${marker}Marker`]]} />
          <AppText variant="label" color="secondary">
            {t(`calendar.markers.${marker}`)}
          </AppText>
        </View>
      ))}
      {PICTURED_TYPES.map((type) => (
        <View key={type} style={styles.legendItem}>
          <Sprite source={taskImages[type]} size={16} />
          <AppText variant="label" color="secondary">
            {t(`calendar.markers.${type}`)}
          </AppText>
        </View>
      ))}
    </MonthCalendar>
  );
}
