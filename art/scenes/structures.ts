import { CLAY, CREAM, createRamp, TEAL, WOOD, YELLOW, type Ramp } from '../palette';
import { Bitmap } from '../raster/bitmap';
import { createLine } from '../raster/curves';
import { drawBeveled, drawOutlined, fillShape } from '../raster/paint';
import { createEllipse, createPolygon, createRect, translateShape } from '../raster/shapes';
import { SCENE_WIDTH, shadeLawn } from './terrain';
import { DISTANT_CANOPY, drawBush } from './vegetation';

export const STONE = createRamp('#7c8468', '#94906f', '#c4b999', '#dcd2b2', '#e9e1c4', '#f6f1dc');
const GLASS = createRamp('#5f9490', '#5f9490', '#9fd0d0', '#b9e2e0', '#d6f1ec', '#ffffff');

function softenOutline(ramp: Ramp): Ramp {
  return { ...ramp, outline: ramp.shadow };
}

export function drawFence(
  bitmap: Bitmap,
  groundY: number,
  height: number,
  picketWidth: number,
): void {
  const paint = { ...CREAM, outline: STONE.outline, shadow: STONE.shadow };
  const railHeight = Math.floor(picketWidth / 2);
  for (const ratio of [0.3, 0.7]) {
    drawOutlined(
      bitmap,
      createRect(0, groundY - Math.round(height * ratio), SCENE_WIDTH, railHeight),
      paint,
      paint.dark,
    );
  }
  const shoulder = picketWidth / 2 - height;
  const picket = createPolygon(
    `0,0 0,${shoulder} ${picketWidth / 2},${-height} ${picketWidth},${shoulder} ${picketWidth},0`,
  );
  for (let x = 1; x < SCENE_WIDTH; x += picketWidth + 4) {
    shadeLawn(
      bitmap,
      translateShape(
        createPolygon(`0,0 ${picketWidth + 1},0 ${picketWidth + 5},4 4,4`),
        x,
        groundY,
      ),
    );
    drawBeveled(bitmap, translateShape(picket, x, groundY), paint);
  }
}

export function renderCottage(): Bitmap {
  const bitmap = new Bitmap(44, 36);
  const tile = softenOutline(CLAY);
  drawBeveled(bitmap, createRect(5, 17, 34, 18), softenOutline(CREAM), 2);
  fillShape(bitmap, createRect(5, 19, 34, 2), CREAM.dark);
  drawBeveled(bitmap, createRect(29, 1, 4, 7), STONE);
  drawOutlined(bitmap, createPolygon('8,6 36,6 43,18 1,18'), tile, (x, y) => {
    if (y % 3 === 2) return tile.dark;
    return (x + Math.floor(y / 3) * 2) % 4 === 0 ? tile.base : tile.light;
  });
  drawBeveled(bitmap, createRect(19, 23, 6, 14, 3), softenOutline(TEAL));
  for (const x of [9, 30]) {
    drawOutlined(bitmap, createRect(x, 23, 5, 5), { ...WOOD, shadow: WOOD.base }, (column, row) =>
      column === x + 2 || row === 25 ? WOOD.light : YELLOW.light,
    );
  }
  return bitmap;
}

export function renderGreenhouse(): Bitmap {
  const bitmap = new Bitmap(31, 24);
  drawBeveled(bitmap, createPolygon('1,23 1,9 8,1 23,1 30,9 30,23'), GLASS, 3);
  drawBush(bitmap, [15, 18], [12, 5], DISTANT_CANOPY, CLAY);
  for (const x of [1, 8, 15, 22, 29]) {
    fillShape(
      bitmap,
      [...createRect(x, 9, 1, 14), ...createLine([x + 0.5, 9, 8 + x / 2, 1])],
      CREAM.light,
    );
  }
  fillShape(bitmap, [...createRect(1, 9, 29, 1), ...createRect(8, 1, 15, 1)], CREAM.light);
  return bitmap;
}

export function renderBirdhouse(): Bitmap {
  const bitmap = new Bitmap(22, 58);
  drawBeveled(bitmap, createRect(10, 20, 3, 37), softenOutline(WOOD));
  drawBeveled(bitmap, createPolygon('5,21 4,9 11.5,3 19,9 18,21'), softenOutline(TEAL), 2);
  drawBeveled(bitmap, createPolygon('1,10 11.5,0.9 22,10 19,12 11.5,5 4,12'), softenOutline(CLAY));
  fillShape(bitmap, createEllipse(11.5, 13.5, 2.5), TEAL.outline);
  fillShape(bitmap, createRect(10, 18, 3, 1), WOOD.highlight);
  return bitmap;
}

export function drawRock(bitmap: Bitmap, x: number, y: number, radius: number): void {
  shadeLawn(bitmap, createEllipse(x + 2, y + 2, radius + 2, 2));
  drawBeveled(
    bitmap,
    createEllipse(x, y, radius, radius * 0.7).filter(([, row]) => row < y + 2),
    STONE,
    2,
  );
}
