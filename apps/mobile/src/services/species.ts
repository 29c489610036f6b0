import type { Page, Species, SpeciesMatch } from '@plotling/contract';
import { apiClient } from './api-client';

export async function searchSpecies(searchText: string): Promise<SpeciesMatch[]> {
  const params = { q: searchText };
  return (await apiClient.get<Page<SpeciesMatch>>('/species', { params })).data.items;
}

export async function fetchSpecies(speciesName: string): Promise<Species> {
  return (await apiClient.get<Species>(`/species/${encodeURIComponent(speciesName)}`)).data;
}
