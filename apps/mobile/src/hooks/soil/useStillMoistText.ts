import { countDaysBetween } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

// Many languages inflect a weekday after "until", so each weekday has its own sentence.
const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

/** Null unless `moistUntil` is after `today`. */
export function useStillMoistText(moistUntil: string | null, today: string): string | null {
  const { t } = useTranslation('soil');
  const { formatDayAndMonth } = useFormatters();
  if (!moistUntil || moistUntil <= today) return null;

  const weekday = WEEKDAYS[new Date(moistUntil).getUTCDay()];
  return weekday && countDaysBetween(today, moistUntil) < WEEKDAYS.length
    ? t(`stillMoist.${weekday}`)
    : t('stillMoist.date', { date: formatDayAndMonth(moistUntil) });
}
