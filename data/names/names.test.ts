import { describe, expect, it } from 'vitest';

import { careSheets } from '../care-sheets';
import { commonNames } from './index';

const NON_LATIN_SCRIPTS: Record<string, string> = { bg: 'Cyrillic', el: 'Greek' };

const speciesNames = careSheets.map((sheet) => sheet.speciesName);

it('has the 24 official languages of the EU', () => {
  expect(Object.keys(commonNames).join(' ')).toBe(
    'bg cs da de el en es et fi fr ga hr hu it lt lv mt nl pl pt ro sk sl sv',
  );
});

it.each(['en', 'de'])('names every care sheet in %s', (language) => {
  expect(speciesNames.filter((speciesName) => !commonNames[language]?.[speciesName])).toEqual([]);
});

it.each([
  ['el', 'ντομάτα', 'Solanum lycopersicum'],
  ['en', 'courgette', 'Cucurbita pepo (courgette)'],
  ['en', 'zucchini', 'Cucurbita pepo (courgette)'],
  ['en', 'lemon', 'Citrus limon'],
  ['en', 'kale', 'Brassica oleracea (kale)'],
  ['en', 'chili', 'Capsicum annuum (chilli)'],
  ['de', 'Mangold', 'Beta vulgaris (chard)'],
  ['en', 'plum', 'Prunus domestica'],
  ['en', 'cilantro', 'Coriandrum sativum'],
  ['de', 'Karotte', 'Daucus carota'],
])('maps the %s name %s to %s', (language, name, speciesName) => {
  expect(commonNames[language]?.[speciesName]).toContain(name);
});

describe.each(Object.entries(commonNames))('names in %s', (language, namesBySpecies) => {
  const names = Object.values(namesBySpecies).flat();

  it('have a care sheet for every key', () => {
    expect(Object.keys(namesBySpecies).filter((key) => !speciesNames.includes(key))).toEqual([]);
  });

  it('have no empty list', () => {
    expect(Object.values(namesBySpecies)).not.toContainEqual([]);
  });

  it('are unique across species', () => {
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  it('use the script of the language', () => {
    const letter = `\\p{Script=${NON_LATIN_SCRIPTS[language] ?? 'Latin'}}`;
    // A Maltese word can end in an apostrophe.
    const pattern = new RegExp(`^${letter}[${letter} '-]*${letter}'?$`, 'u');
    expect(names.filter((name) => !pattern.test(name))).toEqual([]);
  });
});
