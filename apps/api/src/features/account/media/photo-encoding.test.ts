import sharp from 'sharp';
import { expect, test } from 'vitest';
import { encodePhoto } from './photo-encoding';

const GRAY_LEVEL = 120;

function createGrayImage(width = 80, height = 60) {
  const background = { r: GRAY_LEVEL, g: GRAY_LEVEL, b: GRAY_LEVEL };
  return sharp({ create: { width, height, channels: 3, background } });
}

test.each([
  ['16-bit PNG', createGrayImage().toColorspace('rgb16').png()],
  ['grayscale PNG', createGrayImage().toColorspace('b-w').png()],
  ['WebP', createGrayImage().webp()],
])('a %s becomes an RGB image of the same color', async (_format, image) => {
  const { full } = await encodePhoto(await image.toBuffer());

  const { channels } = await sharp(full).stats();
  const expectedLevel = expect.closeTo(GRAY_LEVEL, -1);
  expect(channels.map(({ mean }) => mean)).toEqual([expectedLevel, expectedLevel, expectedLevel]);
});

test('transparent areas become white', async () => {
  const image = sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } });

  const { full } = await encodePhoto(await image.png().toBuffer());

  expect((await sharp(full).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

// The round trip through a print profile is lossy, so this compares the hue only.
test('a red CMYK JPEG becomes a red RGB image', async () => {
  const image = sharp({ create: { width: 80, height: 60, channels: 3, background: 'red' } });

  const { full } = await encodePhoto(await image.withIccProfile('cmyk').jpeg().toBuffer());

  const { channels } = await sharp(full).stats();
  expect(channels.map(({ mean }) => Math.round(mean / 255))).toEqual([1, 0, 0]);
});

test.each([
  [1, 1, { width: 1, height: 1 }],
  [8000, 600, { width: 1024, height: 77 }],
  [9000, 1, { width: 1024, height: 1 }],
])('a %ix%i image is stored as %j', async (width, height, expectedSize) => {
  const upload = await createGrayImage(width, height).jpeg().toBuffer();

  expect(await encodePhoto(upload)).toMatchObject(expectedSize);
});
