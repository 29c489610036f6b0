import { LEAF, LIME, PINE, STRAW, WOOD, type Ramp } from '../palette';
import type { Bitmap } from '../raster/bitmap';
import { createStroke } from '../raster/curves';
import { drawBeveled, drawSphere } from '../raster/paint';
import { createPolygon, createRect, parsePoints } from '../raster/shapes';
import { drawSprite, parseSprite } from '../raster/sprite';
import { PETUNIA, SMALL_BLOSSOM } from './blooms';
import { createShoot, drawLeafCluster, drawLeafFan, drawStem } from './foliage';
import type { PlantPainter } from './plant-painter';

const CONE = '.4. 453 332 .2.';

export const drawClimber: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  for (const y of [8, 20, 32]) drawBeveled(bitmap, createRect(13, y, 38, 2), STRAW);
  for (const [x, y] of parsePoints('21,4 31,2 41,4'))
    drawBeveled(bitmap, createRect(x, y, 2, 45 - y), STRAW);
  drawStem(bitmap, [30, 44, 42, 28, 4]);
  drawStem(bitmap, [42, 28, 20, 17, -3]);
  drawStem(bitmap, [20, 17, 46, 7, 3]);
  const nodes = [
    [24, 37, -80],
    [41, 37, 100],
    [44, 25, 70],
    [29, 26, -150],
    [19, 20, -90],
    [27, 12, -30],
    [44, 11, 90],
  ] as const;
  for (const [x, y, angle] of nodes) {
    drawLeafFan(bitmap, [x, y], [angle - 45], 10, { width: 7, ramp: PINE, profile: 'heart' });
    drawLeafFan(bitmap, [x, y], [angle + 40], 10, { width: 7, ramp: LEAF, profile: 'heart' });
  }
  if (hasBloom)
    for (const [x, y] of parsePoints('40,10 21,17 41,26 25,34'))
      drawSprite(bitmap, PETUNIA, x, y, ramp);
};

export const drawConifer: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  drawBeveled(bitmap, createRect(30, 34, 4, 11), WOOD);
  const tiers = [
    [26, 22, 60],
    [18, 18, 54],
    [10, 14, 46],
    [2, 11, 30],
  ] as const;
  for (const [y, length, spread] of tiers) {
    drawLeafFan(bitmap, [32, y], [180 - spread, 180 + spread], length, {
      width: 6,
      ramp: PINE,
      arch: -1.5,
      serration: 0.2,
    });
    drawLeafFan(bitmap, [32, y], [180 - spread * 0.6, 180 + spread * 0.6], length * 0.5 + 6, {
      width: 5.5,
      ramp: PINE,
      arch: -1,
      serration: 0.2,
    });
    drawLeafFan(bitmap, [32, y], [180], 13, { width: 5.5, ramp: PINE, serration: 0.2 });
  }
  if (hasBloom)
    for (const [x, y] of parsePoints('36,16 25,23 40,27 19,35 31,33 45,36'))
      drawSprite(bitmap, CONE, x, y, ramp);
};

function drawFlowerCluster(bitmap: Bitmap, x: number, y: number, ramp: Ramp): void {
  drawSphere(
    bitmap,
    x + 0.5,
    y + 0.5,
    7,
    { ...ramp, highlight: ramp.base, light: ramp.base, base: ramp.dark },
    6.3,
  );
  for (const [dx, dy] of parsePoints('-2,-4 2,-4 -5,-1 -1,0 4,-1 -3,3 2,3')) {
    const floret = dx + dy < 0 ? '.5. 5y4 .4.' : '.4. 453 .3.';
    bitmap.drawBitmap(parseSprite(floret, ramp), x + dx - 1, y + dy - 1);
  }
}

export const drawShrub: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  for (const x of [22, 32, 42]) drawStem(bitmap, createShoot(x, 30), WOOD, 2);
  drawLeafCluster(bitmap, [32, 24], [27, 17], { width: 7.5, length: 11, ramp: PINE });
  drawLeafCluster(bitmap, [31, 20], [21, 15], { width: 7, length: 10, ramp: LEAF });
  if (hasBloom)
    for (const [x, y] of parsePoints('29,10 46,17 14,21 32,27'))
      drawFlowerCluster(bitmap, x, y, ramp);
};

export const drawTree: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  const trunk = [
    ...createPolygon('27,45 30,41 30,22 34,22 35,41 38,45'),
    ...createStroke([32, 36, 20, 25, -1], 3),
    ...createStroke([33, 34, 45, 25, -1], 3),
  ];
  drawBeveled(bitmap, trunk, WOOD, 2);
  const leaf = { width: 4.6, length: 7 };
  drawLeafCluster(bitmap, [45, 21], [14, 10], { ...leaf, ramp: PINE });
  drawLeafCluster(bitmap, [19, 22], [14, 9], { ...leaf, ramp: PINE });
  drawLeafCluster(bitmap, [32, 15], [21, 12], { ...leaf, ramp: LEAF });
  drawLeafCluster(bitmap, [26, 11], [11, 8], { ...leaf, ramp: LIME });
  if (hasBloom)
    for (const [x, y] of parsePoints('24,7 38,7 15,15 31,16 47,15 10,24 22,24 40,24 53,24'))
      drawSprite(bitmap, SMALL_BLOSSOM, x, y, ramp);
};
