// Reads photos inside the query of the record that shows them, which saves a round trip.
import type { Photo } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { toPhoto } from './media-links';

export type SelectedPhoto = Pick<Photo, 'id' | 'takenAt' | 'hasCaptureDate' | 'width' | 'height'>;

/** An SQL expression for a `SelectedPhoto`, or NULL if `photoId` is NULL. */
export function selectPhoto(photoId: string): string {
  return `(
    SELECT json_build_object('id', id, 'takenAt', "takenAt", 'hasCaptureDate', "hasCaptureDate",
      'width', width, 'height', height)
    FROM photos WHERE photos.id = ${photoId}
  )`;
}

export function signSelectedPhoto(context: AppContext, photo: SelectedPhoto): Photo {
  return toPhoto(context, { ...photo, takenAt: new Date(photo.takenAt) });
}
