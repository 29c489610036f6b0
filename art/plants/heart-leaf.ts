import type { Ramp } from '../palette';
import type { Bitmap, Point } from '../raster/bitmap';
import { createLine, createStroke } from '../raster/curves';
import { drawOutlined, fillShape } from '../raster/paint';
import {
  clipShape,
  createHitTest,
  createPolygon,
  parsePoints,
  projectPoint,
  subtractShape,
} from '../raster/shapes';

/** Half of the blade as (across, along) pairs in leaf lengths, with the stalk at the origin. */
const HALF_CONTOUR = parsePoints(
  '0,0 0.08,-0.14 0.22,-0.19 0.36,-0.13 0.45,0.02 0.47,0.2 0.41,0.4 0.28,0.58 0.12,0.72 0,0.82',
);
/** Where each side vein leaves the midrib and where it reaches the edge, in leaf lengths. */
const VEINS = [
  [0.08, 0.02],
  [0.29, 0.38],
  [0.48, 0.78],
] as const;

interface HeartLeafStyle {
  size: number;
  ramp: Ramp;
  /** Cuts the blade along its side veins, as on a monstera. */
  isSplit?: boolean;
}

export function drawHeartLeaf(
  bitmap: Bitmap,
  base: Point,
  angle: number,
  { size, ramp, isSplit }: HeartLeafStyle,
): void {
  const toPoint = (across: number, along: number) =>
    projectPoint(projectPoint(base, angle, along * size), angle + 90, across * size);
  const createHalf = (side: number) =>
    createPolygon(HALF_CONTOUR.map(([across, along]) => toPoint(across * side, along)).join(' '));
  const createVeins = (inset: number) =>
    VEINS.flatMap(([start, end]) =>
      [-1, 1].map(
        (side) => [...toPoint(inset * side, start), ...toPoint(0.5 * side, end)] as const,
      ),
    );

  const litSide = angle < 0 ? 1 : -1;
  const litHalf = createHalf(litSide);
  const blade = [...litHalf, ...createHalf(-litSide)];
  const isLit = createHitTest(litHalf);
  const isInside = createHitTest(blade);
  const slits = isSplit ? createVeins(0.19).flatMap((vein) => createStroke(vein, 1.7)) : [];

  drawOutlined(
    bitmap,
    subtractShape(blade, slits),
    isSplit ? { ...ramp, shadow: ramp.outline } : ramp,
    (x, y) => {
      if (isLit(x, y)) return isInside(x, y - 1) ? ramp.light : ramp.highlight;
      return isInside(x, y + 1) ? ramp.base : ramp.dark;
    },
  );
  if (size > 15 && !isSplit) {
    fillShape(bitmap, clipShape(createVeins(0).flatMap(createLine), blade), (x, y) =>
      isLit(x, y) ? ramp.base : ramp.dark,
    );
  }
  fillShape(
    bitmap,
    createLine([...toPoint(0, 0.05), ...toPoint(0, 0.58)]),
    size > 15 ? ramp.highlight : ramp.dark,
  );
}
