import { MS_PER_MINUTE } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { getCalendarDate } from '../utils/dates';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

/** The age of the ISO `timestamp` during its first day, and its date afterwards. */
export function useRelativeTime(timestamp: string): string {
  const { t } = useTranslation();
  const { formatDate, formatDayAndMonth } = useFormatters();
  const now = new Date(useNow());
  const instant = new Date(timestamp);

  const minutes = Math.floor((now.getTime() - instant.getTime()) / MS_PER_MINUTE);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('age.now');
  if (hours < 1) return t('age.minutes', { minutes });
  if (hours < 24) return t('age.hours', { hours });

  const date = getCalendarDate(instant);
  return instant.getFullYear() === now.getFullYear() ? formatDayAndMonth(date) : formatDate(date);
}
