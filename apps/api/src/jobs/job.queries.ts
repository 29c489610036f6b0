import type { EntityManager } from 'typeorm';
import type { JobDefinition } from './job';

/** pg-boss has no method that selects jobs by payload. */
export async function deleteJobsByPayload<Payload extends object>(
  database: EntityManager,
  job: JobDefinition<Payload>,
  field: keyof Payload,
  values: string[],
): Promise<void> {
  const sql = 'DELETE FROM pgboss.job WHERE name = $1 AND data->>$2 = ANY($3)';
  await database.query(sql, [job.name, field, values]);
}
