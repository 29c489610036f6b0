import type { Task } from '@plotling/contract';

export function isTaskOpen({ state }: Task): boolean {
  return state === 'pending' || state === 'snoozed';
}

export function isTaskDue(task: Task, today: string): boolean {
  return isTaskOpen(task) && task.dueOn <= today;
}

/** A frost task is due on the last day before the cold night, so any later date is too late. */
export function canSnoozeTask(task: Task): boolean {
  return isTaskOpen(task) && task.origin !== 'frost';
}

/** Completing such a task closes its prune or harvest window for the rest of the season. */
export function isInSeasonAfter({ origin, windowEndsOn }: Task, date: string): boolean {
  return origin === 'season' && windowEndsOn !== null && windowEndsOn > date;
}

export function canUndoTask({ completedOn }: Task, today: string): boolean {
  return completedOn !== null && completedOn >= today;
}

/**
 * The next waterings of the plants that were watered today. They cannot be completed until
 * tomorrow, since that would only create another watering with the same due date.
 */
export function findLockedTaskIds(tasks: Task[], today: string): Set<string> {
  const waterings = tasks.filter((task) => task.type === 'water');
  const wateredPlantIds = new Set(
    waterings.filter((task) => task.completedOn === today).map((task) => task.plantId),
  );
  const nextWaterings = waterings.filter(
    (task) => task.state !== 'done' && wateredPlantIds.has(task.plantId),
  );
  return new Set(nextWaterings.map((task) => task.id));
}
