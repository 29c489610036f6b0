import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { startS3Server } from '../../../../../test/support/s3-server';
import { createMediaStore } from './create-media-store';

const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'plotling-store-'));
const s3 = await startS3Server();
afterAll(() => Promise.all([s3.close(), rm(mediaDirectory, { recursive: true })]));

const DIGITS = Buffer.from('0123456789');

describe.each([
  ['disk', { MEDIA_DIR: mediaDirectory }],
  ['S3', s3.settings],
])('%s store', (_name, settings) => {
  const store = createMediaStore(settings);

  async function addFile(content = DIGITS) {
    const key = `videos/ab/${randomUUID()}.mp4`;
    await store.writeFile(key, content);
    return key;
  }

  test('returns the bytes that were written', async () => {
    const content = randomBytes(300_000);

    const stored = await buffer(await store.openFile(await addFile(content)));

    expect(stored.equals(content)).toBe(true);
  });

  test('replaces the file of an existing key', async () => {
    const key = await addFile();

    await store.writeFile(key, Buffer.from('new'));

    expect(await text(await store.openFile(key))).toBe('new');
  });

  test('includes both ends of a range', async () => {
    const stream = await store.openFile(await addFile(), { start: 2, end: 5 });

    expect(await text(stream)).toBe('2345');
  });

  test('resolves to null for a missing key', async () => {
    expect(await store.openFile('videos/missing.mp4')).toBeNull();
  });

  test('deletes a file', async () => {
    const key = await addFile();

    await store.deleteFile(key);

    expect(await store.openFile(key)).toBeNull();
  });

  test('accepts the deletion of a missing key', async () => {
    await expect(store.deleteFile('videos/missing.mp4')).resolves.toBeUndefined();
  });
});

test.each(['writeFile', 'openFile', 'deleteFile'])(
  '%s rejects when S3 refuses the secret key',
  async (method) => {
    const store = createMediaStore({ ...s3.settings, S3_SECRET_ACCESS_KEY: 'wrong' });

    await expect(store[method]('photo.jpg', DIGITS)).rejects.toThrow(/403.*SignatureDoesNotMatch/);
  },
);

test('refuses incomplete S3 settings instead of storing on disk', () => {
  const settings = { ...s3.settings, S3_BUCKET_URL: undefined, MEDIA_DIR: mediaDirectory };

  expect(() => createMediaStore(settings)).toThrow('must be set together');
});
