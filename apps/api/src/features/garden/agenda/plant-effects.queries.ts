// These join `plants` and `diagnoses`, whose features import this one.
import { LIVING_STATUSES } from '@plotling/contract';
import type { EntityManager } from 'typeorm';

export async function markPlantsRemoved(
  database: EntityManager,
  plantIds: string[],
): Promise<void> {
  await database.query(
    `UPDATE plants SET status = 'removed' WHERE id = ANY($1) AND status = ANY($2)`,
    [plantIds, LIVING_STATUSES],
  );
}

/** Each plant gets the status of its worst diagnosis. */
export async function restoreRemovedPlants(
  database: EntityManager,
  plantIds: string[],
): Promise<void> {
  await database.query(
    `UPDATE plants SET status = (
       SELECT CASE WHEN bool_or(state = 'open') THEN 'sick'
         WHEN bool_or(state = 'recovering') THEN 'recovering' ELSE 'healthy' END
       FROM diagnoses WHERE "plantId" = plants.id)
     WHERE id = ANY($1) AND status = 'removed'`,
    [plantIds],
  );
}
