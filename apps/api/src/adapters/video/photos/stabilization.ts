import sharp, { type Sharp } from 'sharp';
import { clamp } from '../../../lib/clamp';
import type { Point, Size } from '../frames/geometry';
import { openBitmap, readBitmap, type Bitmap } from '../graphics/bitmap';
import type { Photo } from './photo';
import { estimateShift, THUMBNAIL_SIZE } from './registration';

/** A photo with the corrections that match it to the rest of its series. */
interface StabilizedPhoto extends Photo {
  /** Displacement of its content from the series' center, as fractions of its size. */
  offset: Point;
  /** The same for the whole series; leaves the margin that the offsets need. */
  zoom: number;
  /** Exposure gain that moves its mean brightness towards the series' median. */
  gain: number;
}

const MAX_OFFSET = 0.12;
// A larger difference is more likely the scene, such as snow or a white wall, than the exposure.
const MIN_GAIN = 0.75;
const MAX_GAIN = 1.75;

export async function stabilizePhotos(photos: Photo[], viewport: Size): Promise<StabilizedPhoto[]> {
  const thumbnails = [];
  for (const photo of photos) thumbnails.push(await loadThumbnail(photo, viewport));

  const offsets = computeOffsets(thumbnails);
  const maxOffset = Math.max(...offsets.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]));
  const targetBrightness = computeMedian(
    thumbnails.map((thumbnail) => measureBrightness(thumbnail, 1)),
  );
  return thumbnails.map((thumbnail, index) => ({
    ...photos[index]!,
    offset: offsets[index]!,
    zoom: 1 / (1 - 2 * maxOffset),
    gain: findGain(thumbnail, targetBrightness),
  }));
}

export async function renderStabilizedPhoto(
  photo: StabilizedPhoto,
  { width, height }: Size,
): Promise<Bitmap> {
  const size = { width: Math.round(width * photo.zoom), height: Math.round(height * photo.zoom) };
  const marginX = size.width - width;
  const marginY = size.height - height;
  const left = clamp(Math.round(marginX / 2 + photo.offset.x * size.width), 0, marginX);
  const top = clamp(Math.round(marginY / 2 + photo.offset.y * size.height), 0, marginY);
  const bitmap = await readBitmap(resizeToCover(photo, size).extract({ left, top, width, height }));

  const curve = createExposureCurve(photo.gain);
  const { pixels } = bitmap;
  for (let index = 0; index < pixels.length; index++) {
    const isAlpha = index % 4 === 3;
    if (!isAlpha) pixels[index] = curve[pixels[index]!]!;
  }
  return bitmap;
}

export function computeMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)]!;
}

/** A photo of the other orientation loses much to the crop, so that crop follows the subject. */
function resizeToCover({ jpeg, aspectRatio }: Photo, { width, height }: Size): Sharp {
  const hasSimilarShape = Math.abs(Math.log2(aspectRatio / (width / height))) < 0.5;
  return sharp(jpeg).resize(width, height, { position: hasSimilarShape ? 'center' : 'attention' });
}

async function loadThumbnail(photo: Photo, viewport: Size): Promise<Uint8Array> {
  const size = { width: Math.round(viewport.width / 4), height: Math.round(viewport.height / 4) };
  return openBitmap(await readBitmap(resizeToCover(photo, size)))
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'fill' })
    .removeAlpha()
    .grayscale()
    .raw()
    .toBuffer();
}

/** Accumulates the shifts within each run of matching photos, and centers each run. */
function computeOffsets(thumbnails: Uint8Array[]): Point[] {
  const runs: Point[][] = [];
  thumbnails.forEach((thumbnail, index) => {
    const shift = index > 0 ? estimateShift(thumbnails[index - 1]!, thumbnail) : null;
    if (shift) {
      const run = runs.at(-1)!;
      run.push({ x: run.at(-1)!.x + shift.x, y: run.at(-1)!.y + shift.y });
    } else {
      runs.push([{ x: 0, y: 0 }]);
    }
  });
  return runs.flatMap((run) => {
    const centerX = computeMedian(run.map(({ x }) => x));
    const centerY = computeMedian(run.map(({ y }) => y));
    return run.map(({ x, y }) => ({
      x: clamp(x - centerX, -MAX_OFFSET, MAX_OFFSET),
      y: clamp(y - centerY, -MAX_OFFSET, MAX_OFFSET),
    }));
  });
}

/** Bisects, since brightness rises monotonically with the gain. */
function findGain(thumbnail: Uint8Array, targetBrightness: number): number {
  let low = MIN_GAIN;
  let high = MAX_GAIN;
  while (high - low > 0.002) {
    const middle = (low + high) / 2;
    if (measureBrightness(thumbnail, middle) < targetBrightness) low = middle;
    else high = middle;
  }
  return high;
}

function measureBrightness(thumbnail: Uint8Array, gain: number): number {
  const curve = createExposureCurve(gain);
  return thumbnail.reduce((sum, value) => sum + curve[value]!, 0) / thumbnail.length;
}

/** Multiplies the shadows by `gain`, and brighter tones by less, so that white stays white. */
function createExposureCurve(gain: number): Uint8Array {
  return Uint8Array.from({ length: 256 }, (_, value) =>
    Math.round((gain * value) / (1 + ((gain - 1) * value) / 255)),
  );
}
