import { existsSync } from 'node:fs';
import path from 'node:path';
import { MS_PER_DAY } from '@plotling/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { createSolidJpeg } from '../../../../../../test/support/test-images';
import { deleteUnusedPhotosJob } from './media.jobs';
import { getPhotoKey } from './photo-files';

const server = await startSuiteServer({ environment: { PROCESS_ROLE: 'all' } });
const jpeg = await createSolidJpeg();

async function uploadImage(image, fields?) {
  const user = await server.signIn();
  return user.uploadPhoto(image, fields);
}

async function downloadImage(url) {
  const response = await fetch(url);
  return sharp(await response.arrayBuffer());
}

describe('encoding', () => {
  // The corner of the stored pixels that each EXIF orientation displays at the top left.
  test.each([
    [1, 'northwest'],
    [2, 'northeast'],
    [3, 'southeast'],
    [4, 'southwest'],
    [5, 'northwest'],
    [6, 'southwest'],
    [7, 'southeast'],
    [8, 'northeast'],
  ])('EXIF orientation %i comes out upright', async (orientation, gravity) => {
    const marker = await createSolidJpeg({ width: 100, height: 100, color: 'red' });
    const image = await sharp(jpeg)
      .composite([{ input: marker, gravity }])
      .withMetadata({ orientation })
      .toBuffer();

    const photo = await uploadImage(image);
    const [topLeftRed] = await (await downloadImage(photo.url)).raw().toBuffer();

    expect(topLeftRed).toBeGreaterThan(200);
    expect(photo.width).toBe(orientation <= 4 ? 640 : 480);
  });

  test('GPS metadata is removed', async () => {
    const gps = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 20/1 22/1' };
    const photo = await uploadImage(await sharp(jpeg).withExif({ IFD3: gps }).toBuffer());

    expect((await (await downloadImage(photo.url)).metadata()).exif).toBeUndefined();
  });

  test('the long edge is reduced to 1024 px', async () => {
    const photo = await uploadImage(await createSolidJpeg({ width: 3000, height: 4000 }));

    expect(photo).toMatchObject({ width: 768, height: 1024 });
  });

  test('the thumbnail has a 360 px long edge', async () => {
    const photo = await uploadImage(jpeg);

    expect((await (await downloadImage(photo.thumbnailUrl)).metadata()).width).toBe(360);
  });

  test('takenAt is stored', async () => {
    const photo = await uploadImage(jpeg, { takenAt: '2026-08-01T12:00:00+02:00' });

    expect(photo.takenAt).toBe('2026-08-01T10:00:00.000Z');
  });
});

describe('invalid uploads', () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  test.each([
    ['a truncated JPEG', () => jpeg.subarray(0, jpeg.length / 2), 'photoUnreadable'],
    ['an empty file', () => Buffer.alloc(0), 'photoUnreadable'],
    ['a text file', () => Buffer.from('not an image'), 'photoUnreadable'],
    ['an SVG', () => Buffer.from(svg), 'photoFormatUnsupported'],
    ['a file over 20 MB', () => Buffer.alloc(21 * 1024 * 1024), 'photoTooLarge'],
    ['over 50 megapixels', () => createSolidJpeg({ width: 8000, height: 6300 }), 'photoTooLarge'],
  ])('%s is refused', async (_name, createFile, code) => {
    await expect(uploadImage(await createFile())).rejects.toMatchObject({ code });
  });

  test('a form without a file is refused', async () => {
    const user = await server.signIn();
    const form = new FormData();
    form.set('kind', 'plant');

    await expect(user.post('/media', form)).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});

describe('links', () => {
  test('a link expires', async () => {
    const photo = await uploadImage(jpeg);
    server.clock.advanceBy(2 * 3_600_000);

    expect((await fetch(photo.url)).status).toBe(403);
  });

  test('a signature does not open another photo', async () => {
    const [photo, otherPhoto] = [await uploadImage(jpeg), await uploadImage(jpeg)];

    expect((await fetch(photo.url.replace(photo.id, otherPhoto.id))).status).toBe(403);
  });
});

describe('cleanup', () => {
  const hasPhotoRow = (id) => server.context.database.existsBy('photos', { id });

  async function runCleanupAfter(durationMs) {
    server.clock.advanceBy(durationMs);
    await deleteUnusedPhotosJob.run(server.context, {});
  }

  test('the file of a photo that was only scanned is deleted after a day', async () => {
    const gardener = await server.createGardener();
    const photo = await gardener.uploadPhoto(jpeg);
    await gardener.post('/identify', { photoId: photo.id });

    await runCleanupAfter(MS_PER_DAY);

    const filePath = path.join(server.context.settings.MEDIA_DIR, getPhotoKey(photo.id, 'full'));
    await expect.poll(() => existsSync(filePath), { timeout: 20_000 }).toBe(false);
  });

  test('an unused photo stays for its first day', async () => {
    const photo = await uploadImage(jpeg);

    await runCleanupAfter(MS_PER_DAY / 2);

    expect(await hasPhotoRow(photo.id)).toBe(true);
  });

  test("a plant's photo stays", async () => {
    const gardener = await server.createGardener();
    const photo = await gardener.uploadPhoto(jpeg);
    await gardener.post('/plants', { speciesName: 'Rosa', photoId: photo.id });

    await runCleanupAfter(2 * MS_PER_DAY);

    expect(await hasPhotoRow(photo.id)).toBe(true);
  });
});

describe('the quota', () => {
  test('counts a photo and its thumbnail', async () => {
    const user = await server.signIn();
    const { url, thumbnailUrl } = await user.uploadPhoto(jpeg);
    const measureFile = async (link) => (await (await fetch(link)).arrayBuffer()).byteLength;

    expect(await user.get('/me/storage')).toEqual({
      usedBytes: (await measureFile(url)) + (await measureFile(thumbnailUrl)),
      quotaBytes: 5e9,
    });
  });

  test('is freed when a photo is deleted', async () => {
    const user = await server.signIn();
    await user.uploadPhoto(jpeg);
    server.clock.advanceBy(MS_PER_DAY);

    await deleteUnusedPhotosJob.run(server.context, {});

    expect((await user.get('/me/storage')).usedBytes).toBe(0);
  });

  test('refuses an upload once it is used up', async () => {
    const user = await server.signIn();
    await server.context.database.insert('storage_usage', { userId: user.userId, byteCount: 5e9 });

    await expect(user.uploadPhoto(jpeg)).rejects.toMatchObject({ code: 'storageFull' });
  });
});

test('a large photo waits for its turn without delaying a small one', async () => {
  const { largePhotos } = server.context.requestQueues;
  const releaseSlot = await largePhotos.acquireSlot({ userId: 'other' });
  const largeUpload = uploadImage(await createSolidJpeg({ width: 2100, height: 2100 }));
  await expect.poll(() => largePhotos.waitingCount, { timeout: 10_000 }).toBe(1);

  await uploadImage(jpeg);
  releaseSlot();

  expect(await largeUpload).toMatchObject({ width: 1024 });
});
