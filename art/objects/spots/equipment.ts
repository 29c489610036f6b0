import { BLUE, CREAM, LEAF, RED, SLATE, STEEL, TEAL, WOOD, YELLOW } from '../../palette';
import { drawLeaf } from '../../plants/foliage';
import type { Bitmap } from '../../raster/bitmap';
import { createLine, createStroke } from '../../raster/curves';
import { drawBeveled, drawOutlined, drawSphere, fillShape } from '../../raster/paint';
import {
  createEllipse,
  createPolygon,
  createRect,
  createRing,
  parsePoints,
  subtractShape,
} from '../../raster/shapes';
import { drawSprite } from '../../raster/sprite';
import { drawGlyph } from '../glyph';
import { EMBLEM_GLYPHS } from '../glyphs/emblem';
import { drawFace, drawSparkles, drawSprout } from '../motifs';

function drawWateringCan(bitmap: Bitmap): void {
  drawBeveled(bitmap, createRing(38, 28, 9, 3), TEAL);
  drawBeveled(bitmap, createRing(29, 18, 9, 2.5), TEAL);
  drawBeveled(bitmap, createStroke([20, 36, 10, 19], 4), TEAL);
  drawBeveled(bitmap, createPolygon('3,18 12,10 15,13 13,21 6,22'), YELLOW);
  drawBeveled(bitmap, createRect(18, 20, 22, 23, 3), TEAL, 3);
  drawBeveled(bitmap, createRect(17, 19, 24, 3), TEAL);
  drawFace(bitmap, 29, 29);
  for (const [x, y] of parsePoints('4,28 9,33 4,38'))
    drawSprite(bitmap, '.4. 453 433 .2.', x, y, BLUE);
}

function drawCamera(bitmap: Bitmap): void {
  drawBeveled(bitmap, createRect(8, 12, 6, 4), RED);
  drawBeveled(
    bitmap,
    [...createRect(4, 15, 40, 28, 4), ...createPolygon('16,16 19,9 29,9 32,16')],
    CREAM,
    2,
  );
  drawBeveled(bitmap, createRect(4, 23, 40, 14), TEAL);
  drawBeveled(bitmap, createRect(36, 18, 5, 3), YELLOW);
  drawBeveled(bitmap, createRect(22, 12, 4, 3), SLATE);
  drawBeveled(bitmap, createEllipse(24, 29, 11), STEEL, 2);
  drawOutlined(bitmap, createEllipse(24, 29, 7.5), SLATE);
  drawSphere(bitmap, 24, 29, 6, BLUE);
  drawSparkles(bitmap, '41,7');
}

function drawFilm(bitmap: Bitmap): void {
  for (const [x, y] of parsePoints('11,13 27,12')) {
    drawBeveled(bitmap, createEllipse(x, y, 8), STEEL);
    for (const [dx, dy] of parsePoints('-4,0 4,0 0,-4 0,4'))
      fillShape(bitmap, createEllipse(x + dx, y + dy, 1.8), SLATE.base);
  }
  drawBeveled(bitmap, createPolygon('34,29 45,22 45,41 34,35'), SLATE, 2);
  drawBeveled(bitmap, createRect(4, 21, 31, 22, 4), TEAL, 2);
  drawBeveled(bitmap, createRect(8, 25, 18, 15, 2), CREAM);
  drawGlyph(bitmap, EMBLEM_GLYPHS.sprout, 17, 32);
  drawSphere(bitmap, 30, 27, 2, RED);
}

function drawMagnifier(bitmap: Bitmap): void {
  drawBeveled(bitmap, createStroke([30, 29, 41, 40], 6), WOOD, 2);
  drawBeveled(bitmap, createEllipse(20, 19, 16), YELLOW, 2);
  drawOutlined(bitmap, createEllipse(20, 19, 12), YELLOW, BLUE.highlight);
  drawLeaf(bitmap, [14, 27, 27, 12, 1], { width: 11, ramp: LEAF });
  fillShape(bitmap, createStroke([11, 17, 17, 10, 1.5], 2), CREAM.highlight);
  drawSparkles(bitmap, '42,8');
}

function drawStethoscope(bitmap: Bitmap): void {
  drawBeveled(
    bitmap,
    [...createStroke([16, 27, 25, 41, -4], 3), ...createStroke([25, 41, 38, 28, -5], 3)],
    TEAL,
  );
  for (const [earX, sideX] of parsePoints('10,6 22,26')) {
    drawBeveled(bitmap, createStroke([earX, 5, sideX, 18, 2], 2), STEEL);
    drawSphere(bitmap, earX, 5, 2.4, SLATE);
  }
  drawBeveled(bitmap, createStroke([6, 18, 26, 18, -9], 3.4), TEAL);
  drawBeveled(bitmap, createEllipse(38, 26, 7.5), STEEL, 2);
  drawSprite(bitmap, '.44..33. 45443332 44333332 .333322. ..3322.. ...22...', 38, 27, RED);
  drawLeaf(bitmap, [35, 14, 44, 4, 1], { width: 7, ramp: LEAF });
}

function drawClapperboard(bitmap: Bitmap): void {
  const shadeStripes = (x: number, y: number) => ((x + y) % 10 < 5 ? CREAM.light : SLATE.dark);
  drawBeveled(bitmap, createRect(6, 22, 37, 21, 2), SLATE);
  drawOutlined(bitmap, createRect(6, 20, 37, 5), SLATE, shadeStripes);
  drawOutlined(bitmap, createPolygon('5,14 40,4 42,9 6,19'), SLATE, shadeStripes);
  drawSphere(bitmap, 8, 19, 2.5, STEEL);
  drawGlyph(bitmap, EMBLEM_GLYPHS.sprout, 17, 34);
  for (const [y, width] of parsePoints('30,12 34,12 38,7'))
    fillShape(bitmap, createRect(27, y, width, 1), STEEL.light);
}

function drawLock(bitmap: Bitmap): void {
  drawBeveled(
    bitmap,
    subtractShape(createRect(13, 4, 22, 30, 11), createRect(18, 9, 12, 24, 6)),
    STEEL,
    2,
  );
  drawBeveled(bitmap, createRect(8, 20, 32, 23, 5), YELLOW, 3);
  fillShape(
    bitmap,
    [...createEllipse(24, 29, 3.2), ...createPolygon('23,30 25,30 26.5,38 21.5,38')],
    YELLOW.outline,
  );
  drawSprout(bitmap, 39, 42, 8);
}

function drawBell(bitmap: Bitmap): void {
  drawSphere(bitmap, 24, 39, 4.5, WOOD);
  drawSprout(bitmap, 24, 12, 8);
  drawBeveled(
    bitmap,
    [...createEllipse(24, 23, 12), ...createPolygon('12,23 36,23 37,31 41,36 7,36 11,31')],
    YELLOW,
    3,
  );
  drawBeveled(bitmap, createRect(6, 35, 36, 4, 2), YELLOW);
  drawFace(bitmap, 24, 23);
  for (const [outerX, innerX] of parsePoints('5,9 42,38'))
    fillShape(bitmap, createLine([outerX, 24, innerX, 13, 1.5]), YELLOW.dark);
}

export const EQUIPMENT_PAINTERS = {
  wateringCan: drawWateringCan,
  camera: drawCamera,
  film: drawFilm,
  magnifier: drawMagnifier,
  stethoscope: drawStethoscope,
  clapperboard: drawClapperboard,
  lock: drawLock,
  bell: drawBell,
};
