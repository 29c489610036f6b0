import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { expect, test } from 'vitest';
import { createZipStream } from './zip-stream';

const ENTRY_BYTES = 1_000_000;

async function* generateEntry(content) {
  yield { name: 'entry.bin', content, shouldCompress: false };
}

test('opens entries no faster than the archive is read', async () => {
  let openedCount = 0;
  async function* generateEntries() {
    while (openedCount < 100) {
      openedCount += 1;
      yield* generateEntry(Readable.from([Buffer.alloc(ENTRY_BYTES)]));
    }
  }

  let readBytes = 0;
  let maxPendingCount = 0;
  for await (const chunk of createZipStream(generateEntries())) {
    await new Promise(setImmediate);
    maxPendingCount = Math.max(maxPendingCount, openedCount - readBytes / ENTRY_BYTES);
    readBytes += chunk.length;
  }

  expect(maxPendingCount).toBeLessThan(5);
});

test('fails when an entry fails', async () => {
  const content = new Readable({ read: () => content.destroy(new Error('read failed')) });

  await expect(buffer(createZipStream(generateEntry(content)))).rejects.toThrow('read failed');
});

test('closes the open entry when the consumer disconnects', async () => {
  const content = new PassThrough();

  createZipStream(generateEntry(content)).destroy();

  await expect(finished(content)).rejects.toMatchObject({ name: 'AbortError' });
});
