import { LIVING_STATUSES, type Plant, type PlantStatus, type Task } from '@plotling/contract';
import { isAwaitingDrySoil, isTaskDue } from './task-state';

export type PlantMood = 'content' | 'thirsty' | 'sick' | 'recovering' | 'dead';

export function isLiving(status: PlantStatus): boolean {
  return LIVING_STATUSES.includes(status);
}

export function isWateringDue({ nextWateringOn }: Plant, today: string): boolean {
  return nextWateringOn !== null && nextWateringOn <= today;
}

/** A watering can be due by its interval while the soil estimate or a diagnosis says that it can wait. */
export function isSoilMoist(task: Task, today: string): boolean {
  return isAwaitingDrySoil(task) || (task.moistUntil ?? today) > today;
}

export function indicatesThirst(task: Task, today: string): boolean {
  return task.type === 'water' && isTaskDue(task, today) && !isSoilMoist(task, today);
}

/** The face on the pot. Illness takes priority over thirst. */
export function getPlantMood(
  { status, isWorsening }: Pick<Plant, 'status' | 'isWorsening'>,
  isThirsty: boolean,
): PlantMood {
  if (!isLiving(status)) return 'dead';
  if (isWorsening) return 'sick';
  if (status === 'sick' || status === 'recovering') return status;
  return isThirsty ? 'thirsty' : 'content';
}
