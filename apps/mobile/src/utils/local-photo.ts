import { LIMITS, type Photo, type StudioPhoto } from '@plotling/contract';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;
/** As JPEGs, their transparent areas would turn black. They stay PNGs, which the server puts on white. */
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif', 'image/avif'];

/** A resized image on the device, ready to upload. */
export interface LocalPhoto {
  uri: string;
  format: SaveFormat;
  takenAt?: string;
  /** Sent with every upload attempt, so that a retry never stores the photo twice. */
  idempotencyKey: string;
}

/** A photo in a form: already on the server, or still to be uploaded. */
export type DraftPhoto = Photo | StudioPhoto | LocalPhoto;

/** A UUID that identifies `photo` within its form. */
export function getPhotoKey(photo: DraftPhoto): string {
  return 'id' in photo ? photo.id : photo.idempotencyKey;
}

export async function createLocalPhoto(
  sourceUri: string,
  { takenAt, mimeType = '' }: { takenAt?: string; mimeType?: string } = {},
): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);

  // The decoded image is upright; the size that a picker reports may be from before rotation.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  if (original[longEdge] > LIMITS.photoLongEdgePx) {
    context.resize({ [longEdge]: LIMITS.photoLongEdgePx });
  }

  const resized = await context.renderAsync();
  const format = MIME_TYPES_WITH_ALPHA.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await resized.saveAsync({ format, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();

  return { uri, format, takenAt, idempotencyKey: randomUUID() };
}
