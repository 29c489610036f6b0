import type { Page, ProjectionQuery, WateringProjection } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { queryRows } from '../../../database/query';
import { requireGardenId } from '../../access/garden-access';
import { projectWateringDates } from './planner/watering.rules';
import { getPlannedGardenDay } from './planning.service';

export async function listWateringProjections(
  context: AppContext,
  actor: Actor,
  range: ProjectionQuery,
): Promise<Page<WateringProjection>> {
  const { gardenId, today } = await getPlannedGardenDay(context, requireGardenId(actor));
  const schedules = await queryRows<{
    dueOn: string;
    wateringEveryDays: number;
    plantIds: string[];
  }>(
    context.database,
    `SELECT tasks."dueOn", plants."wateringEveryDays", array_agg(plants.id) AS "plantIds"
     FROM tasks JOIN plants ON plants.id = tasks."plantId"
     WHERE tasks."gardenId" = $1 AND tasks."closedOn" IS NULL AND tasks.type = 'water'
     GROUP BY tasks."dueOn", plants."wateringEveryDays"`,
    [gardenId],
  );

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
