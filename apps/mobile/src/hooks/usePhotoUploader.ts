import type { Photo, PhotoKind } from '@plotling/contract';
import { uploadPhoto } from '../services/photos';
import type { LocalPhoto } from '../utils/local-photo';
import { useDeviceServices } from './useDeviceServices';

const uploadedPhotos = new WeakMap<LocalPhoto, Photo>();

/**
 * Returns an upload function to call inside a mutation. When a later step of that mutation fails,
 * the retry reuses the finished upload.
 */
export function usePhotoUploader(kind: PhotoKind) {
  const { createUploadPart } = useDeviceServices();

  return async function uploadLocalPhoto(localPhoto: LocalPhoto): Promise<Photo> {
    const uploadedPhoto = uploadedPhotos.get(localPhoto);
    if (uploadedPhoto) return uploadedPhoto;

    const { uri, format, takenAt, idempotencyKey } = localPhoto;
    const filePart = await createUploadPart({
      uri,
      name: `photo.${format}`,
      type: `image/${format}`,
    });
    const photo = await uploadPhoto(filePart, { kind, takenAt }, idempotencyKey);
    uploadedPhotos.set(localPhoto, photo);
    return photo;
  };
}
