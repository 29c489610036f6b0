import { BLUE, LEAF, LIME, PINE, SAGE, WOOD, YELLOW, type Ramp } from '../palette';
import type { Bitmap } from '../raster/bitmap';
import { createLine } from '../raster/curves';
import { drawBeveled, drawSphere, fillShape } from '../raster/paint';
import {
  createEllipse,
  createPolygon,
  createRect,
  parsePoints,
  subtractShape,
  translateShape,
} from '../raster/shapes';
import { drawSprite } from '../raster/sprite';
import { BUD, FLOWER_SPIKE, ORCHID, PETUNIA, ROSE, TULIP } from './blooms';
import {
  createShoot,
  drawFrond,
  drawLeaf,
  drawLeafCluster,
  drawLeafFan,
  drawStem,
} from './foliage';
import type { PlantPainter } from './plant-painter';

function drawLilyPad(bitmap: Bitmap, x: number, y: number, radius: number, ramp: Ramp): void {
  const notch = translateShape(createPolygon(x < 32 ? '0,0 -8,7 -2,7' : '0,0 8,7 2,7'), x, y);
  drawBeveled(bitmap, subtractShape(createEllipse(x, y, radius, radius / 2), notch), ramp);
  for (const [dx, dy] of parsePoints('-0.7,0 0.7,0 -0.4,-0.25 0.4,-0.25')) {
    fillShape(bitmap, createLine([x, y - 1, x + dx * radius, y - 1 + dy * radius]), ramp.light);
  }
}

export const drawAquatic: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  fillShape(bitmap, createRect(20, 43, 24, 3, 1.9), (x, y) =>
    (x + y * 3) % 7 < 2 ? BLUE.highlight : BLUE.base,
  );
  for (const [x, y] of parsePoints('13,27 52,25 32,20 20,37 45,36'))
    drawStem(bitmap, createShoot(x, y, -1));
  drawLilyPad(bitmap, 13, 27, 10, PINE);
  drawLilyPad(bitmap, 51, 26, 10, PINE);
  drawLilyPad(bitmap, 19, 36, 10, LEAF);
  drawLilyPad(bitmap, 45, 35, 10, LEAF);
  if (!hasBloom) {
    drawLilyPad(bitmap, 32, 18, 13, LEAF);
    return;
  }
  drawLeafFan(bitmap, [32, 25], [-42, 42, -15, 15], 19, { width: 7, ramp, arch: -1 });
  drawSphere(bitmap, 32, 17, 4, YELLOW);
  drawLeafFan(bitmap, [32, 26], [-84, 84, -58, 58], 16, { width: 6, ramp, arch: -2 });
  drawLeafFan(bitmap, [32, 27], [-36, 36, 0], 11, { width: 6, ramp, arch: -1 });
};

export const drawBulb: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  const heads = parsePoints('17,17 47,15 32,9');
  for (const [x, y] of parsePoints(hasBloom ? '24,17 40,17' : '16,13 48,12 26,6 38,8')) {
    drawLeaf(bitmap, createShoot(x, y, 1), { width: 6, ramp: PINE, profile: 'blade' });
  }
  if (hasBloom) for (const [x, y] of heads) drawStem(bitmap, createShoot(x, y, -1), LIME);
  for (const [x, y] of parsePoints('8,29 56,28 21,26 43,25')) {
    drawLeaf(bitmap, createShoot(x, y, 2), { width: 6.5, ramp: LEAF, profile: 'blade' });
  }
  if (hasBloom) for (const [x, y] of heads) drawSprite(bitmap, TULIP, x, y, ramp);
};

export function drawDaisyHead(
  bitmap: Bitmap,
  x: number,
  y: number,
  radius: number,
  ramp: Ramp,
): void {
  const petal = { width: radius * 0.46, ramp, profile: 'spoon' } as const;
  drawLeafFan(bitmap, [x, y], [36, 108, 180, 252, 324, 0, 72, 144, 216, 288], radius, petal);
  drawSphere(bitmap, x, y, radius * 0.37, ramp === YELLOW ? WOOD : YELLOW);
}

export const drawDaisy: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  const heads = [
    [13, 23, 8],
    [51, 21, 8],
    [31, 13, 11],
  ] as const;
  for (const [x, y] of heads) drawStem(bitmap, createShoot(x, y, -1));
  drawLeafFan(bitmap, [32, 36], [-48, 48], 14, { width: 7, ramp: PINE, arch: 1 });
  drawLeafFan(bitmap, [32, 43], [-82, 82], 20, { width: 8, ramp: LEAF, arch: 3 });
  drawLeafFan(bitmap, [32, 44], [-32, 32], 12, { width: 6, ramp: LEAF, arch: 1 });
  for (const [x, y, radius] of heads) {
    if (hasBloom) drawDaisyHead(bitmap, x, y, radius, ramp);
    else
      drawLeafFan(bitmap, [x, y + 1], [-144, 144, -72, 72, 0], radius + 1, {
        width: 6,
        ramp: LIME,
        profile: 'spoon',
      });
  }
};

export const drawMound: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  drawLeafCluster(bitmap, [32, 32], [27, 16], { width: 6, length: 9, ramp: PINE });
  drawLeafCluster(bitmap, [31, 28], [21, 16], { width: 6, length: 9, ramp: LEAF });
  if (!hasBloom) {
    drawLeafCluster(bitmap, [29, 24], [13, 10], { width: 5, length: 8, ramp: LIME });
    return;
  }
  for (const [x, y] of parsePoints('25,17 39,18 15,26 32,27 49,27 10,38 23,37 41,37 53,39')) {
    drawSprite(bitmap, PETUNIA, x, y, ramp);
  }
};

export const drawOrchid: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  drawStem(bitmap, [31, 44, 25, 14, -1], LIME);
  drawStem(bitmap, [25, 14, 54, 22, 11], LIME);
  drawLeafFan(bitmap, [32, 43], [-52, 48], 21, { width: 8, ramp: PINE, arch: 2, profile: 'spoon' });
  drawLeafFan(bitmap, [32, 43], [-88, 86], 23, { width: 8, ramp: LEAF, arch: 4, profile: 'spoon' });
  drawSprite(bitmap, BUD, 54, 23, ramp);
  if (hasBloom) {
    for (const [x, y] of parsePoints('48,13 37,7 24,8 17,18 31,19'))
      drawSprite(bitmap, ORCHID, x, y, ramp);
  } else {
    for (const [x, y] of parsePoints('52,13 42,11 35,4 23,12')) drawSprite(bitmap, BUD, x, y, ramp);
  }
};

export const drawRose: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  for (const [x, y] of parsePoints('18,24 46,24 32,14'))
    drawStem(bitmap, createShoot(x, y, 1), PINE);
  drawLeafCluster(bitmap, [32, 23], [24, 18], { width: 6, length: 9, ramp: PINE });
  drawLeafFan(bitmap, [22, 35], [-150, -40, -95], 9, { width: 5, ramp: LEAF });
  drawLeafFan(bitmap, [42, 35], [150, 40, 95], 9, { width: 5, ramp: LEAF });
  for (const [x, y] of parsePoints('31,9 16,20 47,18 32,27')) {
    if (hasBloom) drawSprite(bitmap, ROSE, x, y, ramp);
    else
      drawLeafFan(bitmap, [x, y + 3], [-110, 110, 0], 9, {
        width: 6.5,
        ramp: LIME,
        profile: 'round',
      });
  }
  if (hasBloom)
    for (const [x, y] of parsePoints('19,8 43,6 54,29')) drawSprite(bitmap, BUD, x, y, ramp);
};

export const drawSpike: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  for (const [x, y] of parsePoints('9,24 55,24 16,17 48,17 24,12 40,13 32,9')) {
    const arch = -Math.abs(x - 32) / 9;
    if (hasBloom) {
      drawStem(bitmap, createShoot(x, y + 6, arch), SAGE);
      drawSprite(bitmap, FLOWER_SPIKE, x, y, ramp);
    } else {
      drawFrond(bitmap, createShoot(32 + (x - 32) * 1.15, y - 5, arch), {
        ramp: x % 16 ? PINE : SAGE,
        pairCount: 7,
        leafletLength: 4,
        spread: 38,
      });
    }
  }
  drawLeafFan(bitmap, [32, 44], [-38, 38, -13, 13], 20, { width: 4, ramp: PINE, arch: 1 });
  drawLeafFan(bitmap, [32, 44], [-82, 82, -56, 56, -28, 28, 0], 16, {
    width: 4,
    ramp: SAGE,
    arch: 2,
  });
};
