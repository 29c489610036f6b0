import { BLUE, CREAM, LEAF, LIME, PINE, RED, STEEL, STRAW } from '../../palette';
import type { Bitmap } from '../../raster/bitmap';
import { createStroke } from '../../raster/curves';
import { drawBeveled, drawOutlined, drawSphere, fillShape } from '../../raster/paint';
import {
  clipShape,
  createEllipse,
  createPolygon,
  createRect,
  parsePoints,
} from '../../raster/shapes';
import { drawGlyph } from '../glyph';
import { EMBLEM_GLYPHS } from '../glyphs/emblem';
import { REWARD_GLYPHS } from '../glyphs/reward';
import { drawFace, drawSparkles } from '../motifs';

function drawCalendar(bitmap: Bitmap): void {
  drawBeveled(bitmap, createRect(6, 9, 36, 34, 3), CREAM, 2);
  drawBeveled(bitmap, createRect(6, 8, 36, 9, 2), RED);
  for (const x of [13, 32]) drawBeveled(bitmap, createRect(x, 4, 3, 8, 1), STEEL);
  for (const y of [21, 28, 35]) {
    for (const x of [10, 18, 26, 34])
      fillShape(bitmap, createRect(x, y, 4, 4), y === 21 ? LIME.base : CREAM.dark);
  }
  fillShape(bitmap, createRect(10, 28, 4, 4), BLUE.light);
  fillShape(bitmap, createRect(24, 27, 15, 13), CREAM.base);
  drawGlyph(bitmap, EMBLEM_GLYPHS.sprout, 32, 33);
}

function drawEnvelope(bitmap: Bitmap): void {
  drawOutlined(bitmap, createPolygon('5,21 24,5 43,21 43,42 5,42'), STRAW, STRAW.dark);
  drawBeveled(bitmap, createRect(11, 8, 26, 26, 1), CREAM);
  drawGlyph(bitmap, REWARD_GLYPHS.flower, 24, 18);
  drawBeveled(bitmap, createPolygon('5,21 24,34 43,21 43,43 5,43'), STRAW);
  drawOutlined(bitmap, createPolygon('6,43 24,29 42,43'), STRAW, STRAW.light);
  drawSphere(bitmap, 24, 34, 3.4, LEAF);
  drawSparkles(bitmap, '43,8');
}

function drawSpeech(bitmap: Bitmap): void {
  drawBeveled(
    bitmap,
    [...createRect(19, 21, 27, 17, 6), ...createPolygon('33,37 41,37 42,44')],
    LIME,
    2,
  );
  for (const x of [27, 33, 39]) fillShape(bitmap, createEllipse(x, 31, 1.8), LIME.shadow);
  drawBeveled(
    bitmap,
    [...createRect(2, 5, 31, 20, 7), ...createPolygon('8,24 17,24 7,32')],
    CREAM,
    2,
  );
  drawFace(bitmap, 17, 12);
  drawSparkles(bitmap, '41,11');
}

function drawMap(bitmap: Bitmap): void {
  const isMiddlePanel = (x: number) => x >= 17 && x < 31;
  const land = createPolygon('5,17 17,13 31,17 43,13 43,37 31,41 17,37 5,41');
  drawOutlined(
    bitmap,
    createPolygon('3,15 17,11 31,15 45,10 45,39 31,43 17,39 3,44'),
    CREAM,
    (x) => (isMiddlePanel(x) ? CREAM.dark : CREAM.base),
  );
  fillShape(bitmap, land, (x) => (isMiddlePanel(x) ? LIME.base : LIME.light));
  const river = [...createStroke([4, 27, 22, 30, 3], 3), ...createStroke([22, 30, 44, 31, -4], 3)];
  fillShape(bitmap, clipShape(river, land), (x) => (isMiddlePanel(x) ? BLUE.base : BLUE.light));
  for (const [x, y] of parsePoints('11,20 16,19 10,34 40,24')) drawSphere(bitmap, x, y, 2.2, PINE);
  drawBeveled(
    bitmap,
    [...createEllipse(30, 11, 7.5), ...createPolygon('24,15 36,15 30,27')],
    RED,
    2,
  );
  drawOutlined(bitmap, createEllipse(30, 11, 2.6), RED, CREAM.light);
}

export const STATIONERY_PAINTERS = {
  calendar: drawCalendar,
  envelope: drawEnvelope,
  speech: drawSpeech,
  map: drawMap,
};
