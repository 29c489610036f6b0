import { Readable } from 'node:stream';
import sharp from 'sharp';
import type { Recognizer } from '../../apps/api/src/adapters/recognizer/recognizer';
import { loadRealRecognizer } from '../real-recognizer';

export const UPLOAD_LONG_EDGE = 1024;
const CONCURRENCY = 3;
const PREDICTION_TIMEOUT_MS = 30_000;

/** Loads the production recognizer and maps `items` through `predict`, preserving their order. */
export async function runRecognizer<Item, Result>(
  items: Item[],
  predict: (recognizer: Recognizer, item: Item, signal: AbortSignal) => Promise<Result>,
): Promise<Result[]> {
  const recognizer = await loadRealRecognizer();
  const predictItem = (item: Item) =>
    predict(recognizer, item, AbortSignal.timeout(PREDICTION_TIMEOUT_MS));
  try {
    return await Readable.from(items).map(predictItem, { concurrency: CONCURRENCY }).toArray();
  } finally {
    await recognizer.close();
  }
}

/** Encodes the photo at `path` as the app uploads it: a JPEG with a 1024 px long edge. */
export function readAsUpload(path: string): Promise<Buffer> {
  return sharp(path)
    .resize(UPLOAD_LONG_EDGE, UPLOAD_LONG_EDGE, { fit: 'inside' })
    .jpeg()
    .toBuffer();
}
