import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { AppContext } from '../../../context';
import { openMediaFile, writeMediaFile } from './media-files';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export function getPhotoKey(photoId: string, variant: PhotoVariant): string {
  // The prefix directory keeps each directory of a disk store small.
  return `photos/${photoId.slice(0, 2)}/${photoId}-${variant}.jpg`;
}

export function listPhotoKeys(photoId: string): string[] {
  return PHOTO_VARIANTS.map((variant) => getPhotoKey(photoId, variant));
}

export async function writePhotoFiles(
  context: AppContext,
  photoId: string,
  files: Record<PhotoVariant, Buffer>,
): Promise<void> {
  await Promise.all(
    PHOTO_VARIANTS.map((variant) =>
      writeMediaFile(context, getPhotoKey(photoId, variant), files[variant]),
    ),
  );
}

export function openPhotoFile(
  context: AppContext,
  photoId: string,
  variant: PhotoVariant,
): Promise<Readable> {
  return openMediaFile(context, getPhotoKey(photoId, variant));
}

export async function readPhotoFile(context: AppContext, photoId: string): Promise<Buffer> {
  return buffer(await openPhotoFile(context, photoId, 'full'));
}
