import { addDays, getLaterDate, type MonthWindow } from '@plotling/contract';
import { localizeWindows, SEASON_SHIFT_DAYS } from '../../../knowledge/climate/climate.rules';
import {
  createPendingTask,
  type PlannedTask,
  type PlannerInput,
  type PlannerPlant,
} from './planner-types';

interface WindowOccurrence {
  startYear: number;
  startsOn: string;
  endsOn: string;
}

/** A new plant takes root before it is first pruned. */
const MIN_DAYS_BEFORE_PRUNING = 21;

/** One task for the current or next occurrence of each prune and harvest window. */
export function planSeasonTasks(
  plant: PlannerPlant,
  { today, climate }: Pick<PlannerInput, 'today' | 'climate'>,
): PlannedTask[] {
  const { addedOn, plantedOn, careSheet } = plant;
  if (!careSheet) return [];
  const shiftDays = SEASON_SHIFT_DAYS[climate.climateZone];

  const planWindows = (type: 'prune' | 'harvest', windows: MonthWindow[], earliestDate: string) =>
    localizeWindows(windows, climate).map((window): PlannedTask => {
      const occurrence = findOccurrence(window, getLaterDate(today, earliestDate), shiftDays);
      return createPendingTask({
        planKey: `${type}:${plant.id}:${occurrence.startYear}-${window.from}`,
        plantId: plant.id,
        type,
        origin: 'season',
        dueOn: getLaterDate(occurrence.startsOn, earliestDate),
        windowEndsOn: occurrence.endsOn,
      });
    });

  const establishedOn = addDays(plantedOn ?? addedOn, MIN_DAYS_BEFORE_PRUNING);
  return [
    ...planWindows('prune', careSheet.pruneWindows, getLaterDate(addedOn, establishedOn)),
    ...planWindows('harvest', careSheet.harvestWindows, addedOn),
  ];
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
