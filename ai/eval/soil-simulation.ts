import {
  FORECAST_DAYS,
  PAST_DAYS,
  type WeatherDay,
} from '../../apps/api/src/adapters/weather/weather-client';
import { planAgenda } from '../../apps/api/src/features/garden/agenda/planner/plan-agenda';
import type { PlannerPlant } from '../../apps/api/src/features/garden/agenda/planner/planner-types';
import {
  advanceDepletion,
  computeRootZone,
} from '../../apps/api/src/features/garden/agenda/planner/soil/fao56.rules';
import { toBalanceDay } from '../../apps/api/src/features/garden/agenda/planner/soil/moisture.rules';
import {
  AVAILABLE_WATER_BY_SOIL,
  getCropProperties,
} from '../../apps/api/src/features/garden/agenda/planner/soil/water-properties';
import { findCareSheet } from '../../apps/api/src/features/knowledge/species/species-catalog';

const INTERVAL_DAYS = 3;
/** The simulated soil's evapotranspiration, relative to the planner's. */
const DRYING_FACTOR = 1.1;

/** One crop at one site, from 1 April to 31 October. */
export interface CropSeason {
  speciesName: string;
  lat: number;
  days: WeatherDay[];
}

export function listFixedWateringDates({ days }: CropSeason): string[] {
  return days.filter((_, index) => index % INTERVAL_DAYS === 0).map((day) => day.date);
}

/** The gardener waters on the first day, and then on each morning when the planner says so. */
export function listPlannedWateringDates({ speciesName, lat, days }: CropSeason): string[] {
  const wateringDates = days.slice(0, 1).map((day) => day.date);
  const plant: Omit<PlannerPlant, 'lastWateredOn'> = {
    id: 'plant',
    exposure: 'open',
    isInGround: true,
    wateringEveryDays: INTERVAL_DAYS,
    addedOn: '1990-01-01',
    plantedOn: null,
    lastSkippedOn: null,
    lastSkipForecastMm: null,
    careSheet: findCareSheet(speciesName),
  };

  for (const [index, { date: today }] of days.entries()) {
    const weatherSeries = days.slice(Math.max(0, index - PAST_DAYS), index + FORECAST_DAYS);
    const tasks = planAgenda({
      today,
      climate: { lat, lng: 0, elevationM: 0, climateZone: 'oceanic' },
      forecast: days.slice(index, index + FORECAST_DAYS),
      soil: { soilType: 'loam', soilAwareWatering: true, weatherSeries, fetchedOn: today },
      plants: [{ ...plant, lastWateredOn: wateringDates.at(-1) ?? null }],
      openTasks: [],
      doneTasks: [],
    });
    const watering = tasks.find((task) => task.type === 'water' && task.dueOn <= today);
    if (watering?.state === 'skipped') {
      plant.lastSkippedOn = today;
      plant.lastSkipForecastMm =
        watering.skipReason === 'rain expected' ? watering.forecastValue : null;
    } else if (watering) {
      wateringDates.push(today);
    }
  }
  return wateringDates;
}

/** Dates that end with more than the readily available water gone from the simulated soil. */
export function listDryDates(
  { speciesName, lat, days }: CropSeason,
  wateringDates: string[],
): string[] {
  const crop = getCropProperties(findCareSheet(speciesName));
  const zone = computeRootZone(AVAILABLE_WATER_BY_SOIL.loam, crop);
  let depletionMm = 0;
  const dryDates: string[] = [];
  for (const weatherDay of days) {
    const day = toBalanceDay(weatherDay, lat);
    if (!day) throw new Error(`the weather series lacks a value on ${weatherDay.date}`);

    if (wateringDates.includes(day.date)) depletionMm = 0;
    const cropEtMm = DRYING_FACTOR * crop.cropCoefficient * day.et0Mm;
    depletionMm = advanceDepletion(depletionMm, zone, { rainMm: day.rainMm, cropEtMm });
    if (depletionMm > zone.readilyAvailableMm) dryDates.push(day.date);
  }
  return dryDates;
}
