import { beforeAll, expect, test, vi } from 'vitest';
import { readAllTables } from '../../../../test/account/database-snapshot';
import { addInteractions, addOwnRecords } from '../../../../test/account/fill-tables';
import { createMembers } from '../../../../test/support/community-fixtures';
import { addPlant } from '../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../test/support/suite-server';
import { migrations } from './migrations';

/** The migrations of version 0.1.0. */
const FIRST_RELEASE_MIGRATION_COUNT = 10;

const server = await startSuiteServer();
const { database } = server.context;

let owner, expectedRows, expectedHome;

/** Columns that the upgrade estimates, or leaves to a job or the first replan. */
const DERIVED_COLUMNS = [
  'byteCount',
  'elevationM',
  'hasCustomInterval',
  'intervalSeason',
  'potSize',
  'upkeepStartsOn',
  'wateringCycle',
  'wateringReason',
];

const omitDerivedColumns = (row) =>
  Object.fromEntries(Object.entries(row).filter(([name]) => !DERIVED_COLUMNS.includes(name)));

/** Plans and revisions are filled by use after the upgrade, and `migrations` gets new ids. */
async function readRecords() {
  const tables = Object.entries(await readAllTables(server))
    .filter(([name]) => !['agenda_plans', 'plant_revisions', 'migrations'].includes(name))
    .map(([name, rows]) => [name, new Set(rows.map(omitDerivedColumns))]);
  return Object.fromEntries(tables);
}

async function revertToFirstRelease() {
  for (let count = migrations.length; count > FIRST_RELEASE_MIGRATION_COUNT; count--) {
    await database.dataSource.undoLastMigration();
  }
  // Its fingerprints did not end in a plan version.
  await database.query(
    `UPDATE agenda_plans SET fingerprint = regexp_replace(fingerprint, ' [0-9]+$', '')`,
  );
}

const runMigrations = () => database.dataSource.runMigrations({ transaction: 'each' });

async function hasBlockedQuery() {
  const rows = await database.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length > 0;
}

beforeAll(async () => {
  const members = await createMembers(server, 2);
  owner = members[0];
  await addInteractions(members[1], await addOwnRecords(server, owner, 'Own'), 'Visit');
  await owner.patch(`/plants/${(await addPlant(owner)).id}`, { status: 'dead' });
  await addPlant(owner, { wateringEveryDays: 5 });
  // The first release had no extra topic photos or species suggestions.
  await database.query('DELETE FROM forum_topic_photos');
  await database.query('UPDATE forum_replies SET "speciesName" = NULL');
  expectedHome = await owner.get('/home');
  expectedRows = await readRecords();

  await revertToFirstRelease();
  await runMigrations();
});

test("an upgrade from the first release's schema keeps every record and counter", async () => {
  expect(await readRecords()).toEqual(expectedRows);
});

test('media from before the upgrade counts towards the quota', async () => {
  const sumBytes = (table) => database.sum(table, 'byteCount', { ownerId: owner.userId });

  const { usedBytes } = await owner.get('/me/storage');

  expect(usedBytes).toBe((await sumBytes('photos')) + (await sumBytes('videos')));
});

test('Home lists the due tasks of a garden that the first release planned', async () => {
  expect(await owner.get('/home')).toEqual(expectedHome);
});

test('the first change to a plant from before the upgrade is synced', async () => {
  const { items, syncToken } = await owner.get('/plants/changes');

  await owner.patch(`/plants/${items[0].id}`, { zone: 'Porch' });

  const changes = await owner.get(`/plants/changes?syncToken=${syncToken}`);
  expect(changes.items).toMatchObject([{ id: items[0].id, zone: 'Porch' }]);
});

test('a sync token gives the whole list once its table was recreated, as by a restore', async () => {
  const gardener = await server.createGardener();
  const { syncToken } = await gardener.get('/plants/changes');

  await revertToFirstRelease();
  await runMigrations();

  const changes = await gardener.get(`/plants/changes?syncToken=${syncToken}`);
  expect(changes.changedPlantIds).toBeNull();
});

test('the upgrade keeps typed intervals, and makes prefilled ones automatic', async () => {
  const gardener = await server.createGardener();
  const plants = [
    { commonName: 'Prefilled in winter', speciesName: 'Monstera', wateringEveryDays: 14 },
    { commonName: 'Prefilled free text', speciesName: 'Test plant', wateringEveryDays: 7 },
    { commonName: 'Typed', speciesName: 'Monstera', wateringEveryDays: 3 },
    { commonName: 'Kept from autumn', speciesName: 'Monstera', wateringEveryDays: 10 },
    { commonName: 'Typed free text', speciesName: 'Test plant', wateringEveryDays: 5 },
  ];
  for (const plant of plants) await addPlant(gardener, plant);
  await revertToFirstRelease();
  await database.query(`UPDATE plants SET "intervalSeason" = 'winter'`);

  await runMigrations();

  const { items } = await gardener.get('/plants');
  expect(
    Object.fromEntries(
      items.map((plant) => [plant.commonName, [plant.hasCustomInterval, plant.wateringEveryDays]]),
    ),
  ).toEqual({
    'Prefilled in winter': [false, 7],
    'Prefilled free text': [false, 7],
    Typed: [true, 3],
    'Kept from autumn': [true, 10],
    'Typed free text': [true, 5],
  });
});

test("the upgrade does not deadlock with a running server's write", async () => {
  await revertToFirstRelease();
  let upgrade;

  await database.transaction(async (transaction) => {
    await transaction.query('SELECT FROM gardens; UPDATE tasks SET state = state');
    upgrade = runMigrations();
    await vi.waitUntil(hasBlockedQuery, { timeout: 10_000 });
    await transaction.query('UPDATE plants SET status = status');
  });

  expect(await upgrade).toHaveLength(migrations.length - FIRST_RELEASE_MIGRATION_COUNT);
});
