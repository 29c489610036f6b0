import type { Season } from '@plotling/contract';
import { BLUE, ORANGE, PINK, PURPLE, RED, WHITE, YELLOW } from '../palette';
import { Bitmap } from '../raster/bitmap';
import { drawOutlined } from '../raster/paint';
import { hashPoint } from '../raster/random';
import { createEllipse, parsePoints } from '../raster/shapes';
import { SEASON_STYLES, type SeasonStyle } from './seasons';
import {
  drawFence,
  drawRock,
  renderBirdhouse,
  renderCottage,
  renderGreenhouse,
  STONE,
} from './structures';
import {
  drawHill,
  drawLawn,
  drawMountains,
  LANDSCAPE_HEIGHT,
  SCENE_WIDTH,
  shadeLawn,
} from './terrain';
import {
  drawBush,
  drawButterfly,
  drawOrchardTree,
  drawWildflowers,
  LARGE_WILDFLOWER,
  TALL_WILDFLOWER,
} from './vegetation';

function drawForeground(bitmap: Bitmap, style: SeasonStyle): void {
  for (const x of [2, 193]) {
    shadeLawn(bitmap, createEllipse(x + 2, 143, 17, 3));
    drawBush(bitmap, [x, 135], [13, 9], style.hedge);
  }
  drawRock(bitmap, 23, 143, 4);
  if (style.hasFlowers) {
    drawWildflowers(bitmap, '1,133 7,136 186,134', PURPLE, TALL_WILDFLOWER);
    drawWildflowers(bitmap, '11,146 174,145', WHITE, LARGE_WILDFLOWER);
    drawWildflowers(bitmap, '3,147 182,147', PINK, LARGE_WILDFLOWER);
    drawWildflowers(bitmap, '33,146 67,143 72,146 124,145 165,146', YELLOW);
    drawWildflowers(bitmap, '48,141 101,146 143,142 148,146', WHITE);
  }
}

export function renderMeadow(season: Season): Bitmap {
  const style = SEASON_STYLES[season];
  const bitmap = new Bitmap(SCENE_WIDTH, LANDSCAPE_HEIGHT);
  drawMountains(bitmap, 12);
  drawHill(bitmap, 112, 30, ...style.farHill);
  for (const center of parsePoints('93,31 100,29 122,30'))
    drawBush(bitmap, center, [4, 3.5], style.distantCanopy);
  drawHill(bitmap, 46, 35, ...style.nearHill);
  for (const center of parsePoints('40,46 88,49 98,51 121,46 166,44'))
    drawBush(bitmap, center, [9, 8], style.distantCanopy);
  drawLawn(bitmap, 58);
  style.coverLawn?.(bitmap, 58);
  bitmap.drawBitmap(renderCottage(), 118, 23).drawBitmap(renderGreenhouse(), 50, 34);
  for (let x = 0; x < SCENE_WIDTH; x += 19) drawBush(bitmap, [x, 60], [12, 5], style.hedge);
  drawFence(bitmap, 67, 12, 3);
  drawOrchardTree(bitmap, 15, 72, 26, style.getCrown(RED));
  drawOrchardTree(bitmap, 186, 71, 21, style.getCrown(YELLOW));
  for (const [x, bloom] of [
    [2, WHITE],
    [35, PINK],
    [108, YELLOW],
    [168, BLUE],
  ] as const) {
    shadeLawn(bitmap, createEllipse(x + 2, 72, 12, 2.5));
    drawBush(bitmap, [x, 67], [10, 6], style.shrub, style.hasFlowers ? bloom : undefined);
  }
  if (style.hasFlowers) {
    drawWildflowers(bitmap, '48,72 54,71 145,71 151,73', PURPLE, TALL_WILDFLOWER);
    drawWildflowers(bitmap, '85,71 91,72 121,72', PINK, TALL_WILDFLOWER);
    drawWildflowers(bitmap, '64,72 69,73 76,71 131,72 137,73', RED);
    drawWildflowers(bitmap, '5,92 10,96 62,86 128,88 183,98 94,110 188,116 44,118', WHITE);
    drawWildflowers(bitmap, '3,112 29,83 101,83 163,85 187,90 146,114', YELLOW);
    drawButterfly(bitmap, 100, 41, ORANGE);
  }
  drawForeground(bitmap, style);
  return bitmap;
}

/** Draws concentric rings of paving stones in perspective. */
function drawPatio(bitmap: Bitmap, centerX: number, centerY: number): void {
  const [radiusX, radiusY] = [68, 19];
  const getStoneId = (x: number, y: number) => {
    const [dx, dy] = [(x + 0.5 - centerX) / radiusX, (y + 0.5 - centerY) / radiusY];
    const ringIndex = [0.46, 0.74].filter((radius) => Math.hypot(dx, dy) > radius).length;
    const turn = Math.atan2(dx, dy) / (2 * Math.PI) + 0.5;
    return ringIndex * 100 + Math.floor(turn * ringIndex * 9);
  };
  shadeLawn(bitmap, createEllipse(centerX + 2, centerY + 4, radiusX + 3, radiusY + 2));
  drawOutlined(bitmap, createEllipse(centerX, centerY + 3, radiusX, radiusY), STONE, STONE.dark);
  drawOutlined(bitmap, createEllipse(centerX, centerY, radiusX, radiusY), STONE, (x, y) => {
    const stoneId = getStoneId(x, y);
    if (stoneId !== getStoneId(x + 1, y) || stoneId !== getStoneId(x, y + 1)) return STONE.dark;
    if (stoneId !== getStoneId(x, y - 1)) return STONE.highlight;
    if (hashPoint(x, y) < 0.02) return STONE.dark;
    return hashPoint(stoneId, 2) < 0.5 ? STONE.base : STONE.light;
  });
}

export function renderTerrace(season: Season): Bitmap {
  const style = SEASON_STYLES[season];
  const bitmap = new Bitmap(SCENE_WIDTH, LANDSCAPE_HEIGHT);
  drawMountains(bitmap, 22);
  drawHill(bitmap, 120, 40, ...style.farHill);
  for (const center of parsePoints('44,58 74,63 104,65 134,62 164,54 188,46'))
    drawBush(bitmap, center, [20, 15], style.distantCanopy);
  drawLawn(bitmap, 78);
  style.coverLawn?.(bitmap, 78);
  for (let x = 0; x < SCENE_WIDTH + 14; x += 28) drawBush(bitmap, [x, 74], [18, 10], style.hedge);
  drawFence(bitmap, 86, 24, 5);
  drawOrchardTree(bitmap, 9, 93, 33, style.getCrown(RED));
  bitmap.drawBitmap(renderBirdhouse(), 159, 32);
  for (const [x, y, bloom] of [
    [34, 86, PINK],
    [2, 94, WHITE],
    [158, 88, BLUE],
    [187, 89, PINK],
  ] as const) {
    shadeLawn(bitmap, createEllipse(x + 3, y + 9, 18, 3));
    drawBush(bitmap, [x, y], [16, 10], style.shrub, style.hasFlowers ? bloom : undefined);
  }
  if (style.hasFlowers) {
    drawWildflowers(bitmap, '51,93 57,91 131,91 137,94 18,104', PURPLE, TALL_WILDFLOWER);
    drawWildflowers(bitmap, '65,92 123,92 173,106 8,114', YELLOW, LARGE_WILDFLOWER);
    drawWildflowers(bitmap, '26,104 182,112 16,120', WHITE, LARGE_WILDFLOWER);
  }
  drawPatio(bitmap, SCENE_WIDTH / 2, 116);
  if (style.hasFlowers) {
    drawButterfly(bitmap, 141, 42, ORANGE);
  }
  drawForeground(bitmap, style);
  return bitmap;
}
