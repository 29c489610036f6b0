import type { CareSheet } from '@plotling/contract';

import { careSheets } from '../../data/care-sheets';
import {
  getGenus,
  listTaxa,
  normalizeTaxon,
  readReferenceRows,
  type Comparison,
} from './care-sheets-reference';

/** Misspellings in the ASPCA list that would otherwise exclude a row from the comparison. */
const SPELLING_CORRECTIONS: Record<string, string> = {
  'borage officinalis': 'borago officinalis',
  'clivia minata': 'clivia miniata',
  'lavendula angustifolia': 'lavandula angustifolia',
  'malus sylvestrus': 'malus sylvestris',
  'paeonis officinalis': 'paeonia officinalis',
};

/** A genus matches every sheet in that genus; a species matches its own and its genus's sheet. */
function findListedSheets(scientificName: string): CareSheet[] {
  const listedTaxon = normalizeTaxon(scientificName);
  const taxon = SPELLING_CORRECTIONS[listedTaxon] ?? listedTaxon;
  const genus = getGenus(taxon);
  if (taxon === genus) {
    return careSheets.filter((sheet) => listTaxa(sheet).map(getGenus).includes(genus));
  }
  return careSheets.filter((sheet) =>
    listTaxa(sheet).some((sheetTaxon) => sheetTaxon === taxon || sheetTaxon === genus),
  );
}

/** Returns one comparison for each listed sheet: it must read `toxic` for every listed animal. */
export async function compareToxicity(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<'scientific' | 'toxic_to'>(
    dataDirectory,
    'plants/aspca-2025-toxic.csv',
  );
  const animalsBySheet = new Map<CareSheet, string[]>();
  for (const row of rows) {
    for (const sheet of row.scientific.split(',').flatMap(findListedSheets)) {
      animalsBySheet.set(sheet, [...(animalsBySheet.get(sheet) ?? []), ...row.toxic_to.split(' ')]);
    }
  }
  return [...animalsBySheet].map(([{ speciesName, toxicity }, animals]) => {
    const missesCats = animals.includes('cat') && toxicity.cats !== 'toxic';
    const missesDogs = animals.includes('dog') && toxicity.dogs !== 'toxic';
    return { subject: speciesName, isMatch: !missesCats && !missesDogs };
  });
}

/** Returns one comparison for each sheet that is toxic to cats in an older list: it is not `safe`. */
export async function compareOlderToxicLists(dataDirectory: string): Promise<Comparison[]> {
  const lists = await Promise.all(
    ['plants/aspca-2015.csv', 'plants/aspca-2019-cats.csv'].map((relativePath) =>
      readReferenceRows<'scientific' | 'cat'>(dataDirectory, relativePath),
    ),
  );
  const toxicRows = lists.flat().filter((row) => row.cat === 'toxic');
  const sheets = new Set(toxicRows.flatMap((row) => findListedSheets(row.scientific)));
  return [...sheets].map((sheet) => ({
    subject: sheet.speciesName,
    isMatch: sheet.toxicity.cats !== 'safe',
  }));
}

/** Returns one comparison for each sheet that is `safe` for cats: is it listed as non-toxic? */
export async function compareCatSafety(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<'scientific' | 'cat'>(
    dataDirectory,
    'plants/aspca-2015.csv',
  );
  const nonToxicSheets = new Set(
    rows
      .filter((row) => row.cat === 'non-toxic')
      .flatMap((row) => findListedSheets(row.scientific)),
  );
  return careSheets
    .filter((sheet) => sheet.toxicity.cats === 'safe')
    .map((sheet) => ({ subject: sheet.speciesName, isMatch: nonToxicSheets.has(sheet) }));
}
