import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { purgeAccountJob } from '../../apps/api/src/features/overview/user-data/account.jobs';
import { jobDefinitions } from '../../apps/api/src/features/registry';
import { hashSubject } from '../../apps/api/src/lib/rate-limit';
import { addReports, createMember, createModerator } from '../support/community-fixtures';
import { addMessage } from '../support/listing-fixtures';
import { runEnqueuedJobs } from '../support/reel-fixtures';
import { startSuiteServer } from '../support/suite-server';
import { findRows, listMediaFileNames, readAllTables } from './database-snapshot';
import { downloadExport } from './export-archive';
import { addInteractions, addOwnRecords } from './fill-tables';

/** Caches and counters. Every other table needs an entry in `USER_TABLES` and in fill-tables.ts. */
const TABLES_WITHOUT_USER_RECORDS = [
  'forecasts',
  'map_cells',
  'migrations',
  'rate_limits',
  'weekly_score_counts',
];
const USER_TEXT = 'UserMarker';
const NEIGHBOR_TEXT = 'NeighborMarker';

const server = await startSuiteServer();

let user, neighbor, moderator, neighborRecords, archive;
let beforeSignUp, beforeDeletion, beforeJobs, afterJobs;

async function captureState() {
  const { gardenId, post, topic } = neighborRecords;
  const viewPaths = [
    `/gardens/${gardenId}`,
    `/posts/${post.id}`,
    `/comments?postId=${post.id}`,
    `/comments?gardenId=${gardenId}`,
    `/forum/${topic.id}/replies`,
    `/gardens?q=${USER_TEXT}`,
    '/activity',
    '/feed',
    '/followers',
    '/forum',
    '/gardens/suggestions',
    '/leaderboards/friends',
    '/leaderboards/region',
    '/leaderboards/world',
    '/listings?radiusKm=50',
    '/map?zoom=0',
    '/map/previews',
    '/threads',
  ];
  const views = {};
  for (const viewPath of viewPaths) views[viewPath] = await neighbor.get(viewPath);
  return { views, tables: await readAllTables(server), files: await listMediaFileNames(server) };
}

beforeAll(async () => {
  neighbor = await createMember(server, { displayName: NEIGHBOR_TEXT, lat: 51.32358 });
  moderator = await createModerator(server);
  const blockedUser = await createMember(server);
  neighborRecords = await addOwnRecords(server, neighbor, NEIGHBOR_TEXT);
  await addInteractions(moderator, neighborRecords, 'Hello');
  await moderator.put(`/ratings/${neighbor.garden.id}`, { stars: 2 });
  beforeSignUp = await captureState();

  user = await createMember(server, { displayName: USER_TEXT, name: USER_TEXT });
  const userRecords = await addOwnRecords(server, user, USER_TEXT);
  const { comment } = await addInteractions(user, neighborRecords, USER_TEXT);
  const { thread, reply } = await addInteractions(neighbor, userRecords, NEIGHBOR_TEXT);
  await addMessage(user, thread.id, USER_TEXT);
  await user.put(`/blocks/${blockedUser.userId}`);
  await addReports([moderator], { targetType: 'reply', targetId: reply.id });
  const target = { targetType: 'comment', targetId: comment.id };
  await addReports([neighbor], target);
  await moderator.post('/moderation/actions', { ...target, action: 'hide', reason: 'spam' });
  await moderator.post('/moderation/actions', { ...target, action: 'restore' });
  beforeDeletion = await captureState();
  archive = await downloadExport(server, user);

  await user.delete('/me');
  beforeJobs = await captureState();
  for (const job of [purgeAccountJob, ...jobDefinitions]) await runEnqueuedJobs(server, job);
  afterJobs = await captureState();
});

function listRecordTables() {
  return Object.keys(beforeDeletion.tables).filter(
    (table) => !TABLES_WITHOUT_USER_RECORDS.includes(table),
  );
}

/** The user's address, their texts and the id of each of their records. */
function listUserIdentifiers() {
  const recordIds = Object.values(archive.recordsByTable).flatMap((records) =>
    records.flatMap((record) => record.id ?? []),
  );
  const rateLimitKeys = [user.userId, user.email].map((subject) =>
    hashSubject(server.context, subject),
  );
  return [user.email, USER_TEXT, ...recordIds, ...rateLimitKeys];
}

/** A topic keeps the time of its latest reply, also when that reply is deleted. */
function omitLastActiveAt(value) {
  return JSON.parse(
    JSON.stringify(value, (key, child) => (key === 'lastActiveAt' ? undefined : child)),
  );
}

describe('the export', () => {
  test('has records from every table', () => {
    const uncoveredTables = listRecordTables().filter(
      (table) => !archive.recordsByTable[table]?.length,
    );

    expect(uncoveredTables).toEqual([]);
  });

  test('has each of the media files, without previews', () => {
    const expectedNames = beforeDeletion.files.filter(
      (name) => !beforeSignUp.files.includes(name) && !/thumbnail|poster/.test(name),
    );
    const mediaNames = Object.keys(archive.files).filter((name) => !name.startsWith('records/'));

    expect(mediaNames.map((name) => path.basename(name)).toSorted()).toEqual(expectedNames);
  });

  test("has none of other users' rows", () => {
    for (const [table, records] of Object.entries(archive.recordsByTable)) {
      for (const record of records) {
        expect(afterJobs.tables[table], table).not.toContainEqual(expect.objectContaining(record));
      }
    }
  });

  test("has none of other users' texts, addresses or positions", () => {
    const secrets = [NEIGHBOR_TEXT, neighbor.email, String(neighbor.garden.lat)];

    expect(findRows(archive.recordsByTable, secrets)).toEqual({});
  });

  test('does not identify the moderator', () => {
    expect(findRows(archive.recordsByTable, [moderator.userId])).toEqual({});
  });

  test('has no credential', () => {
    const columns = Object.values(archive.recordsByTable).flat().flatMap(Object.keys);

    expect(columns.filter((column) => /hash|secret|signature|token/i.test(column))).toEqual([]);
  });
});

describe('deletion', () => {
  test('leaves no row that refers to the user', () => {
    const identifiers = listUserIdentifiers();
    const tablesWithMatches = Object.keys(findRows(beforeDeletion.tables, identifiers));

    expect(tablesWithMatches).toEqual(expect.arrayContaining(listRecordTables()));
    expect(findRows(afterJobs.tables, identifiers)).toEqual({});
  });

  test('leaves no job of theirs but the completed deletion', async () => {
    const jobs = await server.context.database.query('SELECT name, state, data FROM pgboss.job');

    const userJobs = findRows({ jobs }, listUserIdentifiers()).jobs;

    expect(new Set(userJobs.map(({ name, state }) => `${name}: ${state}`))).toEqual(
      new Set(['purge-account: completed', 'delete-account-files: completed']),
    );
  });

  test("leaves exactly other users' files", () => {
    expect(afterJobs.files).toEqual(beforeSignUp.files);
  });

  test("leaves other users' rows, counts and averages as they were before the user signed up", () => {
    for (const table of listRecordTables()) {
      expect(omitLastActiveAt(afterJobs.tables[table]), table).toEqual(
        expect.arrayContaining(omitLastActiveAt(beforeSignUp.tables[table])),
      );
    }
  });

  test("removes the user from others' views before any job runs", () => {
    expect(omitLastActiveAt(beforeJobs.views)).toEqual(omitLastActiveAt(beforeSignUp.views));
  });
});
