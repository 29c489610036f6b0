import type PgBoss from 'pg-boss';
import type { EntityManager } from 'typeorm';
import type { AppContext } from '../context';
import { queryRows } from '../database/query';

/** A job may run more than once, so `run` must be idempotent. */
export interface JobDefinition<Payload extends object = object> {
  name: string;
  /** Schedule in UTC, for a job without a payload. */
  cron?: string;
  queueOptions?: Omit<PgBoss.Queue, 'name'>;
  run(context: AppContext, payload: Payload): Promise<void>;
}

export function toJobDatabase(database: EntityManager): PgBoss.Db {
  return {
    executeSql: async (sql, parameters) => ({ rows: await queryRows(database, sql, parameters) }),
  };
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
