import {
  listWindowMonths,
  type CareSheet,
  type MonthWindow,
  type Sowing,
} from '@plotling/contract';
import { expect, it } from 'vitest';

import { careSheets } from './index';

const TOXICITY_SUBJECTS = ['cats', 'dogs', 'people'] as const;

function hasSharedMonth(first: MonthWindow[] = [], second: MonthWindow[] = []) {
  return listWindowMonths(first).some((month) => listWindowMonths(second).includes(month));
}

function isToxic(sheet: CareSheet) {
  return Object.values(sheet.toxicity).includes('toxic');
}

function isHarvested(sheet: CareSheet) {
  return sheet.harvestWindows.length > 0;
}

const SHEET_FAULTS: Record<string, (sheet: CareSheet) => unknown> = {
  'lacks its foliage or size': (sheet) => !sheet.foliage || !sheet.heightCm || !sheet.spreadCm,
  'lacks an overwintering method, weeds aside': (sheet) => !sheet.isWeed && !sheet.overwintering,
  'has prune windows beside a kind question': (sheet) =>
    sheet.kindQuestion &&
    [sheet, ...Object.values(sheet.regionalWindows ?? {})].some(
      (windows) => windows.pruneWindows?.length,
    ),
  'has only one of pruning group and prune windows': (sheet) =>
    !!sheet.pruningGroup !== sheet.pruneWindows.length > 0,
  'is a hedge whose trim and prune months differ': ({
    pruningGroup,
    pruneWindows,
    hedgeTrimWindows,
  }) =>
    pruningGroup === 'hedge' &&
    listWindowMonths(hedgeTrimWindows ?? pruneWindows).join() !==
      listWindowMonths(pruneWindows).join(),
  'has overlapping windows in one list': (sheet) =>
    [sheet, ...Object.values(sheet.regionalWindows ?? {})]
      .flatMap((windows) => [windows.pruneWindows, windows.harvestWindows, windows.bloomWindows])
      .map((windows) => listWindowMonths(windows ?? []))
      .some((months) => new Set(months).size < months.length),
  'is harvested without a ripeness sign': (sheet) => isHarvested(sheet) && !sheet.ripeness,
  'is a lasting crop without years to a first harvest': (sheet) =>
    isHarvested(sheet) &&
    sheet.overwintering !== 'clear' &&
    sheet.yearsToFirstHarvest === undefined,
  'overwinters an annual': (sheet) =>
    sheet.lifecycle === 'annual' && !sheet.isWeed && sheet.overwintering !== 'clear',
  'is hardy but damaged above -10 °C': (sheet) =>
    sheet.overwintering === 'hardy' && sheet.minTempC > -10,
  'has a spring frost limit below its winter limit': (sheet) =>
    sheet.springFrost && sheet.springFrost.tempC <= sheet.minTempC,
  'is comfortable below its lowest temperature': (sheet) =>
    sheet.comfortTempC && sheet.comfortTempC.min < sheet.minTempC,
  'is a houseplant without humidity and temperature ranges': (sheet) =>
    sheet.usualExposure === 'indoor' && !(sheet.humidityPercent && sheet.comfortTempC),
  'is watered outdoors without a drought tolerance': (sheet) =>
    sheet.usualExposure === 'open' && sheet.needsWatering && !sheet.droughtTolerance,
  'waters a weed': (sheet) => sheet.isWeed && sheet.needsWatering,
  'feeds a dormant plant': (sheet) =>
    hasSharedMonth(sheet.feeding?.windows, sheet.dormancy?.windows),
  'flowers while it is kept dry': (sheet) =>
    sheet.dormancy?.isKeptDry && hasSharedMonth(sheet.bloomWindows, sheet.dormancy.windows),
  'has feeding windows that contradict its feed': ({ feeding }) =>
    feeding && (feeding.feed === 'none') !== (feeding.windows.length === 0),
  'lists a problem twice': ({ problems }) => new Set(problems).size < problems.length,
  'rates a toxicity that it does not state': (sheet) =>
    TOXICITY_SUBJECTS.some(
      (subject) => sheet.toxicitySeverity[subject] && sheet.toxicity[subject] !== 'toxic',
    ),
  'has only one of toxicity and toxic parts': (sheet) =>
    isToxic(sheet) !== sheet.toxicParts.length > 0,
  'is a toxic crop with every part toxic to people': (sheet) =>
    isHarvested(sheet) && sheet.toxicity.people === 'toxic' && sheet.toxicParts.includes('all'),
  'names an edible part without being toxic to people': (sheet) =>
    sheet.ediblePart && sheet.toxicity.people !== 'toxic',
  'burns skin without being toxic to people': (sheet) =>
    sheet.contactHazard?.startsWith('burns') && sheet.toxicity.people !== 'toxic',
};

const SOWING_FAULTS: Record<string, (sowing: Sowing) => unknown> = {
  'never reaches the ground': (sowing) => !sowing.sowOutdoors && !sowing.plantOut,
  'starts indoors without an earlier week than planting out': ({ sowIndoors, plantOut }) =>
    sowIndoors && !(plantOut && sowIndoors.from < plantOut.from && sowIndoors.to < plantOut.to),
  'plants a warm-season crop out before the last frost': ({ season, plantOut }) =>
    season === 'warm' && plantOut && plantOut.from < 0,
  'has only one of days to maturity and their start': (sowing) =>
    !sowing.daysToMaturity !== !sowing.maturityFrom,
  'counts maturity from a planting out that it lacks': (sowing) =>
    sowing.maturityFrom === 'plantingOut' && !sowing.plantOut,
  'has rows closer than its plants': (sowing) => sowing.rowSpacingCm < sowing.spacingCm,
};

it.each(Object.entries(SHEET_FAULTS))('has no sheet that %s', (_fault, hasFault) => {
  expect(careSheets.filter(hasFault).map((sheet) => sheet.speciesName)).toEqual([]);
});

it.each(Object.entries(SOWING_FAULTS))('has no sowing that %s', (_fault, hasFault) => {
  const faultySheets = careSheets.filter(({ sowing }) => sowing && hasFault(sowing));
  expect(faultySheets.map((sheet) => sheet.speciesName)).toEqual([]);
});
