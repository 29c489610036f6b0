import { CREAM, LEAF, LIME, PINE, SAGE, WOOD, YELLOW } from '../palette';
import { createStroke, type Curve, type StrokePixel } from '../raster/curves';
import { drawBeveled, drawSphere, fillShape } from '../raster/paint';
import { createRect, parsePoints } from '../raster/shapes';
import { drawSprite } from '../raster/sprite';
import { BLOSSOM, ORCHID, PETUNIA, SMALL_BLOSSOM, SPATHE } from './blooms';
import { createShoot, drawFrond, drawLeaf, drawLeafFan, drawStem } from './foliage';
import { drawHeartLeaf } from './heart-leaf';
import type { PlantPainter } from './plant-painter';

const FIDDLEHEAD = '.4443. 441133 414412 413112 41.22. 3.....';

export const drawBroadleaf: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  const leaves = [
    [21, 20, -48, 22, PINE],
    [42, 19, 44, 23, PINE],
    [18, 33, -112, 19, LEAF],
    [46, 33, 112, 19, LEAF],
  ] as const;
  for (const [x, y] of leaves) drawStem(bitmap, createShoot(x, y, 2));
  for (const [x, y, angle, size, leafRamp] of leaves) {
    drawHeartLeaf(bitmap, [x, y], angle, { size, ramp: leafRamp, isSplit: !hasBloom });
  }
  drawStem(bitmap, createShoot(32, hasBloom ? 12 : 28), LIME);
  drawHeartLeaf(bitmap, [32.5, 28], 180, { size: 13, ramp: LIME });
  if (hasBloom) drawSprite(bitmap, SPATHE, 32, 8, ramp);
};

export const drawCactus: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  const arms: Curve[] = [
    [27, 34, 16, 21, -5],
    [37, 29, 48, 15, -5],
  ];
  for (const arm of arms) drawBeveled(bitmap, createStroke(arm, 8), LEAF, 2);
  drawBeveled(bitmap, [...createRect(25, 8, 14, 30, 7), ...createRect(25, 28, 14, 17, 2)], LEAF, 2);
  fillShape(bitmap, createRect(29, 11, 1, 33), LEAF.dark);
  fillShape(bitmap, createRect(30, 10, 1, 33), LEAF.light);
  fillShape(bitmap, createRect(34, 11, 1, 33), LEAF.dark);
  for (const [x, y] of parsePoints(
    '27,15 27,23 27,31 27,39 32,12 32,19 32,27 32,35 36,16 36,23 36,31 36,39 15,21 16,28 21,33 48,16 47,23 42,28',
  )) {
    bitmap.setPixel(x, y, CREAM.base);
    bitmap.setPixel(x, y + 1, LEAF.shadow);
  }
  if (!hasBloom) return;
  drawSprite(bitmap, PETUNIA, 34, 7, ramp);
  drawSprite(bitmap, SMALL_BLOSSOM, 15, 17, ramp);
  drawSprite(bitmap, SMALL_BLOSSOM, 49, 11, ramp);
};

export const drawFern: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  const layers = [
    ['15,7 49,7', PINE, 6],
    ['4,22 60,22 32.5,3', LEAF, 6],
    ['5,43 59,43', LIME, 5],
  ] as const;
  for (const [tips, frondRamp, pairCount] of layers) {
    for (const [x, y] of parsePoints(tips)) {
      drawFrond(bitmap, createShoot(x, y, Math.abs(x - 32) / 5), {
        ramp: frondRamp,
        pairCount: pairCount + 1,
        leafletLength: pairCount - 2,
        spread: 62,
      });
    }
  }
  if (!hasBloom) return;
  for (const [x, y] of parsePoints('26,30 37,27')) {
    drawStem(bitmap, createShoot(x - 2, y + 2), LIME);
    drawSprite(bitmap, FIDDLEHEAD, x, y, ramp);
  }
};

export const drawPalm: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  for (const [x, y] of parsePoints('29,40 29,36 30,32 30,28 30,24 29,20'))
    drawBeveled(bitmap, createRect(x, y, 6, 5, 1), WOOD);
  const layers = [
    ['14,35 51,35 19,4 46,4', PINE],
    ['3,24 61,24 7,11 57,11', LEAF],
  ] as const;
  const isCutout = ({ t, offset }: StrokePixel) =>
    offset < -1 && t > 0.25 && (t * 28 + offset * 0.6) % 4 < 1.4;
  for (const [tips, frondRamp] of layers) {
    for (const [x, y] of parsePoints(tips)) {
      drawLeaf(bitmap, [32, 20, x, y, Math.abs(x - 32) / (y > 20 ? 6 : 7)], {
        width: 6.9,
        ramp: frondRamp,
        isCutout,
      });
    }
  }
  drawLeaf(bitmap, [32, 20, 33, 4, 1], { width: 5, ramp: LIME });
  if (hasBloom)
    for (const [x, y] of parsePoints('29,22 36,22 32,25'))
      drawSphere(bitmap, x + 0.5, y + 0.5, 2.6, ramp);
};

export const drawRosette: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  if (hasBloom) {
    drawStem(bitmap, [35, 30, 50, 8, 6], SAGE);
    for (const [x, y] of parsePoints('52,11 46,6 39,9'))
      drawSprite(bitmap, SMALL_BLOSSOM, x, y, ramp);
  }
  const leaf = {
    ramp: SAGE,
    profile: 'spoon',
    arch: -1,
    getMarking: ({ t, offset }: StrokePixel) => {
      if (t > 0.88) return hasBloom ? ramp.light : SAGE.highlight;
      return Math.abs(offset) < 0.5 ? SAGE.light : undefined;
    },
  } as const;
  drawLeafFan(bitmap, [32, 40], [-86, 86, -58, 58, -29, 29, 0], 24, { ...leaf, width: 9.9 });
  drawLeafFan(bitmap, [32, 40], [-74, 74, -45, 45, -15, 15], 18, { ...leaf, width: 8.5 });
  drawLeafFan(bitmap, [32, 40], [-108, 108], 16, { ...leaf, width: 8 });
  drawLeafFan(bitmap, [32, 41], [-62, 62, -28, 28, 0], 12, { ...leaf, width: 6.5 });
  drawLeafFan(bitmap, [32, 40], [-135, 135, 180], 8, { ...leaf, width: 6.5 });
};

function getSwordMarking({ point: [x, y], offset, halfWidth }: StrokePixel) {
  if (halfWidth - Math.abs(offset) < 0.95) return offset > 0 ? YELLOW.light : LIME.light;
  const isBand = (y + (x % 2)) % 5 < 2;
  if (offset > 0) return isBand ? PINE.highlight : PINE.base;
  return isBand ? PINE.light : PINE.dark;
}

export const drawSword: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  for (const [x, y] of parsePoints('10,20 54,19 20,7 45,6 32,2 20,24 45,23 33,20')) {
    drawLeaf(bitmap, [32 + (x - 32) * 0.35, 43, x, y, -0.6], {
      width: hasBloom ? 5.5 : 8,
      ramp: hasBloom && y > 19 ? LEAF : PINE,
      profile: 'blade',
      getMarking: hasBloom ? undefined : getSwordMarking,
    });
  }
  if (hasBloom)
    for (const [x, y] of parsePoints('19,14 32,7 46,13')) drawSprite(bitmap, ORCHID, x, y, ramp);
};

export const drawVine: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  drawStem(bitmap, [28, 40, 10, 56, 8]);
  drawStem(bitmap, [36, 40, 54, 52, 8]);
  for (const [x, y] of parsePoints('22,26 43,25 32,21 26,37 39,37 32,35')) {
    drawStem(bitmap, createShoot(x, y, 1));
    drawHeartLeaf(bitmap, [x, y], (x - 33) * 5, { size: 13, ramp: PINE });
  }
  const leaves = [
    [10, 56, -165, 7, LIME],
    [12, 49, 150, 8, LEAF],
    [9, 44, -130, 9, LIME],
    [16, 35, -105, 11, LEAF],
    [54, 52, 170, 8, LEAF],
    [54, 43, 130, 9, LIME],
    [48, 34, 105, 11, LEAF],
    [27, 27, -30, 11, LIME],
    [38, 28, 40, 11, LEAF],
    [24, 38, -155, 12, LEAF],
    [39, 37, 160, 12, LIME],
  ] as const;
  for (const [x, y, angle, size, leafRamp] of leaves)
    drawHeartLeaf(bitmap, [x, y], angle, { size, ramp: leafRamp });
  if (hasBloom)
    for (const [x, y] of parsePoints('32,31 18,29 47,27 16,43 49,44'))
      drawSprite(bitmap, BLOSSOM, x, y, ramp);
};
