import { LIMITS } from '@plotling/contract';
import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../../../lib/api-error';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_LONG_EDGE_PX = 360;

interface EncodedPhoto {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

/** Reads only the header, and throws unless the format and the size are accepted. */
export async function readPixelCount(upload: Buffer): Promise<number> {
  try {
    const metadata = await sharp(upload, { limitInputPixels: false }).metadata();
    assertAcceptedImage(metadata);
    return metadata.width * metadata.height;
  } catch (cause) {
    throw cause instanceof ApiError ? cause : createUnreadableError(cause);
  }
}

/** Re-encodes an upload as upright JPEGs. sharp drops all metadata, including GPS, by default. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  // The cache would keep each decoder's memory. It is process-wide, and every worker thread that
  // imports sharp enables it again.
  sharp.cache(false);
  try {
    const full = await resizeToJpeg(upload, LIMITS.photoLongEdgePx);
    const thumbnail = await resizeToJpeg(full.data, THUMBNAIL_LONG_EDGE_PX);
    const { width, height } = full.info;
    return { full: full.data, thumbnail: thumbnail.data, width, height };
  } catch (cause) {
    throw createUnreadableError(cause);
  }
}

function createUnreadableError(cause: unknown): ApiError {
  return new ApiError('photoUnreadable', 'file is truncated, corrupt or not an image', { cause });
}

function assertAcceptedImage({ format, compression, width, height }: Metadata): void {
  const expectation = `expected ${ACCEPTED_FORMATS.join(', ')}`;
  if (compression === 'hevc') {
    throw new ApiError('photoIsHeic', `file is HEIC; ${expectation}`);
  }
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError('photoFormatUnsupported', `file is ${format}; ${expectation}`);
  }
  if (width * height > LIMITS.photoPixels) {
    const message = `image is ${width}x${height}; the limit is ${LIMITS.photoPixels} pixels`;
    throw new ApiError('photoTooLarge', message);
  }
}

function resizeToJpeg(image: Buffer, longEdgePx: number) {
  // Some phones write JPEGs that decode whole but raise warnings.
  return sharp(image, { failOn: 'truncated' })
    .autoOrient()
    .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
}
