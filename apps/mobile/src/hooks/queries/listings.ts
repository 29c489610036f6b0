import type { CreateListingInput, ListingState, NearbyFilter } from '@plotling/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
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
import { useSocketEvents } from '../useSocketEvents';
import { useAppMutation } from '../useAppMutation';

const listingKeys = {
  nearby: (filter: NearbyFilter) => ['listings', 'nearby', filter] as const,
  own: ['listings', 'own'] as const,
  detail: (listingId: string) => ['listings', 'detail', listingId] as const,
};

interface ListingDraft extends Omit<CreateListingInput, 'photoId'> {
  photos: DraftPhoto[];
}

export function useNearbyListings(filter: NearbyFilter) {
  return usePagedQuery(listingKeys.nearby(filter), (cursor) => fetchNearbyListings(filter, cursor));
}

export function useOwnListings() {
  return usePagedQuery(listingKeys.own, fetchOwnListings);
}

export function useListing(listingId: string) {
  const queryClient = useQueryClient();
  const queryKey = listingKeys.detail(listingId);
  useSocketEvents(`listing:${listingId}`, (event) => {
    if (event.type === 'listingChanged') void queryClient.invalidateQueries({ queryKey });
  });
  return useQuery({ queryKey, queryFn: () => fetchListing(listingId), ...LIVE_QUERY_OPTIONS });
}

/** Creates a listing, or updates the one with `listingId`. */
export function useSaveListing(listingId?: string) {
  const sendListing = useIdempotentRequest(createListing);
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
