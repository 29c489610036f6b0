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
  ['red rose', 'Rosa'],
  ['fuschia', 'Fuchsia'],
  ['sun flower', 'Helianthus annuus'],
  ['snakeplant', 'Dracaena trifasciata'],
])('searching "%s" puts %s first', (query, speciesName) => {
  expect(searchCareSheets(query, 'en')[0].speciesName).toBe(speciesName);
});

test('an inflected name outranks a shorter name inside it', () => {
  expect(searchCareSheets('pommes de terre', 'fr')[0].speciesName).toBe('Solanum tuberosum');
});

test.each(['  ', 'qwertz'])('searching "%s" finds nothing', (query) => {
  expect(searchCareSheets(query, 'en')).toEqual([]);
});

test.each([
  ['solanum  LYCOPERSICUM', 'Solanum lycopersicum'],
  ['Rosmarinus officinalis', 'Salvia rosmarinus'],
  ['Tomato', 'Solanum lycopersicum'],
  ["Gran's bean", undefined],
])('"%s" resolves to %s', (name, speciesName) => {
  expect(resolveCareSheet(name, 'en')?.speciesName).toBe(speciesName);
});
