import type PgBoss from 'pg-boss';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../database/query';

export function toJobDatabase(database: EntityManager): PgBoss.Db {
  return {
    executeSql: async (sql, parameters) => ({ rows: await queryRows(database, sql, parameters) }),
  };
}

/** pg-boss has no method that selects jobs by payload. */
export async function deleteJobsByPayload(
  database: EntityManager,
  jobName: string,
  field: string,
  values: string[],
): Promise<void> {
  const sql = 'DELETE FROM pgboss.job WHERE name = $1 AND data->>$2 = ANY($3)';
  await database.query(sql, [jobName, field, values]);
}
