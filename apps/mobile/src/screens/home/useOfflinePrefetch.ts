import { useTasks } from '../../hooks/queries/agenda';
import { useOwnGarden } from '../../hooks/queries/gardens';
import { usePlants } from '../../hooks/queries/plants';

/** Keeps these queries cached, so that their screens open offline without an earlier visit. */
export function useOfflinePrefetch(): void {
  usePlants();
  useTasks();
  useOwnGarden();
}
