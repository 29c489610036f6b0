import {
  addDays,
  countDaysBetween,
  type MoistureEstimate,
  type SoilMoisture,
  type SoilType,
} from '@plotling/contract';
import type { WeatherDay } from '../../../../../adapters/weather/weather-client';
import type { PlannerInput, PlannerPlant } from '../planner-types';
import {
  advanceDepletion,
  computeExtraterrestrialRadiation,
  computeHargreavesEt0,
  computeRootZone,
} from './fao56.rules';
import { AVAILABLE_WATER_BY_SOIL, getCropProperties, isWoody } from './water-properties';

const ESTABLISHMENT_DAYS = 42;
const WOODY_ESTABLISHMENT_DAYS = 365;
/** Without a watering to start from, the balance needs this much past weather. */
const MIN_HISTORY_DAYS = 21;
/** A watering is due at this share of the readily available water; the rest is a safety margin. */
const ALLOWED_DEPLETION_SHARE = 0.8;
/** Rain below this share of ET0 evaporates before it reaches the roots. */
const MIN_EFFECTIVE_RAIN_SHARE = 0.2;

interface BalanceDay {
  date: string;
  rainMm: number;
  et0Mm: number;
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

export function estimateMoisture(plant: PlannerPlant, conditions: SoilConditions): SoilMoisture {
  if (plant.exposure !== 'open' || !plant.isInGround) return { status: 'notInOpenGround' };

  const establishedOn = addDays(
    plant.plantedOn ?? plant.addedOn,
    isWoody(plant.careSheet) ? WOODY_ESTABLISHMENT_DAYS : ESTABLISHMENT_DAYS,
  );
  if (conditions.today < establishedOn) return { status: 'establishing', establishedOn };

  return hasEnoughHistory(plant, conditions)
    ? runWaterBalance(plant, conditions)
    : { status: 'weatherUnavailable' };
}

function hasEnoughHistory(
  { lastWateredOn }: PlannerPlant,
  { today, days }: SoilConditions,
): boolean {
  const firstDate = days[0]?.date;
  if (firstDate === undefined) return false;
  const includesWatering = lastWateredOn !== null && lastWateredOn >= firstDate;
  return includesWatering || countDaysBetween(firstDate, today) >= MIN_HISTORY_DAYS;
}

/** The soil starts dry, and a watering fills it. */
function runWaterBalance(
  plant: PlannerPlant,
  { today, soilType, days }: SoilConditions,
): MoistureEstimate {
  const crop = getCropProperties(plant.careSheet);
  const zone = computeRootZone(AVAILABLE_WATER_BY_SOIL[soilType], crop);
  const allowedDepletionMm = ALLOWED_DEPLETION_SHARE * zone.readilyAvailableMm;

  let depletionMm = zone.totalWaterMm;
  let todayDepletionMm = depletionMm;
  let drySince: string | null = null;
  for (const { date, rainMm, et0Mm } of days) {
    if (date === plant.lastWateredOn) depletionMm = 0;
    if (date === today) todayDepletionMm = depletionMm;
    if (depletionMm <= allowedDepletionMm) drySince = null;
    depletionMm = advanceDepletion(depletionMm, zone, {
      rainMm,
      cropEtMm: crop.cropCoefficient * et0Mm,
    });
    if (depletionMm > allowedDepletionMm) drySince ??= date;
  }

  return {
    status: 'estimated',
    moisture: 1 - todayDepletionMm / zone.totalWaterMm,
    wateringThreshold: 1 - allowedDepletionMm / zone.totalWaterMm,
    moistUntil: drySince ?? days.at(-1)?.date ?? today,
  };
}

function estimateEt0({ date, minC, maxC }: WeatherDay, lat: number): number | null {
  if (minC === null || maxC === null) return null;
  const dayOfYear = countDaysBetween(`${date.slice(0, 4)}-01-01`, date) + 1;
  return computeHargreavesEt0(minC, maxC, computeExtraterrestrialRadiation(lat, dayOfYear));
}
