import { expect, it } from 'vitest';
import { createResampler } from './resample';
import { createYuvImage } from './yuv-image';

/** Resamples a 4x4 gradient that rises by 20 per column and by 60 per row. */
function resampleGradient(left: number, top: number, size: number, resampler = createResampler()) {
  const source = createYuvImage({ width: 4, height: 4 });
  source.planes[0].samples.set(
    [0, 60, 120, 180].flatMap((row) => [row, row + 20, row + 40, row + 60]),
  );
  const viewport = { left: 0, top: 0, width: 2, height: 2 };
  const target = createYuvImage(viewport);
  resampler.setImage(source);
  resampler.drawCrop({ left, top, width: size, height: size }, target, viewport);
  return [...target.planes[0].samples];
}

it('interpolates a shift of a fraction of a pixel', () => {
  expect(resampleGradient(0.25, 0.5, 2)).toEqual([35, 55, 95, 115]);
});

it('copies the last row and column unchanged', () => {
  expect(resampleGradient(2, 2, 2)).toEqual([160, 180, 220, 240]);
});

it('samples at pixel centers when it scales', () => {
  expect(resampleGradient(0, 0, 4)).toEqual([40, 80, 160, 200]);
});

it.each([3, 8])('is unaffected by a previous image of size %i', (size) => {
  const previousImage = createYuvImage({ width: size, height: size });
  previousImage.bytes.fill(255);
  const resampler = createResampler();
  resampler.setImage(previousImage);

  expect(resampleGradient(2, 2, 2, resampler)).toEqual([160, 180, 220, 240]);
});
