import {
  addDays,
  countDaysBetween,
  getWeekStart,
  MS_PER_MINUTE,
  type Reel,
  type ReelFailureCode,
  type StudioPlant,
} from '@plotling/contract';
import { getInstantAtHour, getLocalDate } from '../../../lib/local-time';
import type { ReelEntity } from './reel.entities';

const HEARTBEAT_TIMEOUT_MS = 30_000;
const TURN_MINUTES = 5;
/** Days from Monday to Saturday. */
const WEEKEND_OFFSET_DAYS = 5;

export interface ReelPhoto {
  id: string;
  /** Null if the capture date is unknown. */
  takenAt: string | null;
  /** The plants that have this photo; none for a post's photo or the cover. */
  plants: StudioPlant[];
}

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

/** A failed change of music leaves the reel ready, with its previous music. */
export function getFailureChanges(
  { videoMood }: ReelEntity,
  failureCode: ReelFailureCode,
): Partial<ReelEntity> {
  return videoMood
    ? { state: 'ready', percent: 100, mood: videoMood }
    : { state: 'failed', failureCode };
}

/**
 * pg-boss runs the highest priority first. A reel is ranked as if requested one turn later for each
 * other unfinished reel of its owner, so users alternate and no reel waits forever.
 */
export function getRenderPriority(now: Date, otherUnfinishedCount: number): number {
  return -(Math.floor(now.getTime() / MS_PER_MINUTE) + otherUnfinishedCount * TURN_MINUTES);
}

/** The plant that all photos show. Photos without a plant, such as new uploads, are ignored. */
export function findCommonPlant(photos: ReelPhoto[]): StudioPlant | undefined {
  const plantLists = photos.map((photo) => photo.plants).filter((plants) => plants.length > 0);
  return plantLists[0]?.find(({ id }) =>
    plantLists.every((plants) => plants.some((plant) => plant.id === id)),
  );
}
