import type { Page, Thread, ThreadMessage } from '@plotling/contract';
import { callApi, type Cursor } from './call-api';

export interface OutgoingMessage {
  text: string;
  idempotencyKey: string;
}

export function fetchThreads(listingId: string | undefined, cursor: Cursor): Promise<Page<Thread>> {
  return callApi('GET /threads', { query: { listingId, cursor } });
}

export function fetchThread(threadId: string): Promise<Thread> {
  return callApi('GET /threads/:id', { params: { id: threadId } });
}

export function openThread(listingId: string): Promise<Thread> {
  return callApi('PUT /listings/:id/thread', { params: { id: listingId } });
}

export function fetchThreadMessages(
  threadId: string,
  cursor: Cursor,
): Promise<Page<ThreadMessage>> {
  return callApi('GET /threads/:id/messages', { params: { id: threadId }, query: { cursor } });
}

export async function sendThreadMessage(
  threadId: string,
  { text, idempotencyKey }: OutgoingMessage,
): Promise<void> {
  await callApi('POST /threads/:id/messages', {
    params: { id: threadId },
    body: { text },
    idempotencyKey,
  });
}

export async function markThreadRead(threadId: string): Promise<void> {
  await callApi('POST /threads/:id/read', { params: { id: threadId } });
}
