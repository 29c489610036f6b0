import { CREAM, LEAF, LIME, PINE, SAGE, WOOD, YELLOW } from '../palette';
import type { Bitmap } from '../raster/bitmap';
import { createStroke, type Curve, type StrokePixel } from '../raster/curves';
import { drawBeveled, drawSphere, fillShape } from '../raster/paint';
import { createRect, parsePoints } from '../raster/shapes';
import { drawSprite } from '../raster/sprite';
import { BLOSSOM, ORCHID, PETUNIA, SMALL_BLOSSOM, SPATHE } from './blooms';
import { createShoot, drawFrond, drawLeaf, drawLeafFan, drawStem } from './foliage';
import type { PlantPainter } from './plant-painter';

const FIDDLEHEAD = '.4443. 441133 414412 413112 41.22. 3.....';

function isLeafSlit({ t, offset }: StrokePixel): boolean {
  const distance = Math.abs(offset);
  return distance > 3.6 && t > 0.15 && t < 0.8 && (t * 20 - distance * 0.45 + 9) % 5.5 < 1.2;
}

export const drawBroadleaf: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  const leaves = [
    [[25, 21, 13, 4, 1], PINE],
    [[39, 21, 52, 5, 1], PINE],
    [[22, 30, 3, 37, 2], LEAF],
    [[42, 29, 61, 36, 2], LEAF],
  ] as const;
  for (const [[x, y]] of leaves) drawStem(bitmap, createShoot(x, y, 2));
  drawStem(bitmap, createShoot(32, 14));
  for (const [midrib, leafRamp] of leaves) {
    drawLeaf(bitmap, midrib, {
      width: 17,
      ramp: leafRamp,
      profile: 'heart',
      isCutout: hasBloom ? undefined : isLeafSlit,
    });
  }
  if (hasBloom)
    for (const [x, y] of parsePoints('32,9 31,25')) drawSprite(bitmap, SPATHE, x, y, ramp);
  else drawLeaf(bitmap, [32.5, 23, 32.5, 7], { width: 9, ramp: LIME, profile: 'heart' });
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
    ['13,8 51,8', PINE],
    ['3,25 61,25 32.5,3', LEAF],
    ['6,45 58,45', LIME],
  ] as const;
  for (const [tips, frondRamp] of layers) {
    for (const [x, y] of parsePoints(tips)) {
      drawFrond(bitmap, createShoot(x, y, Math.abs(x - 32) / 4.5), {
        ramp: frondRamp,
        pairCount: y > 40 ? 5 : 7,
        leafletLength: y > 40 ? 4 : 5.5,
        spread: 68,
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
    ['12,34 52,34 22,4 43,4', PINE],
    ['4,18 60,18', LEAF],
  ] as const;
  for (const [tips, frondRamp] of layers) {
    for (const [x, y] of parsePoints(tips)) {
      drawFrond(bitmap, [32, 20, x, y, Math.abs(x - 32) / 4.5], {
        ramp: frondRamp,
        pairCount: y < 10 ? 4 : 6,
        leafletLength: 7,
        spread: 42,
      });
    }
  }
  for (const [x, y] of parsePoints('29,22 36,22 32,25'))
    drawSphere(bitmap, x + 0.5, y + 0.5, 2.6, hasBloom ? ramp : LIME);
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

function drawVineLeaves(bitmap: Bitmap, nodes: string, angles: readonly [number, number]): void {
  for (const [index, node] of parsePoints(nodes).entries()) {
    const isEven = index % 2 === 0;
    drawLeafFan(bitmap, node, [angles[isEven ? 0 : 1]], 8 + index * 0.6, {
      width: 6.4 + index * 0.6,
      ramp: isEven ? LEAF : LIME,
      profile: 'heart',
    });
  }
}

export const drawVine: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  drawStem(bitmap, [28, 40, 10, 55, 8]);
  drawStem(bitmap, [36, 40, 54, 50, 8]);
  for (const [x, y] of parsePoints('22,26 42,25 32,21 28,36 37,36')) {
    drawStem(bitmap, createShoot(x, y, 1));
    drawLeafFan(bitmap, [x, y], [(x - 32) * 5], 14, { width: 11, ramp: PINE, profile: 'heart' });
  }
  drawVineLeaves(bitmap, '10,54 11,48 10,42 16,38 17,31', [-130, 170]);
  drawVineLeaves(bitmap, '53,50 54,43 48,38 47,31', [175, 125]);
  drawLeaf(bitmap, [29, 30, 22, 19, 1], { width: 9.5, ramp: LIME, profile: 'heart' });
  drawLeaf(bitmap, [35, 30, 43, 20, 1], { width: 9.5, ramp: LEAF, profile: 'heart' });
  drawLeaf(bitmap, [28, 36, 22, 47, 1], { width: 9.5, ramp: LEAF, profile: 'heart' });
  drawLeaf(bitmap, [36, 35, 41, 46, 1], { width: 9.5, ramp: LIME, profile: 'heart' });
  if (hasBloom)
    for (const [x, y] of parsePoints('32,27 15,35 49,34 9,50'))
      drawSprite(bitmap, BLOSSOM, x, y, ramp);
};
