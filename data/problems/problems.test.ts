import { expect, test } from 'vitest';
import { careSheets } from '../care-sheets';
import { listTaxa } from '../taxa';
import { listHostProblems, PROBLEM_FREQUENCIES, problems, symptomsByGroup } from './index';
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

test('the catalog has at least 100 problems', () => {
  expect(problems.length).toBeGreaterThanOrEqual(100);
});

test('problem codes are unique', () => {
  expect([...new Set(problemCodes)]).toEqual(problemCodes);
});

test('every host is the family, genus or species of a care sheet', () => {
  const taxa = careSheets.flatMap(listTaxa);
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
  expect(Object.keys(texts.signs)).toEqual(problemCodes);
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

test('a kind has the problems of its general sheet', () => {
  const sheet = {
    speciesName: 'Solanum tuberosum (early)',
    kindOf: 'Solanum tuberosum',
    family: 'Solanaceae',
    problems: [],
  };

  expect(listHostProblems(sheet).map(({ code }) => code)).toContain('late-blight');
});

test('a problem that a care sheet lists applies without a matching host', () => {
  const sheet = { speciesName: 'Cornus alba', family: 'Cornaceae', problems: ['black-spot'] };

  expect(listHostProblems(sheet).map(({ code }) => code)).toContain('black-spot');
});

test('mottling on an indoor monstera has curable causes more frequent than mosaic virus', () => {
  const sheet = { speciesName: 'Monstera', family: 'Araceae', problems: [] };
  const causes = listHostProblems(sheet).filter(({ symptoms }) => symptoms.includes('mottling'));
  const getRank = ({ frequency }) => PROBLEM_FREQUENCIES.indexOf(frequency.indoor);
  const virusRank = getRank(causes.find(({ code }) => code === 'mosaic-virus'));

  expect(
    causes.filter((cause) => cause.isCurable && getRank(cause) > virusRank).map(({ code }) => code),
  ).toEqual(expect.arrayContaining(['spider-mites', 'thrips', 'overwatering']));
});

test('watering is postponed exactly where the treatment lets the soil dry', () => {
  expect(problems.filter(({ postponesWatering }) => postponesWatering)).toEqual(
    problems.filter(({ treatment }) => treatment.includes('letSoilDry')),
  );
});

test('every problem of a care sheet is in the catalog', () => {
  const listedCodes = careSheets.flatMap((sheet) => sheet.problems);

  expect(listedCodes.filter((code) => !problemCodes.includes(code))).toEqual([]);
});
