import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();
const gardener = await server.createGardener();

test.each([
  [' LILY', ['Lilium']],
  ['lil', []],
])('the exact matches of "%s" are %j', async (query, expectedNames) => {
  const { items } = await gardener.get(`/species?q=${encodeURIComponent(query)}`);

  const exactMatches = items.filter((species) => species.isExactMatch);
  expect(exactMatches.map((species) => species.speciesName)).toEqual(expectedNames);
});
