import type { ListingState, ListingType, NearbyListing } from '@plotling/contract';
import { spotImages } from '../../constants/art';

export const LISTING_IMAGES: Record<ListingType, number> = {
  cutting: spotImages.seedling,
  help: spotImages.wateringCan,
  openGarden: spotImages.signpost,
};

export type ListingStatus = ListingState | 'expired' | 'hidden';

export function getListingStatus({ state, isExpired, hidden }: NearbyListing): ListingStatus {
  if (hidden) return 'hidden';
  return state === 'open' && isExpired ? 'expired' : state;
}
