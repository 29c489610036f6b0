import { MS_PER_MINUTE, type GardenDate } from '@plotling/contract';
import { DateTime, IANAZone } from 'luxon';

export function getDateAndOffset(instant: Date, timeZone: string): GardenDate {
  const utcOffsetMinutes = IANAZone.create(timeZone).offset(instant.getTime());
  const wallClock = new Date(instant.getTime() + utcOffsetMinutes * MS_PER_MINUTE);
  return { today: wallClock.toISOString().slice(0, 10), utcOffsetMinutes };
}

export function getLocalDate(instant: Date, timeZone: string): string {
  return getDateAndOffset(instant, timeZone).today;
}

export function getInstantAtHour(date: string, hour: number, timeZone: string): Date {
  return DateTime.fromISO(date, { zone: timeZone }).set({ hour }).toJSDate();
}

/** Keeps the wall-clock time across a daylight saving change. */
export function addLocalDays(instant: Date, dayCount: number, timeZone: string): Date {
  return DateTime.fromJSDate(instant, { zone: timeZone }).plus({ days: dayCount }).toJSDate();
}
