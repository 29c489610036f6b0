import type { Photo } from '@plotling/contract';
import { callApi, fetchAllPages } from './call-api';

export function fetchPlantPhotos(plantId: string): Promise<Photo[]> {
  return fetchAllPages('GET /plants/:id/photos', { params: { id: plantId } });
}

export async function addPlantPhoto(plantId: string, photoId: string): Promise<void> {
  await callApi('PUT /plants/:id/photos/:photoId', { params: { id: plantId, photoId } });
}

export async function removePlantPhoto(plantId: string, photoId: string): Promise<void> {
  await callApi('DELETE /plants/:id/photos/:photoId', { params: { id: plantId, photoId } });
}
