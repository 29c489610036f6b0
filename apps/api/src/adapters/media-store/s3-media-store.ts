import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import type { MediaStore } from './media-store';

interface S3Options {
  /** Path-style (`https://host/bucket`) or virtual-hosted (`https://bucket.host`). */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const RETRY_COUNT = 2;
const RESPONSE_TIMEOUT_MS = 25_000;

export function createS3MediaStore({ bucketUrl, ...credentials }: S3Options): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });

  /** The timeout ends with the headers, because a video's body streams at the player's pace. */
  async function sendRequest(key: string, request: RequestInit): Promise<Response> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), RESPONSE_TIMEOUT_MS);
    try {
      return await client.fetch(`${bucketUrl}/${key}`, { ...request, signal: controller.signal });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async writeFile(key, content) {
      const response = await sendRequest(key, { method: 'PUT', body: new Uint8Array(content) });
      await assertSuccess(response, key);
    },

    async openFile(key, range) {
      const headers = range && { range: `bytes=${range.start}-${range.end}` };
      const response = await sendRequest(key, { method: 'GET', headers });
      if (response.status === 404) {
        await response.body?.cancel();
        return null;
      }
      await assertSuccess(response, key);
      return Readable.from(response.body ?? [], { objectMode: false });
    },

    async deleteFile(key) {
      await assertSuccess(await sendRequest(key, { method: 'DELETE' }), key);
    },
  };
}

async function assertSuccess(response: Response, key: string): Promise<void> {
  if (response.ok) return;
  throw new Error(`S3 answered ${response.status} for key ${key}: ${await response.text()}`);
}
