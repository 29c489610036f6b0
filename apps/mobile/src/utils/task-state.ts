import type { Task } from '@plotling/contract';

export function isTaskOpen({ state }: Task): boolean {
  return state === 'pending' || state === 'snoozed';
}

export function isTaskDue(task: Task, today: string): boolean {
  return isTaskOpen(task) && task.dueOn <= today;
}

export function canUndoTask({ completedOn }: Task, today: string): boolean {
  return completedOn !== null && completedOn >= today;
}
