import { addDays, getEarlierDate, getLaterDate } from '@plotling/contract';
import type { DatePeriod } from '../../../../knowledge/climate/garden-windows.rules';
import type { PlannerInput } from '../planner-types';

type Weather = Pick<PlannerInput, 'forecast'>;

export interface Night {
  date: string;
  minC: number;
}

/** A frost this long before the usual first one is an autumn frost, and not a late spring one. */
export const EARLY_FROST_DAYS = 50;
/** In a mild autumn, a job that follows the first frost waits for it this long. */
const MAX_FROST_WAIT_DAYS = 14;

/** The forecast's nights in `period` with a minimum of `limitC` or less. */
export function listColdNights({ forecast }: Weather, limitC: number, period: DatePeriod): Night[] {
  return forecast.flatMap(({ date, minC }) =>
    minC !== null && minC <= limitC && date >= period.startsOn && date <= period.endsOn
      ? { date, minC }
      : [],
  );
}

/** An estimated date applies only beyond the forecast, which knows better. */
export function postponePastForecast(estimatedOn: string, { forecast }: Weather): string {
  const lastNight = forecast.findLast((day) => day.minC !== null);
  return lastNight ? getLaterDate(estimatedOn, addDays(lastNight.date, 1)) : estimatedOn;
}

/** The date of the autumn's first frost: the forecast's, or else about `estimatedOn`. */
export function findFirstFrostDate(estimatedOn: string, weather: Weather): string {
  const endsOn = addDays(estimatedOn, MAX_FROST_WAIT_DAYS);
  const startsOn = addDays(estimatedOn, -EARLY_FROST_DAYS);
  const [frost] = listColdNights(weather, 0, { startsOn, endsOn });
  return frost?.date ?? getEarlierDate(postponePastForecast(estimatedOn, weather), endsOn);
}
