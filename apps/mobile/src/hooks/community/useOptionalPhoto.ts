import type { Photo } from '@plotling/contract';
import { useState } from 'react';
import { getPhotoKey, type DraftPhoto } from '../../utils/local-photo';

/** The state of a `PhotoField` that holds at most one photo. It follows `savedPhoto` until edited. */
export function useOptionalPhoto(savedPhoto: Photo | null) {
  const [editedPhotos, setPhotos] = useState<DraftPhoto[]>();
  const photos = editedPhotos ?? (savedPhoto ? [savedPhoto] : []);
  const [photoKey] = photos.map(getPhotoKey);
  return { photos, setPhotos, isPhotoChanged: photoKey !== savedPhoto?.id };
}
