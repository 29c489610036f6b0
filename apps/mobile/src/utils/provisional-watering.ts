// Until a queued watering has synced, the server has not planned the next one, so the app does.
import {
  addDays,
  createFixedCycle,
  findNextWateringDate,
  TASK_LIST_DAYS,
  type Task,
  type TaskBatchInput,
} from '@plotling/contract';

const ID_PREFIX = 'provisional/';

export function isProvisionalId(taskId: string): boolean {
  return taskId.startsWith(ID_PREFIX);
}

/** The date of the watering after a done one, or null if none is expected. */
export function findNextDueDate(task: Task, plant: { wateringEveryDays: number }): string | null {
  // A task that 0.2.0 cached has no cycle.
  const { completedOn, wateringCycle = createFixedCycle(plant.wateringEveryDays) } = task;
  return completedOn && wateringCycle && findNextWateringDate(completedOn, wateringCycle);
}

/** Null unless `task` is a done watering whose successor falls within the agenda's range. */
export function createNextWatering(task: Task): Task | null {
  const { type, plant, completedOn } = task;
  if (type !== 'water' || !plant || !completedOn) return null;
  const dueOn = findNextDueDate(task, plant);
  if (!dueOn || dueOn > addDays(completedOn, TASK_LIST_DAYS)) return null;
  const isDueBySoil = Boolean(task.wateringReason && task.moistUntil);
  return {
    ...task,
    id: `${ID_PREFIX}${plant.id}/${completedOn}`,
    dueOn,
    state: 'pending',
    problem: null,
    weatherTag: null,
    forecastValue: null,
    moistUntil: isDueBySoil ? dueOn : null,
    missedRain: null,
    wateringReason: isDueBySoil ? 'soilMoist' : null,
    completedAt: null,
    completedOn: null,
  };
}

/** The server knows a provisional watering by its plant. */
export function toTaskBatch(ids: string[]): TaskBatchInput {
  const plantIds = ids.filter(isProvisionalId).flatMap((id) => id.split('/')[1] ?? []);
  return {
    taskIds: ids.filter((id) => !isProvisionalId(id)),
    wateredPlantIds: plantIds.length > 0 ? plantIds : undefined,
  };
}
