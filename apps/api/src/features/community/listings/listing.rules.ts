import { LISTING_LIFETIME_DAYS, MS_PER_DAY, type ListingEvent } from '@plotling/contract';
import { ApiError } from '../../../lib/api-error';
import type { ListingEntity } from './listing.entities';

type ListingDates = Pick<ListingEntity, 'startsAt' | 'expiresAt'>;
type ListingSchedule = ListingDates & Pick<ListingEntity, 'state'>;

export function getExpiryTime(now: Date): Date {
  return new Date(now.getTime() + LISTING_LIFETIME_DAYS * MS_PER_DAY);
}

/** An open garden that started at or before this time is over. */
export function getStartCutoff(now: Date): Date {
  return new Date(now.getTime() - MS_PER_DAY);
}

export function isListingExpired({ startsAt, expiresAt }: ListingDates, now: Date): boolean {
  return expiresAt <= now || (startsAt !== null && startsAt <= getStartCutoff(now));
}

export function isListingOpen(listing: ListingSchedule, now: Date): boolean {
  return listing.state === 'open' && !isListingExpired(listing, now);
}

export function assertValidStart(startsAt: Date, expiresAt: Date, now: Date): void {
  if (startsAt <= now) {
    throw new ApiError('dateInPast', `startsAt ${startsAt.toISOString()} is in the past`);
  }
  if (startsAt >= expiresAt) {
    throw new ApiError('dateAfterExpiry', `startsAt must be before ${expiresAt.toISOString()}`);
  }
}

/**
 * An edit that returns a listing to Nearby renews it. It throws for a new start time that is out
 * of range, and for an open garden that would return with a date that is over.
 */
export function getExpiryAfterEdit(
  saved: ListingSchedule,
  edited: ListingSchedule,
  now: Date,
): Date {
  const { startsAt } = edited;
  const hasNewStart = startsAt?.getTime() !== saved.startsAt?.getTime();
  const isRelisted = edited.state === 'open' && !isListingOpen(saved, now);
  const isRenewed = isRelisted || (hasNewStart && saved.expiresAt <= now);
  const expiresAt = isRenewed ? getExpiryTime(now) : edited.expiresAt;
  if (startsAt && (hasNewStart || (isRelisted && startsAt <= getStartCutoff(now)))) {
    assertValidStart(startsAt, expiresAt, now);
  }
  return expiresAt;
}

/** What the guests of a listing are told about an edit. */
export function getEditEvent(
  saved: ListingSchedule,
  { state, startsAt }: ListingSchedule,
): ListingEvent | null {
  if (state === 'open' && startsAt && startsAt.getTime() !== saved.startsAt?.getTime()) {
    return { type: 'rescheduled', startsAt: startsAt.toISOString() };
  }
  return state === saved.state ? null : { type: state };
}

export function assertListingOpen(listing: ListingEntity, now: Date): void {
  if (!isListingOpen(listing, now)) {
    throw new ApiError('listingClosed', `listing ${listing.id} is taken, closed or expired`);
  }
}
