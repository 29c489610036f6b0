import type { Readable } from 'node:stream';
import type { AppContext } from '../../context';
import { ApiError, createNotFoundError } from '../../lib/api-error';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export function getPhotoKey(photoId: string, variant: PhotoVariant): string {
  // The prefix directory keeps each directory of a disk store small.
  return `photos/${photoId.slice(0, 2)}/${photoId}-${variant}.jpg`;
}

export async function writePhotoFiles(
  { adapters }: AppContext,
  photoId: string,
  files: Record<PhotoVariant, Buffer>,
): Promise<void> {
  const writes = PHOTO_VARIANTS.map((variant) =>
    adapters.mediaStore.writeFile(getPhotoKey(photoId, variant), files[variant]),
  );
  await Promise.all(writes).catch(throwStoreError);
}

export async function openPhotoFile(
  { adapters }: AppContext,
  photoId: string,
  variant: PhotoVariant,
): Promise<Readable> {
  const key = getPhotoKey(photoId, variant);
  const stream = await adapters.mediaStore.openFile(key).catch(throwStoreError);
  if (!stream) throw createNotFoundError('photo', photoId);
  return stream;
}

function throwStoreError(cause: unknown): never {
  throw new ApiError('mediaStoreUnavailable', 'the media store is unreachable', { cause });
}
