import type { Page, Thread, ThreadMessage } from '@plotling/contract';
import { apiClient, createIdempotentConfig, fetchPage, type Cursor } from './api-client';

export interface OutgoingMessage {
  text: string;
  idempotencyKey: string;
}

export function fetchThreads(listingId: string | undefined, cursor: Cursor): Promise<Page<Thread>> {
  return fetchPage('/threads', { listingId, cursor });
}

export async function fetchThread(threadId: string): Promise<Thread> {
  return (await apiClient.get<Thread>(`/threads/${threadId}`)).data;
}

export async function openThread(listingId: string): Promise<Thread> {
  return (await apiClient.put<Thread>(`/listings/${listingId}/thread`, {})).data;
}

export function fetchThreadMessages(
  threadId: string,
  cursor: Cursor,
): Promise<Page<ThreadMessage>> {
  return fetchPage(`/threads/${threadId}/messages`, { cursor });
}

export async function sendThreadMessage(
  threadId: string,
  { text, idempotencyKey }: OutgoingMessage,
): Promise<void> {
  const config = createIdempotentConfig(idempotencyKey);
  await apiClient.post(`/threads/${threadId}/messages`, { text }, config);
}

export async function markThreadRead(threadId: string): Promise<void> {
  await apiClient.post(`/threads/${threadId}/read`, {});
}
