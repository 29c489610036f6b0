import type { Thread } from '@plotling/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { LIVE_QUERY_OPTIONS } from '../../offline/query-client';
import {
  fetchThread,
  fetchThreadMessages,
  fetchThreads,
  markThreadRead,
  openThread,
  sendThreadMessage,
  type OutgoingMessage,
} from '../../services/threads';
import { usePagedQuery } from '../usePagedQuery';
import { useAppMutation } from '../useAppMutation';
import { useLiveInvalidation } from '../useLiveInvalidation';

const threadKeys = {
  all: ['threads'] as const,
  list: (listingId?: string) => ['threads', 'list', { listingId }] as const,
  detail: (threadId: string) => ['threads', threadId] as const,
  messages: (threadId: string) => ['threads', threadId, 'messages'] as const,
};

/** All of the user's threads, or those of one listing. */
export function useThreads(listingId?: string) {
  const queryKey = threadKeys.list(listingId);
  // Each incoming message records an activity.
  useLiveInvalidation(null, queryKey, (event) => event.type === 'activityChanged');
  return usePagedQuery(queryKey, (cursor) => fetchThreads(listingId, cursor));
}

export function useThread(threadId: string) {
  return useQuery({
    queryKey: threadKeys.detail(threadId),
    queryFn: () => fetchThread(threadId),
    ...LIVE_QUERY_OPTIONS,
  });
}

/** Newest first. Also keeps the thread itself up to date. */
export function useThreadMessages({ id, listing }: Thread) {
  const threadKey = threadKeys.detail(id);
  useLiveInvalidation(
    `thread:${id}`,
    threadKey,
    (event) => event.type === 'threadChanged' && event.threadId === id,
  );
  useLiveInvalidation(
    `listing:${listing.id}`,
    threadKey,
    (event) => event.type === 'listingChanged' && event.listingId === listing.id,
  );
  return usePagedQuery(threadKeys.messages(id), (cursor) => fetchThreadMessages(id, cursor));
}

/** Marks incoming messages as read while the screen is focused. */
export function useMarkThreadRead({ id, unreadCount, lastMessageAt }: Thread): void {
  const isFocused = useIsFocused();
  const { mutate: markRead } = useAppMutation({
    mutationFn: markThreadRead,
    invalidates: [threadKeys.all],
    hasInlineError: true,
  });

  useEffect(() => {
    if (isFocused && unreadCount > 0) markRead(id);
  }, [id, isFocused, lastMessageAt, markRead, unreadCount]);
}

export function useOpenThread() {
  return useAppMutation({ mutationFn: openThread, invalidates: [] });
}

export function useSendThreadMessage(threadId: string) {
  return useAppMutation({
    mutationFn: (message: OutgoingMessage) => sendThreadMessage(threadId, message),
    invalidates: [threadKeys.all],
  });
}
