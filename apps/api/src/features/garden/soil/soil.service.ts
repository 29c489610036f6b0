import type { SoilMoisture, WateringSavings } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { createNotFoundError } from '../../../lib/api-error';
import { getGardenDay } from '../agenda/garden-day';
import { estimateMoisture, getSoilConditions } from '../agenda/planner/soil/moisture.rules';
import { loadGardenSoil, loadPlannerPlants } from '../agenda/planning.queries';
import { requireGardenId } from '../../access/garden-access';
import { sumPostponedIntervals } from './soil.queries';

export async function getSoilMoisture(
  context: AppContext,
  actor: Actor,
  plantId: string,
): Promise<SoilMoisture> {
  const day = await getGardenDay(context, requireGardenId(actor));
  const [plant] = await loadPlannerPlants(context.database, day.gardenId, [plantId]);
  if (!plant) throw createNotFoundError('living plant', plantId);

  const soil = await loadGardenSoil(context.database, day);
  return estimateMoisture(plant, getSoilConditions({ ...day, soil }));
}

export async function getWateringSavings(
  { database }: AppContext,
  actor: Actor,
): Promise<WateringSavings> {
  const intervalCount = await sumPostponedIntervals(database, requireGardenId(actor));
  return { savedWateringCount: Math.max(0, Math.floor(intervalCount)) };
}
