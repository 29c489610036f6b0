import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { listFiles, renderIndexedImages } from './catalog';
import { FACE_AREA } from './plants/pots';

const images = renderIndexedImages();
const landscapes = [images.meadowImages, images.terraceImages].flatMap(listFiles);

function getRowColors(bitmap, y) {
  return [...new Set(Array.from({ length: bitmap.width }, (_, x) => bitmap.getPixel(x, y)))];
}

async function openAsset(path) {
  return sharp(await readFile(new URL(`../${path}`, import.meta.url)));
}

test('no plant covers the face of the pot', () => {
  const overlappingPaths = listFiles(images.plantImages)
    .filter(({ bitmap }) => FACE_AREA.some(([x, y]) => bitmap.getPixel(x, y)))
    .map(({ path }) => path);

  expect(overlappingPaths).toEqual([]);
});

test.each(landscapes)('the top row of $path is transparent', ({ bitmap }) => {
  expect(getRowColors(bitmap, 0)).toEqual([undefined]);
});

test.each(landscapes)('the bottom row of $path is encoded as #63b25d', async ({ path }) => {
  const image = await openAsset(path);
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });

  expect(data.subarray(-info.width * 4).toString('hex')).toBe('63b25dff'.repeat(info.width));
});

test('the app icon is 1024 pixels square without an alpha channel', async () => {
  const icon = await openAsset('apps/mobile/assets/icon.png');

  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
