import type { FastifyBaseLogger } from 'fastify';
import type { Settings } from '../../settings';
import { getModelFiles } from './model-files';
import { createOnnxRecognizer } from './onnx-recognizer';
import type { Recognizer } from './recognizer';

/** Null for a worker, because no job uses the model. */
export function createRecognizer(settings: Settings, logger: FastifyBaseLogger): Recognizer | null {
  if (settings.PROCESS_ROLE === 'worker') return null;
  return createOnnxRecognizer({ files: getModelFiles(settings.MODEL_DIR), logger });
}
