import { expect, test } from '@jest/globals';
import { serializeCache } from './serialize-cache';

function listStoredUpdateTimes(dataLength) {
  const queries = [2, 1, 3].map((dataUpdatedAt) => ({
    state: { dataUpdatedAt, data: 'x'.repeat(dataLength) },
  }));
  const { clientState } = JSON.parse(serializeCache({ clientState: { queries } }));
  return clientState.queries.map((query) => query.state.dataUpdatedAt).sort();
}

test('keeps every query within the size limit', () => {
  expect(listStoredUpdateTimes(3_000_000)).toEqual([1, 2, 3]);
});

test('drops the least recently updated query past the size limit', () => {
  expect(listStoredUpdateTimes(4_000_000)).toEqual([2, 3]);
});

test('omits the transient field of a query', () => {
  const query = { meta: { transientField: 'feed' }, state: { data: { score: 5, feed: ['post'] } } };

  const { clientState } = JSON.parse(serializeCache({ clientState: { queries: [query] } }));

  expect(clientState.queries[0].state.data).toEqual({ score: 5 });
});
