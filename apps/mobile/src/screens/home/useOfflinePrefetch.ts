import { useQuery } from '@tanstack/react-query';
import { tasksQueryOptions } from '../../hooks/queries/agenda';
import { ownCareQueryOptions } from '../../hooks/queries/care';
import { useOwnGarden } from '../../hooks/queries/gardens';
import { guidesQueryOptions } from '../../hooks/queries/guides';
import { plantsQueryOptions } from '../../hooks/queries/plants';

/** Keeps these queries cached, so that their screens open offline without an earlier visit. */
export function useOfflinePrefetch(): void {
  useQuery({ ...plantsQueryOptions, notifyOnChangeProps: [] });
  useQuery({ ...tasksQueryOptions, notifyOnChangeProps: [] });
  useQuery({ ...ownCareQueryOptions, notifyOnChangeProps: [] });
  useQuery({ ...guidesQueryOptions, notifyOnChangeProps: [] });
  useOwnGarden();
}
