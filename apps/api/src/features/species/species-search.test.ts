import { expect, test } from 'vitest';
import { resolveCareSheet, searchCareSheets } from './species-search';

test.each([
  ['Tomato', 'Solanum lycopersicum'],
  ['tomate ', 'Solanum lycopersicum'],
  ['ντοματα', 'Solanum lycopersicum'],
  ['tomatoes', 'Solanum lycopersicum'],
  ['toma', 'Solanum lycopersicum'],
  ['Sansevieria trifasciata', 'Dracaena trifasciata'],
  ['SONNENBLUME', 'Helianthus annuus'],
  ['Moehre', 'Daucus carota'],
  ['lily', 'Lilium'],
  ['lilies', 'Lilium'],
  ['peace lilly', 'Spathiphyllum'],
])('searching "%s" puts %s first', (query, speciesName) => {
  expect(searchCareSheets(query, 'en')[0].speciesName).toBe(speciesName);
});

test('an empty query finds nothing', () => {
  expect(searchCareSheets('  ', 'en')).toEqual([]);
});

test.each([
  ['solanum  LYCOPERSICUM', 'Solanum lycopersicum'],
  ['Rosmarinus officinalis', 'Salvia rosmarinus'],
  ['Tomato', 'Solanum lycopersicum'],
  ["Gran's bean", undefined],
])('"%s" resolves to %s', (name, speciesName) => {
  expect(resolveCareSheet(name, 'en')?.speciesName).toBe(speciesName);
});
