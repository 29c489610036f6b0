import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodeImage, renderView } from './preprocessing';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const VIEW = { cropFraction: 1, size: 64, isMirrored: false };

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
  [1024, 768],
  [1024, 1],
  [1, 1],
])('renders a square view of a %i x %i photo', async (width, height) => {
  const photo = await decodeImage(await createImage(width, height).jpeg().toBuffer());

  const image = await renderView(photo, { ...VIEW, cropFraction: 0.6 });

  expect([image.width, image.height]).toEqual([VIEW.size, VIEW.size]);
});

test('applies the EXIF orientation', async () => {
  const file = await createImage(8, 4).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect((await decodeImage(file)).width).toBe(4);
});

test('decodes a grayscale JPEG to three channels', async () => {
  const photo = await decodeImage(await createImage(8, 8).toColorspace('b-w').jpeg().toBuffer());

  expect(photo.pixels.length).toBe(photo.width * photo.height * 3);
});

test('rejects data that is not an image', async () => {
  await expect(decodeImage(Buffer.from('text'))).rejects.toThrow('unsupported image format');
});

test('crops to the given region', async () => {
  const rightHalf = { left: 0.5, top: 0, width: 0.5, height: 1 };

  const { pixels } = await renderView(createSplitImage(), VIEW, rightHalf);

  expect([...pixels.subarray(0, 3)]).toEqual(BLUE);
});

test('mirrors a view horizontally', async () => {
  const view = { ...VIEW, isMirrored: true };

  const { pixels } = await renderView(createSplitImage(), view);

  expect([...pixels.subarray(0, 3)]).toEqual(BLUE);
});
