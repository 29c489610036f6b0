import { BLUE, CLAY, createRamp, DROP_SHADOW, SOIL, STRAW, YELLOW, type Ramp } from '../palette';
import { Bitmap } from '../raster/bitmap';
import { drawBeveled, drawOutlined, fillShape } from '../raster/paint';
import { createEllipse, createHitTest, createPolygon, createRect } from '../raster/shapes';
import { drawSprite, parseSprite } from '../raster/sprite';

export const PLANT_GRID_SIZE = 64;
export const MOODS = ['content', 'thirsty', 'sick', 'recovering', 'dead'] as const;
type Mood = (typeof MOODS)[number];

const FACE_LEFT = 23;
const FACE_TOP = 53;
/** The pixels that a plant must leave transparent. */
export const FACE_AREA = createRect(FACE_LEFT, FACE_TOP, 18, 8);

const FACES: Record<Mood, string> = {
  content: `
    ...kk........kk...
    ..kwkk......kwkk..
    ..kkkk......kkkk..
    ...kk..k..k..kk...
    ppp.....kk.....ppp`,
  thirsty: `
    ....kk......kk....
    ..kkwk......kwkk..
    ..kkkk......kkkk..
    ...kk...kk...kk...
    .......kkkk.......
    .......kPPk.......
    ........PP........`,
  sick: `
    ..kk..........kk..
    ....kk......kk....
    ..kk..........kk..
    ..................
    ggg...kk..kk...ggg
    .....k..kk..k.....`,
  recovering: `
    ..................
    ...kk........kk...
    ..k..k......k..k..
    .......kkkk.......
    ppp....kPPk....ppp
    ........kk........`,
  dead: `
    ..k.k........k.k..
    ...k..........k...
    ..k.k........k.k..
    ..................
    .......kkkk.......`,
};

const POT_RAMPS: Record<Mood, Ramp> = {
  content: CLAY,
  thirsty: createRamp('#4a2c1c', '#96633c', '#c98f58', '#e6b176', '#f3cb94', '#fde6bc'),
  sick: createRamp('#2f3218', '#62692f', '#929a4c', '#b6bd69', '#d0d68a', '#ebeeb6'),
  recovering: CLAY,
  dead: createRamp('#2b2830', '#56515c', '#7d7882', '#9f9aa1', '#bab6b9', '#d9d6d4'),
};

const SWEAT_DROP = '..4.. ..4.. .454. 45443 44443 .433.';
const BANDAGE = '.tttwwwttt. tTttwpwttTt .tttwwwttt.';
const CRACK = '..1. ..1. .1.. ..1. ...1 ...1';
export const SPARKLE = '..4.. ..5.. 45w54 ..5.. ..4..';

function drawPotBody(bitmap: Bitmap, ramp: Ramp): void {
  const body = createPolygon('19.6,50 44.4,50 42.4,60.5 40.5,62 23.5,62 21.6,60.5');
  const isInside = createHitTest(body);
  drawOutlined(bitmap, body, ramp, (x, y) => {
    if (y <= 51 || !isInside(x + 2, y) || !isInside(x + 1, y + 1)) return ramp.dark;
    return isInside(x - 2, y) ? ramp.base : ramp.light;
  });
}

function drawPotRim(bitmap: Bitmap, ramp: Ramp, soil: Ramp): void {
  drawBeveled(bitmap, createRect(18, 42, 28, 8, 2), ramp);
  fillShape(bitmap, createRect(19, 46, 25, 1), ramp.light);
  fillShape(bitmap, createRect(20, 46, 7, 1), ramp.highlight);
  fillShape(bitmap, createRect(43, 47, 2, 2), ramp.dark);
  fillShape(bitmap, createRect(21, 43, 22, 1), soil.shadow);
  fillShape(bitmap, createRect(20, 44, 24, 1), (x) => (x % 5 === 2 ? soil.light : soil.dark));
  fillShape(bitmap, createRect(21, 45, 22, 1), (x) => (x % 4 === 0 ? soil.dark : soil.base));
}

export function renderPot(mood: Mood, { hasShadow = true } = {}): Bitmap {
  const bitmap = new Bitmap(PLANT_GRID_SIZE);
  const ramp = POT_RAMPS[mood];
  if (hasShadow) fillShape(bitmap, createEllipse(33, 61.5, 16, 2.5), DROP_SHADOW);
  drawPotBody(bitmap, ramp);
  drawPotRim(bitmap, ramp, mood === 'thirsty' ? STRAW : SOIL);
  bitmap.drawBitmap(parseSprite(FACES[mood], ramp), FACE_LEFT, FACE_TOP);
  if (mood === 'thirsty') drawSprite(bitmap, SWEAT_DROP, 44, 53, BLUE);
  if (mood === 'dead') bitmap.drawBitmap(parseSprite(CRACK, ramp), 37, 46);
  if (mood === 'recovering') {
    drawSprite(bitmap, BANDAGE, 38, 49, ramp);
    drawSprite(bitmap, SPARKLE, 15, 55, YELLOW);
  }
  return bitmap;
}
