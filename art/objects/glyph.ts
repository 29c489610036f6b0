import type { Ramp } from '../palette';
import { Bitmap } from '../raster/bitmap';
import { drawSprite } from '../raster/sprite';

const ICON_GRID_SIZE = 16;

/** A sprite of at most 14x14 pixels, which leaves room for its outline on the icon grid. */
export interface Glyph {
  ramp: Ramp;
  rows: string;
}

export function drawGlyph(
  bitmap: Bitmap,
  { ramp, rows }: Glyph,
  centerX: number,
  centerY: number,
): void {
  drawSprite(bitmap, rows, centerX, centerY, ramp);
}

export function renderIcon(glyph: Glyph): Bitmap {
  const bitmap = new Bitmap(ICON_GRID_SIZE);
  drawGlyph(bitmap, glyph, ICON_GRID_SIZE / 2, ICON_GRID_SIZE / 2);
  return bitmap;
}
