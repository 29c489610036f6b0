// Until a queued watering has synced, the server has not planned the next one, so the app does.
import { addDays, TASK_LIST_DAYS, type Task, type TaskBatchInput } from '@plotling/contract';

const ID_PREFIX = 'provisional/';

export function isProvisionalId(taskId: string): boolean {
  return taskId.startsWith(ID_PREFIX);
}

/** Null unless `task` is a done watering whose successor falls within the agenda's range. */
export function createNextWatering(task: Task): Task | null {
  const { type, plant, completedOn } = task;
  if (type !== 'water' || !plant || !completedOn) return null;
  if (plant.wateringEveryDays > TASK_LIST_DAYS) return null;
  return {
    ...task,
    id: `${ID_PREFIX}${plant.id}/${completedOn}`,
    dueOn: addDays(completedOn, plant.wateringEveryDays),
    state: 'pending',
    problem: null,
    weatherTag: null,
    forecastValue: null,
    moistUntil: null,
    missedRain: null,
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
