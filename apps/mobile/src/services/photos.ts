import type { Photo, StorageUsage, UpdatePhotoInput, UploadPhotoFields } from '@plotling/contract';
import { callApi } from './call-api';

export function uploadPhoto(
  filePart: Blob,
  { kind, takenAt }: UploadPhotoFields,
  idempotencyKey: string,
): Promise<Photo> {
  const form = new FormData();
  if (kind) form.append('kind', kind);
  if (takenAt) form.append('takenAt', takenAt);
  form.append('file', filePart);

  return callApi('POST /media', { body: form, idempotencyKey });
}

export function updatePhoto(photoId: string, input: UpdatePhotoInput): Promise<Photo> {
  return callApi('PATCH /media/:id', { params: { id: photoId }, body: input });
}

export function fetchStorageUsage(): Promise<StorageUsage> {
  return callApi('GET /me/storage');
}
