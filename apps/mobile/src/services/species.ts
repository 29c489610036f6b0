import type { Page, Species } from '@plotling/contract';
import { apiClient } from './api-client';

export async function searchSpecies(searchText: string): Promise<Species[]> {
  return (await apiClient.get<Page<Species>>('/species', { params: { q: searchText } })).data.items;
}

export async function fetchSpecies(speciesName: string): Promise<Species> {
  return (await apiClient.get<Species>(`/species/${encodeURIComponent(speciesName)}`)).data;
}
