import type { NearbyListing } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { formatTimestamps } from '../../../database/content-columns';
import { signSelectedPhoto, type SelectedPhoto } from '../../account/media/photo-selection';
import type { ListingEntity } from './listing.entities';
import { isListingExpired } from './listing.rules';

export interface ListingRow extends ListingEntity, Pick<NearbyListing, 'owner' | 'distanceKm'> {
  photo: SelectedPhoto | null;
}

export function toListing(context: AppContext, row: ListingRow): NearbyListing {
  return {
    ...formatTimestamps(row),
    photo: row.photo && signSelectedPhoto(context, row.photo),
    startsAt: row.startsAt?.toISOString() ?? null,
    expiresAt: row.expiresAt.toISOString(),
    isExpired: isListingExpired(row, context.clock.now()),
  };
}
