import { LANGUAGES } from '@plotling/contract';
import { commonNames } from '@plotling/data';
import { expect, test } from 'vitest';
import {
  createGardenPlant,
  createSampleContext,
} from '../../../../../../../test/support/garden-snapshot';

const TOMATO = 'Solanum lycopersicum';

function listSubjectSpecies(question, overrides) {
  return createSampleContext(question, overrides).subjects.map((subject) => subject.speciesName);
}

function findFact(id, question, overrides) {
  return createSampleContext(question, overrides).facts.find((fact) => fact.id === id);
}

test.each(LANGUAGES)('finds the tomato by its %s name in an English question', (language) => {
  const [name] = commonNames[language][TOMATO];

  expect(listSubjectSpecies(`When should I prune my ${name}?`)).toContain(TOMATO);
});

test.each([
  ['en', 'why are my TOMATOES pale', TOMATO],
  ['en', 'Is a peace lily toxic?', expect.stringContaining('Spathiphyllum')],
  ['en', 'Sansevieria trifasciata care', 'Dracaena trifasciata'],
  ['de', 'wann ernte ich moehren', expect.stringContaining('Daucus')],
  ['pl', 'Co jest z pomidorami?', TOMATO],
])('in %s, finds the one plant in "%s"', (language, question, speciesName) => {
  expect(listSubjectSpecies(question, { language })).toEqual([speciesName]);
});

test.each([
  ['en', 'It stands in the shade and has holes'],
  ['de', 'Woher kommen die braunen Ränder?'],
])('in %s, finds no plant in "%s"', (language, question) => {
  expect(listSubjectSpecies(question, { language })).toEqual([]);
});

test("narrows a species to the plant with the gardener's own name", () => {
  const plants = [
    createGardenPlant('Rosa'),
    createGardenPlant('Rosa', { id: 'named', customName: 'Gertrude' }),
  ];

  const { subjects } = createSampleContext('How is Gertrude?', { plants });

  expect(subjects).toMatchObject([{ plants: [{ id: 'named' }] }]);
});

test('gives a free-text plant unknown toxicity', () => {
  const plants = [createGardenPlant('Mystery shrub')];

  expect(findFact('p1.toxicity.cats', 'Is the mystery shrub safe?', { plants }).value).toBe(
    'unknown',
  );
});

test("renders the forecast in the user's units", () => {
  const units = { temperatureUnit: 'fahrenheit', measurementSystem: 'imperial' };

  expect(findFact('garden.forecast', 'Weather?', units).sentence).toContain(
    '54°F to 75°F, with 0.3 in',
  );
});

test('treats missing rainfall as an unavailable forecast', () => {
  const forecast = [{ date: '2027-06-10', precipMm: null, maxC: 20, minC: 10 }];

  expect(findFact('garden.forecast', 'Weather?', { forecast }).value).toBe('unavailable');
});
