import sharp from 'sharp';
import type { Point } from '../frames/geometry';
import { openBitmap, readBitmap } from '../graphics/bitmap';
import { InvalidStoryboardError } from '../video-errors';
import { STORYBOARD_LIMITS, type StoryboardPhoto } from '../video-renderer';

export interface Photo {
  jpeg: Buffer;
  /** Empty for a photo without a caption. */
  caption: string;
  /** Width divided by height. */
  aspectRatio: number;
  /** The most salient point, as fractions of the photo's width and height. */
  subject: Point;
}

const ANALYSIS_SIZE = 128;

/** Decodes every photo once, so that a bad one is rejected before encoding starts. */
export async function analyzePhotos(photos: StoryboardPhoto[]): Promise<Photo[]> {
  const analyzedPhotos = [];
  for (const [index, photo] of photos.entries()) {
    const analyzedPhoto = await analyzePhoto(photo).catch((error: Error) => {
      throw new InvalidStoryboardError(`photos[${index}].jpeg is invalid: ${error.message}`);
    });
    analyzedPhotos.push(analyzedPhoto);
  }
  return analyzedPhotos;
}

async function analyzePhoto({ jpeg, caption = '' }: StoryboardPhoto): Promise<Photo> {
  const { format, width, height } = await sharp(jpeg).metadata();
  const { maxPhotoEdgePx } = STORYBOARD_LIMITS;
  if (format !== 'jpeg' || Math.max(width, height) > maxPhotoEdgePx) {
    throw new Error(
      `expected a JPEG of at most ${maxPhotoEdgePx} px, got a ${width}x${height} ${format}`,
    );
  }
  return { jpeg, caption, aspectRatio: width / height, subject: await findSubject(jpeg) };
}

async function findSubject(jpeg: Buffer): Promise<Point> {
  const thumbnail = await readBitmap(
    sharp(jpeg).resize(ANALYSIS_SIZE, ANALYSIS_SIZE, { fit: 'fill' }),
  );
  // sharp reports the attention point only when it crops. This crop does not scale, so the point
  // is in the thumbnail's coordinates.
  const { info } = await openBitmap(thumbnail)
    .resize(ANALYSIS_SIZE, ANALYSIS_SIZE / 2, { position: sharp.strategy.attention })
    .toBuffer({ resolveWithObject: true });
  const { attentionX = ANALYSIS_SIZE / 2, attentionY = ANALYSIS_SIZE / 2 } = info;
  return { x: attentionX / ANALYSIS_SIZE, y: attentionY / ANALYSIS_SIZE };
}
