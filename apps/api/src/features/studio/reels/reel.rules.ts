import {
  addDays,
  countDaysBetween,
  getWeekStart,
  type Reel,
  type StudioPhoto,
} from '@plotling/contract';
import { getInstantAtHour, getLocalDate } from '../../../lib/local-time';
import type { ReelEntity } from './reel.entities';

const HEARTBEAT_TIMEOUT_MS = 30_000;
/** Days from Monday to Saturday. */
const WEEKEND_OFFSET_DAYS = 5;

/** Monday to Sunday in a user's time zone. */
export interface Week {
  firstDate: string;
  lastDate: string;
  startsAt: Date;
  /** Exclusive. */
  endsAt: Date;
}

export function getWeek(instant: Date, timeZone: string): Week {
  const firstDate = getWeekStart(getLocalDate(instant, timeZone));
  return {
    firstDate,
    lastDate: addDays(firstDate, 6),
    startsAt: getInstantAtHour(firstDate, 0, timeZone),
    endsAt: getInstantAtHour(addDays(firstDate, 7), 0, timeZone),
  };
}

export function isWeekend(date: string): boolean {
  return countDaysBetween(getWeekStart(date), date) >= WEEKEND_OFFSET_DAYS;
}

/** A render whose last heartbeat is before this instant has lost its worker. */
export function getHeartbeatDeadline(now: Date): Date {
  return new Date(now.getTime() - HEARTBEAT_TIMEOUT_MS);
}

/** A stalled render reads as queued, also while no worker is running to recover it. */
export function getRenderProgress(
  { state, percent, heartbeatAt }: ReelEntity,
  now: Date,
): Pick<Reel, 'state' | 'percent'> {
  const isStalled = state === 'rendering' && heartbeatAt && heartbeatAt < getHeartbeatDeadline(now);
  return isStalled ? { state: 'queued', percent: 0 } : { state, percent };
}

export function sortByCaptureTime(photos: StudioPhoto[]): StudioPhoto[] {
  return photos.toSorted((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt));
}

/** The plant that all photos show. Photos without a plant, such as new uploads, are ignored. */
export function findCommonPlant(photos: StudioPhoto[]): StudioPhoto['plants'][number] | undefined {
  const plantLists = photos.map((photo) => photo.plants).filter((plants) => plants.length > 0);
  return plantLists[0]?.find(({ id }) =>
    plantLists.every((plants) => plants.some((plant) => plant.id === id)),
  );
}
