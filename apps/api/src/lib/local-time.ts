import { MS_PER_MINUTE, type GardenDate } from '@plotling/contract';
import { DateTime, IANAZone } from 'luxon';

const latestOffsetsByZone = new Map<string, { epochMinute: number; offsetMinutes: number }>();

/** Memoized, since luxon formats a date through `Intl` to get it. Offsets change on whole minutes. */
function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const epochMinute = Math.floor(instant.getTime() / MS_PER_MINUTE);
  const latestOffset = latestOffsetsByZone.get(timeZone);
  if (latestOffset?.epochMinute === epochMinute) return latestOffset.offsetMinutes;

  const offsetMinutes = IANAZone.create(timeZone).offset(instant.getTime());
  latestOffsetsByZone.set(timeZone, { epochMinute, offsetMinutes });
  return offsetMinutes;
}

export function getDateAndOffset(instant: Date, timeZone: string): GardenDate {
  const utcOffsetMinutes = getUtcOffsetMinutes(instant, timeZone);
  const wallClock = new Date(instant.getTime() + utcOffsetMinutes * MS_PER_MINUTE);
  return { today: wallClock.toISOString().slice(0, 10), utcOffsetMinutes };
}

export function getLocalDate(instant: Date, timeZone: string): string {
  return getDateAndOffset(instant, timeZone).today;
}

export function getInstantAtHour(date: string, hour: number, timeZone: string): Date {
  return DateTime.fromISO(`${date}T${String(hour).padStart(2, '0')}`, {
    zone: timeZone,
  }).toJSDate();
}

/** Keeps the wall-clock time across a daylight saving change. */
export function addLocalDays(instant: Date, dayCount: number, timeZone: string): Date {
  return DateTime.fromJSDate(instant, { zone: timeZone }).plus({ days: dayCount }).toJSDate();
}
