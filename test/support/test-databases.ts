import { randomBytes } from 'node:crypto';
import { MS_PER_MINUTE } from '@plotling/contract';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  listIdleDatabases,
} from '../../dev/server/databases';

const NAME_PATTERN = /^plotling_test_(?<createdAtMs>\d+)_[0-9a-f]{16}$/;
const MIN_STALE_AGE_MS = 60 * MS_PER_MINUTE;

/** Empty without `templateName`. Its name holds `createdAtMs` for `dropStaleTestDatabases`. */
export async function createTestDatabase({
  createdAtMs = Date.now(),
  templateName = undefined as string | undefined,
} = {}) {
  const name = `plotling_test_${createdAtMs}_${randomBytes(8).toString('hex')}`;
  await createDatabaseIfMissing(name, templateName);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** Drops the databases of killed runs. The minimum age protects those of concurrent runs. */
export async function dropStaleTestDatabases(): Promise<void> {
  for (const name of await listIdleDatabases()) {
    const createdAtMs = NAME_PATTERN.exec(name)?.groups?.createdAtMs;
    if (createdAtMs && Date.now() - Number(createdAtMs) > MIN_STALE_AGE_MS)
      await dropDatabase(name);
  }
}
