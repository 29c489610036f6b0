import { careSheets } from '../../data/care-sheets';
import {
  findSheet,
  getGenus,
  normalizeTaxon,
  readReferenceRows,
  type Comparison,
} from './care-sheets-reference';

/** Returns one comparison for each commonly grown plant: has it a sheet or a genus fallback? */
export async function comparePopularPlants(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<'name'>(dataDirectory, 'plants/popular.csv');
  const fallbackGenera = new Set(
    careSheets
      .filter((sheet) => sheet.isGenusFallback)
      .map((sheet) => getGenus(normalizeTaxon(sheet.speciesName))),
  );
  return rows.map(({ name }) => ({
    subject: name,
    isMatch: findSheet(name) !== undefined || fallbackGenera.has(getGenus(normalizeTaxon(name))),
  }));
}
