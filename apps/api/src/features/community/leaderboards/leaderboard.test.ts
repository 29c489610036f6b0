import { LEADERBOARD_SCOPES, LEADERBOARD_SIZE } from '@plotling/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addPost,
  addReports,
  createMember,
  createMembers,
} from '../../../../../../test/support/community-fixtures';
import { addPlant, addPlants } from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { ATHENS, MELBOURNE } from '../../../../../../test/support/test-server';
import { compactLeaderboardsJob } from './leaderboard.jobs';

const DRESDEN = { lat: 51.05, lng: 13.74 };
const HALLE = { lat: 51.48, lng: 11.97 };

const server = await startSuiteServer();
const { database } = server.context;
let viewer;

/** `points` is a multiple of 10. */
async function createPlayer(displayName, points, overrides) {
  const player = await createMember(server, { displayName, ...overrides });
  await addPlants(player, points / 10);
  return player;
}

async function followEachOther(first, second) {
  await first.put(`/follows/${second.garden.id}`);
  await second.put(`/follows/${first.garden.id}`);
}

const formatEntry = ({ rank, displayName, points }) => `${rank}. ${displayName} ${points}`;

async function getStandings(scope, client = viewer) {
  const { items, ownEntry } = await client.get(`/leaderboards/${scope}`);
  return { entries: items.map(formatEntry), ownEntry: formatEntry(ownEntry) };
}

const listEntries = async (scope, client) => (await getStandings(scope, client)).entries;

beforeEach(async () => {
  await database.query('DELETE FROM users');
  viewer = await createPlayer('Viewer', 10);
});

test('equal points share a rank', async () => {
  await Promise.all([createPlayer('Twin', 20), createPlayer('Twin', 20)]);

  expect(await getStandings('world')).toEqual({
    entries: ['1. Twin 20', '1. Twin 20', '3. Viewer 10'],
    ownEntry: '3. Viewer 10',
  });
});

test('the own rank is given when it is below the list', async () => {
  const playerCount = LEADERBOARD_SIZE + 1;
  await Promise.all(Array.from({ length: playerCount }, () => createPlayer('Leader', 20)));

  for (const scope of ['region', 'world']) {
    expect(await getStandings(scope)).toEqual({
      entries: Array(LEADERBOARD_SIZE).fill('1. Leader 20'),
      ownEntry: `${playerCount + 1}. Viewer 10`,
    });
  }
});

test('the region is the state, however near another one is', async () => {
  await Promise.all([createPlayer('Dresden', 20, DRESDEN), createPlayer('Halle', 30, HALLE)]);

  expect(await listEntries('region')).toEqual(['1. Dresden 20', '2. Viewer 10']);
});

test('a garden that moves leaves its region', async () => {
  const rival = await createPlayer('Rival', 20);

  await rival.patch(`/gardens/${rival.garden.id}`, ATHENS);

  expect(await listEntries('region')).toEqual(['1. Viewer 10']);
});

describe('friends', () => {
  test('are mutual follows', async () => {
    const [friend, follower, followed] = await Promise.all(
      ['Friend', 'Follower', 'Followed'].map((name) => createPlayer(name, 20)),
    );
    await followEachOther(viewer, friend);
    await follower.put(`/follows/${viewer.garden.id}`);
    await viewer.put(`/follows/${followed.garden.id}`);

    expect(await listEntries('friends')).toEqual(['1. Friend 20', '2. Viewer 10']);
  });

  test('need the approval of a followers garden', async () => {
    const friend = await createPlayer('Friend', 20, { visibility: 'followers' });
    await followEachOther(viewer, friend);
    expect(await listEntries('friends')).toEqual(['1. Viewer 10']);
    expect(await listEntries('friends', friend)).toEqual(['1. Friend 20']);

    await friend.put(`/followers/${viewer.userId}`);

    expect(await listEntries('friends')).toEqual(['1. Friend 20', '2. Viewer 10']);
  });
});

describe('weekly points', () => {
  test('respect the daily cap', async () => {
    await addPlants(viewer, 15);

    expect(await listEntries('world')).toEqual(['1. Viewer 100']);
  });

  test('are taken back with their action', async () => {
    const plant = await addPlant(viewer);

    await viewer.delete(`/plants/${plant.id}`);

    expect(await listEntries('world')).toEqual(['1. Viewer 10']);
  });

  test("restart on Monday in the user's time zone", async () => {
    const melbourne = await createPlayer('Melbourne', 20, MELBOURNE);
    // Monday 00:30 in Melbourne and Sunday 16:30 in Leipzig.
    server.clock.setTime('2027-06-13T14:30:00Z');

    await Promise.all([addPost(melbourne), addPost(viewer)]);
    await compactLeaderboardsJob.run(server.context);

    expect(await listEntries('world', melbourne)).toEqual(['1. Melbourne 3']);
    expect(await listEntries('world')).toEqual(['1. Melbourne 20', '2. Viewer 13']);
  });
});

describe('privacy', () => {
  test.each([
    [
      'it becomes private',
      (rival) => rival.patch(`/gardens/${rival.garden.id}`, { visibility: 'private' }),
    ],
    [
      'it is hidden',
      async ({ garden }) =>
        addReports(await createMembers(server, 3), { targetType: 'garden', targetId: garden.id }),
    ],
    ['its owner blocks the viewer', (rival) => rival.put(`/blocks/${viewer.userId}`)],
    ['the viewer blocks its owner', (rival) => viewer.put(`/blocks/${rival.userId}`)],
    [
      'its owner is deleted',
      (rival) => database.query('DELETE FROM users WHERE id = $1', [rival.userId]),
    ],
  ])('a garden leaves every leaderboard at once when %s', async (_name, applyChange) => {
    const rival = await createPlayer('Rival', 20);
    await followEachOther(viewer, rival);
    await compactLeaderboardsJob.run(server.context);
    for (const scope of LEADERBOARD_SCOPES) {
      expect(await getStandings(scope)).toMatchObject({ ownEntry: '2. Viewer 10' });
    }

    await applyChange(rival);

    for (const scope of LEADERBOARD_SCOPES) {
      expect(await getStandings(scope)).toEqual({
        entries: ['1. Viewer 10'],
        ownEntry: '1. Viewer 10',
      });
    }
  });

  test('a followers garden is not shown to strangers', async () => {
    await createPlayer('Rival', 20, { visibility: 'followers' });

    expect(await listEntries('world')).toEqual(['1. Viewer 10']);
  });

  test.each(LEADERBOARD_SCOPES)(
    "a private garden's owner gets an unshared %s rank",
    async (scope) => {
      const owner = await createPlayer('Private', 20, { visibility: 'private' });

      const leaderboard = await owner.get(`/leaderboards/${scope}`);

      expect(leaderboard).toMatchObject({
        ownEntry: { rank: 1, points: 20 },
        isOwnEntryShared: false,
      });
      expect(leaderboard.items.map((entry) => entry.userId)).not.toContain(owner.userId);
    },
  );
});
