import { addDays, getEarlierDate, RAIN_SKIP_MM } from '@plotling/contract';
import type { PlannedTask, PlannerInput, PlannerPlant } from '../planner-types';

type PastWeather = Pick<PlannerInput, 'today' | 'soil'>;

/** This much rain within two days counts as a watering. */
const SOAKING_RAIN_MM = 10;
/** A day with less does not extend the previous day's rain. */
const MIN_RAIN_DAY_MM = 2;

export function findLastSoakingDate({ today, soil }: PastWeather): string | null {
  if (!soil) return null;
  const firstForecastDate = getEarlierDate(today, soil.fetchedOn ?? today);
  const day = soil.weatherSeries.findLast(({ date, precipMm }, index, days) => {
    if (date >= firstForecastDate || precipMm === null || precipMm < MIN_RAIN_DAY_MM) return false;
    return precipMm + (days[index - 1]?.precipMm ?? 0) >= SOAKING_RAIN_MM;
  });
  return day?.date ?? null;
}

/** A watering that was skipped for rain returns the next day if too little fell for a skip. */
export function findMissedRain(
  { exposure, lastSkippedOn, lastSkipForecastMm, lastWateredOn }: PlannerPlant,
  { soil }: PastWeather,
): Pick<PlannedTask, 'dueOn' | 'missedRain'> | null {
  if (exposure !== 'open' || !lastSkippedOn || !lastSkipForecastMm) return null;
  if (lastWateredOn !== null && lastWateredOn >= lastSkippedOn) return null;

  const fallenMm = soil?.weatherSeries.find((day) => day.date === lastSkippedOn)?.precipMm ?? null;
  if (fallenMm === null || fallenMm >= RAIN_SKIP_MM) return null;
  return {
    dueOn: addDays(lastSkippedOn, 1),
    missedRain: { forecastMm: lastSkipForecastMm, fallenMm },
  };
}
