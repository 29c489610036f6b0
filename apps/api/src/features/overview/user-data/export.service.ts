import path from 'node:path';
import { Readable } from 'node:stream';
import type { AppContext } from '../../../context';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import { createZipStream, type ZipEntry } from '../../../lib/zip-stream';
import { assertAccountExists } from './deleted-account';
import { readRowBatches, type UserRow } from './user-rows.queries';
import { USER_TABLES, type UserTable } from './user-tables';

const EXPORT_LIMIT: RateLimit = { name: 'export', maxRequests: 20, windowSeconds: 3600 };

/** A ZIP of the user's records and media. Entry names consist of table names and ids only. */
export async function openExport(context: AppContext, userId: string): Promise<Readable> {
  await enforceRateLimit(context, EXPORT_LIMIT, userId);
  return createZipStream(generateCheckedEntries(context, userId));
}

/** Fails once the account is deleted, because the remaining entries would be incomplete. */
async function* generateCheckedEntries(
  context: AppContext,
  userId: string,
): AsyncGenerator<ZipEntry> {
  for await (const entry of generateEntries(context, userId)) {
    yield entry;
    await assertAccountExists(context, userId);
  }
  await assertAccountExists(context, userId);
}

async function* generateEntries(context: AppContext, userId: string): AsyncGenerator<ZipEntry> {
  for (const table of USER_TABLES) {
    yield {
      name: `records/${table.name}.json`,
      content: Readable.from(generateJsonArray(context, table, userId), { objectMode: false }),
      shouldCompress: true,
    };
  }
  for (const table of USER_TABLES) yield* generateMediaEntries(context, table, userId);
}

async function* generateJsonArray(
  context: AppContext,
  table: UserTable,
  userId: string,
): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const rows of readRowBatches(context.database, table, userId)) {
    const records = rows.map((row) => JSON.stringify(toRecord(context, table, row), null, 2));
    yield separator + records.join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

async function* generateMediaEntries(
  { database, adapters }: AppContext,
  table: UserTable,
  userId: string,
): AsyncGenerator<ZipEntry> {
  if (!table.files) return;
  for await (const rows of readRowBatches(database, table, userId)) {
    for (const row of rows) {
      const key = table.files.getOriginalKey(String(row.id));
      const content = await adapters.mediaStore.openFile(key);
      // A file can be deleted while the export is running.
      if (content) yield { name: getMediaEntryName(table, key), content, shouldCompress: false };
    }
  }
}

function toRecord(context: AppContext, table: UserTable, row: UserRow): UserRow {
  const { omittedColumns = [], files } = table;
  const record = Object.fromEntries(
    Object.entries(row).filter(([column]) => !omittedColumns.includes(column)),
  );
  if (!files) return record;

  const id = String(row.id);
  const file = getMediaEntryName(table, files.getOriginalKey(id));
  return { ...record, file, url: files.getOriginalUrl(context, id) };
}

function getMediaEntryName(table: UserTable, key: string): string {
  return `${table.name}/${path.posix.basename(key)}`;
}
