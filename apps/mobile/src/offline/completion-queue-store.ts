import { LIMITS } from '@plotling/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** One tap on a task, a zone or a day. */
export interface QueueItem {
  id: number;
  userId: string;
  action: 'complete' | 'undo';
  taskIds: string[];
  tappedAt: string;
  /** `tappedAt` as the garden's date. */
  tappedOn: string;
  /** A `failed` item is sent again. A `synced` item stays until the cached tasks include it. */
  state: 'pending' | 'failed' | 'synced';
}

interface CompletionQueueState {
  nextId: number;
  /** In tap order, for every account that has used this device. */
  items: QueueItem[];
}

/** A stored format: a change of shape needs a new `version` and a `migrate` function. */
export const useCompletionQueueStore = create<CompletionQueueState>()(
  persist((): CompletionQueueState => ({ nextId: 1, items: [] }), {
    name: 'plotling.completions',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function restoreCompletionQueue(): Promise<void> {
  const { hasHydrated, rehydrate } = useCompletionQueueStore.persist;
  if (!hasHydrated()) await rehydrate();
}

export function listQueueItems(userId: string): QueueItem[] {
  return useCompletionQueueStore.getState().items.filter((item) => item.userId === userId);
}

/** A tap on more tasks than one request may hold becomes several items. */
export function enqueueItem(input: Omit<QueueItem, 'id' | 'state'>): void {
  for (let start = 0; start < input.taskIds.length; start += LIMITS.tasksPerBatch) {
    appendItem({ ...input, taskIds: input.taskIds.slice(start, start + LIMITS.tasksPerBatch) });
  }
}

/**
 * An undo withdraws unsynced completions, since the server would refuse to undo them on a later
 * day. It is still queued, because a completion may have arrived although its response was lost.
 */
function appendItem(input: Omit<QueueItem, 'id' | 'state'>): void {
  useCompletionQueueStore.setState(({ nextId, items }) => ({
    nextId: nextId + 1,
    items: [
      ...(input.action === 'undo' ? withdrawCompletions(items, input.taskIds) : items),
      { ...input, id: nextId, state: 'pending' },
    ],
  }));
}

export function setItemState(itemId: number, state: QueueItem['state']): void {
  useCompletionQueueStore.setState(({ items }) => ({
    items: items.map((item) => (item.id === itemId ? { ...item, state } : item)),
  }));
}

export function removeItems(itemIds: number[]): void {
  useCompletionQueueStore.setState(({ items }) => ({
    items: items.filter((item) => !itemIds.includes(item.id)),
  }));
}

function withdrawCompletions(items: QueueItem[], taskIds: string[]): QueueItem[] {
  const withdrawnIds = new Set(taskIds);
  return items
    .map((item) =>
      item.action === 'complete' && item.state !== 'synced'
        ? { ...item, taskIds: item.taskIds.filter((taskId) => !withdrawnIds.has(taskId)) }
        : item,
    )
    .filter((item) => item.taskIds.length > 0);
}
