import { closeAdapters, createAdapters } from './adapters/adapters';
import { createRecognizer } from './adapters/recognizer/create-recognizer';
import { isConnectionError } from './database/connection-error';
import { runProcess } from './lib/run-process';
import { createLogger } from './logger';
import { startServer } from './server';
import { parseSettings } from './settings';

await runProcess(async () => {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  // pg-boss does not await the query that records a job's outcome. If it fails in a database
  // outage, the job expires and runs again, so the process can continue.
  process.on('unhandledRejection', (reason) => {
    if (!(reason instanceof Error && isConnectionError(reason))) throw reason;
    logger.error({ err: reason }, 'a background query lost its connection');
  });

  const adapters = createAdapters(settings, createRecognizer(settings, logger));
  const clock = { now: () => new Date() };
  const server = await startServer({ settings, logger, adapters, clock });

  return async () => {
    await server.close();
    await closeAdapters(adapters);
  };
});
