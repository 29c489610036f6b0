import type {
  CreateListingInput,
  NearbyFilter,
  NearbyListing,
  Page,
  UpdateListingInput,
} from '@plotling/contract';
import { apiClient, createIdempotentConfig, fetchPage, type Cursor } from './api-client';

export function fetchNearbyListings(
  filter: NearbyFilter,
  cursor: Cursor,
): Promise<Page<NearbyListing>> {
  return fetchPage('/listings', { ...filter, cursor });
}

export function fetchOwnListings(cursor: Cursor): Promise<Page<NearbyListing>> {
  return fetchPage('/me/listings', { cursor });
}

export async function fetchListing(listingId: string): Promise<NearbyListing> {
  return (await apiClient.get<NearbyListing>(`/listings/${listingId}`)).data;
}

export async function createListing(
  input: CreateListingInput,
  idempotencyKey: string,
): Promise<NearbyListing> {
  const config = createIdempotentConfig(idempotencyKey);
  return (await apiClient.post<NearbyListing>('/listings', input, config)).data;
}

export async function updateListing(
  listingId: string,
  input: UpdateListingInput,
): Promise<NearbyListing> {
  return (await apiClient.patch<NearbyListing>(`/listings/${listingId}`, input)).data;
}

export async function renewListing(listingId: string): Promise<NearbyListing> {
  return (await apiClient.post<NearbyListing>(`/listings/${listingId}/renew`, {})).data;
}

export async function deleteListing(listingId: string): Promise<void> {
  await apiClient.delete(`/listings/${listingId}`);
}
