import type { Species, SpeciesMatch } from '@plotling/contract';
import { callApi } from './call-api';

export async function searchSpecies(searchText: string): Promise<SpeciesMatch[]> {
  const query = { q: searchText };
  return (await callApi('GET /species', { query })).items;
}

export function fetchSpecies(speciesName: string): Promise<Species> {
  return callApi('GET /species/:name', { params: { name: speciesName } });
}
