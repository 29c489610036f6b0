import type { RgbImage, View } from './preprocessing';

/** Small enough for `estimateAffectedFraction` to run on the event loop. */
export const COLOR_ANALYSIS_VIEW: View = { cropFraction: 1, size: 96, isMirrored: false };

/** The largest lesion radius, as a fraction of the image's short edge. */
const MAX_LESION_RADIUS_FRACTION = 0.12;
const MIN_BRIGHTNESS = 0.15;
const GREEN = { minHue: 65, maxHue: 180, minSaturation: 0.15 };
const YELLOW = { minHue: 42, maxHue: 65, minSaturation: 0.35 };
const DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;

type PixelClass = 'green' | 'yellow' | 'shadow' | 'other';

/**
 * Estimates the discolored share of the foliage from color alone. Yellow pixels count as
 * discolored. Brown, gray and white pixels count only where foliage encloses them, which
 * separates lesions from soil and background.
 */
export function estimateAffectedFraction({ pixels, width, height }: RgbImage): number {
  const classes = Array.from({ length: width * height }, (_, index) =>
    classifyPixel(pixels[index * 3], pixels[index * 3 + 1], pixels[index * 3 + 2]),
  );
  const radius = Math.ceil(MAX_LESION_RADIUS_FRACTION * Math.min(width, height));

  function hasFoliageInDirection(index: number, stepX: number, stepY: number): boolean {
    for (let distance = 1; distance <= radius; distance++) {
      const x = (index % width) + stepX * distance;
      const y = Math.floor(index / width) + stepY * distance;
      if (x < 0 || x >= width || y < 0 || y >= height) return false;
      const neighborClass = classes[y * width + x];
      if (neighborClass === 'green' || neighborClass === 'yellow') return true;
    }
    return false;
  }

  function isDiscolored(pixelClass: PixelClass, index: number): boolean {
    if (pixelClass !== 'other') return pixelClass === 'yellow';
    return DIRECTIONS.every(([stepX, stepY]) => hasFoliageInDirection(index, stepX, stepY));
  }

  const greenCount = classes.filter((pixelClass) => pixelClass === 'green').length;
  const discoloredCount = classes.filter(isDiscolored).length;
  return discoloredCount === 0 ? 0 : discoloredCount / (greenCount + discoloredCount);
}

function classifyPixel(red = 0, green = 0, blue = 0): PixelClass {
  const maximum = Math.max(red, green, blue);
  if (maximum / 255 < MIN_BRIGHTNESS) return 'shadow';

  const saturation = 1 - Math.min(red, green, blue) / maximum;
  const hue = (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
  const isInRange = ({ minHue, maxHue, minSaturation }: typeof GREEN) =>
    hue >= minHue && hue < maxHue && saturation >= minSaturation;
  if (isInRange(GREEN)) return 'green';
  return isInRange(YELLOW) ? 'yellow' : 'other';
}
