import { CREAM, LEAF, ORANGE, PINK, type Ramp } from '../palette';
import { drawLeafFan } from '../plants/foliage';
import { Bitmap } from '../raster/bitmap';
import { drawBeveled, fillShape } from '../raster/paint';
import { createEllipse, createPolygon } from '../raster/shapes';
import { drawGlyph, type Glyph } from './glyph';
import { CARE_GLYPHS } from './glyphs/care';
import { REWARD_GLYPHS } from './glyphs/reward';

const PIN_GRID_SIZE = 32;

function renderMarker(glyph: Glyph, ramp: Ramp): Bitmap {
  const bitmap = new Bitmap(PIN_GRID_SIZE);
  drawBeveled(bitmap, [...createEllipse(16, 14, 13), ...createPolygon('8,23 24,23 16,31.9')], ramp);
  fillShape(bitmap, createEllipse(16, 14, 10.6), CREAM.light);
  drawGlyph(bitmap, glyph, 16, 14);
  return bitmap;
}

/** The center stays blank for the marker count. */
function renderCluster(): Bitmap {
  const bitmap = new Bitmap(PIN_GRID_SIZE);
  drawLeafFan(bitmap, [16, 16], [45, 135, 225, 315, 0, 90, 180, 270], 14.4, {
    width: 9.9,
    ramp: LEAF,
    profile: 'spoon',
  });
  drawBeveled(bitmap, createEllipse(16, 16, 9.5), { ...CREAM, shadow: LEAF.shadow });
  return bitmap;
}

export function renderPins() {
  return {
    bloom: renderMarker(REWARD_GLYPHS.flower, PINK),
    harvest: renderMarker(CARE_GLYPHS.basket, ORANGE),
    cluster: renderCluster(),
  };
}
