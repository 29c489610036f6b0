import { careSheets } from '../../data/care-sheets';
import {
  compareEcocropLight,
  compareGrowingTemperature,
  compareKillingTemperature,
  compareOpenFarmSun,
} from './care-sheets-climate';
import { comparePopularPlants } from './care-sheets-coverage';
import { compareCropNames, compareHarvestMonths, compareHeight } from './care-sheets-crops';
import type { Comparison } from './care-sheets-reference';
import {
  compareDaysToMaturity,
  compareFrostWeeks,
  compareGardenHarvestMonths,
  compareSowingMonths,
  compareSpacing,
} from './care-sheets-sowing';
import { compareCatSafety, compareOlderToxicLists, compareToxicity } from './care-sheets-toxicity';
import type { Measurement } from './measurement';
import { measureRate } from './report';

type Check = (dataDirectory: string) => Promise<Comparison[]>;

const AGREEMENT_CHECKS: [name: string, check: Check, target?: Measurement['target']][] = [
  [
    'Popular plants with a sheet or genus fallback',
    comparePopularPlants,
    { comparison: 'atLeast', value: 80 },
  ],
  ['Cat-safe sheets confirmed by ASPCA 2015', compareCatSafety],
  ['Lowest temperature agrees with Ecocrop', compareKillingTemperature],
  ['Growing temperatures agree with Ecocrop', compareGrowingTemperature],
  ['Light agrees with Ecocrop', compareEcocropLight],
  ['Light agrees with OpenFarm', compareOpenFarmSun],
  ['Height agrees with OpenFarm', compareHeight],
  [
    'Sowing months within French calendars',
    (directory) => compareSowingMonths(directory, 'France'),
  ],
  [
    'Sowing months within British calendars',
    (directory) => compareSowingMonths(directory, 'United Kingdom'),
  ],
  ['Weeks from the last frost overlap the reference', compareFrostWeeks],
  ['Days to maturity overlap the calendars', compareDaysToMaturity],
  ['Spacing agrees with the calendars', compareSpacing],
  ['Harvest months within French calendars', compareGardenHarvestMonths],
  ['Harvest months within French market months', compareHarvestMonths],
  ['Crop names agree with Open Food Facts', compareCropNames],
];

function countMismatches(name: string, comparisons: Comparison[]): Measurement {
  return {
    name: `${name} (n=${comparisons.length})`,
    value: comparisons.filter((comparison) => !comparison.isMatch).length,
    unit: 'count',
    target: { comparison: 'atMost', value: 0 },
  };
}

/** Compares the care sheets and names with `plants/` and `calendars/` in `dataDirectory`. */
export async function evaluateCareSheets(dataDirectory: string): Promise<Measurement[]> {
  const unknownCount = careSheets.filter((sheet) => sheet.toxicity.cats === 'unknown').length;
  const agreements = await Promise.all(
    AGREEMENT_CHECKS.map(async ([name, check, target]) => {
      const matches = (await check(dataDirectory)).map((comparison) => comparison.isMatch);
      return measureRate(name, matches, target);
    }),
  );
  return [
    {
      name: 'Care sheets',
      value: careSheets.length,
      unit: 'count',
      target: { comparison: 'atLeast', value: 850 },
    },
    countMismatches(
      'Sheets on the ASPCA 2025 toxic list that do not read toxic',
      await compareToxicity(dataDirectory),
    ),
    countMismatches(
      'Sheets on the ASPCA 2015 or 2019 toxic list that read safe',
      await compareOlderToxicLists(dataDirectory),
    ),
    {
      name: 'Sheets with unknown toxicity for cats',
      value: (100 * unknownCount) / careSheets.length,
      unit: 'percent',
      target: { comparison: 'atMost', value: 15 },
    },
    ...agreements,
  ];
}
