import { createRamp, PURE_WHITE, WOOD, type Ramp } from '../palette';
import type { Bitmap, Point } from '../raster/bitmap';
import { createStroke } from '../raster/curves';
import { drawBeveled, fillShape } from '../raster/paint';
import { createRandom, hashPoint } from '../raster/random';
import {
  createEllipse,
  createPolygon,
  parsePoints,
  projectPoint,
  translateShape,
} from '../raster/shapes';
import { parseSprite } from '../raster/sprite';
import { shadeLawn } from './terrain';

// Scenery has no dark outline, so that the outlined plants stand out in front of it.
export const CANOPY = createRamp('#2c6b4a', '#357a4e', '#449354', '#5fae58', '#84c962', '#b1e07a');
export const DISTANT_CANOPY = createRamp(
  '#3f8468',
  '#468c6c',
  '#509a70',
  '#62ab76',
  '#7cbf80',
  '#98d08c',
);

const TWIG_TIPS = '-0.9,0.15 -0.7,-0.3 -0.35,-0.6 0,-0.75 0.3,-0.55 0.65,-0.3 0.9,0.15';
const WILDFLOWER = '.4. 4y3 .3. .G. gG.';
export const LARGE_WILDFLOWER = '.454. 44y33 4yYy3 .3y3. .3.2. ..G.l l.Gg. .gG.. ..G..';
export const TALL_WILDFLOWER =
  '..5.. ..4.. .543. ..2.. .443. .332. 45432 .322. 44332 .2G2. l.G.g .gGG. ..G..';

/** Draws a mass of foliage as overlapping clumps, each lit from the upper left. */
export function drawBush(
  bitmap: Bitmap,
  [centerX, centerY]: Point,
  [radiusX, radiusY]: Point,
  ramp: Ramp,
  bloom?: Ramp,
): void {
  const random = createRandom(centerX * 31 + centerY);
  const shades = [ramp.highlight, ramp.light, ramp.base, ramp.dark, ramp.shadow];
  const clumpRadius = Math.min(5.5, radiusY * 0.6);
  const clumpCount = Math.ceil((radiusX * radiusY * 1.7) / clumpRadius ** 2);
  const offsets = Array.from({ length: clumpCount }, (_, index) =>
    projectPoint([0, 0], index * 137.5, Math.sqrt((index + 0.5) / clumpCount)),
  ).sort((first, second) => second[1] - first[1]);

  fillShape(bitmap, createEllipse(centerX, centerY + 1, radiusX * 0.9, radiusY * 0.9), ramp.shadow);
  for (const [dx, dy] of offsets) {
    const clumpX = centerX + dx * (radiusX - clumpRadius * 0.6);
    const clumpY = centerY + dy * (radiusY - clumpRadius * 0.6);
    fillShape(
      bitmap,
      createEllipse(clumpX, clumpY, clumpRadius * 1.15, clumpRadius * 0.95),
      (x, y) => {
        const localShade = ((x - clumpX) * 0.5 + (y - clumpY)) / clumpRadius;
        const shade =
          2.2 +
          dx * 0.5 +
          dy * 0.9 +
          localShade * 1.1 +
          hashPoint(Math.floor((x + y) / 2), y) * 0.7;
        return shades[Math.max(0, Math.floor(shade))] ?? ramp.shadow;
      },
    );
    if (bloom && random() < 0.6)
      bitmap.drawBitmap(parseSprite('.4. 453 .2.', bloom), clumpX - 1, clumpY);
  }
}

export function drawOrchardTree(
  bitmap: Bitmap,
  x: number,
  groundY: number,
  radius: number,
  /** Without a canopy, the tree is bare. */
  { canopy, bloom, fruit }: { canopy?: Ramp; bloom?: Ramp; fruit?: Ramp },
): void {
  const crownY = groundY - radius * 1.75;
  shadeLawn(bitmap, createEllipse(x + 5, groundY, radius, radius / 5));
  const trunk = [
    ...translateShape(
      createPolygon(`-6,1 -3,-4 -2,${-radius * 1.5} 2,${-radius * 1.5} 3,-4 6,1`),
      x,
      groundY,
    ),
    ...createStroke([x, groundY - radius * 0.6, x + radius * 0.4, crownY, -2], 3),
    ...createStroke([x, groundY - radius * 0.7, x - radius * 0.5, crownY, -3], 3),
  ];
  if (!canopy) {
    for (const [dx, dy] of parsePoints(TWIG_TIPS)) {
      const fork: Point = [x + dx * radius * 0.3, crownY + radius * (0.55 + dy * 0.4)];
      const tip: Point = [x + dx * radius, crownY + dy * radius];
      fillShape(bitmap, createStroke([...fork, ...tip, dx * 3], 1.5), WOOD.dark);
      fillShape(bitmap, createEllipse(...tip, 2, 1), PURE_WHITE);
    }
  }
  drawBeveled(bitmap, trunk, WOOD, 2);
  if (!canopy) return;

  for (const [dx, dy] of parsePoints('0,-0.42 0.5,0.12 -0.5,0.1 0.02,0.22')) {
    drawBush(
      bitmap,
      [Math.round(x + dx * radius), Math.round(crownY + dy * radius)],
      [radius * 0.6, radius * 0.48],
      canopy,
      bloom,
    );
  }
  if (!fruit) return;
  for (const [dx, dy] of parsePoints(
    '-0.2,-0.6 0.3,-0.5 0.05,-0.25 0.7,0 -0.45,-0.05 0.35,0.15 -0.15,0.35 0.6,0.35 -0.75,0.25',
  )) {
    bitmap.drawBitmap(
      parseSprite('.43. 4532 3332 .22.', fruit),
      x + dx * radius,
      crownY + dy * radius,
    );
  }
}

export function drawWildflowers(
  bitmap: Bitmap,
  pointList: string,
  ramp: Ramp,
  sprite = WILDFLOWER,
): void {
  const flower = parseSprite(sprite, ramp);
  for (const [x, groundY] of parsePoints(pointList))
    bitmap.drawBitmap(flower, x, groundY - flower.height);
}

export function drawButterfly(bitmap: Bitmap, x: number, y: number, ramp: Ramp): void {
  bitmap.drawBitmap(parseSprite('44...44 453.354 .33N33. .42N24.', ramp), x, y);
}
