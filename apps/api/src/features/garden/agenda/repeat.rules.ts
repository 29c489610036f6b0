import { addDays, countDaysBetween, type TaskRepeat } from '@plotling/contract';

/** Occurrences fall on `startsOn` and at each interval after it, up to `endsOn`. */
export type RepeatSchedule = TaskRepeat & { startsOn: string; endsOn?: string };

const MAX_UNIT_DAYS = { day: 1, month: 31, year: 366 };

/** The first occurrence after `date`, whatever `endsOn` is. */
export function findNextRepeatDate(schedule: RepeatSchedule, date: string): string {
  const maxIntervalDays = schedule.every * MAX_UNIT_DAYS[schedule.unit];
  let index = Math.max(0, Math.floor(countDaysBetween(schedule.startsOn, date) / maxIntervalDays));
  while (getRepeatDate(schedule, index) <= date) index += 1;
  return getRepeatDate(schedule, index);
}

/** The occurrences after `afterDate`, up to and including `lastDate`. */
export function listRepeatDates(
  schedule: RepeatSchedule,
  afterDate: string,
  lastDate: string,
): string[] {
  const dates: string[] = [];
  let date = findNextRepeatDate(schedule, afterDate);
  while (date <= lastDate && date <= (schedule.endsOn ?? lastDate)) {
    dates.push(date);
    date = findNextRepeatDate(schedule, date);
  }
  return dates;
}

/** Counts from `startsOn`, so that the 31st returns after a shorter month. */
function getRepeatDate({ startsOn, every, unit }: RepeatSchedule, index: number): string {
  if (unit === 'day') return addDays(startsOn, index * every);
  const start = new Date(startsOn);
  const month = start.getUTCMonth() + index * every * (unit === 'year' ? 12 : 1);
  const monthEnd = new Date(Date.UTC(start.getUTCFullYear(), month + 1, 0));
  const daysBeforeEnd = Math.max(0, monthEnd.getUTCDate() - start.getUTCDate());
  return addDays(monthEnd.toISOString().slice(0, 10), -daysBeforeEnd);
}
