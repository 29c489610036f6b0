import {
  TASK_KINDS,
  type CareSheet,
  type DailyForecast,
  type Exposure,
  type OptionalKind,
  type PlantCareSettings,
  type Planting,
  type SoilType,
  type Task,
  type TaskKind,
} from '@plotling/contract';
import type { WeatherDay } from '../../../../adapters/weather/weather-client';
import type { GardenSite } from '../../../knowledge/climate/climate.rules';
import type { RepeatSchedule } from '../repeat.rules';

export interface PlannerPlant extends Planting {
  id: string;
  hasCustomInterval: boolean;
  /** As stored. `getCurrentInterval` gives today's. */
  wateringEveryDays: number;
  lastWateredOn: string | null;
  /** The latest skipped watering that is in the past. */
  lastSkippedOn: string | null;
  /** The rain that was forecast for `lastSkippedOn`; null for a skip with another reason. */
  lastSkipForecastMm: number | null;
  /** Set while a diagnosis says to let the soil dry. */
  dryingPeriod?: { problemCode: string; startsOn: string; endsOn: string } | null;
  careSheet: CareSheet | undefined;
  careSettings?: PlantCareSettings;
  summerExposure?: Exposure | null;
  lastRepottedOn?: string | null;
  lastDividedOn?: string | null;
}

export interface PlannedTask extends Pick<
  Task,
  | 'plantId'
  | 'type'
  | 'origin'
  | 'dueOn'
  | 'state'
  | 'skipReason'
  | 'weatherTag'
  | 'forecastValue'
  | 'moistUntil'
  | 'missedRain'
  | 'wateringReason'
  | 'wateringCycle'
  | 'windowEndsOn'
> {
  planKey: string | null;
  problemCode: string | null;
  frostPlantIds: string[] | null;
  repeat: RepeatSchedule | null;
  intervalDueOn: string | null;
  intervalDays: number | null;
}

export interface StoredTask extends PlannedTask {
  id: string;
  snoozedUntil: string | null;
  snoozedFrom: string | null;
  closedOn: string | null;
}

export interface GardenSoil {
  soilType: SoilType;
  soilAwareWatering: boolean;
  wateringWeekdays: number[];
  /** Past days, then the forecast, in date order. */
  weatherSeries: WeatherDay[];
  /** The first date of `weatherSeries` that is a forecast. Null if there is no series. */
  fetchedOn: string | null;
}

export interface PlannerInput {
  today: string;
  climate: GardenSite;
  forecast: DailyForecast[];
  /** Without it, waterings follow only their interval and the forecast. */
  soil?: GardenSoil;
  /** Switched off for the whole garden. */
  disabledKinds?: OptionalKind[];
  upkeepStartsOn?: string | null;
  /** Living plants only. */
  plants: PlannerPlant[];
  openTasks: StoredTask[];
  /** Done tasks whose window has not ended. The input of a whole garden adds those done today. */
  doneTasks: StoredTask[];
}

/** What a replan of some plants needs to know about the whole garden. */
export interface GardenActivity {
  hasPlants: boolean;
  /** Of a plant that is not being replanned. */
  hasDueTask: boolean;
  hasTaskDoneToday: boolean;
}

export function createPendingTask(
  kind: TaskKind,
  fields: Pick<PlannedTask, 'planKey' | 'dueOn'> & Partial<PlannedTask>,
): PlannedTask {
  const { type, origin } = TASK_KINDS[kind];
  return {
    type,
    origin,
    plantId: null,
    problemCode: null,
    state: 'pending',
    skipReason: null,
    weatherTag: null,
    forecastValue: null,
    moistUntil: null,
    missedRain: null,
    wateringReason: null,
    wateringCycle: null,
    intervalDueOn: null,
    intervalDays: null,
    windowEndsOn: null,
    frostPlantIds: null,
    repeat: null,
    ...fields,
  };
}
