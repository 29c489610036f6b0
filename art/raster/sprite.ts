import {
  BLUE,
  INK,
  LEAF,
  ORANGE,
  PINK,
  PURE_WHITE,
  RED,
  STEEL,
  STRAW,
  WOOD,
  YELLOW,
  type Ramp,
} from '../palette';
import { Bitmap, type Color } from './bitmap';
import { drawOutlined } from './paint';
import { translateShape } from './shapes';

const FIXED_COLORS: Record<string, Color> = {
  k: INK,
  w: PURE_WHITE,
  g: LEAF.base,
  G: LEAF.dark,
  l: LEAF.light,
  y: YELLOW.light,
  Y: YELLOW.dark,
  o: ORANGE.base,
  r: RED.base,
  R: RED.shadow,
  p: PINK.light,
  P: PINK.dark,
  b: BLUE.light,
  B: BLUE.dark,
  t: STRAW.light,
  T: STRAW.dark,
  n: WOOD.base,
  N: WOOD.shadow,
  s: STEEL.light,
  S: STEEL.dark,
};

/**
 * Parses whitespace-separated pixel rows. `.` is transparent, `0` to `5` are the shades of `ramp`
 * from darkest to lightest, and letters are the keys of `FIXED_COLORS`.
 */
export function parseSprite(source: string, ramp: Ramp): Bitmap {
  const { outline, shadow, dark, base, light, highlight } = ramp;
  const shades = [outline, shadow, dark, base, light, highlight];
  const rows = source.trim().split(/\s+/);
  const bitmap = new Bitmap(Math.max(...rows.map((row) => row.length)), rows.length);
  for (const [y, row] of rows.entries()) {
    for (const [x, symbol] of [...row].entries()) {
      const color = FIXED_COLORS[symbol] ?? shades[Number(symbol)];
      if (!color && symbol !== '.') throw new Error(`Unknown symbol "${symbol}" in row "${row}"`);
      bitmap.setPixel(x, y, color);
    }
  }
  return bitmap;
}

/** Draws `source` centered on the given point, with an outline from `ramp`. */
export function drawSprite(
  bitmap: Bitmap,
  source: string,
  centerX: number,
  centerY: number,
  ramp: Ramp,
): void {
  const sprite = parseSprite(source, ramp);
  const left = Math.round(centerX - sprite.width / 2);
  const top = Math.round(centerY - sprite.height / 2);
  const shape = translateShape(sprite.getFilledPoints(), left, top);
  drawOutlined(bitmap, shape, ramp, (x, y) => sprite.getPixel(x - left, y - top));
}
