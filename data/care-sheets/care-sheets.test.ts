import type { CareSheet } from '@plotling/contract';
import { describe, expect, it } from 'vitest';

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

describe('scientific names', () => {
  const names = careSheets.flatMap((sheet) => [sheet.speciesName, ...sheet.synonyms]);

  it('cover at least 300 plants', () => {
    expect(careSheets.length).toBeGreaterThanOrEqual(300);
  });

  it('are unique across species names and synonyms', () => {
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  it('are a genus or a binomial', () => {
    expect(names.filter((name) => !/^[A-Z][a-z]+( (× )?[a-z-]+)?$/.test(name))).toEqual([]);
  });

  it.each([
    ['Sansevieria trifasciata', 'Dracaena trifasciata'],
    ['Rosmarinus officinalis', 'Salvia rosmarinus'],
    ['Monstera deliciosa', 'Monstera'],
  ])('include %s as a synonym of %s', (synonym, speciesName) => {
    expect(getSheet(speciesName)?.synonyms).toContain(synonym);
  });

  it('have one family for each genus', () => {
    const familyByGenus = new Map(careSheets.map((sheet) => [getGenus(sheet), sheet.family]));
    expect(listSpecies((sheet) => familyByGenus.get(getGenus(sheet)) !== sheet.family)).toEqual([]);
  });
});

describe('care values', () => {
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
