import { isDeepStrictEqual } from 'node:util';
import type { PlannedTask, StoredTask } from './planner-types';

export interface PlanChanges {
  created: PlannedTask[];
  updated: StoredTask[];
  cancelledIds: string[];
}

/** The writes that turn `openTasks` into `plannedTasks`. Tasks keep their ids. */
export function diffPlan(openTasks: StoredTask[], plannedTasks: PlannedTask[]): PlanChanges {
  const managedTasks = openTasks.filter((task) => task.planKey !== null);
  const storedByKey = new Map(managedTasks.map((task) => [task.planKey, task]));
  const plannedKeys = new Set(plannedTasks.map((task) => task.planKey));

  const created: PlannedTask[] = [];
  const updated: StoredTask[] = [];
  for (const planned of plannedTasks) {
    const stored = storedByKey.get(planned.planKey);
    if (!stored) {
      created.push(planned);
      continue;
    }
    const merged = { ...stored, ...planned };
    if (!isDeepStrictEqual(merged, stored)) updated.push(merged);
  }

  const cancelled = managedTasks.filter((task) => !plannedKeys.has(task.planKey));
  return { created, updated, cancelledIds: cancelled.map((task) => task.id) };
}
