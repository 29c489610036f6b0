// Arithmetic on `YYYY-MM-DD` calendar dates. They have no time zone, so UTC is exact for them.
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Several times faster than `toISOString`, which would dominate a replan. */
export function formatUtcDate(timeMs: number): string {
  const date = new Date(timeMs);
  const year = String(date.getUTCFullYear()).padStart(4, '0');
  const month = String(date.getUTCMonth() + 1).padStart(2, '0');
  return `${year}-${month}-${String(date.getUTCDate()).padStart(2, '0')}`;
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export function getLaterDate(first: string, second: string): string {
  return first > second ? first : second;
}

export function getEarlierDate(first: string, second: string): string {
  return first < second ? first : second;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}
