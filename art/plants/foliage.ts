import { LEAF, type Ramp } from '../palette';
import type { Bitmap, Color, Point } from '../raster/bitmap';
import {
  createLine,
  createStroke,
  getCurveAngle,
  getCurveLength,
  getCurvePoint,
  rasterizeStroke,
  type Curve,
  type StrokePixel,
} from '../raster/curves';
import { drawBeveled, drawOutlined, fillShape } from '../raster/paint';
import { projectPoint } from '../raster/shapes';

/** Relative leaf width at the curve parameter `t`. */
const PROFILES = {
  oval: (t: number) => Math.sin(Math.PI * t ** 0.85) ** 0.9,
  round: (t: number) => Math.sin(Math.PI * t ** 0.95) ** 0.6,
  spoon: (t: number) => Math.sin(Math.PI * t ** 1.4) ** 0.65,
  fan: (t: number) => Math.sin(Math.PI * t ** 1.9) ** 0.5,
  blade: (t: number) => Math.sin(Math.PI * (0.16 + 0.84 * t)) ** 0.7,
};

interface LeafStyle {
  width: number;
  ramp: Ramp;
  profile?: keyof typeof PROFILES;
  /** Amplitude of the edge's teeth as a fraction of the width. */
  serration?: number;
  /** Overrides the default shading wherever it returns a color. */
  getMarking?: (pixel: StrokePixel) => Color | undefined;
  isCutout?: (pixel: StrokePixel) => boolean;
}

function shadeLeaf(
  { t, offset, halfWidth }: StrokePixel,
  length: number,
  { width, ramp }: LeafStyle,
): Color {
  const distance = Math.abs(offset);
  const isLit = offset > 0;
  if (width >= 7 && distance < 0.5 && t < 0.85) return width >= 10 ? ramp.highlight : ramp.dark;
  if (width >= 10 && (t * length - distance * 0.8 + 20) % 4.5 < 1)
    return isLit ? ramp.base : ramp.dark;
  if (isLit)
    return halfWidth - distance < 1 && t > 0.3 && t < 0.7 && width >= 4
      ? ramp.highlight
      : ramp.light;
  return (halfWidth - distance < 0.9 && width >= 5) || t < 0.2 ? ramp.dark : ramp.base;
}

/** Draws a leaf along `midrib`, from its base to its tip. */
export function drawLeaf(bitmap: Bitmap, midrib: Curve, style: LeafStyle): void {
  const { width, ramp, profile = 'oval', serration = 0, getMarking, isCutout } = style;
  const length = getCurveLength(midrib);
  const getWidth = (t: number) =>
    Math.max(1.2, width * PROFILES[profile](t) * (1 + serration * Math.sin(t * length * 1.7)));
  const pixels = rasterizeStroke(midrib, getWidth).filter((pixel) => !isCutout?.(pixel));
  drawOutlined(
    bitmap,
    pixels.map(({ point }) => point),
    ramp,
  );
  for (const pixel of pixels) {
    bitmap.setPixel(...pixel.point, getMarking?.(pixel) ?? shadeLeaf(pixel, length, style));
  }
}

/** Draws one leaf of `length` from `origin` for each of `angles`, in that order. */
export function drawLeafFan(
  bitmap: Bitmap,
  origin: Point,
  angles: number[],
  length: number,
  style: LeafStyle & { arch?: number },
): void {
  for (const angle of angles) {
    const arch = angle % 180 === 0 ? 0 : style.arch;
    drawLeaf(bitmap, [...origin, ...projectPoint(origin, angle, length), arch], style);
  }
}

export function drawStem(bitmap: Bitmap, curve: Curve, ramp = LEAF, width = 1): void {
  if (width === 1) drawOutlined(bitmap, createLine(curve), ramp, ramp.light);
  else drawBeveled(bitmap, createStroke(curve, width), ramp);
}

/** Returns a curve from the soil to the given tip, rooted toward the tip's side of the pot. */
export function createShoot(tipX: number, tipY: number, arch = 0): Curve {
  return [32 + (tipX - 32) * 0.18, 44.5, tipX, tipY, arch];
}

interface FrondStyle {
  ramp: Ramp;
  pairCount: number;
  leafletLength: number;
  /** Angle between a leaflet and the stalk, in degrees. */
  spread: number;
}

/** Draws a pinnate leaf under one outline, so that thin leaflets stay legible. */
export function drawFrond(bitmap: Bitmap, stalk: Curve, style: FrondStyle): void {
  const { ramp, pairCount, leafletLength, spread } = style;
  const pixels: StrokePixel[] = [];
  for (let index = 0; index < pairCount; index++) {
    const t = 0.28 + (0.7 * index) / pairCount;
    const base = getCurvePoint(stalk, t);
    const length = 1 + leafletLength * Math.sin(Math.PI * t) ** 0.8;
    for (const side of [-1, 1]) {
      const tip = projectPoint(base, getCurveAngle(stalk, t) + side * spread, length);
      pixels.push(...rasterizeStroke([...base, ...tip], (position) => 2.5 - position * 1.2));
    }
  }
  const stalkShape = createLine(stalk);
  drawOutlined(bitmap, [...stalkShape, ...pixels.map(({ point }) => point)], ramp);
  fillShape(
    bitmap,
    pixels.filter(({ offset }) => offset > 0).map(({ point }) => point),
    ramp.light,
  );
  fillShape(bitmap, stalkShape, ramp.highlight);
}

/** Covers an ellipse with overlapping leaves that point away from its center. */
export function drawLeafCluster(
  bitmap: Bitmap,
  [centerX, centerY]: Point,
  [radiusX, radiusY]: Point,
  style: LeafStyle & { length: number },
): void {
  const GOLDEN_ANGLE = 137.5;
  const leafCount = Math.round((radiusX * radiusY * 6.5) / (style.width * style.length));
  for (let index = leafCount; index > 0; index--) {
    const angle = index * GOLDEN_ANGLE;
    const [dx, dy] = projectPoint([0, 0], angle, (index / leafCount) ** 0.6);
    const inset = style.length * 0.8;
    const base: Point = [centerX + dx * (radiusX - inset), centerY + dy * (radiusY - inset)];
    drawLeaf(bitmap, [...base, ...projectPoint(base, angle, style.length), 0.6], style);
  }
}
