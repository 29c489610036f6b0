import { DEFAULT_WATERING_WEEKDAYS } from '@plotling/contract';
import {
  FORECAST_DAYS,
  PAST_DAYS,
  type WeatherDay,
} from '../../apps/api/src/adapters/weather/weather-client';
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
import { planWaterings } from '../../apps/api/src/features/garden/agenda/planner/watering/plan-waterings';
import type { GardenPlant } from '../../apps/api/src/features/knowledge/climate/life-stage.rules';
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

/** By species. The gardener waters on the first day, and then whenever the planner says so. */
export function listPlannedWateringDates(
  speciesNames: string[],
  lat: number,
  days: WeatherDay[],
): Map<string, string[]> {
  const firstDates = days.slice(0, 1).map((day) => day.date);
  const datesBySpecies = new Map(speciesNames.map((name) => [name, [...firstDates]]));
  const plants = speciesNames.map((name) => createMatureCrop(name, firstDates[0] ?? null));
  const climate = { lat, lng: 0, elevationM: 0, climateZone: 'oceanic' } as const;

  for (const [index, { date: today }] of days.entries()) {
    const waterings = planWaterings({
      today,
      climate,
      forecast: days.slice(index, index + FORECAST_DAYS),
      soil: {
        soilType: 'loam',
        soilAwareWatering: true,
        wateringWeekdays: DEFAULT_WATERING_WEEKDAYS,
        weatherSeries: days.slice(Math.max(0, index - PAST_DAYS), index + FORECAST_DAYS),
        fetchedOn: today,
      },
      plants,
      openTasks: [],
      doneTasks: [],
    });
    for (const plant of plants) {
      const watering = waterings.find((task) => task.plantId === plant.id && task.dueOn <= today);
      if (watering?.state === 'skipped') {
        plant.lastSkippedOn = today;
        plant.lastSkipForecastMm =
          watering.skipReason === 'rain expected' ? watering.forecastValue : null;
      } else if (watering) {
        plant.lastWateredOn = today;
        datesBySpecies.get(plant.id)?.push(today);
      }
    }
  }
  return datesBySpecies;
}

/** A crop with full roots that stands all season. */
function createMatureCrop(
  speciesName: string,
  lastWateredOn: string | null,
): PlannerPlant & GardenPlant {
  return {
    id: speciesName,
    careSheet: findCareSheet(speciesName),
    careSettings: { skippedUntil: { clear: '2999-12-31' } },
    exposure: 'open',
    isInGround: true,
    isEstablished: true,
    potSize: null,
    hasCustomInterval: false,
    wateringEveryDays: INTERVAL_DAYS,
    addedOn: '1990-01-01',
    plantedOn: null,
    lastWateredOn,
    lastSkippedOn: null,
    lastSkipForecastMm: null,
  };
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
