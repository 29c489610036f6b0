import {
  addDays,
  countDaysBetween,
  getRootGrowth,
  isEstablishedInGround,
  wasEstablishedWhenAdded,
  type MoistureEstimate,
  type SoilMoisture,
  type SoilType,
} from '@plotling/contract';
import type { WeatherDay } from '../../../../../adapters/weather/weather-client';
import { clamp } from '../../../../../lib/clamp';
import type { PlannerInput, PlannerPlant } from '../planner-types';
import {
  advanceDepletion,
  computeExtraterrestrialRadiation,
  computeHargreavesEt0,
  computeRootZone,
} from './fao56.rules';
import {
  AVAILABLE_WATER_BY_SOIL,
  getCropWaterUse,
  getEstablishedWaterUse,
} from './water-properties';

/** Without a watering to start from, the balance needs this much past weather. */
const MIN_HISTORY_DAYS = 21;
/** Less wets only the surface, so a watering waits for this, or for half of the available water. */
const MIN_WATERING_MM = 10;
/** Limits estimates in winter, when a plant uses almost no water. */
const MAX_DRYING_DAYS = 45;
/** Rain below this share of ET0 evaporates before it reaches the roots. */
const MIN_EFFECTIVE_RAIN_SHARE = 0.2;

interface BalanceDay {
  date: string;
  rainMm: number;
  et0Mm: number;
}

export interface WaterBalance extends MoistureEstimate {
  /** How long a watering lasts in the forecast's weather, without rain. */
  dryingDays: number;
}

interface SoilConditions {
  today: string;
  soilType: SoilType;
  /** Consecutive days that include today, or none. Rain that is only forecast is 0. */
  days: BalanceDay[];
}

/** What the estimates of all plants in a garden share. */
export function getSoilConditions({
  today,
  climate,
  soil,
}: Pick<Required<PlannerInput>, 'today' | 'climate' | 'soil'>): SoilConditions {
  const knownDays = soil.weatherSeries.flatMap((day) => toBalanceDay(day, climate.lat) ?? []);
  const todayIndex = knownDays.findIndex((day) => day.date === today);
  const days =
    todayIndex === -1
      ? []
      : knownDays.filter((day, index) => countDaysBetween(today, day.date) === index - todayIndex);
  const isObserved = (date: string) => date < today && date < (soil.fetchedOn ?? today);
  return {
    today,
    soilType: soil.soilType,
    days: days.map((day) => (isObserved(day.date) ? day : { ...day, rainMm: 0 })),
  };
}

/** Null if the day's rain or evapotranspiration is unknown. */
export function toBalanceDay(day: WeatherDay, lat: number): BalanceDay | null {
  const et0Mm = day.et0Mm ?? estimateEt0(day, lat);
  if (et0Mm === null || day.precipMm === null) return null;
  const rainMm = day.precipMm < MIN_EFFECTIVE_RAIN_SHARE * et0Mm ? 0 : day.precipMm;
  return { date: day.date, rainMm, et0Mm };
}

export function estimateMoisture(
  plant: PlannerPlant,
  conditions: SoilConditions,
): WaterBalance | Exclude<SoilMoisture, MoistureEstimate> {
  if (plant.exposure !== 'open' || !plant.isInGround) return { status: 'notInOpenGround' };

  return hasEnoughHistory(plant, conditions)
    ? runWaterBalance(plant, conditions)
    : { status: 'weatherUnavailable' };
}

function hasEnoughHistory(plant: PlannerPlant, { today, days }: SoilConditions): boolean {
  const firstDate = days[0]?.date;
  if (firstDate === undefined) return false;
  const knownOn = plant.lastWateredOn ?? findAssumedMoistDate(plant);
  return (
    (knownOn !== null && knownOn >= firstDate) ||
    countDaysBetween(firstDate, today) >= MIN_HISTORY_DAYS
  );
}

/** A plant that was cared for before it was added starts halfway to its next watering, at worst. */
function findAssumedMoistDate(plant: PlannerPlant): string | null {
  return plant.lastWateredOn === null && wasEstablishedWhenAdded(plant, plant.careSheet)
    ? plant.addedOn
    : null;
}

/** The soil is full on the first day of the series, and after a watering. */
function runWaterBalance(
  plant: PlannerPlant,
  { today, soilType, days }: SoilConditions,
): WaterBalance {
  const { careSheet } = plant;
  const waterUse = isEstablishedInGround(plant, careSheet, today)
    ? getEstablishedWaterUse(careSheet)
    : getCropWaterUse(careSheet, getRootGrowth(plant, careSheet, today));
  const zone = computeRootZone(AVAILABLE_WATER_BY_SOIL[soilType], waterUse);
  const allowedDepletionMm = Math.max(
    waterUse.wateringFraction * zone.totalWaterMm,
    Math.min(MIN_WATERING_MM, zone.totalWaterMm / 2),
  );
  const assumedMoistOn = findAssumedMoistDate(plant);

  let depletionMm = 0;
  let todayDepletionMm = depletionMm;
  let drySince: string | null = null;
  for (const { date, rainMm, et0Mm } of days) {
    if (date === plant.lastWateredOn) depletionMm = 0;
    if (date === assumedMoistOn) depletionMm = Math.min(depletionMm, allowedDepletionMm / 2);
    if (date === today) todayDepletionMm = depletionMm;
    if (depletionMm <= allowedDepletionMm) drySince = null;
    depletionMm = advanceDepletion(depletionMm, zone, {
      rainMm,
      cropEtMm: waterUse.cropCoefficient * et0Mm,
    });
    if (depletionMm > allowedDepletionMm) drySince ??= date;
  }

  const forecastDays = days.filter((day) => day.date >= today);
  const meanEt0Mm = forecastDays.reduce((sum, day) => sum + day.et0Mm, 0) / forecastDays.length;
  const countDaysToUse = (waterMm: number) =>
    clamp(Math.floor(waterMm / (waterUse.cropCoefficient * meanEt0Mm)), 1, MAX_DRYING_DAYS);
  return {
    status: 'estimated',
    moisture: 1 - todayDepletionMm / zone.totalWaterMm,
    wateringThreshold: 1 - allowedDepletionMm / zone.totalWaterMm,
    moistUntil:
      drySince ??
      addDays(today, forecastDays.length - 1 + countDaysToUse(allowedDepletionMm - depletionMm)),
    dryingDays: countDaysToUse(allowedDepletionMm),
  };
}

function estimateEt0({ date, minC, maxC }: WeatherDay, lat: number): number | null {
  if (minC === null || maxC === null) return null;
  const dayOfYear = countDaysBetween(`${date.slice(0, 4)}-01-01`, date) + 1;
  return computeHargreavesEt0(minC, maxC, computeExtraterrestrialRadiation(lat, dayOfYear));
}
