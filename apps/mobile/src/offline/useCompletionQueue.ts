import { useMemo } from 'react';
import { useCompletionQueueStore } from './completion-queue-store';
import { createQueueIndex, type QueueIndex } from './queued-tasks';

/** Task ids are unique across accounts, so another account's items match no cached task. */
export function useCompletionQueue(): QueueIndex {
  const items = useCompletionQueueStore((state) => state.items);
  return useMemo(() => createQueueIndex(items), [items]);
}
