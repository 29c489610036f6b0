import type { Page, ProjectionQuery, WateringProjection } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { requireGardenId } from '../../access/garden-access';
import { projectWateringDates } from './planner/watering/projection.rules';
import { getPlannedGardenDay } from './planning.service';
import { findWateringSchedules } from './task.queries';

export async function listWateringProjections(
  context: AppContext,
  actor: Actor,
  range: ProjectionQuery,
): Promise<Page<WateringProjection>> {
  const { gardenId, today } = await getPlannedGardenDay(context, requireGardenId(actor));
  const schedules = await findWateringSchedules(context.database, gardenId);

  const plantIdsByDate = new Map<string, string[]>();
  for (const schedule of schedules) {
    for (const date of projectWateringDates(schedule, today, range)) {
      plantIdsByDate.set(date, [...(plantIdsByDate.get(date) ?? []), ...schedule.plantIds]);
    }
  }
  const projections = [...plantIdsByDate].map(([date, plantIds]) => ({ date, plantIds }));
  return createSinglePage(
    projections.sort((first, second) => first.date.localeCompare(second.date)),
  );
}
