import type { CareSheet } from '@plotling/contract';
import { describe, expect, it } from 'vitest';

import releasedSpeciesNames from '../../test/support/released-species-names.json' with { type: 'json' };
import { careSheets } from './index';

function getSheet(speciesName: string) {
  return careSheets.find((sheet) => sheet.speciesName === speciesName);
}

function listSpecies(predicate: (sheet: CareSheet) => boolean) {
  return careSheets.filter(predicate).map((sheet) => sheet.speciesName);
}

function getGenus(sheet: CareSheet) {
  return sheet.speciesName.replace(/ .*/, '');
}

function listDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('scientific names', () => {
  const names = careSheets.flatMap((sheet) => [sheet.speciesName, ...sheet.synonyms]);

  it('cover at least 850 plants', () => {
    expect(careSheets.length).toBeGreaterThanOrEqual(850);
  });

  it('keep every key that a released version stored', () => {
    expect(releasedSpeciesNames.filter((speciesName) => !getSheet(speciesName))).toEqual([]);
  });

  it('are unique across species names and synonyms', () => {
    expect(listDuplicates(names)).toEqual([]);
  });

  it('are a genus or a binomial, with an optional kind label', () => {
    expect(
      names.filter((name) => !/^[A-Z][a-z]+( (× )?[a-z-]+)?( \([\w -]+\))?$/.test(name)),
    ).toEqual([]);
  });

  it.each([
    ['Sansevieria trifasciata', 'Dracaena trifasciata'],
    ['Rosmarinus officinalis', 'Salvia rosmarinus'],
    ['Monstera deliciosa', 'Monstera'],
  ])('include %s as a synonym of %s', (synonym, speciesName) => {
    expect(getSheet(speciesName)?.synonyms).toContain(synonym);
  });

  it('are displayed without a kind label', () => {
    expect(
      listSpecies((sheet) => (sheet.scientificName ?? sheet.speciesName).includes('(')),
    ).toEqual([]);
  });

  it('have at most one fallback sheet for each genus', () => {
    const genera = careSheets.filter((sheet) => sheet.isGenusFallback).map(getGenus);
    expect(listDuplicates(genera)).toEqual([]);
  });

  it('have cultivars that are unique within a genus', () => {
    const cultivars = careSheets.flatMap((sheet) =>
      sheet.cultivars.map((cultivar) => `${getGenus(sheet)} ${cultivar}`),
    );
    expect(listDuplicates(cultivars)).toEqual([]);
  });

  it('have one family for each genus', () => {
    const familyByGenus = new Map(careSheets.map((sheet) => [getGenus(sheet), sheet.family]));
    expect(listSpecies((sheet) => familyByGenus.get(getGenus(sheet)) !== sheet.family)).toEqual([]);
  });
});

describe('kinds', () => {
  it.each([
    ['Rosa', 'Rambling Rector', 'ramblingRose', { from: 8, to: 9 }],
    ['Rubus idaeus', 'Autumn Bliss', 'autumnCanes', { from: 2, to: 2 }],
    ['Clematis', 'Jackmanii', 'clematisGroup3', { from: 2, to: 3 }],
  ])('prune %s %s by the group %s', (kindOf, cultivar, pruningGroup, window) => {
    const kind = careSheets.find(
      (sheet) => sheet.kindOf === kindOf && sheet.cultivars.includes(cultivar),
    );
    expect(kind).toMatchObject({ pruningGroup, pruneWindows: [window] });
  });

  it('belong to a general sheet that is not itself a kind', () => {
    const generalNames = listSpecies((sheet) => !sheet.kindOf);
    expect(listSpecies(({ kindOf }) => !!kindOf && !generalNames.includes(kindOf))).toEqual([]);
  });

  it('are the only answers to the question of their general sheet', () => {
    expect(
      listSpecies(
        ({ speciesName, kindQuestion }) =>
          !!kindQuestion?.answers.some(
            (answer) => getSheet(answer.speciesName)?.kindOf !== speciesName,
          ),
      ),
    ).toEqual([]);
  });
});

describe('care values', () => {
  it.each([
    ['Rosa (bush)', 'cold', 'pruneWindows', { from: 5, to: 5 }],
    ['Vicia faba', 'mediterranean', 'harvestWindows', { from: 3, to: 5 }],
    ['Solanum lycopersicum', 'tropical', 'harvestWindows', { from: 11, to: 4 }],
    ['Citrus limon', 'tropical', 'pruneWindows', { from: 1, to: 2 }],
    ['Mangifera indica', 'tropical', 'harvestWindows', { from: 5, to: 8 }],
  ] as const)('give %s its own %s %s', (speciesName, region, field, window) => {
    expect(getSheet(speciesName)?.regionalWindows?.[region]?.[field]).toEqual([window]);
  });

  it.each(['Tulipa', 'Lithops', 'Cyclamen'])('keep dormant %s dry', (speciesName) => {
    expect(getSheet(speciesName)?.dormancy?.isKeptDry).toBe(true);
  });

  it('include sowing facts for at least 110 plants', () => {
    expect(listSpecies((sheet) => !!sheet.sowing).length).toBeGreaterThanOrEqual(110);
  });

  it('set the tomato harvest to July through September', () => {
    expect(getSheet('Solanum lycopersicum')?.harvestWindows).toEqual([{ from: 7, to: 9 }]);
  });

  it('give no weed a harvest window', () => {
    expect(listSpecies((sheet) => sheet.isWeed && sheet.harvestWindows.length > 0)).toEqual([]);
  });

  it.each(['Allium ursinum', 'Sambucus'])('give the wild plant %s no harvest window', (name) => {
    expect(getSheet(name)?.harvestWindows).toEqual([]);
  });

  it('give no conifer a bloom window', () => {
    expect(
      listSpecies((sheet) => sheet.growthForm === 'conifer' && sheet.bloomWindows.length > 0),
    ).toEqual([]);
  });

  it('use bright indirect light for indoor plants only', () => {
    expect(
      listSpecies((sheet) => sheet.light === 'brightIndirect' && sheet.usualExposure !== 'indoor'),
    ).toEqual([]);
  });

  it('water every annual more often in summer than in winter', () => {
    expect(
      listSpecies(
        ({ lifecycle, wateringDays }) =>
          lifecycle === 'annual' && wateringDays.summer >= wateringDays.winter,
      ),
    ).toEqual([]);
  });
});

describe('toxicity', () => {
  it.each([
    ['Lilium', 'deadly'],
    ['Mentha', 'mild'],
  ])('rates %s as %s for cats', (speciesName, severity) => {
    expect(getSheet(speciesName)?.toxicitySeverity.cats).toBe(severity);
  });

  it('excludes the ripe fruit from the toxic parts of the tomato', () => {
    expect(getSheet('Solanum lycopersicum')).toMatchObject({
      toxicParts: ['leaves', 'stems', 'unripeFruit'],
      ediblePart: 'ripeFruit',
    });
  });

  it('warns that giant hogweed burns skin', () => {
    expect(getSheet('Heracleum mantegazzianum')?.contactHazard).toBe('burnsSkinInSunlight');
  });

  it.each(['Lilium', 'Hemerocallis'])('marks %s toxic to cats', (speciesName) => {
    expect(getSheet(speciesName)?.toxicity.cats).toBe('toxic');
  });

  it.each(['Aconitum', 'Colchicum autumnale', 'Digitalis', 'Nerium oleander', 'Taxus baccata'])(
    'marks %s toxic to cats, dogs and people',
    (speciesName) => {
      expect(getSheet(speciesName)?.toxicity).toEqual({
        cats: 'toxic',
        dogs: 'toxic',
        people: 'toxic',
      });
    },
  );

  it.each(['Solanum tuberosum', 'Rheum', 'Phaseolus vulgaris'])(
    'marks %s, a crop with harmful parts, toxic to people',
    (speciesName) => {
      expect(getSheet(speciesName)?.toxicity.people).toBe('toxic');
    },
  );

  it.each(['Camellia', 'Cucurbita', 'Dendrobium', 'Sedum', 'Viola'])(
    'does not mark the genus %s, which has harmful members, safe for cats',
    (genus) => {
      expect(getSheet(genus)?.toxicity.cats).toBe('unknown');
    },
  );

  it('flags a toxic lookalike for every crop of the hemlock family', () => {
    expect(
      listSpecies(
        (sheet) =>
          sheet.family === 'Apiaceae' &&
          sheet.harvestWindows.length > 0 &&
          !sheet.hasToxicLookalike,
      ),
    ).toEqual([]);
  });

  it.each(['Amaryllidaceae', 'Araceae'])('marks all %s toxic to cats', (family) => {
    expect(
      listSpecies((sheet) => sheet.family === family && sheet.toxicity.cats !== 'toxic'),
    ).toEqual([]);
  });
});
