import type PgBoss from 'pg-boss';
import type { AppContext } from '../context';
import { toJobDatabase } from './job.queries';

/** A job may run more than once, so `run` must be idempotent. */
export interface JobDefinition<Payload extends object = object> {
  name: string;
  /** Schedule in UTC, for a job without a payload. */
  cron?: string;
  queueOptions?: Omit<PgBoss.Queue, 'name'>;
  run(context: AppContext, payload: Payload): Promise<void>;
}

/** Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload extends object>(
  context: AppContext,
  job: JobDefinition<Payload>,
  payload: Payload,
  options: Pick<PgBoss.SendOptions, 'priority'> = {},
): Promise<void> {
  await context.jobQueue.send(job.name, payload, {
    ...options,
    db: toJobDatabase(context.database),
  });
}
