import { GUIDE_CATEGORIES, GUIDE_TASK_KINDS } from '@plotling/contract';
import { describe, expect, test } from 'vitest';
import { careSheets } from '../care-sheets';
import { problems } from '../problems';
import { listTaxa } from '../taxa';
import { guides, loadGuideTexts } from './catalog';
import { getTaskGuideId, listPlantGuides } from './plant-guides';

const DOSE = /\d\s*(ml|g|grams?)\b|spoons?\b|per litre/i;
const MONTH_NAME =
  /\b(January|February|March|April|May|June|July|August|September|October|November|December)\b/;
const IMPERIAL_UNIT = /\b(inch|inches|gallons?|ounces?)\b|\d (feet|ft)\b|°F/;

const englishTexts = loadGuideTexts('en');

function joinText({ title, lead, steps, mistake }) {
  return [title, lead, ...steps, mistake].join(' ');
}

function listMatchingIds(predicate) {
  return guides.map(({ id }) => id).filter((id) => predicate(englishTexts[id]));
}

function getCareSheet(speciesName) {
  return careSheets.find((sheet) => sheet.speciesName === speciesName);
}

describe('metadata', () => {
  test('there are at least 220 guides', () => {
    expect(guides.length).toBeGreaterThanOrEqual(220);
  });

  test('every category has a guide', () => {
    expect(new Set(guides.map(({ category }) => category))).toEqual(new Set(GUIDE_CATEGORIES));
  });

  test('every task kind has a guide', () => {
    expect(new Set(guides.flatMap(({ taskKinds }) => taskKinds))).toEqual(
      new Set(GUIDE_TASK_KINDS),
    );
  });

  test('every plant is the family, genus or species of a care sheet', () => {
    const taxa = new Set(careSheets.flatMap(listTaxa));

    expect(guides.flatMap(({ plants }) => plants).filter((taxon) => !taxa.has(taxon))).toEqual([]);
  });

  test('the guides cover exactly the problems of the catalog', () => {
    expect(new Set(guides.flatMap((guide) => guide.problems))).toEqual(
      new Set(problems.map(({ code }) => code)),
    );
  });

  test("a problem's guide lists that problem", () => {
    const unlistedProblems = problems.filter(
      ({ code, guideId }) => !guides.find(({ id }) => id === guideId).problems.includes(code),
    );

    expect(unlistedProblems).toEqual([]);
  });

  test('no guide is related to itself', () => {
    expect(guides.filter(({ id, related }) => related.includes(id))).toEqual([]);
  });
});

describe('English texts', () => {
  test('have exactly the ids of the guides', () => {
    expect(Object.keys(englishTexts)).toEqual(guides.map(({ id }) => id));
  });

  test('have unique titles', () => {
    const titles = Object.values(englishTexts).map(({ title }) => title);

    expect([...new Set(titles)]).toEqual(titles);
  });

  test('have titles of at most 50 characters', () => {
    expect(listMatchingIds(({ title }) => title.length > 50)).toEqual([]);
  });

  test('have leads of at most two sentences', () => {
    expect(listMatchingIds(({ lead }) => lead.split(/[.?!] /).length > 2)).toEqual([]);
  });

  test('have 60 to 110 words', () => {
    const isOutOfRange = (text) => {
      const wordCount = joinText(text).split(' ').length;
      return wordCount < 60 || wordCount > 110;
    };

    expect(listMatchingIds(isOutOfRange)).toEqual([]);
  });

  test.each([
    ['dose', DOSE],
    ['month', MONTH_NAME],
    ['imperial unit', IMPERIAL_UNIT],
  ])('name no %s', (_description, pattern) => {
    expect(listMatchingIds((text) => pattern.test(joinText(text)))).toEqual([]);
  });
});

describe('guides of a plant', () => {
  const ramblingRose = {
    speciesName: 'Rosa (rambling)',
    kindOf: 'Rosa',
    family: 'Rosaceae',
    pruningGroup: 'ramblingRose',
  };

  test('a pruning task gets the guide of the pruning group', () => {
    expect(getTaskGuideId('prune', ramblingRose)).toBe('prune-rambling-rose');
  });

  test('a task without a care sheet gets the general guide', () => {
    expect(getTaskGuideId('prune', undefined)).toBe('pruning-basics');
  });

  test.each([
    ['Heracleum mantegazzianum', 'giant-hogweed'],
    ['Reynoutria japonica', 'invasive-plants'],
    ['Stellaria media', 'control-weeds'],
  ])('removing %s gets the guide %s', (speciesName, expectedId) => {
    expect(getTaskGuideId('remove', getCareSheet(speciesName))).toBe(expectedId);
  });

  test('include the guides about its genus', () => {
    expect(listPlantGuides(ramblingRose).map(({ id }) => id)).toContain('rose-black-spot');
  });

  test('exclude the pruning guides of other kinds', () => {
    const pruningGuides = listPlantGuides(ramblingRose).filter(
      ({ category }) => category === 'pruning',
    );

    expect(pruningGuides.map(({ id }) => id)).toEqual(['prune-rambling-rose']);
  });
});
