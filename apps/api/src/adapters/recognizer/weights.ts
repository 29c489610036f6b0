import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The checkpoint into which the initializers of `encoder.onnx` point. */
export const WEIGHTS_FILE_NAME = 'efficientnet-lite2-9656183e.pth';
const WEIGHTS_SHA256 = '9656183eaeafe8cbf0cf560089305d34668787f6a26377ccbe5be192ed3f855d';

/** Rejects when the checkpoint is missing from `weightsDirectory` or its SHA-256 differs. */
export async function readVerifiedWeights(weightsDirectory: string): Promise<Buffer> {
  const path = join(weightsDirectory, WEIGHTS_FILE_NAME);
  const weights = await readFile(path);
  const sha256 = createHash('sha256').update(weights).digest('hex');
  if (sha256 !== WEIGHTS_SHA256) {
    throw new Error(`${path} has SHA-256 ${sha256}, expected ${WEIGHTS_SHA256}`);
  }
  return weights;
}
