import type { CreateGardenInput, Garden, Page, Town, UpdateGardenInput } from '@plotling/contract';
import { apiClient, createIdempotentConfig } from './api-client';

export async function fetchGarden(gardenId: string): Promise<Garden> {
  return (await apiClient.get<Garden>(`/gardens/${gardenId}`)).data;
}

export async function createGarden(
  input: CreateGardenInput,
  idempotencyKey: string,
): Promise<Garden> {
  const config = createIdempotentConfig(idempotencyKey);
  return (await apiClient.post<Garden>('/gardens', input, config)).data;
}

export async function updateGarden(gardenId: string, input: UpdateGardenInput): Promise<Garden> {
  return (await apiClient.patch<Garden>(`/gardens/${gardenId}`, input)).data;
}

export async function searchTowns(searchText: string): Promise<Town[]> {
  return (await apiClient.get<Page<Town>>('/towns', { params: { q: searchText } })).data.items;
}
