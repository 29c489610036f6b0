import { FairQueue } from './lib/fair-queue';

export type RequestQueues = ReturnType<typeof createRequestQueues>;

/** These bound the memory and CPU that requests take in one process. */
export function createRequestQueues() {
  return {
    /** A slot holds one request body in memory. */
    uploads: new FairQueue({
      name: 'upload',
      concurrency: 24,
      concurrencyPerUser: 3,
      maxWaitingCount: 200,
    }),
    /** Decoding a progressive JPEG takes up to 6 bytes a pixel, and a libuv thread for seconds. */
    largePhotos: new FairQueue({ name: 'large photo', concurrency: 1, maxWaitingCount: 8 }),
    /** One slot for each of the recognizer's threads. */
    recognition: new FairQueue({ name: 'recognition', concurrency: 2, maxWaitingCount: 64 }),
  };
}
