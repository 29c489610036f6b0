import type { EntityManager } from 'typeorm';

/** Runs raw SQL. Unlike `EntityManager.query`, it returns rows for UPDATE and DELETE too. */
export async function queryRows<Row>(
  database: EntityManager,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const queryRunner = database.queryRunner ?? database.dataSource.createQueryRunner();
  try {
    const result = await queryRunner.query(sql, parameters, true);
    return result.records as Row[];
  } finally {
    if (!database.queryRunner) await queryRunner.release();
  }
}
