import { STREAK_CALENDAR_MONTHS, type Progress } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MonthCalendar, Sprite } from '../../components';
import { iconImages } from '../../constants/art';
import { MAX_CHROME_FONT_SCALE } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getMonthStart } from '../../utils/calendar-month';
import { parseCalendarDate } from '../../utils/dates';
import { styles } from './styles/StreakCalendar.styles';

export function StreakCalendar({ today, activeDates }: Pick<Progress, 'today' | 'activeDates'>) {
  const { t } = useTranslation('progress');
  const { formatDayAndMonth } = useFormatters();
  const [month, setMonth] = useState(today);

  function renderDay(date: string) {
    const isActive = activeDates.includes(date);
    const dateText = formatDayAndMonth(date);
    return (
      <View
        accessible
        role="img"
        aria-label={isActive ? t('streak.activeDay', { date: dateText }) : dateText}
        style={[styles.day, isActive && styles.activeDay, date === today && styles.today]}
      >
        <AppText
          variant="label"
          color={date > today ? 'placeholder' : 'text'}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {parseCalendarDate(date).getDate()}
        </AppText>
        {isActive && <Sprite source={iconImages.flame} size={16} />}
      </View>
    );
  }

  return (
    <MonthCalendar
      month={month}
      minDate={getMonthStart(today, 1 - STREAK_CALENDAR_MONTHS)}
      maxDate={today}
      onMonthChange={setMonth}
      renderDay={renderDay}
    >
      <AppText variant="caption" color="secondary" isCentered>
        {t(activeDates.includes(today) ? 'streak.doneToday' : 'streak.hint')}
      </AppText>
    </MonthCalendar>
  );
}
