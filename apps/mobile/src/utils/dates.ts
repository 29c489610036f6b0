import { addDays, countDaysBetween, MS_PER_MINUTE, type GardenDate } from '@plotling/contract';

/** A Date whose UTC fields read as the wall clock at `utcOffsetMinutes`. */
function shiftToOffset(timestampMs: number, utcOffsetMinutes: number): Date {
  return new Date(timestampMs + utcOffsetMinutes * MS_PER_MINUTE);
}

function getDateAtOffset(timestampMs: number, utcOffsetMinutes: number): string {
  return shiftToOffset(timestampMs, utcOffsetMinutes).toISOString().slice(0, 10);
}

export function getHourAtOffset(timestampMs: number, utcOffsetMinutes: number): number {
  return shiftToOffset(timestampMs, utcOffsetMinutes).getUTCHours();
}

/** The server's date, plus the garden's midnights that have passed since it was fetched. */
export function advanceGardenDate(
  { today, utcOffsetMinutes }: GardenDate,
  fetchedAtMs: number,
  nowMs: number,
): string {
  const elapsedDays = countDaysBetween(
    getDateAtOffset(fetchedAtMs, utcOffsetMinutes),
    getDateAtOffset(nowMs, utcOffsetMinutes),
  );
  return addDays(today, Math.max(0, elapsedDays));
}

/** Noon of a `YYYY-MM-DD` date in the device's time zone, as pickers and formatters expect. */
export function parseCalendarDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

/** The `YYYY-MM-DD` date of `instant` in the device's time zone. */
export function getCalendarDate(instant: Date): string {
  return getDateAtOffset(instant.getTime(), -instant.getTimezoneOffset());
}
