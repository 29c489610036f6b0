import { countDaysBetween, type Diagnosis, type Plant } from '@plotling/contract';
import { isLiving } from './plant-mood';

const RECENT_RESOLUTION_DAYS = 7;

export function isActiveDiagnosis(diagnosis: Diagnosis, plant: Plant): boolean {
  return diagnosis.state !== 'resolved' && isLiving(plant.status);
}

/** A current diagnosis leads the plant's page; an older one is listed below its care cards. */
export function isCurrentDiagnosis({ resolvedOn }: Diagnosis, today: string): boolean {
  return resolvedOn === null || countDaysBetween(resolvedOn, today) <= RECENT_RESOLUTION_DAYS;
}
