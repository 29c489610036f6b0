import {
  addDays,
  FROZEN_GROUND_C,
  getLaterDate,
  HEAT_SHIFT_C,
  RAIN_SKIP_MM,
  type DailyForecast,
} from '@plotling/contract';
import type { PlannedTask, PlannerInput, PlannerPlant } from '../planner-types';

type Weather = Pick<PlannerInput, 'today' | 'forecast'>;
type Skip = Pick<PlannedTask, 'skipReason' | 'forecastValue'>;

/** A forecast covers today and this many more days. Only a gap within them is an outage. */
const FORECAST_HORIZON_DAYS = 15;

export function adjustForWeather(
  watering: PlannedTask,
  plant: PlannerPlant,
  weather: Weather,
): PlannedTask {
  const lastForecastDate = addDays(weather.today, FORECAST_HORIZON_DAYS);
  if (plant.exposure === 'indoor' || watering.dueOn > lastForecastDate) return watering;

  // An overdue watering would happen today, so today's weather applies to it.
  const day = getForecastDay(weather, getLaterDate(watering.dueOn, weather.today));

  const skip = findSkip(plant, day);
  if (skip) return { ...watering, ...skip, state: 'skipped', dueOn: day.date };

  if (day.maxC === null || (plant.exposure === 'open' && day.precipMm === null)) {
    return { ...watering, weatherTag: 'weather unavailable' };
  }

  const previousDate = addDays(watering.dueOn, -1);
  const isPostponed = watering.state === 'snoozed' || watering.problemCode !== null;
  const isMovable = !isPostponed && canWaterOn(previousDate, plant, weather);
  if (day.maxC >= HEAT_SHIFT_C && isMovable) {
    return {
      ...watering,
      dueOn: previousDate,
      moistUntil: watering.moistUntil === watering.dueOn ? previousDate : watering.moistUntil,
      weatherTag: 'moved for heat',
      forecastValue: day.maxC,
    };
  }
  return watering;
}

function getForecastDay({ forecast }: Weather, date: string): DailyForecast {
  const unknownDay = { date, precipMm: null, maxC: null, minC: null };
  return forecast.find((day) => day.date === date) ?? unknownDay;
}

export function findSkip(
  plant: Pick<PlannerPlant, 'exposure'>,
  { precipMm, maxC }: DailyForecast,
): Skip | null {
  if (plant.exposure === 'open' && precipMm !== null && precipMm >= RAIN_SKIP_MM) {
    return { skipReason: 'rain expected', forecastValue: precipMm };
  }
  if (maxC !== null && maxC <= FROZEN_GROUND_C) {
    return { skipReason: 'ground frozen', forecastValue: maxC };
  }
  return null;
}

function canWaterOn(date: string, plant: PlannerPlant, weather: Weather): boolean {
  return (
    date >= weather.today &&
    date !== plant.lastWateredOn &&
    findSkip(plant, getForecastDay(weather, date)) === null
  );
}
