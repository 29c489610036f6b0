import { addDays, getLaterDate, type MonthWindow } from '@plotling/contract';
import { localizeWindows, SEASON_SHIFT_DAYS } from '../../gardens/climate.rules';
import {
  PENDING_TASK_DEFAULTS,
  type PlannedTask,
  type PlannerInput,
  type PlannerPlant,
} from './planner-types';

interface WindowOccurrence {
  startYear: number;
  startsOn: string;
  endsOn: string;
}

/** One task for the current or next occurrence of each prune and harvest window. */
export function planSeasonTasks(
  plant: PlannerPlant,
  { today, climate }: Pick<PlannerInput, 'today' | 'climate'>,
): PlannedTask[] {
  const planWindows = (type: 'prune' | 'harvest', windows: MonthWindow[] = []) =>
    localizeWindows(windows, climate).map((window): PlannedTask => {
      const occurrence = findOccurrence(window, today, SEASON_SHIFT_DAYS[climate.climateZone]);
      return {
        ...PENDING_TASK_DEFAULTS,
        planKey: `${type}:${plant.id}:${occurrence.startYear}-${window.from}`,
        plantId: plant.id,
        type,
        origin: 'season',
        dueOn: getLaterDate(occurrence.startsOn, plant.addedOn),
        windowEndsOn: occurrence.endsOn,
      };
    });

  return [
    ...planWindows('prune', plant.careSheet?.pruneWindows),
    ...planWindows('harvest', plant.careSheet?.harvestWindows),
  ];
}

/** The earliest occurrence that has not ended by `today`. */
function findOccurrence(window: MonthWindow, today: string, shiftDays: number): WindowOccurrence {
  let occurrence = getOccurrence(window, Number(today.slice(0, 4)) - 1, shiftDays);
  while (occurrence.endsOn < today) {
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
  const firstDay = getMonthStart(startYear, window.from);
  const lastDay = addDays(getMonthStart(endYear, window.to + 1), -1);
  return { startYear, startsOn: addDays(firstDay, shiftDays), endsOn: addDays(lastDay, shiftDays) };
}

/** Month 13 is January of the next year. */
function getMonthStart(year: number, month: number): string {
  return new Date(Date.UTC(year, month - 1)).toISOString().slice(0, 10);
}
