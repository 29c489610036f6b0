import type { EntityManager, QueryRunner } from 'typeorm';

/** Runs raw SQL. Unlike `EntityManager.query`, it returns rows for UPDATE and DELETE too. */
export function queryRows<Row>(
  database: EntityManager,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  return runWithQueryRunner(database, async (queryRunner) => {
    const result = await queryRunner.query(sql, parameters, true);
    return result.records as Row[];
  });
}

/** Uses the connection of the running transaction, or else one from the pool. */
export async function runWithQueryRunner<Result>(
  database: EntityManager,
  run: (queryRunner: QueryRunner) => Promise<Result>,
): Promise<Result> {
  const queryRunner = database.queryRunner ?? database.dataSource.createQueryRunner();
  try {
    return await run(queryRunner);
  } finally {
    if (!database.queryRunner) await queryRunner.release();
  }
}
