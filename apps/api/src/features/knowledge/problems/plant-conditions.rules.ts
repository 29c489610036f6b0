import { addDays, countDaysBetween, type DailyForecast, type Exposure } from '@plotling/contract';
import type { ProblemCondition } from '@plotling/data';

const WEATHER_DAY_COUNT = 14;
/** With fewer recorded days, neither a wet nor a dry period can be told. */
const MIN_WEATHER_DAY_COUNT = 5;
const WET_MM_PER_DAY = 3;
const DRY_MM_PER_DAY = 0.4;
const HEAT_C = 30;
const COOL_MAX_C = 15;
const RECENT_PLANTING_DAYS = 42;
/** Intervals that differ from the planned one by this factor count as frequent or missed. */
const INTERVAL_DEVIATION_FACTOR = 1.6;
const MIN_MISSED_DAYS = 2;

export const RECENT_WATERING_COUNT = 4;

export interface PlantHistory {
  exposure: Exposure;
  isInGround: boolean;
  plantedOn: string | null;
  wateringEveryDays: number;
  /** Newest first. */
  wateringDates: string[];
}

/** What the records show of the plant's last weeks. `weatherDays` may include any other days. */
export function listPlantConditions(
  plant: PlantHistory,
  weatherDays: DailyForecast[],
  today: string,
): ProblemCondition[] {
  const { exposure, isInGround, plantedOn } = plant;
  const conditions = listWeatherConditions(exposure, weatherDays, today);
  if (!isInGround) conditions.push('container');
  if (plantedOn && plantedOn <= today && plantedOn >= addDays(today, -RECENT_PLANTING_DAYS))
    conditions.push('recentPlanting');

  const watering = findWateringCondition(plant, today);
  const hasHadRain = exposure === 'open' && !conditions.includes('dryWeather');
  if (watering && !(watering === 'missedWatering' && hasHadRain)) conditions.push(watering);
  return conditions;
}

export function listWeatherConditions(
  exposure: Exposure,
  weatherDays: DailyForecast[],
  today: string,
): ProblemCondition[] {
  if (exposure === 'indoor') return [];
  const firstDate = addDays(today, -WEATHER_DAY_COUNT);
  const days = weatherDays.filter(({ date }) => date >= firstDate && date < today);
  const highs = days.flatMap((day) => day.maxC ?? []);
  const rainfalls = days.flatMap((day) => day.precipMm ?? []);

  const conditions: ProblemCondition[] = [];
  if (days.some(({ minC }) => minC !== null && minC <= 0)) conditions.push('frost');
  if (highs.some((high) => high >= HEAT_C)) conditions.push('heat');
  const isCool = highs.length >= MIN_WEATHER_DAY_COUNT && getMean(highs) < COOL_MAX_C;
  if (isCool) conditions.push('coolWeather');
  if (exposure === 'open' && rainfalls.length >= MIN_WEATHER_DAY_COUNT) {
    if (getMean(rainfalls) >= WET_MM_PER_DAY) conditions.push('wetWeather');
    if (getMean(rainfalls) <= DRY_MM_PER_DAY && !isCool) conditions.push('dryWeather');
  }
  return conditions;
}

function findWateringCondition(
  { wateringDates, wateringEveryDays }: PlantHistory,
  today: string,
): ProblemCondition | undefined {
  const [lastDate, ...earlierDates] = wateringDates.slice(0, RECENT_WATERING_COUNT);
  if (!lastDate) return undefined;
  const missedAfterDays = Math.max(
    wateringEveryDays * INTERVAL_DEVIATION_FACTOR,
    wateringEveryDays + MIN_MISSED_DAYS,
  );
  if (countDaysBetween(lastDate, today) > missedAfterDays) return 'missedWatering';

  const firstDate = earlierDates.at(-1);
  if (!firstDate || earlierDates.length < 2) return undefined;
  const meanIntervalDays = countDaysBetween(firstDate, lastDate) / earlierDates.length;
  const isFrequent = meanIntervalDays * INTERVAL_DEVIATION_FACTOR < wateringEveryDays;
  return isFrequent ? 'frequentWatering' : undefined;
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
