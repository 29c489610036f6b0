import { LEAF } from './palette';
import { drawLeaf, drawStem } from './plants/foliage';
import { renderPot } from './plants/pots';
import { Bitmap } from './raster/bitmap';
import { fillShape } from './raster/paint';
import { createEllipse, createRect } from './raster/shapes';
import { parseSprite } from './raster/sprite';

const MASCOT_GRID_SIZE = 48;

const NOTIFICATION_SILHOUETTE = `
  ................
  ..........wwww..
  ..www....wwwww..
  ..wwwww.wwwwww..
  ..wwwww.wwwww...
  ...wwwwwwwww....
  .......ww.......
  .......ww.......
  ...wwwwwwwwww...
  ...wwwwwwwwww...
  ....wwwwwwww....
  ....w.wwww.w....
  ....wwwwwwww....
  ....www..www....
  .....wwwwww.....
  ................`;

export function renderMascot(): Bitmap {
  const bitmap = renderPot('content', { hasShadow: false });
  const leaf = { width: 9.9, ramp: LEAF, profile: 'round' } as const;
  drawStem(bitmap, [32, 44, 32, 35], LEAF, 2);
  drawLeaf(bitmap, [31, 37, 15, 28, 1.5], leaf);
  drawLeaf(bitmap, [33, 36, 48, 24, 1.5], leaf);
  return new Bitmap(MASCOT_GRID_SIZE).drawBitmap(bitmap, -8, -18);
}

export function renderAppIcon(): Bitmap {
  const bitmap = new Bitmap(54);
  fillShape(bitmap, createRect(0, 0, bitmap.width, bitmap.height), '#97c4e4');
  fillShape(bitmap, createEllipse(27, 27, 26), '#b0d6ec');
  fillShape(bitmap, createEllipse(27, 27, 21), '#cdeaf1');
  fillShape(bitmap, createEllipse(27, 53, 48, 16), '#9ad262');
  fillShape(bitmap, createEllipse(27, 58, 48, 14), '#75bd5d');
  fillShape(bitmap, createEllipse(28, 47, 15, 2.5), '#4f9f55');
  return bitmap.drawBitmap(renderMascot(), 3, 3);
}

/** Pads the mascot so that it fits the circular safe zone of an Android adaptive icon. */
export function renderAdaptiveIcon(): Bitmap {
  return new Bitmap(90).drawBitmap(renderMascot(), 21, 22);
}

export function renderNotificationIcon(): Bitmap {
  return parseSprite(NOTIFICATION_SILHOUETTE, LEAF);
}
