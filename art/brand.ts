import { drawSparkles } from './objects/motifs';
import { LEAF, LIME } from './palette';
import { drawLeaf, drawStem } from './plants/foliage';
import { renderPot } from './plants/pots';
import { Bitmap } from './raster/bitmap';
import { fillShape } from './raster/paint';
import { createEllipse, createRect } from './raster/shapes';
import { parseSprite } from './raster/sprite';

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
  const pot = renderPot('content', { hasShadow: false });
  drawStem(pot, [32, 43.5, 32, 31], LEAF, 4);
  drawLeaf(pot, [32, 32, 28, 13, -1], { width: 8, ramp: LIME });
  drawLeaf(pot, [31, 35, 10, 22, 2], { width: 13, ramp: LEAF });
  drawLeaf(pot, [33, 33, 53, 16, 2], { width: 14.5, ramp: LEAF });
  // The offset centers the figure vertically.
  return new Bitmap(pot.width).drawBitmap(pot, 0, -5);
}

export function renderAppIcon(): Bitmap {
  const bitmap = new Bitmap(64);
  fillShape(bitmap, createRect(0, 0, 64, 64), '#97c4e4');
  fillShape(bitmap, createEllipse(32, 32, 31), '#b0d6ec');
  fillShape(bitmap, createEllipse(32, 32, 24), '#cdeaf1');
  fillShape(bitmap, createEllipse(32, 62, 56, 16), '#9ad262');
  fillShape(bitmap, createEllipse(32, 68, 56, 14), '#75bd5d');
  fillShape(bitmap, createEllipse(33, 57, 16, 3), '#4f9f55');
  drawSparkles(bitmap, '10,34 54,29');
  return bitmap.drawBitmap(renderMascot());
}

/** Pads the mascot so that it fits the circular safe zone of an Android adaptive icon. */
export function renderAdaptiveIcon(): Bitmap {
  return new Bitmap(108).drawBitmap(renderMascot(), 22, 22);
}

export function renderNotificationIcon(): Bitmap {
  return parseSprite(NOTIFICATION_SILHOUETTE, LEAF);
}
