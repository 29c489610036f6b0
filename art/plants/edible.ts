import { LEAF, LIME, ORANGE, PINE, RED, STRAW, WHITE, YELLOW, type Ramp } from '../palette';
import type { Bitmap } from '../raster/bitmap';
import { drawSphere } from '../raster/paint';
import { parsePoints } from '../raster/shapes';
import { drawSprite, parseSprite } from '../raster/sprite';
import { CALYX, FLORET, SMALL_BLOSSOM, STRAWBERRY } from './blooms';
import { createShoot, drawFrond, drawLeaf, drawLeafFan, drawStem } from './foliage';
import type { PlantPainter } from './plant-painter';

const TAPROOT = `
  ..4444333..
  .455443332.
  45544333332
  42224333322
  44433333322
  .443332222.
  .443333322.
  .422233322.
  .443333322.
  ..4333222..
  ..4333322..
  ..3333222..`;

const POMPOM = '..4.4.. .45443. 4544343 .443432 4343322 .33232. ..2.2..';

function drawBerryBunch(bitmap: Bitmap, x: number, y: number, ramp: Ramp): void {
  for (const [dx, dy] of parsePoints('-2.5,-1.5 2.5,-0.5 -0.5,3.5'))
    drawSphere(bitmap, x + dx, y + dy, 2.5, ramp);
}

export const drawBerry: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  const crowns = [
    [21, 21, -30, PINE],
    [43, 21, 30, PINE],
    [32, 17, 0, LEAF],
    [16, 32, -60, LEAF],
    [48, 32, 60, LEAF],
    [32, 34, 0, LEAF],
  ] as const;
  for (const [x, y] of crowns) drawStem(bitmap, createShoot(x, y, 1));
  for (const [x, y, angle, leafRamp] of crowns) {
    drawLeafFan(bitmap, [x, y], [angle - 75, angle + 75, angle], 11, {
      width: 7.5,
      ramp: leafRamp,
      profile: 'spoon',
      serration: 0.12,
    });
  }
  for (const [x, y] of parsePoints('11,41 53,40')) drawStem(bitmap, createShoot(x, y, 5), LIME);
  for (const [x, y] of parsePoints('11,45 53,44 24,39 40,37 45,22')) {
    if (ramp === RED) drawSprite(bitmap, STRAWBERRY, x, y, ramp);
    else drawBerryBunch(bitmap, x, y, ramp);
  }
  if (hasBloom)
    for (const [x, y] of parsePoints('19,23 33,17')) drawSprite(bitmap, SMALL_BLOSSOM, x, y, WHITE);
};

export const drawFruiting: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  drawStem(bitmap, [34, 44, 34, 3], STRAW, 2);
  drawStem(bitmap, [31, 44, 31, 10, 1], LEAF, 2);
  const leaf = { width: 7.5, serration: 0.22, arch: 2 };
  drawLeafFan(bitmap, [32, 31], [-72, 72], 25, { ...leaf, ramp: PINE });
  drawLeafFan(bitmap, [32, 20], [-58, 58], 20, { ...leaf, ramp: PINE });
  drawLeafFan(bitmap, [32, 38], [-92, 92], 23, { ...leaf, ramp: LEAF });
  drawLeafFan(bitmap, [32, 21], [-82, 82], 21, { ...leaf, ramp: LEAF });
  drawLeafFan(bitmap, [31, 13], [-42, 50], 13, { width: 6, ramp: LEAF, arch: 1 });
  for (const [x, y] of parsePoints('40,20 22,25 45,33 17,36 31,35')) {
    drawSphere(bitmap, x + 0.5, y, 5.4, ramp, 5);
    bitmap.drawBitmap(parseSprite(CALYX, LEAF), x - 2, y - 6);
  }
  if (hasBloom)
    for (const [x, y] of parsePoints('17,13 49,13')) drawSprite(bitmap, FLORET, x, y, YELLOW);
};

export const drawGrass: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  const layers = [
    ['4,25 60,24 15,8 49,7 28,3 38,4', PINE],
    ['5,38 59,37 9,16 55,15 22,9 43,10 33,7', LEAF],
    ['12,43 52,43 16,25 48,24 26,19 38,21', LIME],
  ] as const;
  for (const [tips, bladeRamp] of layers) {
    for (const [x, y] of parsePoints(tips)) {
      drawLeaf(bitmap, createShoot(x, y, Math.abs(x - 32) / 4.5), {
        width: 3.2,
        ramp: bladeRamp,
        profile: 'blade',
      });
    }
  }
  if (hasBloom)
    for (const [x, y] of parsePoints('11,16 22,8 34,6 45,10 54,17'))
      drawSprite(bitmap, POMPOM, x, y, ramp);
};

export const drawHerb: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  drawLeafFan(bitmap, [32, 38], [-35, 35], 24, { width: 9, ramp: PINE });
  for (const [x, y] of parsePoints('17,25 47,24 32,15')) {
    drawStem(bitmap, createShoot(x, y, -2));
    if (hasBloom)
      for (const [dx, dy] of parsePoints('0,-11 -2,-8 1,-6'))
        drawSprite(bitmap, FLORET, x + dx, y + dy, ramp);
    drawLeafFan(bitmap, [x + (32 - x) * 0.2, y + 9], [-110, 110], 13, {
      width: 7,
      ramp: PINE,
      arch: 2,
    });
    drawLeafFan(bitmap, [x, y + 3], [-88, 88], 13, { width: 7.5, ramp: LEAF, arch: 2 });
    drawLeafFan(bitmap, [x, y], [180, -48, 48], 9, { width: 5.5, ramp: LIME, arch: 1 });
  }
  drawLeafFan(bitmap, [32, 35], [-120, 120], 12, { width: 7.5, ramp: LEAF, arch: 2 });
  drawLeafFan(bitmap, [32, 35], [-42, 42], 9, { width: 5.5, ramp: LIME, arch: 1 });
};

export const drawLeafy: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  const leaf = {
    profile: 'spoon',
    serration: 0.09,
    arch: 1,
    getMarking: ({ offset, t }: { offset: number; t: number }) =>
      hasBloom && Math.abs(offset) < 1.6 - t * 1.7 ? ramp.light : undefined,
  } as const;
  drawLeafFan(bitmap, [32, 43], [-42, 42, -14, 14], 32, { ...leaf, width: 15, ramp: PINE });
  drawLeafFan(bitmap, [32, 43], [-70, 70, -30, 30, 0], 26, { ...leaf, width: 14, ramp: LEAF });
  drawSphere(bitmap, 32, 32, 9, LIME);
  drawLeafFan(bitmap, [32, 44], [-36, 36], 17, { ...leaf, width: 11, ramp: LIME, arch: -2 });
  drawLeafFan(bitmap, [32, 44], [-84, 84], 19, { ...leaf, width: 9, ramp: LEAF, arch: 2 });
};

export const drawRoot: PlantPainter = (bitmap, { ramp }) => {
  const isTaproot = [ORANGE, WHITE, YELLOW].includes(ramp);
  const layers = [
    ['17,6 47,6', PINE],
    ['6,21 58,21 32.5,3', LEAF],
  ] as const;
  for (const [tips, leafRamp] of layers) {
    for (const [x, y] of parsePoints(tips)) {
      const stalk = [32.5, 33, x, y, Math.abs(x - 32) / 7] as const;
      if (isTaproot)
        drawFrond(bitmap, stalk, { ramp: leafRamp, pairCount: 5, leafletLength: 5.5, spread: 50 });
      else
        drawLeaf(bitmap, stalk, {
          width: 11,
          ramp: leafRamp,
          profile: 'spoon',
          serration: 0.08,
          getMarking: ({ offset, t }) => (Math.abs(offset) < 1.3 - t * 1.2 ? ramp.dark : undefined),
        });
    }
  }
  if (isTaproot) drawSprite(bitmap, TAPROOT, 32, 39, ramp);
  else drawSphere(bitmap, 32.5, 38, 8.5, ramp, 7);
};
