import {
  BLUE,
  CLAY,
  LEAF,
  LIME,
  PINK,
  RED,
  SOIL,
  STEEL,
  STRAW,
  WHITE,
  WOOD,
  YELLOW,
} from '../../palette';
import { BLOSSOM } from '../../plants/blooms';
import { drawLeafFan } from '../../plants/foliage';
import type { Bitmap } from '../../raster/bitmap';
import { createStroke } from '../../raster/curves';
import { drawBeveled, fillShape } from '../../raster/paint';
import {
  createEllipse,
  createPolygon,
  createRect,
  createRing,
  parsePoints,
} from '../../raster/shapes';
import { drawSprite, parseSprite } from '../../raster/sprite';
import { drawGlyph } from '../glyph';
import { EMBLEM_GLYPHS } from '../glyphs/emblem';
import { drawFace, drawSparkles, drawSprout } from '../motifs';

const SPECTACLED_FACE = `
  ...NNNN........NNNN...
  ..Nww55N......Nww55N..
  .Nwwkk55NNNNNNwwkk55N.
  .Nwkwkk5N....Nwkwkk5N.
  .N5kkkk5N....N5kkkk5N.
  .N55kk55N....N55kk55N.
  ..N5555N......N5555N..
  ...NNNN........NNNN...
  ........k....k........
  ..ppp....kkkk....ppp..`;

function drawSeedling(bitmap: Bitmap): void {
  drawSprout(bitmap, 24, 29, 18);
  drawBeveled(bitmap, createPolygon('13,31 35,31 33,44 15,44'), CLAY, 2);
  drawBeveled(bitmap, createRect(11, 27, 26, 5, 1.8), CLAY);
  drawFace(bitmap, 24, 35);
  drawSparkles(bitmap, '5,24 42,22');
}

function drawOffline(bitmap: Bitmap): void {
  const cloud = [
    ...createRect(3, 20, 42, 15, 7),
    ...createEllipse(19, 19, 11),
    ...createEllipse(32, 21, 8),
  ];
  drawBeveled(
    bitmap,
    cloud,
    { ...STEEL, dark: STEEL.base, base: STEEL.light, light: STEEL.highlight },
    3,
  );
  drawFace(bitmap, 20, 22, 'asleep');
  bitmap.drawBitmap(parseSprite('22222 ...2. ..2.. .2... 22222', BLUE), 39, 3);
  bitmap.drawBitmap(parseSprite('3333 ..3. .3.. 3333', BLUE), 33, 7);
  drawBeveled(bitmap, createEllipse(37, 35, 7), RED);
  fillShape(
    bitmap,
    [
      ...createStroke([34.5, 32.5, 39.5, 37.5], 1.8),
      ...createStroke([39.5, 32.5, 34.5, 37.5], 1.8),
    ],
    WHITE.light,
  );
}

function drawError(bitmap: Bitmap): void {
  drawBeveled(bitmap, createStroke([20, 23, 17, 11, -2], 2), LEAF);
  drawLeafFan(bitmap, [18, 11], [-118, 105], 12, { width: 6.5, ramp: LIME, arch: 2.5 });
  drawBeveled(bitmap, createPolygon('8,27 32,27 30,44 10,44'), CLAY, 2);
  drawBeveled(bitmap, createPolygon('6,22 25,22 28,26 31,24 34,25 34,28 6,28'), CLAY);
  bitmap.drawBitmap(parseSprite('.0. .0. 0.. .0. ..0 ..0 .0.', CLAY), 27, 26);
  drawFace(bitmap, 19, 33, 'worried');
  drawBeveled(bitmap, createPolygon('31,44 35,40 39,44'), SOIL);
  drawBeveled(bitmap, createPolygon('38,44 41,38 46,43'), CLAY);
  drawBeveled(bitmap, createEllipse(39, 10, 7.5), YELLOW);
  fillShape(bitmap, [...createRect(38, 5, 2, 6), ...createRect(38, 13, 2, 2)], YELLOW.outline);
}

function drawSignpost(bitmap: Bitmap): void {
  drawBeveled(bitmap, createRect(22, 3, 5, 41, 1), WOOD);
  drawBeveled(bitmap, createPolygon('10,7 37,7 43,12 37,17 10,17'), STRAW);
  drawBeveled(bitmap, createPolygon('38,20 11,20 5,25 11,30 38,30'), STRAW);
  for (const [x, y] of parsePoints('14,10 14,23'))
    fillShape(bitmap, [...createRect(x, y, 20, 1), ...createRect(x, y + 3, 13, 1)], STRAW.shadow);
  drawLeafFan(bitmap, [18, 44], [-65, 35, -20], 10, { width: 4, ramp: LEAF, arch: 1 });
  drawLeafFan(bitmap, [33, 44], [-55, 65, 0], 8, { width: 4, ramp: LEAF, arch: 1 });
  drawSprite(bitmap, BLOSSOM, 34, 36, PINK);
}

function drawTrophy(bitmap: Bitmap): void {
  for (const x of [11, 37]) drawBeveled(bitmap, createRing(x, 16, 7, 2.6), YELLOW);
  drawBeveled(bitmap, createPolygon('22,27 26,27 26,33 31,37 17,37 22,33'), YELLOW);
  drawBeveled(bitmap, [...createRect(12, 7, 24, 10), ...createEllipse(24, 17, 12)], YELLOW, 3);
  drawBeveled(bitmap, createRect(10, 5, 28, 3, 1), YELLOW);
  drawBeveled(bitmap, createRect(13, 37, 22, 7, 1), WOOD);
  fillShape(bitmap, createRect(19, 39, 10, 3), YELLOW.light);
  drawGlyph(bitmap, EMBLEM_GLYPHS.leaf, 24, 17);
  drawSparkles(bitmap, '6,32 42,30');
}

function drawAssistant(bitmap: Bitmap): void {
  drawBeveled(bitmap, createPolygon('9,20 39,20 37,42 35,44 13,44 11,42'), CLAY, 2);
  fillShape(bitmap, createRect(10, 24, 28, 2), CLAY.dark);
  drawSprout(bitmap, 24, 14, 9);
  drawBeveled(bitmap, createEllipse(24, 20, 22, 4), STRAW);
  drawBeveled(
    bitmap,
    createEllipse(24, 19, 12, 8).filter(([, y]) => y < 19),
    STRAW,
    2,
  );
  drawBeveled(bitmap, createRect(12, 16, 24, 3), LEAF);
  drawSprite(bitmap, BLOSSOM, 34, 16, WHITE);
  bitmap.drawBitmap(parseSprite(SPECTACLED_FACE, CLAY), 13, 27);
}

export const GARDEN_PAINTERS = {
  seedling: drawSeedling,
  offline: drawOffline,
  error: drawError,
  signpost: drawSignpost,
  trophy: drawTrophy,
  assistant: drawAssistant,
};
