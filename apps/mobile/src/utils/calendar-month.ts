import { addDays, getWeekStart } from '@plotling/contract';

const DAYS_PER_WEEK = 7;

/** The first day of the month that is `monthOffset` months from the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const start = new Date(date);
  start.setUTCMonth(start.getUTCMonth() + monthOffset, 1);
  return start.toISOString().slice(0, 10);
}

export function getMonthRange(date: string) {
  return { from: getMonthStart(date), to: addDays(getMonthStart(date, 1), -1) };
}

/** The weeks, Monday to Sunday, that cover the month of `date`. */
export function listMonthWeeks(date: string): string[][] {
  const { from, to } = getMonthRange(date);

  const weeks: string[][] = [];
  for (let monday = getWeekStart(from); monday <= to; monday = addDays(monday, DAYS_PER_WEEK)) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index)));
  }
  return weeks;
}
