import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../../test/support/test-databases';
import { connectDatabase, createDataSource } from './data-source';
import { migrations } from './migrations';
import { triggers } from './triggers';
import { createTriggers, describeTrigger, listInstalledTriggers } from './triggers/trigger.queries';

async function createEmptyDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

/** Reads the catalog, because TypeORM's own comparison ignores index predicates and checks. */
async function describeSchema(dataSource) {
  const rows = await dataSource.query(`
    SELECT concat_ws(' ', table_name, column_name, udt_name, datetime_precision, is_nullable, column_default) AS line
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION SELECT conrelid::regclass || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    ORDER BY line`);
  const installedTriggers = await listInstalledTriggers(dataSource);
  await dataSource.destroy();
  return [
    ...rows.map((row) => row.line).filter((line) => !line.includes('migrations')),
    ...installedTriggers.map(describeTrigger),
  ];
}

test('the migrations build the schema that the entities and triggers declare', async () => {
  const migrated = await connectDatabase(await createEmptyDatabase());
  const declared = await createDataSource(await createEmptyDatabase()).initialize();
  await declared.synchronize();
  await createTriggers(declared, triggers);

  expect(await describeSchema(migrated)).toEqual(await describeSchema(declared));
});

test('two processes that start together apply each migration once', async () => {
  const url = await createEmptyDatabase();

  const dataSources = await Promise.all([connectDatabase(url), connectDatabase(url)]);
  const appliedMigrations = await dataSources[0].query('SELECT name FROM migrations');
  await Promise.all(dataSources.map((dataSource) => dataSource.destroy()));

  expect(appliedMigrations).toHaveLength(migrations.length);
});
