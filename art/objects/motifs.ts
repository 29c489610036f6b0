import { CREAM, LEAF, YELLOW } from '../palette';
import { drawLeafFan, drawStem } from '../plants/foliage';
import { SPARKLE } from '../plants/pots';
import type { Bitmap } from '../raster/bitmap';
import { parsePoints } from '../raster/shapes';
import { drawSprite, parseSprite } from '../raster/sprite';

const EXPRESSIONS = {
  happy: '..kk........kk.. .kwkk......kwkk. .kkkk......kkkk. ..kk..k..k..kk.. pp.....kk.....pp',
  worried:
    '...kk......kk... .kkwk......kwkk. .kkkk......kkkk. ..kk........kk.. .......kk....... ......k..k......',
  asleep: '.............. .k..k....k..k. ..kk......kk.. pp..........pp ......kk......',
};

export function drawFace(
  bitmap: Bitmap,
  centerX: number,
  top: number,
  expression: keyof typeof EXPRESSIONS = 'happy',
): void {
  const face = parseSprite(EXPRESSIONS[expression], CREAM);
  bitmap.drawBitmap(face, centerX - face.width / 2, top);
}

export function drawSprout(bitmap: Bitmap, x: number, groundY: number, leafLength: number): void {
  const forkY = groundY - Math.round(leafLength * 0.6);
  const leaf = { width: leafLength * 0.58, ramp: LEAF, arch: leafLength / 9 };
  drawStem(bitmap, [x, groundY, x, forkY], LEAF, 2);
  drawLeafFan(bitmap, [x - 1, forkY + 1], [-62], leafLength * 0.9, leaf);
  drawLeafFan(bitmap, [x, forkY], [52], leafLength, leaf);
}

export function drawSparkles(bitmap: Bitmap, pointList: string): void {
  const ramp = { ...YELLOW, outline: YELLOW.dark, shadow: YELLOW.dark };
  for (const [x, y] of parsePoints(pointList)) drawSprite(bitmap, SPARKLE, x, y, ramp);
}
