import { addDays, getLaterDate } from '@plotling/contract';
import {
  createPendingTask,
  type PlannedTask,
  type PlannerInput,
  type StoredTask,
} from './planner-types';

const LOOKAHEAD_DAYS = 7;
/** Protection counts for this long, so that a cold spell does not ask again every day. */
const PROTECTION_DAYS = 7;

interface ColdNight {
  date: string;
  minC: number;
  plantIds: string[];
}

/** At most one task, naming every outdoor plant whose limit the coming nights fall below. */
export function planFrostTasks(input: PlannerInput): PlannedTask[] {
  const coldNights = findColdNights(input);
  const firstNight = coldNights[0];
  if (!firstNight) return [];

  return [
    createPendingTask('frost', {
      planKey: 'frost',
      // A date's minimum comes around dawn, so protection is needed the evening before.
      dueOn: getLaterDate(addDays(firstNight.date, -1), input.today),
      windowEndsOn: addDays(firstNight.date, PROTECTION_DAYS),
      forecastValue: Math.min(...coldNights.map((night) => night.minC)),
      frostPlantIds: [...new Set(coldNights.flatMap((night) => night.plantIds))].sort(),
    }),
  ];
}

/** An open task may name a plant that was just deleted, so it is always replanned. */
export function isFrostTaskAffected(input: PlannerInput): boolean {
  return input.openTasks.some((task) => task.frostPlantIds) || findColdNights(input).length > 0;
}

function findColdNights({ today, forecast, plants, doneTasks }: PlannerInput): ColdNight[] {
  const lastDate = addDays(today, LOOKAHEAD_DAYS);
  const coldNights: ColdNight[] = [];
  for (const { date, minC } of forecast) {
    if (minC === null || date < today || date > lastDate) continue;
    const protectedIds = getProtectedPlantIds(doneTasks, date);
    const plantIds = plants
      .filter((plant) => plant.exposure !== 'indoor' && !protectedIds.has(plant.id))
      .filter((plant) => plant.careSheet && minC < plant.careSheet.minTempC)
      .map((plant) => plant.id);
    if (plantIds.length > 0) coldNights.push({ date, minC, plantIds });
  }
  return coldNights;
}

function getProtectedPlantIds(doneTasks: StoredTask[], date: string): Set<string> {
  const coveringTasks = doneTasks.filter((task) => task.windowEndsOn && task.windowEndsOn >= date);
  return new Set(coveringTasks.flatMap((task) => task.frostPlantIds ?? []));
}
