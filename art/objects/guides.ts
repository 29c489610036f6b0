import {
  BLUE,
  LEAF,
  PINE,
  PINK,
  PURE_WHITE,
  PURPLE,
  RED,
  WHITE,
  WOOD,
  YELLOW,
  type Ramp,
} from '../palette';
import { SMALL_BLOSSOM } from '../plants/blooms';
import { drawDaisyHead } from '../plants/flowering';
import { drawLeaf, drawLeafFan, drawStem } from '../plants/foliage';
import { Bitmap } from '../raster/bitmap';
import { mixColors } from '../raster/color';
import { fillShape } from '../raster/paint';
import { createEllipse, createRect, subtractShape } from '../raster/shapes';
import { drawSprite } from '../raster/sprite';
import { DISTANT_CANOPY, drawBush } from '../scenes/vegetation';

const TILE_SIZE = 48;
const TILE = createRect(0, 0, TILE_SIZE, TILE_SIZE);

function renderBackdrop(horizonY: number): Bitmap {
  const bitmap = new Bitmap(TILE_SIZE);
  fillShape(bitmap, TILE, (_, y) => (y < horizonY - 10 ? '#97c4e4' : '#b7dbec'));
  drawBush(bitmap, [5, horizonY - 2], [10, 6], DISTANT_CANOPY);
  drawBush(bitmap, [43, horizonY - 1], [9, 5], DISTANT_CANOPY);
  fillShape(bitmap, createRect(0, horizonY, TILE_SIZE, TILE_SIZE), (x, y) =>
    y + (x % 2) < 41 ? '#9ad262' : '#88c85f',
  );
  return bitmap;
}

function drawFlower(bitmap: Bitmap, x: number, y: number, radius: number, ramp: Ramp): void {
  drawStem(bitmap, [x, y + 26, x, y], LEAF, 2);
  drawLeafFan(bitmap, [x, y + 24], [-58, 58], radius + 5, {
    width: 7.5,
    ramp: x % 2 ? PINE : LEAF,
    arch: 2,
  });
  drawDaisyHead(bitmap, x, y, radius, ramp);
}

function renderCloseUp(): Bitmap {
  const bitmap = renderBackdrop(33);
  drawFlower(bitmap, 24, 17, 12, PINK);
  return bitmap;
}

function renderSpottedLeaf(): Bitmap {
  const bitmap = renderBackdrop(36);
  drawStem(bitmap, [11, 48, 15, 36], LEAF, 2);
  drawLeaf(bitmap, [14, 39, 36, 6], { width: 27, ramp: LEAF });
  const spots = [
    [19, 21, 3.5],
    [28, 28, 4],
    [29, 16, 3],
    [17, 30, 2.5],
  ] as const;
  for (const [x, y, radius] of spots) {
    fillShape(bitmap, createEllipse(x, y, radius), YELLOW.base);
    fillShape(bitmap, createEllipse(x, y, radius - 1), WOOD.base);
    fillShape(bitmap, createEllipse(x, y, radius - 2), WOOD.shadow);
  }
  return bitmap;
}

function renderDistantView(): Bitmap {
  const bitmap = renderBackdrop(20);
  drawSprite(bitmap, '..3.. 4.3.4 .432. ..3..', 24, 29, LEAF);
  drawSprite(bitmap, SMALL_BLOSSOM, 24, 23, PINK);
  return bitmap;
}

function renderCrowdedView(): Bitmap {
  const bitmap = renderBackdrop(28);
  const flowers = [
    [9, 12, YELLOW],
    [39, 11, PURPLE],
    [24, 16, PINK],
    [7, 29, BLUE],
    [39, 27, RED],
    [22, 34, WHITE],
  ] as const;
  for (const [x, y, ramp] of flowers) drawFlower(bitmap, x, y, 8.5, ramp);
  return bitmap;
}

function applyBoxBlur(source: Bitmap): Bitmap {
  const bitmap = new Bitmap(TILE_SIZE);
  fillShape(bitmap, TILE, (x, y) =>
    createRect(x - 3, y - 2, 7, 5)
      .flatMap((point) => source.getPixel(...point) ?? [])
      .reduce((mean, color, index) => mixColors(mean, color, 1 / (index + 1))),
  );
  return bitmap;
}

function addViewfinder(bitmap: Bitmap): Bitmap {
  const cutout = [
    ...createRect(4, 4, 40, 40),
    ...createRect(10, 0, 28, 48),
    ...createRect(0, 10, 48, 28),
  ];
  fillShape(bitmap, subtractShape(createRect(3, 3, 42, 42), cutout), PURE_WHITE);
  return bitmap;
}

export function renderGuides() {
  return {
    good: addViewfinder(renderCloseUp()),
    symptom: addViewfinder(renderSpottedLeaf()),
    tooFar: addViewfinder(renderDistantView()),
    blurry: addViewfinder(applyBoxBlur(renderCloseUp())),
    crowded: addViewfinder(renderCrowdedView()),
  };
}
