import type { Plant, Task } from '@plotling/contract';
import { createNextWatering, findNextDueDate } from '../utils/provisional-watering';
import type { QueueItem } from './completion-queue-store';

/** The latest queue item of each task, by task id. */
export type QueueIndex = ReadonlyMap<string, QueueItem>;

export function createQueueIndex(items: QueueItem[]): QueueIndex {
  return new Map(items.flatMap((item) => item.taskIds.map((taskId) => [taskId, item] as const)));
}

/** `tasks` as they will be once the queue has synced. A watering that follows is provisional. */
export function applyQueueToTasks(tasks: Task[], queue: QueueIndex): Task[] {
  if (queue.size === 0) return tasks;

  const reopenedPlantIds = new Set(
    tasks
      .filter((task) => task.type === 'water' && task.state === 'done')
      .filter((task) => queue.get(task.id)?.action === 'undo')
      .map((task) => task.plantId),
  );
  // A plant has one open watering, so a reopened one replaces its successor.
  const isReplaced = (task: Task) =>
    task.type === 'water' && task.state !== 'done' && reopenedPlantIds.has(task.plantId);

  return tasks.filter((task) => !isReplaced(task)).flatMap((task) => applyQueueToTask(task, queue));
}

function applyQueueToTask(task: Task, queue: QueueIndex): Task[] {
  const appliedTask = applyItem(task, queue.get(task.id));
  const nextWatering = task.state === 'done' ? null : createNextWatering(appliedTask);
  return nextWatering ? [appliedTask, ...applyQueueToTask(nextWatering, queue)] : [appliedTask];
}

function applyItem(task: Task, item: QueueItem | undefined): Task {
  if (item?.action === 'complete' && task.state !== 'done') {
    const { tappedAt: completedAt, tappedOn: completedOn } = item;
    return { ...task, state: 'done', skipReason: null, completedAt, completedOn };
  }
  if (item?.action === 'undo' && task.state === 'done') {
    return { ...task, state: 'pending', completedAt: null, completedOn: null };
  }
  return task;
}

/** `watering` is the plant's queued watering, from the result of `applyQueueToTasks`. */
export function applyWateringToPlant(plant: Plant, watering: Task | undefined): Plant {
  if (!watering || watering.state === 'skipped') return plant;
  const nextWateringOn = watering.completedOn ? findNextDueDate(watering, plant) : watering.dueOn;
  return { ...plant, nextWateringOn };
}
