import { expect, it } from 'vitest';
import { createJpeg, LANDSCAPE, PORTRAIT } from '../test/photos';
import { analyzePhotos } from './photo';

it.each([
  [PORTRAIT, 0.25, 0.8],
  [LANDSCAPE, 0.8, 0.3],
])('finds the subject of a %o photo at (%f, %f)', async (size, x, y) => {
  const flower = `<circle cx="${x * size.width}" cy="${y * size.height}" r="60" fill="#e8423c"/>`;
  const [photo] = await analyzePhotos([{ jpeg: await createJpeg(size, '#3a4a38', flower) }]);
  expect(photo?.subject).toEqual({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
});

it('rejects a photo over 1024 px', async () => {
  const jpeg = await createJpeg({ width: 1025, height: 10 }, 'green');
  await expect(analyzePhotos([{ jpeg }])).rejects.toThrow('got a 1025x10 jpeg');
});

it('rejects a format other than JPEG', async () => {
  const jpeg = Buffer.from('<svg width="10" height="10"></svg>');
  await expect(analyzePhotos([{ jpeg }])).rejects.toThrow('got a 10x10 svg');
});
