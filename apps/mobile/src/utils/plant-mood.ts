import { LIVING_STATUSES, type Plant, type PlantStatus } from '@plotling/contract';

export type PlantMood = 'content' | 'thirsty' | 'sick' | 'recovering' | 'dead';

export function isLiving(status: PlantStatus): boolean {
  return LIVING_STATUSES.includes(status);
}

export function isWateringDue({ nextWateringOn }: Plant, today: string): boolean {
  return nextWateringOn !== null && nextWateringOn <= today;
}

/** The face on the pot. Illness takes priority over thirst. */
export function getPlantMood(status: PlantStatus, isThirsty: boolean): PlantMood {
  if (!isLiving(status)) return 'dead';
  if (status === 'sick' || status === 'recovering') return status;
  return isThirsty ? 'thirsty' : 'content';
}
