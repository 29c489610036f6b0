import type { Point } from '../frames/geometry';

/** Edge length of the square grayscale thumbnails that `estimateShift` compares. */
export const THUMBNAIL_SIZE = 80;
const MAX_SHIFT_PX = 16;
/** Below this, the thumbnails are taken to show different views. */
const MIN_CORRELATION = 0.6;

/**
 * Returns how far the content moved from `previous` to `current`, as fractions of their size,
 * or null when they do not match at any shift.
 */
export function estimateShift(previous: Uint8Array, current: Uint8Array): Point | null {
  let bestCorrelation = MIN_CORRELATION;
  let bestShift = null;
  for (let shiftY = -MAX_SHIFT_PX; shiftY <= MAX_SHIFT_PX; shiftY++) {
    for (let shiftX = -MAX_SHIFT_PX; shiftX <= MAX_SHIFT_PX; shiftX++) {
      const correlation = computeCorrelation(previous, current, shiftX, shiftY);
      if (correlation > bestCorrelation) {
        bestCorrelation = correlation;
        bestShift = { x: shiftX / THUMBNAIL_SIZE, y: shiftY / THUMBNAIL_SIZE };
      }
    }
  }
  return bestShift;
}

/** Pearson correlation of the overlap, which is independent of exposure; 0 for a flat image. */
function computeCorrelation(
  first: Uint8Array,
  second: Uint8Array,
  shiftX: number,
  shiftY: number,
): number {
  let firstSum = 0;
  let secondSum = 0;
  let firstSquareSum = 0;
  let secondSquareSum = 0;
  let productSum = 0;
  const endX = THUMBNAIL_SIZE - Math.max(0, shiftX);
  const endY = THUMBNAIL_SIZE - Math.max(0, shiftY);
  for (let y = Math.max(0, -shiftY); y < endY; y++) {
    for (let x = Math.max(0, -shiftX); x < endX; x++) {
      const firstValue = first[y * THUMBNAIL_SIZE + x]!;
      const secondValue = second[(y + shiftY) * THUMBNAIL_SIZE + x + shiftX]!;
      firstSum += firstValue;
      secondSum += secondValue;
      firstSquareSum += firstValue * firstValue;
      secondSquareSum += secondValue * secondValue;
      productSum += firstValue * secondValue;
    }
  }
  const count = (THUMBNAIL_SIZE - Math.abs(shiftX)) * (THUMBNAIL_SIZE - Math.abs(shiftY));
  const covariance = count * productSum - firstSum * secondSum;
  const varianceProduct =
    (count * firstSquareSum - firstSum ** 2) * (count * secondSquareSum - secondSum ** 2);
  return varianceProduct > 0 ? covariance / Math.sqrt(varianceProduct) : 0;
}
