import { addDays, countDaysBetween } from '@plotling/contract';
import { clamp } from '../../../lib/clamp';
import { getWindowRegion, hasSeasons, type GardenSite } from './climate.rules';
import frostModel from './frost-model.json';
import { computeFrostPredictors, selectFrostModel } from './frost-predictors';
import type { DatePeriod } from './garden-windows.rules';
import { createSiteCache } from './site-cache';

/** Days are days of a northern year. A frost is an air minimum of 0 °C or less. */
export type FrostEstimate = Record<keyof typeof frostModel.europe, number>;
export type FrostCoefficients = Record<keyof FrostEstimate, number[]>;

/** One winter in a garden. */
export interface Winter {
  /** The middle of its coldest weeks. */
  midwinterOn: string;
  /** The coldest night of an average winter. */
  minC: number;
  /** Null where most winters have no frost. `early` and `safe` hold nine years in ten. */
  frost: { earlyFirstOn: string; firstOn: string; lastOn: string; safeLastOn: string } | null;
}

const MIDWINTER_DAY = 20;
const DAYS_PER_YEAR = 365;
/** In spring and autumn, the coldest nights change by about 1 °C in this many days. */
const DAYS_PER_DEGREE = 5;
/** The same near midwinter, where the curve is flatter. */
const MIDWINTER_DAYS_PER_DEGREE = 9;
/** A hard winter is this much colder than an average one. */
const HARD_WINTER_MARGIN_C = 2;
const COLD_PERIOD_HALF_DAYS = { min: 30, max: 145 };

const getCachedEstimate = createSiteCache<FrostEstimate>();
const getCachedWinter = createSiteCache<Winter | null>();

/** The winter whose middle is nearest to `date`, or null in a garden without one. */
export function findNearestWinter(site: GardenSite, date: string): Winter | null {
  return getCachedWinter(site, date, () => computeNearestWinter(site, date));
}

function computeNearestWinter(site: GardenSite, date: string): Winter | null {
  if (!hasSeasons(site) || getWindowRegion(site) === 'tropical') return null;
  const estimate = getFrostEstimate(site);
  const midwinterOn =
    site.lat >= 0
      ? `${addDays(date, 163).slice(0, 4)}-01-20`
      : `${addDays(date, -19).slice(0, 4)}-07-21`;
  const toDate = (day: number) => addDays(midwinterOn, day - MIDWINTER_DAY);
  const hasFrost = estimate.winterMinC <= 0 && estimate.lastDay >= MIDWINTER_DAY;
  return {
    midwinterOn,
    minC: estimate.winterMinC,
    frost: hasFrost
      ? {
          earlyFirstOn: toDate(estimate.earlyFirstDay - DAYS_PER_YEAR),
          firstOn: toDate(estimate.firstDay - DAYS_PER_YEAR),
          lastOn: toDate(estimate.lastDay),
          safeLastOn: toDate(estimate.safeLastDay),
        }
      : null,
  };
}

/** The first winter whose middle is after `date`. */
export function findNextWinter(site: GardenSite, date: string): Winter | null {
  return findNearestWinter(site, addDays(date, 183));
}

/** The dates outside which nights stay above `limitC`, nine years in ten. Null if they always do. */
export function getColdPeriod(winter: Winter, limitC: number): DatePeriod | null {
  const { midwinterOn, minC, frost } = winter;
  const degreesBelowLimit = limitC - (minC - HARD_WINTER_MARGIN_C);
  if (degreesBelowLimit <= 0) return null;

  const countDaysFromMidwinter = (frostOn: string | undefined) => {
    const dayCount = frostOn
      ? Math.abs(countDaysBetween(midwinterOn, frostOn)) + limitC * DAYS_PER_DEGREE
      : degreesBelowLimit * MIDWINTER_DAYS_PER_DEGREE;
    return Math.round(clamp(dayCount, COLD_PERIOD_HALF_DAYS.min, COLD_PERIOD_HALF_DAYS.max));
  };
  return {
    startsOn: addDays(midwinterOn, -countDaysFromMidwinter(frost?.earlyFirstOn)),
    endsOn: addDays(midwinterOn, countDaysFromMidwinter(frost?.safeLastOn)),
  };
}

export function computeFrostEstimate(
  predictors: number[],
  coefficients: FrostCoefficients,
): FrostEstimate {
  const predict = (name: keyof FrostEstimate) =>
    Math.round(
      predictors.reduce((sum, value, index) => sum + value * (coefficients[name][index] ?? 0), 0),
    );
  // Every garden keeps some weeks of summer, however far the regression extrapolates.
  const lastDay = clamp(predict('lastDay'), 0, 180);
  const firstDay = clamp(predict('firstDay'), 220, 366);
  return {
    lastDay,
    safeLastDay: clamp(predict('safeLastDay'), lastDay + 7, 190),
    firstDay,
    earlyFirstDay: clamp(predict('earlyFirstDay'), 210, firstDay - 7),
    winterMinC: predict('winterMinC'),
  };
}

function getFrostEstimate(site: GardenSite): FrostEstimate {
  const model = selectFrostModel(site);
  return getCachedEstimate(site, model, () =>
    computeFrostEstimate(computeFrostPredictors(model, site), frostModel[model]),
  );
}
