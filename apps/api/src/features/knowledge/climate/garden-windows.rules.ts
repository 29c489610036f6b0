import {
  formatUtcDate,
  type CareSheet,
  type ClimateZone,
  type Exposure,
  type MonthWindow,
  type WindowRegion,
} from '@plotling/contract';
import { clamp } from '../../../lib/clamp';
import {
  convertHemisphereMonth,
  getWindowRegion,
  hasSeasons,
  type GardenClimate,
} from './climate.rules';

const SHEET_WINDOWS = {
  prune: (sheet) => sheet.pruneWindows,
  harvest: (sheet) => sheet.harvestWindows,
  bloom: (sheet) => sheet.bloomWindows,
  hedgeTrim: (sheet) => sheet.hedgeTrimWindows,
  feed: (sheet) => sheet.feeding?.windows,
  repot: (sheet) => sheet.repotting?.windows,
  divide: (sheet) => sheet.dividing?.windows,
  mulch: (sheet) => sheet.mulchWindows,
  planting: (sheet) => sheet.plantingWindows,
  mow: (sheet) => sheet.lawn?.mowWindows,
  repairLawn: (sheet) => sheet.lawn?.repairWindows,
  dormancy: (sheet) => sheet.dormancy?.windows,
} satisfies Record<string, (sheet: CareSheet) => MonthWindow[] | undefined>;
export type WindowTopic = keyof typeof SHEET_WINDOWS;

/** Calendar months in the garden's hemisphere. Their dates are `shiftDays` later. */
export interface GardenWindows {
  months: MonthWindow[];
  shiftDays: number;
}

/** Inclusive. */
export interface DatePeriod {
  startsOn: string;
  endsOn: string;
}

/** One year's occurrence of a window. `key` is its first year and month, before any shift. */
export interface WindowPeriod extends DatePeriod {
  key: string;
}

/** Days by which a zone's seasons follow the temperate months. */
const SEASON_SHIFT_DAYS: Record<ClimateZone, number> = {
  tropical: 0,
  highland: 0,
  desert: -14,
  mediterranean: -14,
  subtropical: -14,
  steppe: 0,
  oceanic: 0,
  continental: 7,
  subarctic: 14,
  alpine: 14,
};

/** In a cold garden, outdoor jobs wait for the thaw, and end in time for growth to harden. */
const COLD_WORKING_MONTHS: Partial<Record<WindowTopic, MonthWindow>> = {
  hedgeTrim: { from: 4, to: 8 },
  feed: { from: 5, to: 8 },
  repot: { from: 4, to: 9 },
  divide: { from: 5, to: 9 },
  mulch: { from: 5, to: 10 },
  planting: { from: 5, to: 9 },
  mow: { from: 5, to: 9 },
  repairLawn: { from: 5, to: 8 },
};

/** The only source of a sheet's months in a garden, so that all features give the same dates. */
export function getGardenWindows(
  sheet: CareSheet,
  topic: WindowTopic,
  climate: GardenClimate,
  exposure: Exposure = sheet.usualExposure,
): GardenWindows {
  const { months, shiftDays } =
    exposure === 'indoor'
      ? { months: SHEET_WINDOWS[topic](sheet) ?? [], shiftDays: 0 }
      : getOutdoorWindows(sheet, topic, climate);
  return {
    months: months.map(({ from, to }) => ({
      from: convertHemisphereMonth(from, climate),
      to: convertHemisphereMonth(to, climate),
    })),
    shiftDays,
  };
}

/** For each window, its earliest occurrence that has not ended by `date`; soonest first. */
export function findWindowPeriods(
  { months, shiftDays }: GardenWindows,
  date: string,
): WindowPeriod[] {
  const periods = months.map((window) => {
    let year = Number(date.slice(0, 4)) - 1;
    while (getWindowEnd(window, year, shiftDays) < date) year += 1;
    return {
      key: `${year}-${window.from}`,
      startsOn: addDaysToMonthStart(year, window.from, shiftDays),
      endsOn: getWindowEnd(window, year, shiftDays),
    };
  });
  return periods.sort((first, second) => first.startsOn.localeCompare(second.startsOn));
}

export function isInWindows(windows: GardenWindows, date: string): boolean {
  return findWindowPeriods(windows, date).some((period) => period.startsOn <= date);
}

/** In northern months. */
function getOutdoorWindows(
  sheet: CareSheet,
  topic: WindowTopic,
  climate: GardenClimate,
): GardenWindows {
  const region = getWindowRegion(climate);
  const months = SHEET_WINDOWS[topic](sheet) ?? [];
  const shiftDays = SEASON_SHIFT_DAYS[climate.climateZone];
  const regionalMonths = region && getRegionalMonths(sheet, topic, region, hasSeasons(climate));
  if (!regionalMonths) return { months, shiftDays };
  // Regional months include their region's shift. The cold ones are for a continental garden.
  return {
    months: regionalMonths,
    shiftDays: Math.max(0, shiftDays - SEASON_SHIFT_DAYS.continental),
  };
}

/** Undefined where the temperate months apply. */
function getRegionalMonths(
  sheet: CareSheet,
  topic: WindowTopic,
  region: WindowRegion,
  isSeasonal: boolean,
): MonthWindow[] | undefined {
  if (topic === 'prune' || topic === 'harvest' || topic === 'bloom') {
    const field = `${topic}Windows` as const;
    const months = sheet.regionalWindows?.[region]?.[field];
    if (months || region !== 'tropical') return months;
    return isSeasonal ? sheet.regionalWindows?.mediterranean?.[field] : [];
  }
  const months = SHEET_WINDOWS[topic](sheet) ?? [];
  if (region === 'tropical' && topic === 'mow' && sheet.lawn) return [{ from: 1, to: 12 }];
  if (region !== 'cold') return undefined;

  const workingMonths = COLD_WORKING_MONTHS[topic];
  if (!workingMonths) return months.map(delayDormancy);
  const clamped = months.map((window) => clampWindow(window, workingMonths));
  return clamped.filter(
    (window, index) => clamped.findLastIndex(({ from }) => from === window.from) === index,
  );
}

function clampWindow({ from, to }: MonthWindow, limits: MonthWindow): MonthWindow {
  if (from <= to) {
    return { from: clamp(from, limits.from, limits.to), to: clamp(to, limits.from, limits.to) };
  }
  // A window that spans the winter keeps its autumn part, or else moves to spring.
  if (from <= limits.to) return { from, to: limits.to };
  return { from: limits.from, to: Math.max(to, limits.from) };
}

/** After a late spring, a summer rest starts a month later and a winter rest ends a month later. */
function delayDormancy({ from, to }: MonthWindow): MonthWindow {
  return from <= to ? { from: Math.min(from + 1, to), to } : { from, to: to + 1 };
}

function getWindowEnd({ from, to }: MonthWindow, startYear: number, shiftDays: number): string {
  return addDaysToMonthStart(to < from ? startYear + 1 : startYear, to + 1, shiftDays - 1);
}

/** Month 13 is January of the next year. */
function addDaysToMonthStart(year: number, month: number, dayCount: number): string {
  return formatUtcDate(Date.UTC(year, month - 1, 1 + dayCount));
}
