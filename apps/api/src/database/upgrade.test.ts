import { beforeAll, expect, test } from 'vitest';
import { readAllTables } from '../../../../test/account/database-snapshot';
import { addInteractions, addOwnRecords } from '../../../../test/account/fill-tables';
import { createMembers } from '../../../../test/support/community-fixtures';
import { addPlant } from '../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../test/support/suite-server';
import { migrations } from './migrations';

/** The migrations of version 0.1.0. */
const FIRST_RELEASE_MIGRATION_COUNT = 10;

const server = await startSuiteServer();

let owner, expectedRows;

/** `plant_revisions` starts empty after the upgrade, and `migrations` gets new ids. */
async function readRecords() {
  const tables = Object.entries(await readAllTables(server))
    .filter(([name]) => !['plant_revisions', 'migrations'].includes(name))
    .map(([name, rows]) => [name, new Set(rows)]);
  return Object.fromEntries(tables);
}

beforeAll(async () => {
  const members = await createMembers(server, 2);
  owner = members[0];
  await addInteractions(members[1], await addOwnRecords(server, owner, 'Own'), 'Visit');
  await owner.patch(`/plants/${(await addPlant(owner)).id}`, { status: 'dead' });
  expectedRows = await readRecords();

  const { dataSource } = server.context.database;
  for (let count = migrations.length; count > FIRST_RELEASE_MIGRATION_COUNT; count--) {
    await dataSource.undoLastMigration();
  }
  await dataSource.runMigrations({ transaction: 'each' });
});

test("an upgrade from the first release's schema keeps every record and counter", async () => {
  expect(await readRecords()).toEqual(expectedRows);
});

test('the first change to a plant from before the upgrade is synced', async () => {
  const { items, syncToken } = await owner.get('/plants/changes');

  await owner.patch(`/plants/${items[0].id}`, { zone: 'Porch' });

  const changes = await owner.get(`/plants/changes?syncToken=${syncToken}`);
  expect(changes.items).toMatchObject([{ id: items[0].id, zone: 'Porch' }]);
});
