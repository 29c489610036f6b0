import { setTimeout as sleep } from 'node:timers/promises';
import { downloadWeights, getWeightsDirectory } from '../../ai/weights/download-weights';
import { createOnnxRecognizer } from '../../apps/api/src/adapters/recognizer/onnx-recognizer';
import type { Recognizer } from '../../apps/api/src/adapters/recognizer/recognizer';

const STATUS_POLL_INTERVAL_MS = 50;

/** The production recognizer, ready to use, with its weights from `MODEL_DIR`. */
export async function loadRealRecognizer(): Promise<Recognizer> {
  const weightsDirectory = getWeightsDirectory();
  await downloadWeights(weightsDirectory);
  const recognizer = createOnnxRecognizer({ weightsDirectory, logger: console });
  while (recognizer.getStatus() === 'loading') await sleep(STATUS_POLL_INTERVAL_MS);
  if (recognizer.getStatus() !== 'ready') {
    throw new Error(`the recognizer did not load from MODEL_DIR=${weightsDirectory}`);
  }
  return recognizer;
}
