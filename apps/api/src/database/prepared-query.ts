import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { EntityManager } from 'typeorm';
import { runWithQueryRunner } from './query';

/** The SQLSTATE of "cached plan must not change result type". */
const STALE_STATEMENT_CODE = '0A000';

const statementNamesBySql = new Map<string, string>();

/**
 * As `queryRows`, for hot reads: each connection parses `sql` once and may reuse its plan.
 * A connection keeps every statement, so `sql` must have only a few variants.
 */
export async function queryPreparedRows<Row>(
  database: EntityManager,
  sql: string,
  parameters: unknown[],
): Promise<Row[]> {
  try {
    return await executeStatement(database, sql, parameters);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== STALE_STATEMENT_CODE) throw error;
    // Another process's migration has changed the result's columns; a new name prepares it again.
    statementNamesBySql.delete(sql);
    if (database.queryRunner?.isTransactionActive) throw error;
    return executeStatement(database, sql, parameters);
  }
}

/**
 * `ANY` of an array parameter whose length is hidden from the planner. Given a short array,
 * PostgreSQL would plan the statement again on every call.
 */
export function matchAnyId(parameter: string): string {
  return `ANY((SELECT ${parameter}::uuid[])::uuid[])`;
}

// TypeORM's `query` takes no statement name, so this uses its pg connection.
function executeStatement<Row>(database: EntityManager, sql: string, parameters: unknown[]) {
  const name = statementNamesBySql.get(sql) ?? randomUUID();
  statementNamesBySql.set(sql, name);

  return runWithQueryRunner(database, async (queryRunner) => {
    const client = (await queryRunner.connect()) as pg.PoolClient;
    database.dataSource.logger.logQuery(sql, parameters, queryRunner);
    const result = await client.query({ name, text: sql, values: parameters });
    return result.rows as Row[];
  });
}
