import { listWindowMonths, type CareSheet } from '@plotling/contract';

import { careSheets } from '../../data/care-sheets';
import { commonNames } from '../../data/names';
import {
  findSheet,
  groupRowsBySheet,
  isNearRange,
  readReferenceRows,
  type Comparison,
} from './care-sheets-reference';

const cropSheets = careSheets.filter((sheet) => sheet.harvestWindows.length > 0);

/** Keeps lowercase letters only, without diacritics, spaces or punctuation. */
function normalizeName(name: string): string {
  return name.toLowerCase().normalize('NFD').replace(/\P{L}/gu, '');
}

function listNormalizedNames(sheet: CareSheet, language: string): string[] {
  return (commonNames[language]?.[sheet.speciesName] ?? []).map(normalizeName);
}

function parseNames(cell = ''): string[] {
  return cell.split(',').map(normalizeName).filter(Boolean);
}

/** Finds a crop by the first name in `cell`, because most rows have no usable scientific name. */
function findCropSheet(cell: string | undefined, language: string): CareSheet | undefined {
  const [name = ''] = parseNames(cell);
  return cropSheets.find((sheet) => listNormalizedNames(sheet, language).includes(name));
}

/** Returns one comparison for each harvest month of each crop in the market calendar. */
export async function compareHarvestMonths(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<'slug_fr' | 'months_1_12'>(
    dataDirectory,
    'plants/in-season-france.csv',
  );
  const groups = groupRowsBySheet(rows, (row) => findCropSheet(row.slug_fr, 'fr'));
  return groups.flatMap(([sheet, sheetRows]) => {
    const marketMonths = sheetRows.flatMap((row) => row.months_1_12.split(' ').map(Number));
    return listWindowMonths(sheet.harvestWindows).map((month) => ({
      subject: `${sheet.speciesName} (${month})`,
      isMatch: marketMonths.includes(month),
    }));
  });
}

export async function compareHeight(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<'binomial_name' | 'height'>(
    dataDirectory,
    'plants/openfarm-via-farmbot.csv',
  );
  const rowsWithValue = rows.filter((row) => Number(row.height) > 0);
  const groups = groupRowsBySheet(rowsWithValue, (row) => findSheet(row.binomial_name));
  return groups.flatMap(([{ speciesName, heightCm }, sheetRows]) => {
    if (!heightCm) return [];
    return {
      subject: speciesName,
      isMatch: sheetRows.some((row) => isNearRange(Number(row.height), heightCm)),
    };
  });
}

/** Returns one comparison for each crop and language in which both sides have a name. */
export async function compareCropNames(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<string>(
    dataDirectory,
    'plants/edible-names-24-languages.csv',
  );
  const groups = groupRowsBySheet(rows, (row) => findCropSheet(row.en, 'en'));
  // English is the join key, so it would always match.
  const languages = Object.keys(commonNames).filter((language) => language !== 'en');
  return groups.flatMap(([sheet, sheetRows]) =>
    languages.flatMap((language) => {
      const names = listNormalizedNames(sheet, language);
      const referenceNames = sheetRows.flatMap((row) => parseNames(row[language]));
      if (names.length === 0 || referenceNames.length === 0) return [];
      return {
        subject: `${sheet.speciesName} (${language})`,
        isMatch: names.some((name) => referenceNames.includes(name)),
      };
    }),
  );
}
