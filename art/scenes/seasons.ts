import type { Season } from '@plotling/contract';
import { createRamp, ORANGE, RED, WHITE, YELLOW, type Ramp } from '../palette';
import type { Bitmap, Color } from '../raster/bitmap';
import { fillShape } from '../raster/paint';
import { createRandom, sampleNoise } from '../raster/random';
import { createRect } from '../raster/shapes';
import { parseSprite } from '../raster/sprite';
import { LANDSCAPE_HEIGHT, SCENE_WIDTH } from './terrain';
import { CANOPY, DISTANT_CANOPY } from './vegetation';

export interface SeasonStyle {
  farHill: [base: Color, light: Color];
  nearHill: [base: Color, light: Color];
  distantCanopy: Ramp;
  hedge: Ramp;
  shrub: Ramp;
  hasFlowers: boolean;
  getCrown(fruit: Ramp): { canopy?: Ramp; bloom?: Ramp; fruit?: Ramp };
  coverLawn?(bitmap: Bitmap, top: number): void;
}

const BLOSSOM = createRamp('#b0628a', '#cf7fa3', '#e79dbb', '#f7bcd2', '#ffd8e5', '#fff0f4');
const FRESH_LEAVES = createRamp('#3b7d45', '#489049', '#5fa84f', '#80c257', '#a6d968', '#d2ee8c');
const AMBER_LEAVES = createRamp('#8a4426', '#a9552a', '#cc7030', '#e8933a', '#f5b74c', '#fbdc7a');
const DISTANT_AMBER = createRamp('#94794e', '#a18451', '#b39356', '#c6a55e', '#d6b96c', '#e3cd84');
const OLIVE_LEAVES = createRamp('#3f6540', '#4c7443', '#648a47', '#85a24c', '#aab957', '#d0cf6e');
const FROSTED_LEAVES = createRamp('#2c5a50', '#35685a', '#447c68', '#62977e', '#c5dfe0', '#f4fafc');
const DISTANT_FROST = createRamp('#6f92a0', '#799ba8', '#88a9b3', '#a3bfc6', '#cfe0e6', '#eef5f8');

/** The bottom rows stay plain, since the screen continues them in the lawn's colour. */
const PLAIN_ROWS = 8;

const SUMMER: SeasonStyle = {
  farHill: ['#86bf94', '#9bcda0'],
  nearHill: ['#8fc977', '#a8d884'],
  distantCanopy: DISTANT_CANOPY,
  hedge: CANOPY,
  shrub: CANOPY,
  hasFlowers: true,
  getCrown: (fruit) => ({ canopy: CANOPY, fruit }),
};

export const SEASON_STYLES: Record<Season, SeasonStyle> = {
  spring: {
    ...SUMMER,
    hedge: FRESH_LEAVES,
    shrub: FRESH_LEAVES,
    getCrown: () => ({ canopy: BLOSSOM, bloom: WHITE }),
  },
  summer: SUMMER,
  autumn: {
    farHill: ['#a9b98a', '#bcc797'],
    nearHill: ['#b9c270', '#cdd180'],
    distantCanopy: DISTANT_AMBER,
    hedge: OLIVE_LEAVES,
    shrub: AMBER_LEAVES,
    hasFlowers: false,
    getCrown: () => ({ canopy: AMBER_LEAVES }),
    coverLawn: drawFallenLeaves,
  },
  winter: {
    farHill: ['#cfdfe8', '#e6eff4'],
    nearHill: ['#e0ecf2', '#f6fafc'],
    distantCanopy: DISTANT_FROST,
    hedge: FROSTED_LEAVES,
    shrub: FROSTED_LEAVES,
    hasFlowers: false,
    getCrown: () => ({}),
    coverLawn: drawSnow,
  },
};

function drawFallenLeaves(bitmap: Bitmap, top: number): void {
  const random = createRandom(top);
  for (const ramp of [ORANGE, YELLOW, RED]) {
    for (let index = 0; index < 18; index++) {
      const y = top + 10 + random() ** 2 * (LANDSCAPE_HEIGHT - PLAIN_ROWS - top - 12);
      bitmap.drawBitmap(parseSprite('.43 32.', ramp), random(0, SCENE_WIDTH), y);
    }
  }
}

/** The snow thins towards the foreground. */
function drawSnow(bitmap: Bitmap, top: number): void {
  const height = LANDSCAPE_HEIGHT - PLAIN_ROWS - top;
  fillShape(bitmap, createRect(0, top, SCENE_WIDTH, height), (x, y) => {
    const depth = sampleNoise(x / 16, y / 4) * 0.7 + 0.3 - (y - top) / height;
    if (depth <= 0) return undefined;
    return depth < 0.07 ? '#cfe6dc' : '#f1f7fa';
  });
}
