import { listWindowMonths, type CareSheet, type Sowing, type WeekWindow } from '@plotling/contract';

import { careSheets } from '../../data/care-sheets';
import { commonNames } from '../../data/names';
import {
  findSheet,
  groupRowsBySheet,
  hasOverlap,
  isNearRange,
  parseRange,
  readReferenceRows,
  type Comparison,
} from './care-sheets-reference';

type CropRow = Record<'crop' | 'label', string>;
type CalendarColumn = keyof CropRow | 'region' | 'action' | 'from_month' | 'to_month';

/** Days of the year in the garden that the sheets describe: 20 April, 10 May and 25 October. */
const LAST_FROST_DAY = { cool: 110, warm: 130 };
const FIRST_FROST_DAY = 298;

/** An English label selects a kind; any other label is compared with the general sheet. */
function findCropSheet({ crop, label }: CropRow): CareSheet | undefined {
  const generalSheet = findSheet(crop);
  if (!generalSheet) return undefined;
  const name = label.toLowerCase().replace(/( seedling)?s$/, '');
  const kind = careSheets.find(
    (sheet) =>
      sheet.kindOf === generalSheet.speciesName &&
      commonNames.en?.[sheet.speciesName]?.some((kindName) => kindName.toLowerCase() === name),
  );
  return kind ?? generalSheet;
}

/** Returns one comparison for each sown crop. `isMatch` returns undefined to leave a crop out. */
function compareCrops<Row extends CropRow>(
  rows: Row[],
  isMatch: (sowing: Sowing, cropRows: Row[]) => boolean | undefined,
): Comparison[] {
  return groupRowsBySheet(rows, findCropSheet).flatMap(([{ speciesName, sowing }, cropRows]) => {
    const result = sowing && isMatch(sowing, cropRows);
    return result === undefined ? [] : { subject: speciesName, isMatch: result };
  });
}

function listWeekMonths(weeks: WeekWindow | undefined, frostDay: number): number[] {
  if (!weeks) return [];
  const getMonth = (week: number) => new Date(2001, 0, frostDay + 7 * week).getMonth() + 1;
  return listWindowMonths([{ from: getMonth(weeks.from), to: getMonth(weeks.to) }]);
}

function listSowingMonths(sowing: Sowing): number[] {
  const springMonths = [sowing.sowIndoors, sowing.sowOutdoors, sowing.plantOut].flatMap((weeks) =>
    listWeekMonths(weeks, LAST_FROST_DAY[sowing.season]),
  );
  const autumnMonths = [sowing.autumnSowOutdoors, sowing.autumnPlantOut].flatMap((weeks) =>
    listWeekMonths(weeks, FIRST_FROST_DAY),
  );
  return [...new Set([...springMonths, ...autumnMonths])];
}

/** Returns one comparison for each month that `listSheetMonths` gives for each crop in `rows`. */
function compareMonths(
  rows: Record<CalendarColumn, string>[],
  listSheetMonths: (sheet: CareSheet) => number[],
): Comparison[] {
  return groupRowsBySheet(rows, findCropSheet).flatMap(([sheet, cropRows]) => {
    const referenceMonths = cropRows.flatMap((row) =>
      listWindowMonths([{ from: Number(row.from_month), to: Number(row.to_month) }]),
    );
    return listSheetMonths(sheet).map((month) => ({
      subject: `${sheet.speciesName} (${month})`,
      isMatch: referenceMonths.includes(month),
    }));
  });
}

export async function compareSowingMonths(
  dataDirectory: string,
  country: string,
): Promise<Comparison[]> {
  const rows = await readReferenceRows<CalendarColumn>(dataDirectory, 'calendars/calendars.csv');
  return compareMonths(
    rows.filter((row) => row.region.startsWith(country) && row.action !== 'harvest'),
    ({ sowing }) => (sowing ? listSowingMonths(sowing) : []),
  );
}

export async function compareGardenHarvestMonths(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<CalendarColumn>(dataDirectory, 'calendars/calendars.csv');
  return compareMonths(
    rows.filter((row) => row.region === 'France' && row.action === 'harvest'),
    (sheet) => listWindowMonths(sheet.harvestWindows),
  );
}

export async function compareFrostWeeks(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<keyof CropRow | 'from_week' | 'to_week'>(
    dataDirectory,
    'calendars/weeks-from-last-frost.csv',
  );
  return compareCrops(rows, ({ sowOutdoors, plantOut }, cropRows) =>
    [sowOutdoors, plantOut].some(
      (weeks) =>
        weeks &&
        cropRows.some((row) =>
          hasOverlap({ min: weeks.from, max: weeks.to }, parseRange(row.from_week, row.to_week)),
        ),
    ),
  );
}

export async function compareDaysToMaturity(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<keyof CropRow | 'days_min' | 'days_max'>(
    dataDirectory,
    'calendars/maturity-spacing-family.csv',
  );
  return compareCrops(
    rows.filter((row) => row.days_min !== ''),
    ({ daysToMaturity }, cropRows) =>
      daysToMaturity &&
      cropRows.some((row) => hasOverlap(daysToMaturity, parseRange(row.days_min, row.days_max))),
  );
}

export async function compareSpacing(dataDirectory: string): Promise<Comparison[]> {
  const rows = await readReferenceRows<keyof CropRow | 'spacing_cm_min' | 'spacing_cm_max'>(
    dataDirectory,
    'calendars/maturity-spacing-family.csv',
  );
  return compareCrops(
    rows.filter((row) => row.spacing_cm_min !== ''),
    ({ spacingCm }, cropRows) =>
      cropRows.some((row) =>
        isNearRange(spacingCm, parseRange(row.spacing_cm_min, row.spacing_cm_max)),
      ),
  );
}
