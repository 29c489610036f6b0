import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface ModelFiles {
  /** Holds the release's encoder graph and heads. */
  bundledDirectory: string;
  /** `MODEL_DIR`: holds the encoder's checkpoint, and what the operator has trained or added. */
  modelDirectory: string;
  weightsSha256: string;
}

/** The checkpoint into which the initializers of `encoder.onnx` point. */
export const WEIGHTS_FILE_NAME = 'efficientnet-lite2-9656183e.pth';

export function getModelFiles(modelDirectory: string): ModelFiles {
  return {
    bundledDirectory: 'ai/model',
    modelDirectory,
    weightsSha256: '9656183eaeafe8cbf0cf560089305d34668787f6a26377ccbe5be192ed3f855d',
  };
}

/** Rejects when the checkpoint is missing or its SHA-256 differs. */
export async function readVerifiedWeights(files: ModelFiles): Promise<Buffer> {
  const path = join(files.modelDirectory, WEIGHTS_FILE_NAME);
  const weights = await readFile(path);
  const sha256 = createHash('sha256').update(weights).digest('hex');
  if (sha256 !== files.weightsSha256) {
    throw new Error(`${path} has SHA-256 ${sha256}, expected ${files.weightsSha256}`);
  }
  return weights;
}

export function getOperatorDirectories({ modelDirectory }: ModelFiles) {
  return {
    /** Heads that were trained from scratch. They replace the bundled ones. */
    baseHeads: join(modelDirectory, 'base-heads'),
    /** The base heads, extended with confirmed photos. */
    learnedHeads: join(modelDirectory, 'learned-heads'),
    speciesClassifier: join(modelDirectory, 'species-classifier'),
  };
}

export function findBaseHeadsDirectory(files: ModelFiles): string {
  const { baseHeads } = getOperatorDirectories(files);
  return existsSync(baseHeads) ? baseHeads : files.bundledDirectory;
}

export function findActiveHeadsDirectory(files: ModelFiles): string {
  const { learnedHeads } = getOperatorDirectories(files);
  return existsSync(learnedHeads) ? learnedHeads : findBaseHeadsDirectory(files);
}
