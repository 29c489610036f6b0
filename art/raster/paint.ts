import type { Ramp } from '../palette';
import type { Bitmap, Color } from './bitmap';
import { createEllipse, createHitTest, getNeighbors, subtractShape, type Shape } from './shapes';

/** Returning `undefined` leaves the pixel unchanged. */
type Shader = (x: number, y: number) => Color | undefined;

export function fillShape(bitmap: Bitmap, shape: Shape, fill: Color | Shader): void {
  for (const [x, y] of shape) {
    const color = typeof fill === 'string' ? fill : fill(x, y);
    if (color) bitmap.setPixel(x, y, color);
  }
}

/** Fills `shape` and traces it: `ramp.outline` next to transparency, `ramp.shadow` elsewhere. */
export function drawOutlined(
  bitmap: Bitmap,
  shape: Shape,
  ramp: Ramp,
  fill: Color | Shader = ramp.base,
): void {
  const border = subtractShape(shape.flatMap(getNeighbors), shape);
  fillShape(bitmap, shape, fill);
  fillShape(bitmap, border, ramp.shadow);
  const isOpaque = (color?: Color) => color?.length === '#rrggbb'.length;
  const silhouette = border.filter((point) =>
    getNeighbors(point).some(([x, y]) => !isOpaque(bitmap.getPixel(x, y))),
  );
  fillShape(bitmap, silhouette, ramp.outline);
}

/** Draws `shape` with a lit upper-left edge and a shaded lower-right edge `depth` pixels wide. */
export function drawBeveled(bitmap: Bitmap, shape: Shape, ramp: Ramp, depth = 1): void {
  const isInside = createHitTest(shape);
  drawOutlined(bitmap, shape, ramp, (x, y) => {
    if (!isInside(x, y - 1) && !isInside(x - 1, y)) return ramp.highlight;
    if (!isInside(x, y - 1)) return ramp.light;
    if (!isInside(x + depth, y) || !isInside(x, y + depth)) return ramp.dark;
    return isInside(x - depth, y) ? ramp.base : ramp.light;
  });
}

export function drawSphere(
  bitmap: Bitmap,
  centerX: number,
  centerY: number,
  radius: number,
  ramp: Ramp,
  radiusY = radius,
): void {
  drawOutlined(bitmap, createEllipse(centerX, centerY, radius, radiusY), ramp, (x, y) => {
    const lightDistance = Math.hypot(
      (x + 0.5 - centerX) / radius + 0.35,
      (y + 0.5 - centerY) / radiusY + 0.38,
    );
    if (lightDistance < 0.24) return ramp.highlight;
    if (lightDistance < 0.55) return ramp.light;
    return lightDistance < 1.1 ? ramp.base : ramp.dark;
  });
}
