import { setTimeout as sleep } from 'node:timers/promises';
import { getModelFiles, type ModelFiles } from '../apps/api/src/adapters/recognizer/model-files';
import { createOnnxRecognizer } from '../apps/api/src/adapters/recognizer/onnx-recognizer';
import type { Recognizer } from '../apps/api/src/adapters/recognizer/recognizer';
import { downloadWeights, getWeightsDirectory } from './weights/download-weights';

const STATUS_POLL_INTERVAL_MS = 50;

/** The production recognizer, ready to use. Missing weights are downloaded into `MODEL_DIR`. */
export async function loadRealRecognizer(): Promise<Recognizer> {
  const weightsDirectory = getWeightsDirectory();
  await downloadWeights(weightsDirectory);
  return loadRecognizer(getModelFiles(weightsDirectory));
}

export async function loadRecognizer(files: ModelFiles): Promise<Recognizer> {
  const recognizer = createOnnxRecognizer({ files, logger: console });
  while (recognizer.getStatus() === 'loading') await sleep(STATUS_POLL_INTERVAL_MS);
  if (recognizer.getStatus() !== 'ready') {
    throw new Error(`The recognizer did not load from MODEL_DIR=${files.modelDirectory}.`);
  }
  return recognizer;
}
