import { addDays, getLaterDate, type MonthWindow, type TaskKind } from '@plotling/contract';
import { localizeWindows, SEASON_SHIFT_DAYS } from '../../../knowledge/climate/climate.rules';
import {
  createPendingTask,
  type PlannedTask,
  type PlannerInput,
  type PlannerPlant,
} from './planner-types';
import { createSnoozeAdjuster } from './snooze.rules';

interface WindowOccurrence {
  startYear: number;
  startsOn: string;
  endsOn: string;
}

/** A new plant takes root before it is first pruned. */
const MIN_DAYS_BEFORE_PRUNING = 21;

export function planPruning(input: PlannerInput): PlannedTask[] {
  return planWindowTasks('prune', input, ({ careSheet, addedOn, plantedOn }) => ({
    windows: careSheet?.pruneWindows ?? [],
    earliestDate: getLaterDate(addedOn, addDays(plantedOn ?? addedOn, MIN_DAYS_BEFORE_PRUNING)),
  }));
}

export function planHarvests(input: PlannerInput): PlannedTask[] {
  return planWindowTasks('harvest', input, ({ careSheet, addedOn }) => ({
    windows: careSheet?.harvestWindows ?? [],
    earliestDate: addedOn,
  }));
}

/** One task for the current or next occurrence of each plant's month windows. */
function planWindowTasks(
  kind: TaskKind,
  input: PlannerInput,
  getSchedule: (plant: PlannerPlant) => { windows: MonthWindow[]; earliestDate: string },
): PlannedTask[] {
  const { today, climate } = input;
  const shiftDays = SEASON_SHIFT_DAYS[climate.climateZone];
  const tasks = input.plants.flatMap((plant) => {
    const { windows, earliestDate } = getSchedule(plant);
    return localizeWindows(windows, climate).map((window) => {
      const occurrence = findOccurrence(window, getLaterDate(today, earliestDate), shiftDays);
      return createPendingTask(kind, {
        planKey: `${kind}:${plant.id}:${occurrence.startYear}-${window.from}`,
        plantId: plant.id,
        dueOn: getLaterDate(occurrence.startsOn, earliestDate),
        windowEndsOn: occurrence.endsOn,
      });
    });
  });
  const doneKeys = new Set(input.doneTasks.map((task) => task.planKey));
  return tasks.filter((task) => !doneKeys.has(task.planKey)).map(createSnoozeAdjuster(input));
}

/** The earliest occurrence that has not ended by `date`. */
function findOccurrence(window: MonthWindow, date: string, shiftDays: number): WindowOccurrence {
  let occurrence = getOccurrence(window, Number(date.slice(0, 4)) - 1, shiftDays);
  while (occurrence.endsOn < date) {
    occurrence = getOccurrence(window, occurrence.startYear + 1, shiftDays);
  }
  return occurrence;
}

function getOccurrence(
  window: MonthWindow,
  startYear: number,
  shiftDays: number,
): WindowOccurrence {
  const endYear = window.to < window.from ? startYear + 1 : startYear;
  return {
    startYear,
    startsOn: addDaysToMonthStart(startYear, window.from, shiftDays),
    endsOn: addDaysToMonthStart(endYear, window.to + 1, shiftDays - 1),
  };
}

/** Month 13 is January of the next year. */
function addDaysToMonthStart(year: number, month: number, dayCount: number): string {
  return new Date(Date.UTC(year, month - 1, 1 + dayCount)).toISOString().slice(0, 10);
}
