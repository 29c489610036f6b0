import { MS_PER_DAY } from '@plotling/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addPost,
  addReports,
  createMember,
  createMembers,
  createModerator,
} from '../../../../../../test/support/community-fixtures';
import { uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { ATHENS } from '../../../../../../test/support/test-server';
import { connectSocket } from '../../../../../../test/support/test-socket';
import { compactMapJob } from './map.jobs';

const server = await startSuiteServer({ environment: { MAPBOX_TOKEN: 'pk.test' } });
const { database } = server.context;
const reporters = await createMembers(server, 3);
const [viewer] = reporters;

const createOwner = (overrides) => createMember(server, { showOnMap: true, ...overrides });
const addBloom = (owner) => addPost(owner, { kind: 'bloom' });
const updateGarden = (owner, changes) => owner.patch(`/gardens/${owner.garden.id}`, changes);

/** Asserts that the pin list, the previews and the clusters all have `expected` pins. */
async function expectPinCount(expected, query = '', client = viewer) {
  const paths = [`/map?${query}`, `/map/previews?${query}`, `/map?zoom=0&${query}`];
  const pages = await Promise.all(paths.map((path) => client.get(path)));
  const counts = pages.map(({ items, clusters = [] }) =>
    clusters.reduce((sum, cluster) => sum + cluster.pinCount, items.length),
  );
  expect(counts).toEqual([expected, expected, expected]);
}

beforeEach(async () => {
  await database.query('DELETE FROM posts');
});

describe('pins', () => {
  test.each(['', '&zoom=12'])('have coordinates rounded to 2 decimals (%s)', async (zoom) => {
    const owner = await createOwner({ lat: 51.33962, lng: 12.37129 });
    const post = await addBloom(owner);

    const { items } = await viewer.get(`/map?type=bloom&window=24h${zoom}`);

    expect(items).toEqual([
      { id: post.id, type: 'bloom', lat: 51.34, lng: 12.37, gardenId: owner.garden.id },
    ]);
  });

  test('are blooms and harvests, filtered by type', async () => {
    const owner = await createOwner();
    for (const kind of ['story', 'bloom', 'harvest', 'harvest']) await addPost(owner, { kind });

    await expectPinCount(3);
    await expectPinCount(1, 'type=bloom');
    await expectPinCount(2, 'type=harvest');
  });

  test.each([true, false])('leave each window on time (compacted: %s)', async (isCompacted) => {
    const owner = await createOwner();
    for (const dayCount of [6, 1, 0]) {
      await addBloom(owner);
      server.clock.advanceBy(dayCount * MS_PER_DAY);
    }
    if (isCompacted) await compactMapJob.run(server.context);

    await expectPinCount(1, 'window=24h');
    await expectPinCount(2, 'window=7d');
  });

  test('move with their garden', async () => {
    const owner = await createOwner();
    await addBloom(owner);

    await updateGarden(owner, ATHENS);

    expect((await viewer.get('/map?zoom=0')).items).toMatchObject([{ lat: 37.98, lng: 23.73 }]);
  });

  test('are found on both sides of the date line', async () => {
    for (const lng of [179.9, -179.9, 0]) await addBloom(await createOwner({ lat: -16.8, lng }));

    await expectPinCount(2, 'bbox=179,-18,-179,-16');
  });

  test('have a preview with the garden, town and photo', async () => {
    const owner = await createOwner({ name: 'Rose yard' });
    const photo = await uploadTestPhoto(owner);
    await addPost(owner, { kind: 'bloom', text: 'First rose', photoIds: [photo.id] });

    const { items } = await viewer.get('/map/previews?bbox=12.37,51.34,12.37,51.34');

    expect(items).toMatchObject([
      {
        gardenName: 'Rose yard',
        townName: 'Leipzig',
        excerpt: 'First rose',
        photo: { id: photo.id },
      },
    ]);
  });
});

describe('clusters', () => {
  test('split into pins at a higher zoom', async () => {
    for (const lng of [12.31, 12.41]) await addBloom(await createOwner({ lng }));
    const path = '/map?bbox=12.3,51.3,12.42,51.36&zoom=';

    expect(await viewer.get(`${path}4`)).toMatchObject({
      items: [],
      clusters: [{ lat: 51.34, lng: 12.36, pinCount: 2, isSinglePosition: false }],
    });
    expect((await viewer.get(`${path}11`)).items).toHaveLength(2);
  });

  test('report when all pins share one rounded position', async () => {
    for (const lng of [12.3701, 12.3749]) await addBloom(await createOwner({ lng }));

    expect((await viewer.get('/map?zoom=0')).clusters).toEqual([
      { lat: 51.34, lng: 12.37, pinCount: 2, isSinglePosition: true },
    ]);
  });
});

describe('privacy', () => {
  test.each([
    ['a new garden', { visibility: undefined, showOnMap: undefined }],
    ['a public garden that did not choose the map', { showOnMap: undefined }],
    ['a followers garden', { visibility: 'followers' }],
  ])('%s has no pins', async (_name, overrides) => {
    await addBloom(await createOwner(overrides));

    await expectPinCount(0);
  });

  test.each([
    ['the garden becomes private', (owner) => updateGarden(owner, { visibility: 'private' })],
    ['the garden leaves the map', (owner) => updateGarden(owner, { showOnMap: false })],
    [
      'the garden is hidden',
      (owner) => addReports(reporters, { targetType: 'garden', targetId: owner.garden.id }),
    ],
    ['the owner blocks the viewer', (owner) => owner.put(`/blocks/${viewer.userId}`)],
    ['the viewer blocks the owner', (owner) => viewer.put(`/blocks/${owner.userId}`)],
    [
      'the owner is deleted',
      (owner) => database.query('DELETE FROM users WHERE id = $1', [owner.userId]),
    ],
  ])('pins disappear at once when %s', async (_name, applyChange) => {
    const owner = await createOwner();
    await Promise.all([addBloom(owner), addBloom(owner)]);
    await compactMapJob.run(server.context);
    await expectPinCount(2);

    await applyChange(owner);

    await expectPinCount(0);
  });

  test('a block leaves the pins visible to other users', async () => {
    const owner = await createOwner();
    await addBloom(owner);

    await viewer.put(`/blocks/${owner.userId}`);

    await expectPinCount(1, '', reporters[1]);
  });

  test('a hidden post has no pin until it is restored', async () => {
    const post = await addBloom(await createOwner());
    const target = { targetType: 'post', targetId: post.id };

    await addReports(reporters, target);
    await expectPinCount(0);

    const moderator = await createModerator(server);
    await moderator.post('/moderation/actions', { ...target, action: 'restore' });
    await expectPinCount(1);
  });
});

describe('socket', () => {
  test('announces a new and a deleted pin without any position', async () => {
    const owner = await createOwner();
    const client = await connectSocket(server, viewer, ['map']);

    const post = await addBloom(owner);
    await owner.delete(`/posts/${post.id}`);

    expect(await client.readEvents()).toEqual([{ type: 'mapChanged' }, { type: 'mapChanged' }]);
  });

  test('announces nothing of a garden that is off the map', async () => {
    const client = await connectSocket(server, viewer, ['map']);

    await addBloom(await createOwner({ showOnMap: false }));

    expect(await client.readEvents()).toEqual([]);
  });
});

test.each(['bbox=1,2,3', 'bbox=,,,', 'bbox=0,50,10,40', 'bbox=0,0,181,1', 'zoom=-1', 'window=1y'])(
  'the query %s is refused',
  async (query) => {
    await expect(viewer.get(`/map?${query}`)).rejects.toMatchObject({ code: 'invalidRequest' });
  },
);

test('the app receives the Mapbox token from the settings', async () => {
  expect(await viewer.get('/map/config')).toEqual({ mapboxToken: 'pk.test' });
});
