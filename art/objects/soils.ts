import type { SoilType } from '@plotling/contract';
import { createRamp, DROP_SHADOW, PINK, SOIL, STRAW, WHITE, type Ramp } from '../palette';
import { Bitmap } from '../raster/bitmap';
import { drawBeveled, fillShape } from '../raster/paint';
import { createEllipse, createPolygon, parsePoints } from '../raster/shapes';
import { drawSprite, parseSprite } from '../raster/sprite';
import { drawSprout } from './motifs';

const SOIL_STYLES: Record<SoilType, { ramp: Ramp; texture: string }> = {
  clay: {
    ramp: createRamp('#43201a', '#7a3622', '#a04d2e', '#bd6a40', '#d48856', '#e8a878'),
    texture: '1....1 41..14 .4114. ..14.. ..1...',
  },
  sandy: { ramp: STRAW, texture: '2...5. ..1... 5....2 ..2...' },
  loam: {
    ramp: createRamp('#2c190f', '#46291a', '#5f3c24', '#7d5433', '#9a6f45', '#b98f5e'),
    texture: '.54... .421.. ..1..4',
  },
  silt: {
    ramp: createRamp('#352c26', '#5e5044', '#83725f', '#a08f78', '#b9aa92', '#d4c8b2'),
    texture: '.4444.. 42222.4 ......2',
  },
  chalk: {
    ramp: createRamp('#45403a', '#857d6e', '#aea692', '#cbc4af', '#e0dbc9', '#f5f2e6'),
    texture: '.ww5. www52 .5521',
  },
  peat: {
    ramp: createRamp(SOIL.outline, '#20150f', '#2e2019', '#403026', '#584334', '#7a6248'),
    texture: '5..... .55..G ...4G.',
  },
};

const WORM = '......443 .443..4k3 43233.43. 43.23332. 32..222..';
const PEBBLE = '..554.. .55443. 5544332 .33322.';

export function renderSoil(soilType: SoilType): Bitmap {
  const { ramp, texture } = SOIL_STYLES[soilType];
  const bitmap = new Bitmap(48);
  fillShape(bitmap, createEllipse(25, 42, 23, 4), DROP_SHADOW);
  drawBeveled(
    bitmap,
    [
      ...createPolygon('3,38 8,29 14,22 20,18 28,18 35,23 41,31 45,38'),
      ...createEllipse(24, 38, 21, 5),
    ],
    ramp,
    3,
  );
  for (const [x, y] of parsePoints('17,22 26,24 11,29 20,30 31,30 8,35 17,36 27,36'))
    bitmap.drawBitmap(parseSprite(texture, ramp), x, y);
  drawSprout(bitmap, 24, 19, 11);
  if (soilType === 'loam') drawSprite(bitmap, WORM, 33, 34, PINK);
  if (soilType === 'chalk')
    for (const [x, y] of parsePoints('8,42 39,41')) drawSprite(bitmap, PEBBLE, x, y, WHITE);
  return bitmap;
}
