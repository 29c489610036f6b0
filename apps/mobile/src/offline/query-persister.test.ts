import { beforeEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryPersister } from './query-persister';

function createQuery(queryKey, data, { dataUpdatedAt = 1, meta } = {}) {
  return { queryKey, queryHash: JSON.stringify(queryKey), meta, state: { data, dataUpdatedAt } };
}

const persistQueries = (persister, queries) =>
  persister.persistClient({ clientState: { queries } });

async function restoreData() {
  const { clientState } = await new QueryPersister().restoreClient();
  return Object.fromEntries(clientState.queries.map((query) => [query.queryKey, query.state.data]));
}

function writeLegacyCache(queries) {
  return AsyncStorage.multiSet([
    [
      'plotling.queries/index',
      JSON.stringify({ revision: 7, chunkKeys: ['plotling.queries/7/0'] }),
    ],
    ['plotling.queries/7/0', JSON.stringify({ buster: '3', clientState: { queries } })],
  ]);
}

beforeEach(() => AsyncStorage.clear());

test('writes only the query whose data changed', async () => {
  const persister = new QueryPersister();
  const plants = createQuery(['plants'], ['Basil']);
  await persistQueries(persister, [plants, createQuery(['home'], { score: 0 })]);
  AsyncStorage.setItem.mockClear();

  await persistQueries(persister, [plants, createQuery(['home'], { score: 5 })]);

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  expect(await restoreData()).toEqual({ plants: ['Basil'], home: { score: 5 } });
});

test('removes a query that left the cache', async () => {
  const persister = new QueryPersister();
  await persistQueries(persister, [createQuery(['plants'], ['Basil'])]);

  await persistQueries(persister, []);

  expect(await restoreData()).toEqual({});
});

test('evicts the least recently updated query past the size limit', async () => {
  const queries = [2, 1, 3].map((dataUpdatedAt) =>
    createQuery([dataUpdatedAt], 'x'.repeat(4_000_000), { dataUpdatedAt }),
  );

  await persistQueries(new QueryPersister(), queries);

  expect(Object.keys(await restoreData())).toEqual(['2', '3']);
});

test('omits the transient field of a query', async () => {
  const home = createQuery(
    ['home'],
    { score: 5, feed: ['post'] },
    { meta: { transientField: 'feed' } },
  );

  await persistQueries(new QueryPersister(), [home]);

  expect(await restoreData()).toEqual({ home: { score: 5 } });
});

test('a removal during a write leaves only other keys', async () => {
  const persister = new QueryPersister();
  await AsyncStorage.setItem('plotling.completions', '{}');
  const write = persistQueries(persister, [createQuery(['plants'], 'x'.repeat(1_000_000))]);
  await AsyncStorage.getAllKeys();

  await Promise.all([write, persister.removeClient()]);

  expect(await AsyncStorage.getAllKeys()).toEqual(['plotling.completions']);
});

test("keeps release 0.2.0's plants and photos over two launches, without the sync token", async () => {
  await writeLegacyCache([
    createQuery(['plants', 'list'], { items: ['Basil'], syncToken: '9' }),
    createQuery(['plants', 'photos', 'basil'], ['photo']),
    createQuery(['species', 'detail', 'Ocimum'], {}),
  ]);
  await restoreData();

  expect(await restoreData()).toEqual({
    'plants,list': { items: ['Basil'] },
    'plantPhotos,basil': ['photo'],
  });
  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
});
