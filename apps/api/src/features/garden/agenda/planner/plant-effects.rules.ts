import type { Exposure, TaskKind } from '@plotling/contract';

export interface PlantPlace {
  exposure: Exposure;
  summerExposure: Exposure | null;
}

/** Undoing a task has the effect of completing its opposite. */
export const OPPOSITE_KINDS: Partial<Record<TaskKind, TaskKind>> = {
  bringIn: 'putOut',
  putOut: 'bringIn',
  lift: 'plantOut',
  plantOut: 'lift',
};

/** Whether completing the kind gives its plant the status `removed`. */
export function removesPlant(kind: TaskKind): boolean {
  return kind === 'clear' || kind === 'remove';
}

/** Where a plant is once a task of `kind` is done. Null if it stays where it is. */
export function getPlantChanges(
  kind: TaskKind,
  { exposure, summerExposure }: Pick<PlantPlace, 'exposure'> & Partial<PlantPlace>,
): PlantPlace | null {
  if (summerExposure) {
    const isReturning = kind === 'putOut' || kind === 'plantOut';
    return isReturning ? { exposure: summerExposure, summerExposure: null } : null;
  }
  if (exposure === 'indoor') return null;
  if (kind === 'bringIn') return { exposure: 'indoor', summerExposure: exposure };
  return kind === 'lift' ? { exposure, summerExposure: exposure } : null;
}
