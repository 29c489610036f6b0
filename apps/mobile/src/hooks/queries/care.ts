import type { Plant, SpeciesFilter } from '@plotling/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { TRANSIENT_QUERY_OPTIONS } from '../../offline/query-client';
import { createSnapshotQueryOptions } from '../../offline/snapshot-query';
import {
  fetchCareSheets,
  fetchOwnCareProfiles,
  fetchPlantCare,
  fetchSpeciesCare,
} from '../../services/care';
import { usePagedQuery } from '../usePagedQuery';

export const ownCareQueryOptions = createSnapshotQueryOptions(
  ['care', 'own'],
  fetchOwnCareProfiles,
);

/** Starts from the garden's stored profiles, so that it opens at once and offline. */
export function usePlantCare({ id, speciesName }: Plant) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['care', 'plant', id, speciesName],
    queryFn: () => fetchPlantCare(id),
    initialData: () =>
      queryClient
        .getQueryData(ownCareQueryOptions.queryKey)
        ?.items.find(
          ({ plantIds, profile }) => profile.speciesName === speciesName && plantIds.includes(id),
        )?.profile,
    initialDataUpdatedAt: 0,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function useSpeciesCare(speciesName: string) {
  return useQuery({
    queryKey: ['species', 'care', speciesName],
    queryFn: () => fetchSpeciesCare(speciesName),
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function useCareSheets(filter: SpeciesFilter) {
  return usePagedQuery(['species', 'list', filter], (cursor) => fetchCareSheets(filter, cursor));
}
