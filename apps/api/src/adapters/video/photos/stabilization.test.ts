import { expect, it } from 'vitest';
import { openBitmap } from '../graphics/bitmap';
import { createJpeg, PORTRAIT } from '../test/photos';
import { analyzePhotos } from './photo';
import { renderStabilizedPhoto, stabilizePhotos } from './stabilization';

const viewport = { width: 384, height: 512 };

async function stabilizeShapes(shapes: string[]) {
  const jpegs = await Promise.all(shapes.map((shape) => createJpeg(PORTRAIT, 'silver', shape)));
  return stabilizePhotos(await analyzePhotos(jpegs.map((jpeg) => ({ jpeg }))), viewport);
}

it('keeps the subject still when the camera shifts', async () => {
  const series = await stabilizeShapes([
    '<circle cx="384" cy="512" r="120"/>',
    '<circle cx="450" cy="460" r="120"/>',
    '<circle cx="330" cy="590" r="120"/>',
  ]);
  for (const photo of series) {
    const bitmap = await renderStabilizedPhoto(photo, viewport);
    const { info } = await openBitmap(bitmap)
      .trim({ threshold: 80 })
      .toBuffer({ resolveWithObject: true });
    const errorX = info.width / 2 - info.trimOffsetLeft - viewport.width / 2;
    const errorY = info.height / 2 - info.trimOffsetTop - viewport.height / 2;
    expect(Math.hypot(errorX, errorY)).toBeLessThan(5);
  }
});

it('does not crop photos of unrelated views', async () => {
  const series = await stabilizeShapes([
    '<rect width="50%" height="100%"/>',
    '<rect width="100%" height="50%"/>',
  ]);
  expect(series.map((photo) => photo.zoom)).toEqual([1, 1]);
});

async function measureCorrectedLevels(colors: string[]) {
  const series = await stabilizeShapes(
    colors.map((color) => `<rect width="100%" height="100%" fill="${color}"/>`),
  );
  const bitmaps = await Promise.all(series.map((photo) => renderStabilizedPhoto(photo, viewport)));
  return bitmaps.map(({ pixels }) => pixels[0]);
}

it('brings similar exposures to the median brightness', async () => {
  const levels = await measureCorrectedLevels(['#686868', '#808080', '#909090']);

  expect(levels).toEqual(Array(3).fill(expect.closeTo(0x80, -0.5)));
});

it('keeps a bright scene among dark ones bright', async () => {
  const levels = await measureCorrectedLevels(['#404040', '#f0f0f0', '#404040']);

  expect(levels[1]).toBeGreaterThan(0xe8);
});
