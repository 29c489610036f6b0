import {
  addDays,
  DEFAULT_WATERING_WEEKDAYS,
  getTaskKind,
  type Language,
  type SoilType,
} from '@plotling/contract';
import {
  FORECAST_DAYS,
  PAST_DAYS,
  type WeatherDay,
} from '../../../apps/api/src/adapters/weather/weather-client';
import { planAgenda } from '../../../apps/api/src/features/garden/agenda/planner/plan-agenda';
import type {
  PlannedTask,
  StoredTask,
} from '../../../apps/api/src/features/garden/agenda/planner/planner-types';
import {
  getPlantChanges,
  removesPlant,
} from '../../../apps/api/src/features/garden/agenda/planner/plant-effects.rules';
import { resolveGardenLocation } from '../../../apps/api/src/features/garden/gardens/garden-location';
import { readWeatherSeries } from '../weather-series';
import { readGardenPlants, type SimulatedPlant } from './garden-file';

export interface GardenScenario {
  gardenPath: string;
  language: Language;
  lat: number;
  lng: number;
  soilType: SoilType;
  /** A northern series. A southern garden gets it half a year later, and starts on 1 July. */
  weatherPath: string;
  /** Added to the series' temperatures. */
  offsetC: number;
  year: number;
  hasPlantingDates: boolean;
}

export interface ClosedTask extends StoredTask {
  closedOn: string;
  /** As it was when the task closed. */
  plant: SimulatedPlant | undefined;
}

export interface GardenYear {
  plants: SimulatedPlant[];
  weather: WeatherDay[];
  /** Done and skipped tasks in date order, without inspections. */
  closedTasks: ClosedTask[];
}

const HALF_YEAR_DAYS = 182;

/** Adds every plant in midwinter, then plans each day and completes what is due. Forecasts are exact. */
export async function simulateGardenYear(scenario: GardenScenario): Promise<GardenYear> {
  const { year, soilType } = scenario;
  const climate = await resolveGardenLocation(scenario);
  const isSouthern = scenario.lat < 0;
  const firstDay = isSouthern ? '07-01' : '01-01';
  const [startsOn, nextYearStartsOn] = [`${year}-${firstDay}`, `${year + 1}-${firstDay}`];
  const weather = (await readWeatherSeries(scenario.weatherPath, scenario.offsetC)).map((day) =>
    isSouthern ? { ...day, date: addDays(day.date, HALF_YEAR_DAYS) } : day,
  );
  if (!weather.some((day) => day.date === startsOn)) {
    throw new Error(`${scenario.weatherPath} has no weather for ${startsOn}`);
  }
  const plants = await readGardenPlants(scenario.gardenPath, {
    ...scenario,
    site: climate,
    addedOn: startsOn,
  });

  const garden: GardenYear = { plants: [...plants], weather, closedTasks: [] };
  let openTasks: StoredTask[] = [];
  for (const [index, { date: today }] of weather.entries()) {
    if (today < startsOn || today >= nextYearStartsOn) continue;
    const tasks = planAgenda({
      today,
      climate,
      forecast: weather.slice(index, index + FORECAST_DAYS),
      soil: {
        soilType,
        soilAwareWatering: true,
        wateringWeekdays: DEFAULT_WATERING_WEEKDAYS,
        weatherSeries: weather.slice(Math.max(0, index - PAST_DAYS), index + FORECAST_DAYS),
        fetchedOn: today,
      },
      plants: garden.plants,
      openTasks,
      doneTasks: garden.closedTasks.filter(
        (task) => task.state === 'done' && (task.windowEndsOn ?? '') >= today,
      ),
    }).map(toStoredTask);

    openTasks = tasks.filter((task) => task.dueOn > today);
    for (const task of tasks) {
      if (task.dueOn <= today && getTaskKind(task) !== 'inspection') closeTask(garden, task, today);
    }
  }
  return { ...garden, plants };
}

function toStoredTask(task: PlannedTask): StoredTask {
  return { ...task, id: `${task.planKey}`, snoozedUntil: null, snoozedFrom: null, closedOn: null };
}

function closeTask(garden: GardenYear, task: StoredTask, today: string): void {
  const plant = garden.plants.find(({ id }) => id === task.plantId);
  const state = task.state === 'skipped' ? 'skipped' : 'done';
  garden.closedTasks.push({ ...task, state, closedOn: today, plant: plant && { ...plant } });
  if (!plant) return;

  if (state === 'done') {
    applyCompletion(plant, task, today);
    if (removesPlant(getTaskKind(task)))
      garden.plants = garden.plants.filter((other) => other !== plant);
  } else {
    plant.lastSkippedOn = today;
    plant.lastSkipForecastMm = task.skipReason === 'rain expected' ? task.forecastValue : null;
  }
}

/** What a completion changes about its plant in the database. */
function applyCompletion(plant: SimulatedPlant, task: StoredTask, today: string): void {
  if (task.type === 'water') plant.lastWateredOn = today;
  if (task.type === 'repot') plant.lastRepottedOn = today;
  if (task.type === 'divide') plant.lastDividedOn = today;
  Object.assign(plant, getPlantChanges(getTaskKind(task), plant));
}
