import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_CHROME_FONT_SCALE } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import { getMonthRange, getMonthStart, listMonthWeeks } from '../utils/calendar-month';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { styles } from './styles/MonthCalendar.styles';

/** All dates are `YYYY-MM-DD`. */
interface MonthCalendarProps {
  /** Any date of the month to show. */
  month: string;
  minDate?: string;
  maxDate?: string;
  onMonthChange(monthStart: string): void;
  renderDay(date: string): ReactNode;
  /** The legend. */
  children: ReactNode;
}

export function MonthCalendar({
  month,
  minDate,
  maxDate,
  onMonthChange,
  renderDay,
  children,
}: MonthCalendarProps) {
  const { t } = useTranslation();
  const { formatMonthAndYear, formatWeekdayInitial } = useFormatters();
  const { from, to } = getMonthRange(month);
  const weeks = listMonthWeeks(month);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('actions.previousMonth')}
          isDisabled={minDate !== undefined && minDate >= from}
          onPress={() => onMonthChange(getMonthStart(month, -1))}
        />
        <AppText role="heading" variant="heading" isCentered style={styles.column}>
          {formatMonthAndYear(month)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('actions.nextMonth')}
          isDisabled={maxDate !== undefined && maxDate <= to}
          onPress={() => onMonthChange(getMonthStart(month, 1))}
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
              {date >= from && date <= to && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
      <View style={styles.legend}>{children}</View>
    </Card>
  );
}
