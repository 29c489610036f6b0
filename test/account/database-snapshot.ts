import { readdir } from 'node:fs/promises';
import type { TestServer } from '../support/test-server';

type RowsByTable = Record<string, Record<string, unknown>[]>;

/** Every row of every table that PostgreSQL's catalog lists. */
export async function readAllTables({ context }: TestServer): Promise<RowsByTable> {
  const tables = await context.database.query<{ name: string }[]>(
    `SELECT tablename AS name FROM pg_catalog.pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  const rowsByTable: RowsByTable = {};
  for (const { name } of tables) {
    const rows = await context.database.query(`SELECT * FROM ${name} ORDER BY ${name}::text`);
    rowsByTable[name] = JSON.parse(JSON.stringify(rows));
  }
  return rowsByTable;
}

/** The rows that contain one of `texts` in any column, by table. Tables without one are omitted. */
export function findRows(rowsByTable: RowsByTable, texts: string[]): RowsByTable {
  const containsText = (row: object) => texts.some((text) => JSON.stringify(row).includes(text));
  return Object.fromEntries(
    Object.entries(rowsByTable)
      .map(([table, rows]) => [table, rows.filter(containsText)] as const)
      .filter(([, rows]) => rows.length > 0),
  );
}

export async function listMediaFileNames({ context }: TestServer): Promise<string[]> {
  const entries = await readdir(context.settings.MEDIA_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .toSorted();
}
