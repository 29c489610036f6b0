import type { EntityManager } from 'typeorm';
import { queryRows } from '../../../database/query';

/** The intervals by which the soil postponed past waterings, less those by which it advanced them. */
export async function sumPostponedIntervals(
  database: EntityManager,
  gardenId: string,
): Promise<number> {
  const [row] = await queryRows<{ intervalCount: number | null }>(
    database,
    `SELECT round(sum(
       CASE WHEN "moistUntil" > "intervalDueOn"
         THEN GREATEST(0, LEAST("closedOn", "dueOn", "moistUntil") - "intervalDueOn")
         ELSE LEAST(0, GREATEST("closedOn", "dueOn") - "intervalDueOn")
       END::numeric / "intervalDays"
     ), 6)::float8 AS "intervalCount"
     FROM tasks
     WHERE "gardenId" = $1 AND "closedOn" IS NOT NULL AND state <> 'cancelled' AND "moistUntil" IS NOT NULL`,
    [gardenId],
  );
  return row?.intervalCount ?? 0;
}
