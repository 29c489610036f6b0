import type { ListingState, ListingType, NearbyListing } from '@plotling/contract';
import { spotImages } from '../../constants/art';

export const LISTING_IMAGES: Record<ListingType, number> = {
  cutting: spotImages.seedling,
  help: spotImages.wateringCan,
  openGarden: spotImages.signpost,
};

type ListingStatus = ListingState | 'expired' | 'hidden';

export function getListingStatus({
  state,
  isExpired,
  hidden,
}: Pick<NearbyListing, 'state' | 'isExpired' | 'hidden'>): ListingStatus {
  if (hidden) return 'hidden';
  return state === 'open' && isExpired ? 'expired' : state;
}

/** An open garden has any number of visitors, so its owner can only close it. */
export function canBeTaken({ type, state }: Pick<NearbyListing, 'type' | 'state'>): boolean {
  return state === 'open' && type !== 'openGarden';
}
