import { MS_PER_DAY } from '@plotling/contract';
import { expect, onTestFinished, test } from 'vitest';
import { listIdleDatabases } from '../../dev/server/databases';
import { createTestDatabase, dropStaleTestDatabases } from './test-databases';

test('an idle test database from yesterday is dropped', async () => {
  const database = await createTestDatabase({ createdAtMs: Date.now() - MS_PER_DAY });
  onTestFinished(database.drop);

  await dropStaleTestDatabases();

  expect(await listIdleDatabases()).not.toContain(database.name);
});

test('a new test database is kept before its first connection', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);

  await dropStaleTestDatabases();

  expect(await listIdleDatabases()).toContain(database.name);
});
