import { useEffect } from 'react';
import { replayCompletions } from './completion-replay';
import { queryClient } from './query-client';
import { listQueueItems, removeItems, useCompletionQueueStore } from './completion-queue-store';
import { useSessionStore } from '../stores/session-store';
import { agendaKeys } from '../hooks/queries/agenda';
import { plantKeys } from '../hooks/queries/plants';
import { CARE_QUERIES } from '../hooks/queries/query-groups';
import { restartQueries } from './restart-queries';
import { useIsOnline } from '../hooks/useIsOnline';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/** Refetches the queries, then removes the synced items that their data now includes. */
async function settleSyncedItems(userId: string): Promise<void> {
  const syncedItems = listQueueItems(userId).filter((item) => item.state === 'synced');
  if (syncedItems.length === 0) return;

  await restartQueries(queryClient, [...CARE_QUERIES, 'progress']);

  const isCacheCurrent = [agendaKeys.tasks, plantKeys.list].every(
    (queryKey) => !queryClient.getQueryState(queryKey)?.isInvalidated,
  );
  if (isCacheCurrent) removeItems(syncedItems.map((item) => item.id));
}

/** Replays the queue after each tap and on reconnection, and retries with backoff until empty. */
export function useCompletionSync(userId: string): void {
  const token = useSessionStore((state) => state.token);
  const nextItemId = useCompletionQueueStore((state) => state.nextId);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || !token) return;
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const syncQueue = async (retryDelayMs: number) => {
      await replayCompletions(userId, token);
      if (isCancelled) return;
      await settleSyncedItems(userId);
      if (isCancelled || listQueueItems(userId).length === 0) return;

      const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(() => void syncQueue(nextDelayMs), retryDelayMs);
    };

    void syncQueue(FIRST_RETRY_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [isOnline, nextItemId, token, userId]);
}
