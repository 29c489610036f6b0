import type {
  Coordinates,
  CreateGardenInput,
  Garden,
  Town,
  UpdateGardenInput,
} from '@plotling/contract';
import { ApiError } from './api-error';
import { callApi } from './call-api';

export async function fetchGarden(gardenId: string): Promise<Garden> {
  const garden = await callApi('GET /gardens/:id', { params: { id: gardenId } });
  if (garden.access !== 'owner')
    throw new ApiError(
      'forbidden',
      `access to garden ${gardenId} is ${garden.access}, expected owner`,
    );
  return garden;
}

export function createGarden(input: CreateGardenInput, idempotencyKey: string): Promise<Garden> {
  return callApi('POST /gardens', { body: input, idempotencyKey });
}

export function updateGarden(gardenId: string, input: UpdateGardenInput): Promise<Garden> {
  return callApi('PATCH /gardens/:id', { params: { id: gardenId }, body: input });
}

export async function searchTowns(searchText: string): Promise<Town[]> {
  return (await callApi('GET /towns', { query: { q: searchText } })).items;
}

export function fetchNearestTown(position: Coordinates): Promise<Town> {
  return callApi('POST /towns/nearest', { body: position });
}
