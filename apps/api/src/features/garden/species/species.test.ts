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

test('a plant keeps the variety in its typed name', async () => {
  const plant = await gardener.post('/plants', { speciesName: "Cucumbers 'Green Finger'" });

  expect(plant).toMatchObject({ speciesName: 'Cucumis sativus', variety: 'Green Finger' });
});

test("a plant without a sheet follows its genus's, without its safety", async () => {
  const plant = await gardener.post('/plants', { speciesName: 'fuchsia excorticata' });

  expect(await gardener.get(`/species/${plant.speciesName}`)).toMatchObject({
    speciesName: 'Fuchsia excorticata',
    fallbackGenus: 'Fuchsia',
    toxicity: { cats: 'unknown' },
  });
});

test.each([
  ['Floor 1', 'Floor -1', 'Floor -1'],
  ['Gewächshaus', ' gewachshaus', 'Gewächshaus'],
])('beside zone "%s", "%s" is stored as "%s"', async (existingZone, zone, expectedZone) => {
  await gardener.post('/plants', { speciesName: 'Rosa', zone: existingZone });

  expect((await gardener.post('/plants', { speciesName: 'Rosa', zone })).zone).toBe(expectedZone);
});

test("the request's language outranks the account's", async () => {
  const response = await fetch(`${server.apiUrl}/species/Lilium`, {
    headers: { authorization: `Bearer ${gardener.token}`, 'accept-language': 'de' },
  });

  expect((await response.json()).commonName).toBe('Lilie');
});
