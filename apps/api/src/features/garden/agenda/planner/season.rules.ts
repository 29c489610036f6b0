import { addDays, getLaterDate } from '@plotling/contract';
import {
  findWindowPeriods,
  getGardenWindows,
} from '../../../knowledge/climate/garden-windows.rules';
import {
  createPendingTask,
  type PlannedTask,
  type PlannerInput,
  type PlannerPlant,
} from './planner-types';
import { createSnoozeAdjuster } from './snooze.rules';

/** A new plant takes root before it is first pruned. */
const MIN_DAYS_BEFORE_PRUNING = 21;

export function planPruning(input: PlannerInput): PlannedTask[] {
  return planWindowTasks('prune', input, ({ addedOn, plantedOn }) => ({
    earliestDate: getLaterDate(addedOn, addDays(plantedOn ?? addedOn, MIN_DAYS_BEFORE_PRUNING)),
  }));
}

export function planHarvests(input: PlannerInput): PlannedTask[] {
  return planWindowTasks('harvest', input, ({ addedOn }) => ({
    earliestDate: addedOn,
  }));
}

/** One task for the current or next occurrence of each plant's month windows. */
function planWindowTasks(
  kind: 'prune' | 'harvest',
  input: PlannerInput,
  getSchedule: (plant: PlannerPlant) => { earliestDate: string },
): PlannedTask[] {
  const { today, climate } = input;
  const tasks = input.plants.flatMap((plant) => {
    const { earliestDate } = getSchedule(plant);
    if (!plant.careSheet) return [];
    const windows = getGardenWindows(plant.careSheet, kind, climate, plant.exposure);
    return findWindowPeriods(windows, getLaterDate(today, earliestDate)).map((period) => {
      return createPendingTask(kind, {
        planKey: `${kind}:${plant.id}:${period.key}`,
        plantId: plant.id,
        dueOn: getLaterDate(period.startsOn, earliestDate),
        windowEndsOn: period.endsOn,
      });
    });
  });
  const doneKeys = new Set(input.doneTasks.map((task) => task.planKey));
  return tasks.filter((task) => !doneKeys.has(task.planKey)).map(createSnoozeAdjuster(input));
}
