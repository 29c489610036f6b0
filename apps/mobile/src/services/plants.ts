import type {
  CreatePlantBatchInput,
  CreatePlantInput,
  ListChanges,
  Page,
  Plant,
  Task,
  UpdatePlantInput,
} from '@plotling/contract';
import { apiClient, createIdempotentConfig } from './api-client';

const HISTORY_PAGE_SIZE = 6;

export async function fetchPlantChanges(syncToken?: string): Promise<ListChanges<Plant>> {
  const params = { syncToken };
  return (await apiClient.get<ListChanges<Plant>>('/plants/changes', { params })).data;
}

export async function fetchPlant(plantId: string): Promise<Plant> {
  return (await apiClient.get<Plant>(`/plants/${plantId}`)).data;
}

export async function fetchPlantHistory(
  plantId: string,
  cursor: string | null,
): Promise<Page<Task>> {
  const params = { cursor, limit: HISTORY_PAGE_SIZE };
  return (await apiClient.get<Page<Task>>(`/plants/${plantId}/history`, { params })).data;
}

export async function createPlant(input: CreatePlantInput, idempotencyKey: string): Promise<Plant> {
  const config = createIdempotentConfig(idempotencyKey);
  return (await apiClient.post<Plant>('/plants', input, config)).data;
}

export async function createPlantBatch(
  input: CreatePlantBatchInput,
  idempotencyKey: string,
): Promise<Plant[]> {
  const config = createIdempotentConfig(idempotencyKey);
  return (await apiClient.post<Page<Plant>>('/plants/batch', input, config)).data.items;
}

export async function updatePlant(plantId: string, input: UpdatePlantInput): Promise<Plant> {
  return (await apiClient.patch<Plant>(`/plants/${plantId}`, input)).data;
}

export async function deletePlant(plantId: string): Promise<void> {
  await apiClient.delete(`/plants/${plantId}`);
}
