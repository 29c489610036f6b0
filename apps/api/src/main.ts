import { closeAdapters, createAdapters } from './adapters/adapters';
import { createOnnxRecognizer } from './adapters/recognizer/onnx-recognizer';
import { runProcess } from './lib/run-process';
import { createLogger } from './logger';
import { startServer } from './server';
import { parseSettings } from './settings';

await runProcess(async () => {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const recognizer = createOnnxRecognizer({ weightsDirectory: settings.MODEL_DIR, logger });
  const adapters = createAdapters(settings, recognizer);
  const clock = { now: () => new Date() };
  const server = await startServer({ settings, logger, adapters, clock });

  return async () => {
    await server.close();
    await closeAdapters(adapters);
  };
});
