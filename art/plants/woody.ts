import { LEAF, LIME, ORANGE, PINE, RED, STRAW, WOOD } from '../palette';
import { createStroke } from '../raster/curves';
import { drawBeveled } from '../raster/paint';
import { createPolygon, createRect, parsePoints } from '../raster/shapes';
import { drawSprite } from '../raster/sprite';
import { PETUNIA, BLOSSOM } from './blooms';
import { createShoot, drawLeafCluster, drawLeafFan, drawStem } from './foliage';
import { drawHeartLeaf } from './heart-leaf';
import type { PlantPainter } from './plant-painter';

const FLOWER_CLUSTER = `
  .....54.44.....
  ..54.4554443...
  .4554343454343.
  .3455534344353.
  543454345432332
  455343445433232
  .4434543432432.
  443454432334532
  .34344323323322
  .2332324532232.
  ..345323322252.
  ...332.232.22..
  ....2...2......`;

const TREE_FRUIT = '.44N3. 454333 443332 433332 333322 .2222.';
const CONE = '.4. 453 332 .2.';

export const drawClimber: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  for (const y of [8, 20, 32]) drawBeveled(bitmap, createRect(13, y, 38, 2), STRAW);
  for (const [x, y] of parsePoints('21,4 31,2 41,4'))
    drawBeveled(bitmap, createRect(x, y, 2, 45 - y), STRAW);
  drawStem(bitmap, [30, 44, 42, 28, 4]);
  drawStem(bitmap, [42, 28, 20, 17, -3]);
  drawStem(bitmap, [20, 17, 46, 7, 3]);
  const leaves = [
    [27, 9, -50, PINE],
    [47, 14, 110, LEAF],
    [16, 14, -70, PINE],
    [16, 23, -125, LEAF],
    [31, 20, 150, LIME],
    [47, 28, 115, PINE],
    [20, 37, -115, LEAF],
    [39, 36, 135, LEAF],
  ] as const;
  for (const [x, y, angle, leafRamp] of leaves)
    drawHeartLeaf(bitmap, [x, y], angle, { size: 10.5, ramp: leafRamp });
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

export const drawShrub: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  for (const x of [22, 32, 42]) drawStem(bitmap, createShoot(x, 30), WOOD, 2);
  drawLeafCluster(bitmap, [32, 24], [27, 17], { width: 7.5, length: 11, ramp: PINE });
  drawLeafCluster(bitmap, [31, 20], [21, 15], { width: 7, length: 10, ramp: LEAF });
  if (hasBloom)
    for (const [x, y] of parsePoints('29,10 46,17 14,21 32,27'))
      drawSprite(bitmap, FLOWER_CLUSTER, x, y, ramp);
};

export const drawTree: PlantPainter = (bitmap, { ramp, hasBloom }) => {
  const trunk = [
    ...createPolygon('27,45 30,41 30,22 34,22 35,41 38,45'),
    ...createStroke([32, 36, 20, 25, -1], 3),
    ...createStroke([33, 34, 45, 25, -1], 3),
  ];
  drawBeveled(bitmap, trunk, WOOD, 2);
  const leaf = { width: 5.4, length: 7.5, profile: 'round' } as const;
  drawLeafCluster(bitmap, [45, 22], [14, 9], { ...leaf, ramp: PINE });
  drawLeafCluster(bitmap, [19, 23], [14, 9], { ...leaf, ramp: PINE });
  drawLeafCluster(bitmap, [32, 16], [21, 12], { ...leaf, ramp: LEAF });
  drawLeafCluster(bitmap, [26, 12], [11, 8], { ...leaf, ramp: LIME });
  if (!hasBloom) return;
  for (const [x, y] of parsePoints('24,8 40,9 15,16 31,18 47,18 11,26 23,26 41,27 54,26')) {
    if (ramp === RED || ramp === ORANGE) drawSprite(bitmap, TREE_FRUIT, x, y, ramp);
    else drawSprite(bitmap, BLOSSOM, x, y, ramp);
  }
};
