import type {
  CreatePlantBatchInput,
  CreatePlantInput,
  ListChanges,
  Page,
  Plant,
  Task,
  UpdatePlantInput,
} from '@plotling/contract';
import { callApi, type Cursor } from './call-api';

const HISTORY_PAGE_SIZE = 6;

export function fetchPlantChanges(syncToken?: string): Promise<ListChanges<Plant>> {
  const query = { syncToken };
  return callApi('GET /plants/changes', { query });
}

export function fetchPlant(plantId: string): Promise<Plant> {
  return callApi('GET /plants/:id', { params: { id: plantId } });
}

export function fetchPlantHistory(plantId: string, cursor: Cursor): Promise<Page<Task>> {
  const query = { cursor, limit: HISTORY_PAGE_SIZE };
  return callApi('GET /plants/:id/history', { params: { id: plantId }, query });
}

export function createPlant(input: CreatePlantInput, idempotencyKey: string): Promise<Plant> {
  return callApi('POST /plants', { body: input, idempotencyKey });
}

export async function createPlantBatch(
  input: CreatePlantBatchInput,
  idempotencyKey: string,
): Promise<Plant[]> {
  return (await callApi('POST /plants/batch', { body: input, idempotencyKey })).items;
}

export function updatePlant(plantId: string, input: UpdatePlantInput): Promise<Plant> {
  return callApi('PATCH /plants/:id', { params: { id: plantId }, body: input });
}

export async function deletePlant(plantId: string): Promise<void> {
  await callApi('DELETE /plants/:id', { params: { id: plantId } });
}
