import type { CreateListingInput, NearbyListing, Thread, ThreadMessage } from '@plotling/contract';
import type { ApiClient } from '../../dev/server/api-client';

export function addListing(client: ApiClient, overrides: Partial<CreateListingInput> = {}) {
  const input = { type: 'cutting', title: 'Mint cuttings', body: 'Rooted in water', ...overrides };
  return client.post<NearbyListing>('/listings', input);
}

export function openThread(client: ApiClient, listingId: string) {
  return client.put<Thread>(`/listings/${listingId}/thread`);
}

export function addMessage(client: ApiClient, threadId: string, text = 'Is it still there?') {
  return client.post<ThreadMessage>(`/threads/${threadId}/messages`, { text });
}
