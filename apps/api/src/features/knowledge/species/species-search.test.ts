import { careSheets } from '@plotling/data';
import { expect, test } from 'vitest';
import { resolvePlantName } from './names/resolve-plant-name';
import { searchSpeciesNames } from './species-search';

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
  ["Daylily 'Strawberry Candy'", 'Hemerocallis'],
  ['Daylily Strawberry Fields', 'Hemerocallis'],
  ['hemerocallis strawberry fields', 'Hemerocallis'],
  ['Strawberry Fields daylily', 'Hemerocallis'],
  ['lemon cucumber', 'Cucumis sativus'],
  ['red rose', 'Rosa'],
  ['fuschia', 'Fuchsia'],
  ['sun flower', 'Helianthus annuus'],
  ['snakeplant', 'Dracaena trifasciata'],
])('searching "%s" puts %s first', (query, speciesName) => {
  expect(searchSpeciesNames(query, 'en')[0].speciesName).toContain(speciesName);
});

test.each([
  ['beech hedge', 'en', 'Fagus sylvatica (hedge)'],
  ['beech', 'en', 'Fagus sylvatica'],
  ['orapihlaja-aita', 'fi', 'Crataegus (hedge)'],
  ['alppikärhö', 'fi', 'Clematis (group 1)'],
  ['dama de noche', 'es', 'Cestrum nocturnum'],
])('"%s" in %s resolves to %s', (text, language, speciesName) => {
  expect(resolvePlantName(text, language).sheet.speciesName).toBe(speciesName);
});

test('the Spanish word for any fern does not resolve to a safe one', () => {
  expect(resolvePlantName('helecho', 'es').certainty).toBe('unsure');
});

test('an inflected name outranks a shorter name inside it', () => {
  expect(searchSpeciesNames('pommes de terre', 'fr')[0].speciesName).toBe('Solanum tuberosum');
});

test.each(['  ', 'qwertz'])('searching "%s" finds nothing', (query) => {
  expect(searchSpeciesNames(query, 'en')).toEqual([]);
});

test.each([
  ['solanum  LYCOPERSICUM', 'Solanum lycopersicum'],
  ['Rosmarinus officinalis', 'Salvia rosmarinus'],
  ['Tomato', 'Solanum lycopersicum'],
  ['beans, runner', 'Phaseolus coccineus'],
  ['rasberry', 'Rubus idaeus'],
  ['Tomatoes (by the shed)', 'Solanum lycopersicum'],
  ["Gran's bean", undefined],
  ['fern', undefined],
  ['strawberry spinach', undefined],
])('"%s" resolves to %s', (name, speciesName) => {
  expect(resolvePlantName(name, 'en').sheet?.speciesName).toBe(speciesName);
});

test.each([
  ['de', 'Balkontomaten', 'Solanum lycopersicum'],
  ['fi', 'tomaatit', 'Solanum lycopersicum'],
  ['pl', 'pomidory', 'Solanum lycopersicum'],
])('in %s, searching "%s" puts %s first', (language, query, speciesName) => {
  expect(searchSpeciesNames(query, language)[0].speciesName).toContain(speciesName);
});

test.each([
  "Cucumber 'Aunt Bea's Lemon'",
  "Cucumber „Aunt Bea's Lemon“",
  "Cucumber cv. Aunt Bea's Lemon",
])('%s keeps its variety', (name) => {
  expect(resolvePlantName(name, 'en')).toMatchObject({
    sheet: { speciesName: 'Cucumis sativus' },
    variety: "Aunt Bea's Lemon",
  });
});

test.each(['Fragaria × ananassa', 'Fragaria x ananassa', 'fragaria ×ananassa'])(
  '%s is the strawberry',
  (name) => {
    expect(resolvePlantName(name, 'en').sheet.speciesName).toBe('Fragaria');
  },
);

test('each listed cultivar selects its sheet after its genus, quoted or not', () => {
  const failures = careSheets.flatMap(({ speciesName, cultivars }) =>
    cultivars
      .flatMap((cultivar) => [cultivar, `'${cultivar}'`])
      .map((cultivar) => `${speciesName.split(' ')[0]} ${cultivar}`)
      .filter(
        (name) =>
          !resolvePlantName(name, 'en').candidates.some(
            (sheet) => sheet.speciesName === speciesName,
          ),
      ),
  );

  expect(failures).toEqual([]);
});

test('"Cornus alba" is not sweet corn', () => {
  expect(searchSpeciesNames('Cornus alba', 'en').map((match) => match.speciesName)).not.toContain(
    'Zea mays',
  );
});

test('a species without a sheet gets its genus, says so, and is not safe', () => {
  expect(searchSpeciesNames('Fuchsia excorticata', 'en')[0]).toMatchObject({
    speciesName: 'Fuchsia excorticata',
    fallbackGenus: 'Fuchsia',
    toxicity: { cats: 'unknown', dogs: 'unknown' },
  });
});

test.each(['fern', 'fluffy'])('"%s" finds the gardener\'s own plant first', (query) => {
  const ownPlants = [{ speciesName: 'Asparagus densiflorus', customName: 'Fluffy', variety: null }];

  expect(searchSpeciesNames(query, 'en', ownPlants)[0].speciesName).toBe('Asparagus densiflorus');
});
