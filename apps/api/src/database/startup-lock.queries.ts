import type { DataSource } from 'typeorm';

/** Serializes schema changes between processes that start at the same time. */
export function runWithStartupLock<Result>(
  dataSource: DataSource,
  changeSchema: () => Promise<Result>,
): Promise<Result> {
  return dataSource.transaction(async (lockHolder) => {
    await lockHolder.query(`SELECT pg_advisory_xact_lock(hashtext('plotling-startup'))`);
    return changeSchema();
  });
}
