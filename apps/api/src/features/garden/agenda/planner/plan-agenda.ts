import { planFrostTasks } from './frost.rules';
import { createPendingTask, type PlannedTask, type PlannerInput } from './planner-types';
import { planSeasonTasks } from './season.rules';
import { createWateringPlanner } from './soil/soil-watering.rules';
import { adjustForWeather } from './watering.rules';

/** Every open task that the planner manages. The same input always gives the same tasks. */
export function planAgenda(input: PlannerInput): PlannedTask[] {
  const snoozeDatesByKey = new Map(
    input.openTasks.map((task) => [task.planKey, task.snoozedUntil]),
  );
  const applySnooze = (task: PlannedTask) =>
    moveToSnoozeDate(task, snoozeDatesByKey.get(task.planKey) ?? null, input.today);
  const doneKeys = new Set(input.doneTasks.map((task) => task.planKey));

  const planWatering = createWateringPlanner(input);
  const waterings = input.plants.map((plant) =>
    adjustForWeather(applySnooze(planWatering(plant)), plant, input),
  );
  const seasonTasks = input.plants
    .flatMap((plant) => planSeasonTasks(plant, input))
    .filter((task) => !doneKeys.has(task.planKey))
    .map(applySnooze);
  const careTasks = [...waterings, ...seasonTasks, ...planFrostTasks(input)];

  return needsInspection(careTasks, input)
    ? [...careTasks, applySnooze(planInspection(input.today))]
    : careTasks;
}

function moveToSnoozeDate(
  task: PlannedTask,
  snoozedUntil: string | null,
  today: string,
): PlannedTask {
  if (snoozedUntil === null || snoozedUntil < task.dueOn) return task;
  return { ...task, dueOn: snoozedUntil, state: snoozedUntil > today ? 'snoozed' : 'pending' };
}

/** A day with nothing to do gets a check, so that keeping a streak never needs extra watering. */
function needsInspection(careTasks: PlannedTask[], input: PlannerInput): boolean {
  const unmanagedTasks = input.openTasks.filter((task) => task.planKey === null);
  const hasDueTask = [...careTasks, ...unmanagedTasks].some(
    (task) => task.dueOn <= input.today && task.state !== 'skipped',
  );
  const hasDoneTask = input.doneTasks.some((task) => task.closedOn === input.today);
  return input.plants.length > 0 && !hasDueTask && !hasDoneTask;
}

function planInspection(today: string): PlannedTask {
  return createPendingTask({
    planKey: `inspection:${today}`,
    type: 'check',
    origin: 'inspection',
    dueOn: today,
  });
}
