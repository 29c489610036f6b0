import { Bitmap, type Color } from '../raster/bitmap';
import { mixColors } from '../raster/color';
import { createLine } from '../raster/curves';
import { fillShape } from '../raster/paint';
import { createRandom, sampleNoise } from '../raster/random';
import {
  clipShape,
  createEllipse,
  createHitTest,
  createRect,
  parsePoints,
  subtractShape,
  translateShape,
  type Shape,
} from '../raster/shapes';
import { SCENE_WIDTH } from './terrain';

const SKY_HEIGHT = 300;
/** The gradient ends here, since the landscape covers the rows below. */
const HORIZON_Y = 215;
const BAND_COUNT = 14;

type CloudShades = readonly [shadow: Color, base: Color, light: Color];

interface SkyStyle {
  gradient: readonly [zenith: Color, middle: Color, horizon: Color];
  cloudShades: CloudShades;
  clouds: readonly (readonly [centerX: number, bottom: number, width: number])[];
  drawBackground?: (bitmap: Bitmap) => void;
  drawForeground?: (bitmap: Bitmap) => void;
}

/** Center offset and radius of each lobe as fractions of the cloud's width, from back to front. */
const CLOUD_LOBES = [
  [-0.08, 0.23, 0.15],
  [0.15, 0.17, 0.115],
  [-0.27, 0.11, 0.1],
  [0.32, 0.07, 0.085],
  [-0.42, 0.035, 0.06],
  [0.45, 0.025, 0.045],
  [0.12, 0.05, 0.085],
  [-0.1, 0.06, 0.11],
] as const;

const DOT = parsePoints('0,0');
const CROSS = parsePoints('0,0 -1,0 1,0 0,-1 0,1');
const BIRD = parsePoints('-3,0 -2,-1 -1,0 0,1 1,0 2,-1 3,0');

function drawGradient(bitmap: Bitmap, [zenith, middle, horizon]: SkyStyle['gradient']): void {
  fillShape(bitmap, createRect(0, 0, SCENE_WIDTH, SKY_HEIGHT), (x, y) => {
    const ditheredY = y + ((x + y) % 2) * 3;
    const ratio = Math.min(1, Math.floor((ditheredY / HORIZON_Y) * BAND_COUNT) / BAND_COUNT);
    return ratio < 0.5
      ? mixColors(zenith, middle, ratio * 2)
      : mixColors(middle, horizon, ratio * 2 - 1);
  });
}

function drawCloud(
  bitmap: Bitmap,
  centerX: number,
  bottom: number,
  width: number,
  [shadow, base, light]: CloudShades,
): void {
  const random = createRandom(centerX * 7 + bottom);
  const direction = random() < 0.5 ? -1 : 1;
  for (const [dx, dy, relativeRadius] of CLOUD_LOBES) {
    const x = centerX + dx * width * direction;
    const y = bottom - dy * width;
    const radius = relativeRadius * width * random(0.9, 1.1);
    const lobe = createEllipse(x, y, radius * 1.2, radius).filter(([, row]) => row < bottom);
    const isLit = createHitTest(
      createEllipse(x - radius * 0.2, y - radius * 0.35, radius * 1.15, radius * 0.85),
    );
    fillShape(bitmap, lobe, (column, row) => {
      const altitude = (bottom - row) / width - sampleNoise(column / 7, bottom) * 0.05;
      if (altitude < 0.02) return shadow;
      return isLit(column, row) && altitude > 0.06 ? light : base;
    });
  }
  fillShape(
    bitmap,
    createRect(centerX + direction * width * 0.3 - 6, bottom + 2, width * 0.3, 1),
    base,
  );
}

function drawSun(bitmap: Bitmap, x: number, y: number, radius: number, color: Color): void {
  for (const haloWidth of [16, 9, 4]) {
    fillShape(bitmap, createEllipse(x, y, radius + haloWidth), (column, row) =>
      mixColors(bitmap.getPixel(column, row) ?? color, '#fffff0', 0.17),
    );
  }
  fillShape(bitmap, createEllipse(x, y, radius), color);
  fillShape(bitmap, createEllipse(x - 1, y - 1, radius - 2), '#fff8c8');
}

function scatterShape(bitmap: Bitmap, shape: Shape, count: number, color: Color): void {
  const random = createRandom(count);
  for (let index = 0; index < count; index++) {
    fillShape(bitmap, translateShape(shape, random(0, SCENE_WIDTH), random(0, SKY_HEIGHT)), color);
  }
}

function drawBirds(bitmap: Bitmap, color: Color): void {
  for (const [x, y] of parsePoints('82,116 93,111 100,120'))
    fillShape(bitmap, translateShape(BIRD, x, y), color);
}

function drawMoonAndStars(bitmap: Bitmap): void {
  scatterShape(bitmap, DOT, 170, '#6f7fc0');
  scatterShape(bitmap, DOT, 70, '#e6ebff');
  scatterShape(bitmap, CROSS, 16, '#ffefb0');
  for (const radius of [25, 18, 12]) {
    fillShape(bitmap, createEllipse(146, 88, radius), (x, y) =>
      mixColors(bitmap.getPixel(x, y) ?? '#000000', '#b9c8ff', 0.08),
    );
  }
  const crescent = subtractShape(createEllipse(146, 88, 12), createEllipse(152, 84, 10));
  fillShape(bitmap, crescent, '#fff6cf');
  fillShape(bitmap, clipShape(crescent, createEllipse(151, 85, 11)), '#e8d69c');
}

const SCATTERED_CLOUDS = [
  [30, 84, 60],
  [112, 46, 34],
  [176, 132, 50],
  [52, 142, 28],
  [14, 192, 76],
  [168, 198, 84],
] as const;
const OVERCAST_CLOUDS = [
  [20, 32, 84],
  [150, 40, 96],
  [92, 72, 54],
  [12, 98, 76],
  [166, 106, 80],
  [78, 140, 64],
  [182, 160, 50],
  [20, 186, 88],
  [140, 202, 96],
] as const;

export const SKY_STYLES = {
  clear: {
    gradient: ['#5a9fdf', '#97c4e4', '#d9f0ee'],
    cloudShades: ['#c9e0f5', '#e0eefb', '#ffffff'],
    clouds: SCATTERED_CLOUDS,
    drawBackground: (bitmap) => drawSun(bitmap, 148, 86, 11, '#ffe466'),
    drawForeground: (bitmap) => drawBirds(bitmap, '#4a76a8'),
  },
  cloudy: {
    gradient: ['#7699bd', '#a3bdd3', '#d8e5e6'],
    cloudShades: ['#b4c5d8', '#d5e0ea', '#f1f5f8'],
    clouds: OVERCAST_CLOUDS,
    drawBackground: (bitmap) => drawSun(bitmap, 144, 86, 10, '#fdf0b0'),
  },
  rain: {
    gradient: ['#4b6080', '#7189a3', '#a9bfc6'],
    cloudShades: ['#586c88', '#7c90a8', '#9aacbf'],
    clouds: OVERCAST_CLOUDS,
    drawForeground: (bitmap) => {
      scatterShape(bitmap, createLine([1.9, 0, 0, 4]), 190, '#9dbad6');
      scatterShape(bitmap, createLine([2.9, 0, 0, 7]), 80, '#cfe6f7');
    },
  },
  snow: {
    gradient: ['#8595bd', '#b0bdd8', '#e4e9f2'],
    cloudShades: ['#aab5d3', '#c9d2e6', '#e3e8f4'],
    clouds: OVERCAST_CLOUDS,
    drawForeground: (bitmap) => {
      scatterShape(bitmap, DOT, 240, '#ffffff');
      scatterShape(bitmap, createRect(0, 0, 2, 2), 70, '#ffffff');
      scatterShape(bitmap, CROSS, 45, '#ffffff');
    },
  },
  dawn: {
    gradient: ['#7a92d4', '#e9b9cc', '#ffe9ae'],
    cloudShades: ['#f2b4c0', '#fbd0cf', '#fff0e0'],
    clouds: SCATTERED_CLOUDS,
    drawBackground: (bitmap) => drawSun(bitmap, 78, 160, 14, '#ffe08a'),
    drawForeground: (bitmap) => drawBirds(bitmap, '#85689c'),
  },
  dusk: {
    gradient: ['#3d3a80', '#c86c94', '#ffc470'],
    cloudShades: ['#8a5490', '#d47f98', '#f9ac9c'],
    clouds: SCATTERED_CLOUDS,
    drawBackground: (bitmap) => drawSun(bitmap, 112, 164, 16, '#ffc75a'),
    drawForeground: (bitmap) => drawBirds(bitmap, '#4d2f66'),
  },
  night: {
    gradient: ['#111838', '#22326a', '#456296'],
    cloudShades: ['#29386c', '#364a82', '#4b6199'],
    clouds: SCATTERED_CLOUDS,
    drawBackground: drawMoonAndStars,
  },
} satisfies Record<string, SkyStyle>;

export function renderSky(style: SkyStyle): Bitmap {
  const bitmap = new Bitmap(SCENE_WIDTH, SKY_HEIGHT);
  drawGradient(bitmap, style.gradient);
  style.drawBackground?.(bitmap);
  for (const [centerX, bottom, width] of style.clouds)
    drawCloud(bitmap, centerX, bottom, width, style.cloudShades);
  style.drawForeground?.(bitmap);
  return bitmap;
}
