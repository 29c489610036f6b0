import { getTaskKind, type TaskIdentity } from '@plotling/contract';
import {
  createPendingTask,
  type GardenActivity,
  type PlannedTask,
  type PlannerInput,
} from './planner-types';
import { createSnoozeAdjuster, findOutlastingSnoozes } from './snooze.rules';
import { TASK_RULES } from './task-rules';

const PLANNERS = Object.values(TASK_RULES).flatMap((rule) => rule.planner ?? []);

/** Every open task that the planner manages. The same input always gives the same tasks. */
export function planAgenda(input: PlannerInput): PlannedTask[] {
  const ruleTasks = PLANNERS.flatMap((planner) => planner.plan(input));
  return completePlan(ruleTasks, input, {
    hasPlants: input.plants.length > 0,
    hasDueTask: false,
    hasTaskDoneToday: input.doneTasks.some((task) => task.closedOn === input.today),
  });
}

/**
 * As `planAgenda`, for an `input` with only some plants, their tasks and the tasks without a plant.
 * Tasks of garden-wide rules stay as they are.
 */
export function planPartialAgenda(input: PlannerInput, activity: GardenActivity): PlannedTask[] {
  const plantTasks = PLANNERS.flatMap((planner) =>
    planner.scope === 'plant' ? planner.plan(input) : [],
  );
  return completePlan([...plantTasks, ...input.openTasks.filter(isGardenWide)], input, activity);
}

export function isGardenWide(task: TaskIdentity): boolean {
  return TASK_RULES[getTaskKind(task)].planner?.scope === 'garden';
}

/** Whether an edit of the plants in a partial `input` can change a garden-wide task. */
export function affectsGardenWideTasks(input: PlannerInput): boolean {
  return PLANNERS.some((planner) => planner.scope === 'garden' && planner.isAffected(input));
}

function completePlan(ruleTasks: PlannedTask[], input: PlannerInput, activity: GardenActivity) {
  const { today } = input;
  const careTasks = [...ruleTasks, ...findOutlastingSnoozes(ruleTasks, input)];
  if (!needsInspection(careTasks, input, activity)) return careTasks;

  const inspection = createPendingTask('inspection', {
    planKey: `inspection:${today}`,
    dueOn: today,
  });
  return [...careTasks, createSnoozeAdjuster(input)(inspection)];
}

/** A day with nothing to do gets a check, so that keeping a streak never needs extra watering. */
function needsInspection(careTasks: PlannedTask[], input: PlannerInput, activity: GardenActivity) {
  if (!activity.hasPlants || activity.hasDueTask || activity.hasTaskDoneToday) return false;
  const unmanagedTasks = input.openTasks.filter((task) => task.planKey === null);
  return [...careTasks, ...unmanagedTasks].every(
    (task) => task.dueOn > input.today || task.state === 'skipped',
  );
}
