import { expect, test } from 'vitest';
import { careSheets } from '../care-sheets';
import { listHostProblems, problems, symptomsByGroup } from './index';
import { problemTexts } from './locales';
import stepsByLevel from './treatment-steps.json' with { type: 'json' };

const problemCodes = problems.map((problem) => problem.code);
const symptomCodes = Object.values(symptomsByGroup).flat();
const stepCodes = Object.values(stepsByLevel).flat();

function listHostProblemCodes(speciesName) {
  const sheet = careSheets.find((entry) => entry.speciesName === speciesName);
  return listHostProblems(sheet).map((problem) => problem.code);
}

function getLevelIndex(stepCode) {
  return Object.values(stepsByLevel).findIndex((codes) => codes.includes(stepCode));
}

test('the catalog has at least 45 problems', () => {
  expect(problems.length).toBeGreaterThanOrEqual(45);
});

test('problem codes are unique', () => {
  expect([...new Set(problemCodes)]).toEqual(problemCodes);
});

test('every host is the family, genus or species of a care sheet', () => {
  const taxa = careSheets.flatMap(({ family, speciesName }) => [
    family,
    speciesName,
    speciesName.split(' ')[0],
  ]);
  const hosts = problems.flatMap((problem) => (problem.hosts === 'any' ? [] : problem.hosts));

  expect(hosts.filter((host) => !taxa.includes(host))).toEqual([]);
});

test('the problems use exactly the shared symptoms', () => {
  expect(new Set(problems.flatMap((problem) => problem.symptoms))).toEqual(new Set(symptomCodes));
});

test('the problems use exactly the shared treatment steps', () => {
  expect(new Set(problems.flatMap((problem) => problem.treatment))).toEqual(new Set(stepCodes));
});

test.each(problems)('$code is treated gentlest first', ({ treatment }) => {
  const levelIndexes = treatment.map(getLevelIndex);

  expect(levelIndexes).toEqual(levelIndexes.toSorted());
});

test('the texts have exactly the codes of the catalog', () => {
  const texts = problemTexts.en;

  expect(Object.keys(texts.names)).toEqual(problemCodes);
  expect(Object.keys(texts.descriptions)).toEqual(problemCodes);
  expect(Object.keys(texts.symptomGroups)).toEqual(Object.keys(symptomsByGroup));
  expect(Object.keys(texts.symptoms)).toEqual(symptomCodes);
  expect(new Set(Object.keys(texts.steps))).toEqual(new Set(stepCodes));
});

test.each([
  ['Rosa', 'black-spot'],
  ['Cucurbita', 'gummy-stem-blight'],
  ['Solanum lycopersicum', 'late-blight'],
  ['Monstera deliciosa', 'root-rot'],
  ["Gran's bean", 'rust'],
])('%s can have %s', (speciesName, problemCode) => {
  expect(listHostProblemCodes(speciesName)).toContain(problemCode);
});

test.each([
  ['Rosa', 'late-blight'],
  ['Solanum lycopersicum', 'black-spot'],
  ["Gran's bean", 'corn-leaf-blight'],
])('%s cannot have %s', (speciesName, problemCode) => {
  expect(listHostProblemCodes(speciesName)).not.toContain(problemCode);
});
