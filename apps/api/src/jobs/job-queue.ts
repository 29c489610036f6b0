import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import type { DataSource } from 'typeorm';
import type { AppContext } from '../context';
import { runWithStartupLock } from '../database/startup-lock.queries';
import type { JobDefinition } from './job';
import { toJobDatabase } from './job.queries';

/** A worker opens no port, so this log line is its only sign of readiness. */
export const WORKERS_STARTED_MESSAGE = 'job workers started';

const ENQUEUED_JOB_DEFAULTS = { retryLimit: 10, retryDelay: 5, retryBackoff: true };
// `stately` keeps at most one waiting and one active run, so slow runs do not accumulate.
const SCHEDULED_JOB_DEFAULTS = { policy: 'stately', retryLimit: 0, expireInMinutes: 55 } as const;

export async function startJobQueue(
  dataSource: DataSource,
  jobs: JobDefinition[],
  logger: FastifyBaseLogger,
): Promise<PgBoss> {
  const jobQueue = new PgBoss({ db: toJobDatabase(dataSource.manager) });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'job queue error'));

  await runWithStartupLock(dataSource, async () => {
    await jobQueue.start();
    for (const job of jobs) {
      const defaults = job.cron ? SCHEDULED_JOB_DEFAULTS : ENQUEUED_JOB_DEFAULTS;
      const queue = { name: job.name, ...defaults, ...job.queueOptions };
      await jobQueue.createQueue(job.name, queue);
      // `createQueue` leaves the options of an existing queue unchanged.
      await jobQueue.updateQueue(job.name, queue);
    }
  });
  return jobQueue;
}

export async function startJobWorkers(context: AppContext, jobs: JobDefinition[]): Promise<void> {
  for (const job of jobs) {
    if (job.cron) await context.jobQueue.schedule(job.name, job.cron);

    const pollingIntervalSeconds = job.cron ? 30 : 0.5;
    await context.jobQueue.work<object>(job.name, { pollingIntervalSeconds }, async (batch) => {
      try {
        for (const { data } of batch) await job.run(context, data);
      } catch (error) {
        context.logger.error({ err: error }, `job ${job.name} failed`);
        throw error;
      }
    });
  }
  context.logger.info(WORKERS_STARTED_MESSAGE);
}
