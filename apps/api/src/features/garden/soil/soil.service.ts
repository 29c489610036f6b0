import type { SoilMoisture, WateringSavings } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { createNotFoundError } from '../../../lib/api-error';
import { getGardenDay } from '../agenda/garden-day';
import { estimateMoisture, getSoilConditions } from '../agenda/planner/soil/moisture.rules';
import { loadGardenSoil, loadPlannerPlants } from '../agenda/planning.queries';
import { requireGardenId } from '../../access/garden-access';

export async function getSoilMoisture(
  context: AppContext,
  actor: Actor,
  plantId: string,
): Promise<SoilMoisture> {
  const day = await getGardenDay(context, requireGardenId(actor));
  const [plant] = await loadPlannerPlants(context.database, day.gardenId, plantId);
  if (!plant) throw createNotFoundError('living plant', plantId);

  const soil = await loadGardenSoil(context.database, day);
  return estimateMoisture(plant, getSoilConditions({ ...day, soil }));
}

/** The intervals by which the soil postponed past waterings, less those by which it advanced them. */
export async function getWateringSavings(
  { database }: AppContext,
  actor: Actor,
): Promise<WateringSavings> {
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
    [requireGardenId(actor)],
  );
  return { savedWateringCount: Math.max(0, Math.floor(row?.intervalCount ?? 0)) };
}
