import { getTaskTiming, type Task } from '@plotling/contract';
import { isProvisionalId } from './provisional-watering';

export function isTaskOpen({ state }: Task): boolean {
  return state === 'pending' || state === 'snoozed';
}

export function getTaskZone(task: Task): string {
  return task.plant?.zone ?? task.zone ?? '';
}

export function isTaskDue(task: Task, today: string): boolean {
  return isTaskOpen(task) && task.dueOn <= today;
}

/** A watering that a diagnosis postpones. */
export function isAwaitingDrySoil(task: Task): boolean {
  return task.type === 'water' && isTaskOpen(task) && Boolean(task.problem);
}

export function canSnoozeTask(task: Task): boolean {
  return isTaskOpen(task) && getTaskTiming(task) !== 'deadline' && !isProvisionalId(task.id);
}

/** Completing such a task closes its window for the rest of the season. */
export function isInSeasonAfter(task: Task, date: string): boolean {
  return getTaskTiming(task) === 'window' && (task.windowEndsOn ?? date) > date;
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
