import { buildApp, closeApp } from './app';
import type { AppContext } from './context';
import { connectDatabase } from './database/data-source';
import { jobDefinitions } from './features/registry';
import { startJobQueue, startJobWorkers } from './jobs/job-queue';
import { createRequestQueues } from './request-queues';

type ServerDependencies = Pick<AppContext, 'settings' | 'adapters' | 'clock' | 'logger'>;

interface RunningServer {
  context: AppContext;
  /** Finishes running requests and jobs, then disconnects. The caller closes the adapters. */
  close(): Promise<void>;
}

/** Migrates the database, then serves requests, works jobs or both, as `PROCESS_ROLE` says. */
export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { settings, logger } = dependencies;
  const dataSource = await connectDatabase(settings.DATABASE_URL);
  const jobQueue = await startJobQueue(dataSource, jobDefinitions, logger);
  const context: AppContext = {
    ...dependencies,
    jobQueue,
    requestQueues: createRequestQueues(),
    database: dataSource.manager,
  };

  const app = settings.PROCESS_ROLE === 'worker' ? null : await buildApp(context);
  if (settings.PROCESS_ROLE !== 'api') await startJobWorkers(context, jobDefinitions);
  await app?.listen({ host: settings.HOST, port: settings.PORT });

  return {
    context,
    async close() {
      if (app) await closeApp(app);
      await jobQueue.stop();
      await dataSource.destroy();
    },
  };
}
