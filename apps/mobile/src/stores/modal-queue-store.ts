import { create } from 'zustand';

interface ModalEntry {
  id: string;
  /** The id of the modal that contains this one; null on a screen. */
  parentId: string | null;
}

const useModalQueueStore = create<{ entries: ModalEntry[] }>(() => ({ entries: [] }));

/** Returns the function that removes `entry`. */
export function enqueueModal(entry: ModalEntry): () => void {
  useModalQueueStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  return () =>
    useModalQueueStore.setState(({ entries }) => ({
      entries: entries.filter(({ id }) => id !== entry.id),
    }));
}

/** Whether `id` is the oldest of the entries that have `parentId`. */
export function useIsFirstInQueue({ id, parentId }: ModalEntry): boolean {
  return useModalQueueStore(
    ({ entries }) => entries.find((entry) => entry.parentId === parentId)?.id === id,
  );
}
