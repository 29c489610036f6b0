import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, IconButton } from '../../components';
import { MAX_CHROME_FONT_SCALE } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getMonthStart, listMonthWeeks } from './calendar-month';
import { DayCell, MARKERS } from './DayCell';
import { styles } from './styles/MonthGrid.styles';
import type { CalendarDay } from './useCalendarMonth';
import { useForecastSummaries } from './useForecastSummaries';

export interface DateSelectionProps {
  today: string;
  selectedDate: string;
  onSelect(date: string): void;
}

export function MonthGrid({
  today,
  selectedDate,
  onSelect,
  getDay,
}: DateSelectionProps & { getDay(date: string): CalendarDay }) {
  const { t } = useTranslation('agenda');
  const { formatMonthAndYear, formatWeekdayInitial } = useFormatters();
  const { summarizeForecast } = useForecastSummaries();
  const weeks = listMonthWeeks(selectedDate);

  function shiftMonth(monthOffset: number) {
    const monthStart = getMonthStart(selectedDate, monthOffset);
    onSelect(monthStart === getMonthStart(today) ? today : monthStart);
  }

  function renderCell(date: string) {
    if (getMonthStart(date) !== getMonthStart(selectedDate)) return null;
    return (
      <DayCell
        day={getDay(date)}
        forecast={summarizeForecast(date)}
        isToday={date === today}
        isSelected={date === selectedDate}
        onPress={() => onSelect(date)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <AppText role="heading" variant="heading" isCentered style={styles.column}>
          {formatMonthAndYear(selectedDate)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="label"
            color="secondary"
            isCentered
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.column}
          >
            {formatWeekdayInitial(date)}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.column}>
              {renderCell(date)}
            </View>
          ))}
        </View>
      ))}
      <View style={styles.legend}>
        {MARKERS.map((marker) => (
          <View key={marker} style={styles.legendItem}>
            <View style={[styles.marker, styles[`${marker}Marker`]]} />
            <AppText variant="label" color="secondary">
              {t(`calendar.markers.${marker}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
