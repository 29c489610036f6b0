import {
  addDays,
  countDaysBetween,
  getLaterDate,
  getOptionalKind,
  getTaskKind,
  type OptionalKind,
  type TaskKind,
} from '@plotling/contract';
import { createMultimap } from '../../../../../lib/multimap';
import {
  findWindowPeriods,
  type GardenWindows,
} from '../../../../knowledge/climate/garden-windows.rules';
import {
  createPendingTask,
  type PlannedTask,
  type PlannerInput,
  type PlannerPlant,
} from '../planner-types';
import { createSnoozeAdjuster } from '../snooze.rules';

/** One occurrence of a kind of task for a plant. `key` tells it from the others. */
export interface Occurrence extends Partial<Pick<PlannedTask, 'forecastValue' | 'repeat'>> {
  key: string;
  dueOn: string;
  windowEndsOn: string;
  /** Keeps a task due once it is, although the night that made it due has left the forecast. */
  staysDue?: boolean;
  /** Plans it even if it was done, because the plant's state says that it is needed again. */
  ignoresCompletion?: boolean;
}

/** Lists the occurrences that have not ended by `fromDate`: today, or the day after a skip ends. */
export type OccurrenceRule = (
  plant: PlannerPlant,
  input: PlannerInput,
  fromDate: string,
) => Occurrence[];

const A_MONDAY = '2024-01-01';
const SATURDAY = 6;

/** Adds to `listOccurrences` what all seasonal kinds share: switches, skips, completions, snoozes. */
export function createPlantPlanner(kind: TaskKind, listOccurrences: OccurrenceRule) {
  const optionalKind = getOptionalKind(kind);

  return (input: PlannerInput): PlannedTask[] => {
    const { today } = input;
    const doneKeys = new Set(input.doneTasks.map((task) => task.planKey));
    // A plant that moves indoors or out changes its cycle, and its last feed still counts.
    const doneTasksByPlant = createMultimap(
      input.doneTasks.filter((task) => task.repeat && getTaskKind(task) === kind),
      (task) => [task.plantId],
    );
    const dueDatesByKey = new Map(
      input.openTasks
        .filter((task) => task.dueOn <= today)
        .map((task) => [task.planKey, task.dueOn]),
    );

    const tasks = input.plants.flatMap((plant) => {
      if (optionalKind && isKindDisabled(optionalKind, plant, input)) return [];
      const skippedUntil = optionalKind && plant.careSettings?.skippedUntil?.[optionalKind];
      const fromDate = skippedUntil ? getLaterDate(today, addDays(skippedUntil, 1)) : today;
      const getPlanKey = ({ key }: Occurrence) => `${kind}:${plant.id}:${key}`;

      return listOccurrences(plant, input, fromDate)
        .filter(
          (occurrence) => occurrence.ignoresCompletion || !doneKeys.has(getPlanKey(occurrence)),
        )
        .filter(
          ({ dueOn }) => !doneTasksByPlant.get(plant.id)?.some((task) => coversDate(task, dueOn)),
        )
        .filter((occurrence, index) => index === 0 || !occurrence.repeat)
        .map((occurrence) => {
          const planKey = getPlanKey(occurrence);
          return createPendingTask(kind, {
            planKey,
            plantId: plant.id,
            dueOn: (occurrence.staysDue && dueDatesByKey.get(planKey)) || occurrence.dueOn,
            windowEndsOn: occurrence.windowEndsOn,
            forecastValue: occurrence.forecastValue ?? null,
            repeat: occurrence.repeat ?? null,
          });
        });
    });
    return tasks.length > 0 ? tasks.map(createSnoozeAdjuster(input)) : tasks;
  };
}

function coversDate({ dueOn, windowEndsOn }: PlannedTask, date: string): boolean {
  return date >= dueOn && date <= (windowEndsOn ?? dueOn);
}

export function isKindDisabled(
  kind: OptionalKind,
  plant: PlannerPlant,
  { disabledKinds }: Pick<PlannerInput, 'disabledKinds'>,
): boolean {
  return [disabledKinds, plant.careSettings?.disabledKinds].some((kinds) => kinds?.includes(kind));
}

/** The current or next occurrence of each window, due no sooner than `earliestDate`. */
export function listWindowOccurrences(
  windows: GardenWindows,
  fromDate: string,
  earliestDate: string,
): Occurrence[] {
  return findWindowPeriods(windows, getLaterDate(fromDate, earliestDate)).map((period) => ({
    key: period.key,
    dueOn: getLaterDate(period.startsOn, earliestDate),
    windowEndsOn: period.endsOn,
  }));
}

/**
 * The first date from `date` on of a cycle that all plants share, so that their tasks gather.
 * Indoors it is a watering day. The dates of a longer cycle are among those of a shorter one.
 */
export function findSharedDate(
  date: string,
  cycleDays: number,
  { exposure }: PlannerPlant,
  { soil }: PlannerInput,
): string {
  const weekday = (exposure === 'indoor' && soil?.wateringWeekdays.at(-1)) || SATURDAY;
  const daysIntoCycle = (countDaysBetween(A_MONDAY, date) - (weekday - 1)) % cycleDays;
  return addDays(date, (cycleDays - daysIntoCycle) % cycleDays);
}

/** The day from which the plant's upkeep is planned. Its tasks start some weeks later, by kind. */
export function getUpkeepStart({ addedOn, plantedOn }: PlannerPlant, input: PlannerInput): string {
  return getLaterDate(getLaterDate(addedOn, plantedOn ?? addedOn), input.upkeepStartsOn ?? addedOn);
}
