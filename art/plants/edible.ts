import { LEAF, LIME, ORANGE, PINE, RED, STRAW, WHITE, YELLOW, type Ramp } from '../palette';
import type { Bitmap } from '../raster/bitmap';
import { createLine } from '../raster/curves';
import { drawSphere, fillShape } from '../raster/paint';
import { parsePoints, projectPoint } from '../raster/shapes';
import { drawSprite, parseSprite } from '../raster/sprite';
import { CALYX, FLORET, BLOSSOM, STRAWBERRY } from './blooms';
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

const HERB_FLOWER = '..5.. .543. ..2.. 54443 .332. ..2.. .443. ..2..';

const BULB_ROOT = `
  .....22222.....
  ...444433333...
  ..45544333332..
  .4554443333332.
  445444333333322
  444443333222322
  442233333333322
  433333333333222
  .3333333223322.
  ..33223333222..
  ....3333222....
  .....33222.....`;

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
    for (const [x, y] of parsePoints('19,23 33,17')) drawSprite(bitmap, BLOSSOM, x, y, WHITE);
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
  const leaf = { profile: 'round', arch: 1.2 } as const;
  const sprigs = [
    [19, 24, -22],
    [45, 24, 22],
    [32, 16, 0],
  ] as const;
  for (const [x, y] of sprigs) drawStem(bitmap, createShoot(x, y, -1));
  drawLeafFan(bitmap, [24, 36], [-100, 20], 15, { ...leaf, width: 8.5, ramp: PINE });
  drawLeafFan(bitmap, [40, 36], [100, -20], 15, { ...leaf, width: 8.5, ramp: PINE });
  for (const [x, y, angle] of sprigs) {
    if (hasBloom) drawSprite(bitmap, HERB_FLOWER, x + angle / 8, y - 9, ramp);
    drawLeafFan(bitmap, [x, y + 3], [angle - 78, angle + 78], 14, {
      ...leaf,
      width: 8,
      ramp: LEAF,
    });
    drawLeafFan(bitmap, [x, y], [angle - 45, angle + 45], 9, { ...leaf, width: 5.5, ramp: LIME });
  }
  drawLeafFan(bitmap, [32, 33], [-128, 128], 13, { ...leaf, width: 8.5, ramp: LEAF });
  drawLeafFan(bitmap, [32, 33], [-48, 48], 10, { ...leaf, width: 6.5, ramp: LIME });
};

export const drawLeafy: PlantPainter = (bitmap, { ramp }) => {
  const leaf = { profile: 'fan', serration: 0.09 } as const;
  drawLeafFan(bitmap, [32, 42], [-19, 19], 31, { ...leaf, width: 18, ramp: PINE });
  drawLeafFan(bitmap, [32, 42], [-54, 54], 28, { ...leaf, width: 17, ramp: PINE });
  drawLeafFan(bitmap, [32, 43], [0, -36, 36], 26, { ...leaf, width: 16, ramp: LEAF });
  drawSphere(bitmap, 32, 32, 10, ramp);
  drawLeaf(bitmap, [34, 44, 38, 27, -2], { width: 11, ramp, profile: 'spoon' });
  drawLeaf(bitmap, [33, 44, 24, 29, -2], { width: 12, ramp, profile: 'spoon' });
  drawLeafFan(bitmap, [32, 44], [-74, 74], 21, { ...leaf, width: 10, ramp: LEAF });
};

function drawCarrot(bitmap: Bitmap, ramp: Ramp): void {
  for (const [x, y, leafRamp] of [
    [17, 6, PINE],
    [47, 6, PINE],
    [6, 21, LEAF],
    [58, 21, LEAF],
    [32.5, 3, LEAF],
  ] as const) {
    drawFrond(bitmap, [32.5, 33, x, y, Math.abs(x - 32) / 7], {
      ramp: leafRamp,
      pairCount: 5,
      leafletLength: 5.5,
      spread: 50,
    });
  }
  drawSprite(bitmap, TAPROOT, 32, 39, ramp);
}

function drawBeet(bitmap: Bitmap, ramp: Ramp): void {
  const crown = [32.5, 34] as const;
  for (const [angle, leafRamp] of [
    [-30, PINE],
    [30, PINE],
    [-60, LEAF],
    [60, LEAF],
    [0, LEAF],
  ] as const) {
    drawStem(bitmap, [...crown, ...projectPoint(crown, angle, 12)], ramp);
    drawLeafFan(bitmap, projectPoint(crown, angle, 9), [angle], 21, {
      width: 11,
      ramp: leafRamp,
      profile: 'round',
      serration: 0.06,
    });
    fillShape(bitmap, createLine([...crown, ...projectPoint(crown, angle, 26)]), ramp.dark);
  }
  drawSprite(bitmap, BULB_ROOT, 32, 39, ramp);
}

export const drawRoot: PlantPainter = (bitmap, { ramp }) => {
  if ([ORANGE, WHITE, YELLOW].includes(ramp)) drawCarrot(bitmap, ramp);
  else drawBeet(bitmap, ramp);
};
