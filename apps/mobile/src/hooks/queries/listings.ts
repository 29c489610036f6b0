import type { CreateListingInput, ListingState, NearbyFilter } from '@plotling/contract';
import { useQuery } from '@tanstack/react-query';
import {
  createListing,
  deleteListing,
  fetchListing,
  fetchNearbyListings,
  fetchOwnListings,
  renewListing,
  updateListing,
} from '../../services/listings';
import { LIVE_QUERY_OPTIONS } from '../../offline/query-client';
import type { DraftPhoto } from '../../utils/local-photo';
import { useIdempotentRequest } from '../useIdempotentRequest';
import { usePagedQuery } from '../usePagedQuery';
import { usePhotoIdResolver } from '../usePhotoIdResolver';
import { useAppMutation } from '../useAppMutation';
import { useLiveInvalidation } from '../useLiveInvalidation';

const listingKeys = {
  nearbyLists: ['listings', 'nearby'] as const,
  nearby: (filter: NearbyFilter) => ['listings', 'nearby', filter] as const,
  own: ['listings', 'own'] as const,
  detail: (listingId: string) => ['listings', 'detail', listingId] as const,
};

interface ListingDraft extends Omit<CreateListingInput, 'photoId'> {
  photos: DraftPhoto[];
  /** Only for an update. */
  state?: ListingState;
}

export function useNearbyListings(filter: NearbyFilter) {
  const queryKey = listingKeys.nearby(filter);
  const query = usePagedQuery(queryKey, (cursor) => fetchNearbyListings(filter, cursor));
  useLiveInvalidation(
    'nearby',
    listingKeys.nearbyLists,
    (event) =>
      event.type === 'listingChanged' && query.items.some(({ id }) => id === event.listingId),
  );
  return query;
}

export function useOwnListings() {
  return usePagedQuery(listingKeys.own, fetchOwnListings);
}

export function useListing(listingId: string) {
  const queryKey = listingKeys.detail(listingId);
  useLiveInvalidation(
    `listing:${listingId}`,
    queryKey,
    (event) => event.type === 'listingChanged' && event.listingId === listingId,
  );
  return useQuery({ queryKey, queryFn: () => fetchListing(listingId), ...LIVE_QUERY_OPTIONS });
}

/** Creates a listing, or updates the one with `listingId`. */
export function useSaveListing(listingId?: string) {
  const sendListing = useIdempotentRequest(createListing, {
    update: ({ id }, input) => updateListing(id, input),
  });
  const resolvePhotoIds = usePhotoIdResolver('story');

  return useAppMutation({
    mutationFn: async ({ photos, ...fields }: ListingDraft) => {
      const [photoId = null] = await resolvePhotoIds(photos);
      const input = { ...fields, photoId };
      return listingId ? updateListing(listingId, input) : sendListing(input);
    },
    invalidates: ['listings', 'threads'],
  });
}

export function useSetListingState(listingId: string) {
  return useAppMutation({
    mutationFn: (state: ListingState) => updateListing(listingId, { state }),
    invalidates: ['listings', 'threads'],
  });
}

export function useRenewListing(listingId: string) {
  return useAppMutation({
    mutationFn: () => renewListing(listingId),
    invalidates: ['listings', 'threads'],
  });
}

export function useDeleteListing(listingId: string) {
  return useAppMutation({
    mutationFn: () => deleteListing(listingId),
    invalidates: ['listings', 'threads'],
    hasInlineError: true,
  });
}
