import type { Photo } from '@plotling/contract';
import { apiClient, fetchAllPages } from './api-client';

export function fetchPlantPhotos(plantId: string): Promise<Photo[]> {
  return fetchAllPages<Photo>(`/plants/${plantId}/photos`);
}

export async function addPlantPhoto(plantId: string, photoId: string): Promise<void> {
  await apiClient.put(`/plants/${plantId}/photos/${photoId}`, {});
}

export async function removePlantPhoto(plantId: string, photoId: string): Promise<void> {
  await apiClient.delete(`/plants/${plantId}/photos/${photoId}`);
}
