import {
  addDays,
  countDaysBetween,
  FROZEN_GROUND_C,
  getLaterDate,
  HEAT_SHIFT_C,
  RAIN_SKIP_MM,
  type DailyForecast,
} from '@plotling/contract';
import {
  createPendingTask,
  type PlannedTask,
  type PlannerInput,
  type PlannerPlant,
} from './planner-types';

type Weather = Pick<PlannerInput, 'today' | 'forecast'>;
type Skip = Pick<PlannedTask, 'skipReason' | 'forecastValue'>;

/** A forecast covers today and this many more days. Only a gap within them is an outage. */
const FORECAST_HORIZON_DAYS = 15;

/** The plant's one open watering by its plain interval. */
export function planWatering(plant: PlannerPlant): PlannedTask {
  const intervalStart = getIntervalStart(plant);
  return createPendingTask('water', {
    planKey: `water:${plant.id}`,
    plantId: plant.id,
    dueOn: intervalStart ? addDays(intervalStart, plant.wateringEveryDays) : plant.addedOn,
  });
}

/** Postpones it to the diagnosis's follow-up. A watering since then means that the soil was dry. */
export function waitForDrySoil(
  watering: PlannedTask,
  { dryingPeriod, lastWateredOn }: PlannerPlant,
): PlannedTask {
  if (!dryingPeriod || (lastWateredOn && lastWateredOn > dryingPeriod.startsOn)) return watering;
  const { problemCode, endsOn } = dryingPeriod;
  return {
    ...watering,
    problemCode,
    missedRain: null,
    dueOn: getLaterDate(watering.dueOn, endsOn),
  };
}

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
  // The soil water balance already includes the heat.
  const isDueBySoil = watering.dueOn === watering.moistUntil;
  const isPostponed = watering.state === 'snoozed' || watering.problemCode !== null;
  const isMovable = !isPostponed && !isDueBySoil && canWaterOn(previousDate, plant, weather);
  if (day.maxC >= HEAT_SHIFT_C && isMovable) {
    return {
      ...watering,
      dueOn: previousDate,
      weatherTag: 'moved for heat',
      forecastValue: day.maxC,
    };
  }
  return watering;
}

/** Dates in `range` of the waterings that would follow the open one. */
export function projectWateringDates(
  watering: { dueOn: string; wateringEveryDays: number },
  today: string,
  range: { from: string; to: string },
): string[] {
  const interval = watering.wateringEveryDays;
  const start = getLaterDate(watering.dueOn, today);
  const firstRepeat = Math.max(1, Math.ceil(countDaysBetween(start, range.from) / interval));

  const dates: string[] = [];
  let date = addDays(start, firstRepeat * interval);
  while (date <= range.to) {
    dates.push(date);
    date = addDays(date, interval);
  }
  return dates;
}

function getIntervalStart({ lastWateredOn, lastSkippedOn }: PlannerPlant): string | null {
  if (lastWateredOn && lastSkippedOn) return getLaterDate(lastWateredOn, lastSkippedOn);
  return lastWateredOn ?? lastSkippedOn;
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
