import { careSheets } from '../../data/care-sheets';
import {
  compareEcocropLight,
  compareKillingTemperature,
  compareOpenFarmSun,
} from './care-sheets-climate';
import { compareCropNames, compareHarvestMonths } from './care-sheets-crops';
import type { Comparison } from './care-sheets-reference';
import { compareCatSafety, compareToxicity } from './care-sheets-toxicity';
import type { Measurement } from './measurement';
import { measureRate } from './report';

function measureAgreement(name: string, comparisons: Comparison[]): Measurement {
  const matches = comparisons.map((comparison) => comparison.isMatch);
  return measureRate(name, matches);
}

/** Compares the care sheets and common names with the CSV files in `<dataDirectory>/plants`. */
export async function evaluateCareSheets(dataDirectory: string): Promise<Measurement[]> {
  const toxicityComparisons = await compareToxicity(dataDirectory);
  const unknownCount = careSheets.filter((sheet) => sheet.toxicity.cats === 'unknown').length;
  return [
    {
      name: 'Care sheets',
      value: careSheets.length,
      unit: 'count',
      target: { comparison: 'atLeast', value: 300 },
    },
    {
      name: `Sheets on the ASPCA 2025 toxic list that do not read toxic (n=${toxicityComparisons.length})`,
      value: toxicityComparisons.filter((comparison) => !comparison.isMatch).length,
      unit: 'count',
      target: { comparison: 'atMost', value: 0 },
    },
    {
      name: 'Sheets with unknown toxicity for cats',
      value: (100 * unknownCount) / careSheets.length,
      unit: 'percent',
      target: { comparison: 'atMost', value: 15 },
    },
    measureAgreement(
      'Cat-safe sheets confirmed by ASPCA 2015',
      await compareCatSafety(dataDirectory),
    ),
    measureAgreement(
      'Lowest temperature agrees with Ecocrop',
      await compareKillingTemperature(dataDirectory),
    ),
    measureAgreement('Light agrees with Ecocrop', await compareEcocropLight(dataDirectory)),
    measureAgreement('Light agrees with OpenFarm', await compareOpenFarmSun(dataDirectory)),
    measureAgreement(
      'Harvest months within French market months',
      await compareHarvestMonths(dataDirectory),
    ),
    measureAgreement(
      'Crop names agree with Open Food Facts',
      await compareCropNames(dataDirectory),
    ),
  ];
}
