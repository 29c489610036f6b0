import type { LightLevel } from '@plotling/contract';

import {
  findSheet,
  groupRowsBySheet,
  readReferenceRows,
  type Comparison,
} from './care-sheets-reference';

const TEMPERATURE_TOLERANCE_C = 3;

const ECOCROP_LIGHT: Record<LightLevel, string[]> = {
  fullSun: ['very bright', 'clear skies'],
  partShade: ['cloudy skies', 'light shade'],
  brightIndirect: ['cloudy skies', 'light shade'],
  shade: ['light shade', 'heavy shade'],
};

const OPENFARM_SUN: Record<LightLevel, string> = {
  fullSun: 'Full Sun',
  partShade: 'Partial Sun',
  brightIndirect: 'Partial Sun',
  shade: 'Full Shade',
};

/**
 * `KTMPR` is the temperature that kills the dormant plant. Damage starts above it, so only a
 * `minTempC` below it is a contradiction: that sheet would suppress a needed frost warning.
 */
export async function compareKillingTemperature(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<'ScientificName' | 'KTMPR'>(
    dataDirectory,
    'plants/ecocrop.csv',
  );
  const rowsWithValue = rows.filter((row) => row.KTMPR !== '');
  const groups = groupRowsBySheet(rowsWithValue, (row) => findSheet(row.ScientificName));
  return groups.map(([sheet, sheetRows]) => ({
    subject: sheet.speciesName,
    isMatch: sheetRows.some((row) => sheet.minTempC >= Number(row.KTMPR) - TEMPERATURE_TOLERANCE_C),
  }));
}

/** `TMIN` and `TMAX` bound the temperatures at which the plant grows at all. */
export async function compareGrowingTemperature(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<'ScientificName' | 'TMIN' | 'TMAX'>(
    dataDirectory,
    'plants/ecocrop.csv',
  );
  const rowsWithValue = rows.filter((row) => row.TMIN !== '' && row.TMAX !== '');
  const groups = groupRowsBySheet(rowsWithValue, (row) => findSheet(row.ScientificName));
  return groups.flatMap(([sheet, sheetRows]) => {
    const range = sheet.sowing?.growingTempC ?? sheet.comfortTempC;
    if (!range) return [];
    return {
      subject: sheet.speciesName,
      isMatch: sheetRows.some(
        (row) =>
          range.min >= Number(row.TMIN) - TEMPERATURE_TOLERANCE_C &&
          range.max <= Number(row.TMAX) + TEMPERATURE_TOLERANCE_C,
      ),
    };
  });
}

/** `LIOPMN` and `LIOPMX` are the two bounds of the optimal light range. */
export async function compareEcocropLight(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<'ScientificName' | 'LIOPMN' | 'LIOPMX'>(
    dataDirectory,
    'plants/ecocrop.csv',
  );
  const rowsWithValue = rows.filter((row) => row.LIOPMN !== '');
  const groups = groupRowsBySheet(rowsWithValue, (row) => findSheet(row.ScientificName));
  return groups.map(([sheet, sheetRows]) => ({
    subject: sheet.speciesName,
    isMatch: sheetRows
      .flatMap((row) => [row.LIOPMN, row.LIOPMX])
      .some((bound) => ECOCROP_LIGHT[sheet.light].includes(bound)),
  }));
}

export async function compareOpenFarmSun(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<'binomial_name' | 'sun_requirements'>(
    dataDirectory,
    'plants/openfarm-via-farmbot.csv',
  );
  const rowsWithValue = rows.filter((row) => row.sun_requirements !== '');
  const groups = groupRowsBySheet(rowsWithValue, (row) => findSheet(row.binomial_name));
  return groups.map(([sheet, sheetRows]) => ({
    subject: sheet.speciesName,
    isMatch: sheetRows.some((row) => row.sun_requirements === OPENFARM_SUN[sheet.light]),
  }));
}
