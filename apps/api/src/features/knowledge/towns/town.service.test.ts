import { expect, test } from 'vitest';
import { findNearestTown, searchTowns } from './town.service';

test.each([
  ['München', 'Munich', 'DE'],
  ['munich', 'Munich', 'DE'],
  ['Muenchen ', 'Munich', 'DE'],
  ['Αθήνα', 'Athens', 'GR'],
  ['Lodz', 'Łódź', 'PL'],
  ['leipz', 'Leipzig', 'DE'],
  ['Melbourne, Florida', 'Melbourne', 'US'],
  ['Melbourne Florida', 'Melbourne', 'US'],
  ['Leipzig Germany', 'Leipzig', 'DE'],
  ['Leipzig, Sachsen', 'Leipzig', 'DE'],
  ['04109 Leipzig', 'Leipzig', 'DE'],
  ['LV-1050 Riga', 'Riga', 'LV'],
  ['5611 EM Eindhoven', 'Eindhoven', 'NL'],
  ['8420 De Haan', 'De Haan', 'BE'],
  ['Neustadt, Sachsen', 'Neustadt in Sachsen', 'DE'],
  ['London, UK', 'London', 'GB'],
  ['Gohlis', 'Gohlis', 'DE'],
])('"%s" finds %s first', async (query, name, countryCode) => {
  const { items } = await searchTowns(query, 'en');

  expect(items[0]).toMatchObject({ name, countryCode });
});

test('towns of one name differ by region', async () => {
  const { items } = await searchTowns('Melbourne', 'en');

  expect(items.slice(0, 2).map((town) => town.region)).toEqual(['Victoria', 'Florida']);
});

test('the country name is in the requested language', async () => {
  const { items } = await searchTowns('Leipzig', 'de');

  expect(items[0].countryName).toBe('Deutschland');
});

test.each([
  ['Gohlis', 'Leipzig', 51.37, 12.35],
  ['Kreuzberg', 'Berlin', 52.5, 13.4],
  ['Mokotów', 'Warsaw', 52.19, 21.03],
  ['Markkleeberg', 'Markkleeberg', 51.28, 12.37],
  ['Trastevere', 'Rome', 41.8894, 12.47],
  ['Port du Rhin', 'Strasbourg', 48.5735, 7.792],
  ['Kehl', 'Kehl', 48.573, 7.815],
  ['Amstelveen', 'Amstelveen', 52.3, 4.86],
])('the nearest town of a location in %s is %s', async (_name, expectedName, lat, lng) => {
  expect((await findNearestTown({ lat, lng })).name).toBe(expectedName);
});

test('a query of punctuation finds nothing', async () => {
  expect((await searchTowns('%|%', 'en')).items).toEqual([]);
});

test('towns of one name in one region differ by a town nearby', async () => {
  const { items } = await searchTowns('Hausen', 'de');

  const labels = items.map(({ name, nearbyTown, region }) => [name, nearbyTown, region].join());
  expect(new Set(labels).size).toBe(items.length);
});

test.each([
  ['el', 'Αθήνα', 'Αθήνα', 'Αττική'],
  ['el', 'Volos', 'Βόλος', 'Θεσσαλία'],
  ['de', 'Munich', 'München', 'Bayern'],
  ['pl', 'Milano', 'Mediolan', 'Lombardia'],
])('in %s, "%s" is %s, %s', async (language, query, name, region) => {
  const { items } = await searchTowns(query, language);

  expect(items[0]).toMatchObject({ name, region });
});
