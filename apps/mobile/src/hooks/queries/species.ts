import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { TRANSIENT_QUERY_OPTIONS } from '../../offline/query-client';
import { fetchSpecies, searchSpecies } from '../../services/species';
import { useAppMutation } from '../useAppMutation';

const speciesKeys = {
  detail: (speciesName: string) => ['species', 'detail', speciesName] as const,
  search: (searchText: string) => ['species', 'search', searchText] as const,
};

export function useSpecies(speciesName: string, enabled = true) {
  return useQuery({
    queryKey: speciesKeys.detail(speciesName),
    queryFn: () => fetchSpecies(speciesName),
    enabled,
  });
}

/** The data names its own `searchText`, since it is the previous one while a search is pending. */
export function useSpeciesSearch(searchText: string) {
  return useQuery({
    queryKey: speciesKeys.search(searchText),
    queryFn: async () => ({ searchText, matches: await searchSpecies(searchText) }),
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

/** Loads the care sheet of a search result that the gardener has chosen. */
export function useSpeciesSelection() {
  return useAppMutation({ mutationFn: fetchSpecies, invalidates: [] });
}
