import type { Point } from './bitmap';
import { getBounds, rasterizeShape, type Shape } from './shapes';

/** A quadratic Bézier curve. A positive `arch` lifts its midpoint by that many pixels. */
export type Curve = readonly [x1: number, y1: number, x2: number, y2: number, arch?: number];

export interface StrokePixel {
  point: Point;
  /** Curve parameter: 0 at the start, 1 at the end. */
  t: number;
  /** Signed distance from the curve in pixels, positive on the side that faces the light. */
  offset: number;
  halfWidth: number;
}

export function getCurveLength([x1, y1, x2, y2]: Curve): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

export function getCurvePoint(curve: Curve, t: number): Point {
  const [x1, y1, x2, y2, arch = 0] = curve;
  const lift = (4 * t * (1 - t) * arch * (x2 < x1 ? -1 : 1)) / getCurveLength(curve);
  return [x1 + (x2 - x1) * t + (y2 - y1) * lift, y1 + (y2 - y1) * t - (x2 - x1) * lift];
}

/** Returns the tangent's direction in degrees, clockwise from straight up. */
export function getCurveAngle(curve: Curve, t: number): number {
  const [x1, y1] = getCurvePoint(curve, t - 0.01);
  const [x2, y2] = getCurvePoint(curve, t + 0.01);
  return (Math.atan2(x2 - x1, y1 - y2) * 180) / Math.PI;
}

function sampleCurve(curve: Curve): { t: number; point: Point }[] {
  const stepCount = Math.ceil(getCurveLength(curve) * 4);
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    t: index / stepCount,
    point: getCurvePoint(curve, index / stepCount),
  }));
}

/** Rasterizes a stroke whose width varies with the curve parameter. */
export function rasterizeStroke(curve: Curve, getWidth: (t: number) => number): StrokePixel[] {
  const samples = sampleCurve(curve);
  const padding = Math.max(...samples.map(({ t }) => getWidth(t))) / 2;
  const bounds = getBounds(
    samples.map(({ point }) => point),
    padding,
  );

  return rasterizeShape(...bounds, () => true).flatMap(([x, y]): StrokePixel[] => {
    const getSquaredDistance = (point: Point) =>
      (x + 0.5 - point[0]) ** 2 + (y + 0.5 - point[1]) ** 2;
    const { t, point } = samples.reduce((nearest, sample) =>
      getSquaredDistance(sample.point) < getSquaredDistance(nearest.point) ? sample : nearest,
    );
    const distance = Math.sqrt(getSquaredDistance(point));
    const halfWidth = getWidth(t) / 2;
    if (distance > halfWidth) return [];
    const isLit = x + 0.5 - point[0] + (y + 0.5 - point[1]) * 3 < 0;
    return [{ point: [x, y], t, offset: isLit ? distance : -distance, halfWidth }];
  });
}

export function createStroke(curve: Curve, width: number): Shape {
  return rasterizeStroke(curve, () => width).map(({ point }) => point);
}

/** Rasterizes a line one pixel wide, without doubled pixels at its corners. */
export function createLine(curve: Curve): Shape {
  const points: Point[] = [];
  for (const { point } of sampleCurve(curve)) {
    const [x, y] = [Math.floor(point[0]), Math.floor(point[1])];
    const anchor = points.at(-2);
    if (anchor && Math.abs(anchor[0] - x) <= 1 && Math.abs(anchor[1] - y) <= 1) points.pop();
    points.push([x, y]);
  }
  return points;
}
