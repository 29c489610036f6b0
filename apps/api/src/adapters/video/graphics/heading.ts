import {
  compositeBitmaps,
  createTransparentBitmap,
  openBitmap,
  readBitmap,
  type Bitmap,
} from './bitmap';
import { renderText, type TextBox } from './text';
import { COLORS } from './theme';

/** Galmuri11 Bold lacks most of our languages, so the regular strokes are thickened instead. */
const BOLD_OFFSETS = [0, 3];
const OUTLINE_WIDTH = 5;
const OUTLINE_OFFSETS = [0, OUTLINE_WIDTH, 2 * OUTLINE_WIDTH];
const SHADOW_OFFSET = 3 * OUTLINE_WIDTH;

/** Renders bold white pixel text with a hard dark outline and a drop shadow. */
export async function renderHeading(text: string, box: TextBox): Promise<Bitmap> {
  const glyphs = await renderText(text, {
    ...box,
    font: 'pixel',
    color: COLORS.white,
    letterSpacingPx: 4,
  });
  const fill = await dilateBitmap(glyphs, BOLD_OFFSETS, BOLD_OFFSETS);
  const silhouette = await dilateBitmap(fill, OUTLINE_OFFSETS, [...OUTLINE_OFFSETS, SHADOW_OFFSET]);
  const outline = await recolorBitmap(silhouette, COLORS.outline);
  return compositeBitmaps(outline, [{ bitmap: fill, left: OUTLINE_WIDTH, top: OUTLINE_WIDTH }]);
}

/** Draws a copy of `bitmap` at every combination of the offsets. */
function dilateBitmap(bitmap: Bitmap, offsetsX: number[], offsetsY: number[]): Promise<Bitmap> {
  const canvas = createTransparentBitmap({
    width: bitmap.width + Math.max(...offsetsX),
    height: bitmap.height + Math.max(...offsetsY),
  });
  const copies = offsetsX.flatMap((left) => offsetsY.map((top) => ({ bitmap, left, top })));
  return compositeBitmaps(canvas, copies);
}

function recolorBitmap(bitmap: Bitmap, color: string): Promise<Bitmap> {
  const { width, height } = bitmap;
  const input = { create: { width, height, channels: 4 as const, background: color } };
  return readBitmap(openBitmap(bitmap).composite([{ input, blend: 'in' }]));
}
