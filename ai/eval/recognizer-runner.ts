import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import { createOnnxRecognizer } from '../../apps/api/src/adapters/recognizer/onnx-recognizer';
import type { Recognizer } from '../../apps/api/src/adapters/recognizer/recognizer';
import { downloadWeights, getWeightsDirectory } from '../weights/download-weights';

export const UPLOAD_LONG_EDGE = 1024;
const CONCURRENCY = 3;
const STATUS_POLL_INTERVAL_MS = 50;
const PREDICTION_TIMEOUT_MS = 30_000;

/** Loads the production recognizer and maps `items` through `predict`, preserving their order. */
export async function runRecognizer<Item, Result>(
  items: Item[],
  predict: (recognizer: Recognizer, item: Item, signal: AbortSignal) => Promise<Result>,
  conditionHeadPath?: string,
): Promise<Result[]> {
  const weightsDirectory = getWeightsDirectory();
  await downloadWeights(weightsDirectory);
  const recognizer = createOnnxRecognizer({ weightsDirectory, conditionHeadPath, logger: console });
  const predictItem = (item: Item) =>
    predict(recognizer, item, AbortSignal.timeout(PREDICTION_TIMEOUT_MS));
  try {
    while (recognizer.getStatus() === 'loading') await setTimeout(STATUS_POLL_INTERVAL_MS);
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
