import type { EntityManager } from 'typeorm';
import { queryRows } from '../../../database/query';
import type { UserTable } from './user-tables';

const BATCH_SIZE = 500;

export type UserRow = Record<string, unknown>;

/** Pages by primary key, so that a slow consumer holds no database connection. */
export async function* readRowBatches(
  database: EntityManager,
  table: UserTable,
  userId: string,
): AsyncGenerator<UserRow[]> {
  const { primaryColumns } = database.dataSource.getMetadata(table.name);
  const keyColumns = primaryColumns.map((column) => column.databaseName);
  const sortKey = keyColumns.map((column) => `"${column}"`).join();
  const isAfterCursor = `(${sortKey}) > (${keyColumns.map((_, index) => `$${index + 2}`).join()})`;

  let cursor: unknown[] = [];
  let rows: UserRow[];
  do {
    rows = await queryRows(
      database,
      `SELECT * FROM ${table.name}
       WHERE (${table.condition}) AND ${cursor.length > 0 ? isAfterCursor : 'true'}
       ORDER BY ${sortKey} LIMIT ${BATCH_SIZE}`,
      [userId, ...cursor],
    );
    if (rows.length > 0) yield rows;
    cursor = keyColumns.map((column) => rows.at(-1)?.[column]);
  } while (rows.length === BATCH_SIZE);
}
