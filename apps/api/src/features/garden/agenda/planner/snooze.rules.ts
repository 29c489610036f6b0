import { getLaterDate, getTaskKind, hasTaskWindow } from '@plotling/contract';
import type { PlannedTask, PlannerInput } from './planner-types';

type SnoozeInput = Pick<PlannerInput, 'today' | 'openTasks'>;

/** Returns a function that moves a planned task to the date that the gardener chose for it. */
export function createSnoozeAdjuster({ today, openTasks }: SnoozeInput) {
  const storedByKey = new Map(openTasks.map((task) => [task.planKey, task]));

  return (task: PlannedTask): PlannedTask => {
    const { snoozedFrom, snoozedUntil } = storedByKey.get(task.planKey) ?? {};
    if (!snoozedUntil) return task;
    // A rule that postpones the task beyond its snooze wins, unless the gardener chose an early date.
    const isEarlyByChoice = snoozedUntil < (snoozedFrom ?? snoozedUntil);
    if (snoozedUntil < task.dueOn && !isEarlyByChoice) return task;
    return {
      ...task,
      dueOn: snoozedUntil,
      state: snoozedUntil > today ? 'snoozed' : 'pending',
      windowEndsOn: task.windowEndsOn && getLaterDate(task.windowEndsOn, snoozedUntil),
    };
  };
}

/** Tasks that were snoozed past the end of their window, whose rule now plans the next window. */
export function findOutlastingSnoozes(
  plannedTasks: PlannedTask[],
  { today, openTasks }: SnoozeInput,
): PlannedTask[] {
  return openTasks
    .filter((task) => task.snoozedUntil && task.snoozedUntil >= today && hasTaskWindow(task))
    .filter((task) => {
      const successors = plannedTasks.filter(
        (planned) => planned.plantId === task.plantId && getTaskKind(planned) === getTaskKind(task),
      );
      return successors.length > 0 && successors.every(({ planKey }) => planKey !== task.planKey);
    })
    .map((task) => ({ ...task, windowEndsOn: task.snoozedUntil }));
}
