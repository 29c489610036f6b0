import type { CareSheet, DailyForecast, Exposure, Task } from '@plotling/contract';
import type { GardenClimate } from '../../gardens/climate.rules';

export interface PlannerPlant {
  id: string;
  exposure: Exposure;
  wateringEveryDays: number;
  addedOn: string;
  plantedOn: string | null;
  lastWateredOn: string | null;
  /** The latest skipped watering that is in the past. */
  lastSkippedOn: string | null;
  careSheet: Pick<CareSheet, 'minTempC' | 'pruneWindows' | 'harvestWindows'> | undefined;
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
  | 'windowEndsOn'
> {
  planKey: string | null;
  frostPlantIds: string[] | null;
}

export interface StoredTask extends PlannedTask {
  id: string;
  snoozedUntil: string | null;
  closedOn: string | null;
}

export interface PlannerInput {
  today: string;
  climate: GardenClimate;
  forecast: DailyForecast[];
  /** Living plants only. */
  plants: PlannerPlant[];
  openTasks: StoredTask[];
  /** Tasks done today, and done tasks whose window has not ended. */
  doneTasks: StoredTask[];
}

export const PENDING_TASK_DEFAULTS = {
  plantId: null,
  state: 'pending',
  skipReason: null,
  weatherTag: null,
  forecastValue: null,
  windowEndsOn: null,
  frostPlantIds: null,
} satisfies Partial<PlannedTask>;
