import type { Photo, UpdatePhotoInput, UploadPhotoFields } from '@plotling/contract';
import { apiClient, createIdempotentConfig } from './api-client';

export async function uploadPhoto(
  filePart: Blob,
  { kind, takenAt }: UploadPhotoFields,
  idempotencyKey: string,
): Promise<Photo> {
  const form = new FormData();
  if (kind) form.append('kind', kind);
  if (takenAt) form.append('takenAt', takenAt);
  form.append('file', filePart);

  const config = createIdempotentConfig(idempotencyKey);
  return (await apiClient.postForm<Photo>('/media', form, config)).data;
}

export async function updatePhoto(photoId: string, input: UpdatePhotoInput): Promise<Photo> {
  return (await apiClient.patch<Photo>(`/media/${photoId}`, input)).data;
}
