import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodePhoto, normalizeRegion, renderView } from './preprocessing';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

/** The left half is red and the right half is blue. */
function createSplitImage(edge = 64) {
  const colors = Array.from({ length: edge * edge }, (_, index) =>
    index % edge < edge / 2 ? RED : BLUE,
  );
  return { pixels: Uint8Array.from(colors.flat()), width: edge, height: edge };
}

test.each([
  { width: 1024, height: 768, expected: { width: 341, height: 256 } },
  { width: 576, height: 1024, expected: { width: 256, height: 384 } },
  { width: 1024, height: 1, expected: { width: 384, height: 256 } },
  { width: 1, height: 1, expected: { width: 256, height: 256 } },
])('decodes $width x $height to the training format', async ({ width, height, expected }) => {
  const photo = await decodePhoto(await createImage(width, height).jpeg().toBuffer());

  expect({ width: photo.width, height: photo.height }).toEqual(expected);
});

test('decodes a grayscale JPEG to three channels', async () => {
  const photo = await decodePhoto(await createImage(8, 8).toColorspace('b-w').jpeg().toBuffer());

  expect(photo.pixels.length).toBe(photo.width * photo.height * 3);
});

test('rejects data that is not an image', async () => {
  await expect(decodePhoto(Buffer.from('text'))).rejects.toThrow('unsupported image format');
});

test('crops to the given region', async () => {
  const rightHalf = { left: 0.5, top: 0, width: 0.5, height: 1 };

  const { pixels } = await normalizeRegion(createSplitImage(), rightHalf);

  expect([...pixels.subarray(0, 3)]).toEqual(BLUE);
});

test('mirrors a view horizontally', async () => {
  const view = { cropFraction: 1, shortEdge: 64, isMirrored: true };

  const { pixels } = await renderView(createSplitImage(), view);

  expect([...pixels.subarray(0, 3)]).toEqual(BLUE);
});
