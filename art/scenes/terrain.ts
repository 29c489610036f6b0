import type { Bitmap, Color } from '../raster/bitmap';
import { fillShape } from '../raster/paint';
import { createRandom, hashPoint, sampleNoise } from '../raster/random';
import {
  createPolygon,
  createRect,
  parsePoints,
  rasterizeShape,
  translateShape,
  type Shape,
} from '../raster/shapes';

export const SCENE_WIDTH = 195;
export const LANDSCAPE_HEIGHT = 150;

/** From far to near. Screens continue the last shade below the image. */
const LAWN_SHADES: Color[] = ['#aadb6c', '#9ad262', '#88c85f', '#75bd5d', '#63b25d'];
const LAWN_SHADOW: Color = '#4f9f55';
const TUFTS = ['0,0 0,-1 -1,-2 2,0 2,-1 3,-2', '0,0 -1,-1 2,0 2,-1 2,-2 4,0 5,-1'].map(parsePoints);

export function drawMountains(bitmap: Bitmap, top: number): void {
  for (const [peakX, peakY] of parsePoints('14,6 150,4 58,0 88,9 184,9')) {
    const mountain = translateShape(
      createPolygon('-2,0 2,0 12,8 17,10 52,36 -52,36 -20,13 -14,7'),
      peakX,
      top + peakY,
    );
    fillShape(bitmap, mountain, (x, y) => {
      const isLit = x - peakX < sampleNoise(peakX, y / 3) * 7 - 3;
      if (y - top < 5 + sampleNoise(x / 2, 0) * 6) return isLit ? '#f4fafa' : '#cfe0f0';
      return isLit ? '#9fc4d2' : '#88b0c8';
    });
  }
}

/** Fills everything below a cosine ridge whose crest is at (`crestX`, `crestY`). */
export function drawHill(
  bitmap: Bitmap,
  crestX: number,
  crestY: number,
  base: Color,
  light: Color,
): void {
  const getRidgeY = (x: number) => crestY + 7 * (1 - Math.cos((x - crestX) / 28));
  const hill = rasterizeShape([0, 0], [SCENE_WIDTH, LANDSCAPE_HEIGHT], (x, y) => y > getRidgeY(x));
  fillShape(bitmap, hill, (x, y) => {
    const depth = y - getRidgeY(x);
    return depth < 1.5 || sampleNoise((x + crestX) / 16, depth / 2) > 0.7 ? light : base;
  });
}

/** Darkens the lawn pixels of `shape` by two shades and leaves other pixels unchanged. */
export function shadeLawn(bitmap: Bitmap, shape: Shape): void {
  fillShape(bitmap, shape, (x, y) => {
    const index = LAWN_SHADES.findIndex((shade) => shade === bitmap.getPixel(x, y));
    return index === -1 ? undefined : (LAWN_SHADES[index + 2] ?? LAWN_SHADOW);
  });
}

export function drawLawn(bitmap: Bitmap, top: number): void {
  const height = LANDSCAPE_HEIGHT - top;
  fillShape(bitmap, createRect(0, top, SCENE_WIDTH, height), (x, y) => {
    const bladeY = y + hashPoint(x, 0) * 3;
    const index = ((bladeY - top) / height) * 4.9 + (sampleNoise(x / 30, bladeY / 7) - 0.5) * 1.5;
    return LAWN_SHADES[Math.min(LAWN_SHADES.length - 1, Math.max(0, Math.floor(index)))];
  });
  const random = createRandom(top);
  for (const tuft of TUFTS) {
    for (let index = 0; index < 34; index++) {
      shadeLawn(
        bitmap,
        translateShape(tuft, random(0, SCENE_WIDTH), random(top + 8, LANDSCAPE_HEIGHT - 3)),
      );
    }
  }
}
