import { LISTING_LIFETIME_DAYS, MS_PER_DAY } from '@plotling/contract';
import { ApiError } from '../../../lib/api-error';
import type { ListingEntity } from './listing.entities';

type ListingDates = Pick<ListingEntity, 'startsAt' | 'expiresAt'>;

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

export function assertValidStart(startsAt: Date, expiresAt: Date, now: Date): void {
  if (startsAt <= getStartCutoff(now)) {
    throw new ApiError('dateInPast', `startsAt ${startsAt.toISOString()} is in the past`);
  }
  if (startsAt >= expiresAt) {
    throw new ApiError('dateAfterExpiry', `startsAt must be before ${expiresAt.toISOString()}`);
  }
}

export function assertListingOpen(listing: ListingEntity, now: Date): void {
  if (listing.state !== 'open' || isListingExpired(listing, now)) {
    throw new ApiError('listingClosed', `listing ${listing.id} is taken, closed or expired`);
  }
}
