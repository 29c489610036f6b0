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
