import type { ApiClient } from '../../dev/server/api-client';
import { createSolidJpeg } from './test-images';

export const TINY_JPEG = await createSolidJpeg({ width: 8, height: 8 });

export async function uploadTinyPhoto(client: ApiClient, takenAt?: string): Promise<string> {
  return (await client.uploadPhoto(TINY_JPEG, takenAt ? { takenAt } : {})).id;
}

export function uploadTinyPhotos(client: ApiClient, photoCount = 3): Promise<string[]> {
  return Promise.all(Array.from({ length: photoCount }, () => uploadTinyPhoto(client)));
}

/** Returns the ids of the plant's new photos, one for each capture time. */
export function addPlantPhotos(client: ApiClient, plantId: string, captureTimes: string[]) {
  return Promise.all(
    captureTimes.map(async (takenAt) => {
      const photoId = await uploadTinyPhoto(client, takenAt);
      await client.put(`/plants/${plantId}/photos/${photoId}`);
      return photoId;
    }),
  );
}
