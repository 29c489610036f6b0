import type { PhotoKind } from '@plotling/contract';
import type { DraftPhoto } from '../utils/local-photo';
import { usePhotoUploader } from './usePhotoUploader';

/** Returns a function that uploads the local ones among `photos`, and gives all ids in order. */
export function usePhotoIdResolver(kind: PhotoKind) {
  const uploadLocalPhoto = usePhotoUploader(kind);

  return async function resolvePhotoIds(photos: DraftPhoto[]): Promise<string[]> {
    const photoIds: string[] = [];
    // Sequential, because parallel uploads on a slow connection would all reach the timeout.
    for (const photo of photos) {
      photoIds.push('id' in photo ? photo.id : (await uploadLocalPhoto(photo)).id);
    }
    return photoIds;
  };
}
