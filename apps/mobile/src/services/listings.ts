import type {
  CreateListingInput,
  NearbyFilter,
  NearbyListing,
  Page,
  UpdateListingInput,
} from '@plotling/contract';
import { callApi, type Cursor } from './call-api';

export function fetchNearbyListings(
  filter: NearbyFilter,
  cursor: Cursor,
): Promise<Page<NearbyListing>> {
  return callApi('GET /listings', { query: { ...filter, cursor } });
}

export function fetchOwnListings(cursor: Cursor): Promise<Page<NearbyListing>> {
  return callApi('GET /me/listings', { query: { cursor } });
}

export function fetchListing(listingId: string): Promise<NearbyListing> {
  return callApi('GET /listings/:id', { params: { id: listingId } });
}

export function createListing(
  input: CreateListingInput,
  idempotencyKey: string,
): Promise<NearbyListing> {
  return callApi('POST /listings', { body: input, idempotencyKey });
}

export function updateListing(
  listingId: string,
  input: UpdateListingInput,
): Promise<NearbyListing> {
  return callApi('PATCH /listings/:id', { params: { id: listingId }, body: input });
}

export function renewListing(listingId: string): Promise<NearbyListing> {
  return callApi('POST /listings/:id/renew', { params: { id: listingId } });
}

export async function deleteListing(listingId: string): Promise<void> {
  await callApi('DELETE /listings/:id', { params: { id: listingId } });
}
