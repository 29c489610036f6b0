import { LIMITS, type Photo } from '@plotling/contract';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

/** A resized JPEG on the device, ready to upload. */
export interface LocalPhoto {
  uri: string;
  takenAt?: string;
  /** Sent with every upload attempt, so that a retry never stores the photo twice. */
  idempotencyKey: string;
}

/** A photo in a form: already on the server, or still to be uploaded. */
export type DraftPhoto = Photo | LocalPhoto;

/** A UUID that identifies `photo` within its form. */
export function getPhotoKey(photo: DraftPhoto): string {
  return 'id' in photo ? photo.id : photo.idempotencyKey;
}

export async function createLocalPhoto(sourceUri: string, takenAt?: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);

  // The decoded image is upright; the size that a picker reports may be from before rotation.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  if (original[longEdge] > LIMITS.photoLongEdgePx) {
    context.resize({ [longEdge]: LIMITS.photoLongEdgePx });
  }

  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();

  return { uri, takenAt, idempotencyKey: randomUUID() };
}
