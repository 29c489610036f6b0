import { Column, PrimaryGeneratedColumn, type EntityManager } from 'typeorm';

/**
 * A counter is the sum of all rows with its key. A trigger appends one row for each change, so
 * writers never wait for each other and the sum is exact in every transaction.
 */
export abstract class DeltaCounterColumns {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' })
  id!: string;

  @Column('boolean', { default: false })
  isCompacted!: boolean;
}

interface DeltaCounterTable<Row> {
  table: string;
  keyColumns: (keyof Row & string)[];
  countColumn: keyof Row & string;
  /** Further summed columns, which are 0 whenever `countColumn` is. */
  sumColumns?: (keyof Row & string)[];
}

/** Merges the rows of each changed key into one. This changes the cost of a read, not its result. */
export async function compactCounters<Row>(
  database: EntityManager,
  { table, keyColumns, countColumn, sumColumns = [] }: DeltaCounterTable<Row>,
): Promise<void> {
  const keys = keyColumns.map((column) => `"${column}"`).join();
  const values = [countColumn, ...sumColumns].map((column) => `"${column}"`);
  await database.query(
    `WITH deltas AS (
       DELETE FROM ${table} WHERE (${keys}) IN (SELECT ${keys} FROM ${table} WHERE NOT "isCompacted")
       RETURNING *
     )
     INSERT INTO ${table} (${keys}, ${values.join()}, "isCompacted")
     SELECT ${keys}, ${values.map((value) => `sum(${value})`).join()}, true
     FROM deltas GROUP BY ${keys} HAVING sum("${countColumn}") <> 0 ORDER BY ${keys}`,
  );
}
