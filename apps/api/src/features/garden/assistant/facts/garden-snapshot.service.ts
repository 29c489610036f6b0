import { LIVING_STATUSES } from '@plotling/contract';
import type { Actor, AppContext } from '../../../../context';
import { queryRows } from '../../../../database/query';
import { getPlannedGardenDay } from '../../agenda/planning.service';
import { getOwnGarden } from '../../gardens/garden.service';
import { getUser } from '../../../account/users/user.service';
import type { GardenSnapshot } from './fact';

const FORECAST_DAY_COUNT = 4;

export async function getGardenSnapshot(
  context: AppContext,
  actor: Actor,
): Promise<GardenSnapshot> {
  const { database } = context;
  const garden = await getOwnGarden(context, actor);
  const { today, climate, forecast } = await getPlannedGardenDay(context, garden.id);
  const { temperatureUnit, measurementSystem } = await getUser(context, actor.userId);

  return {
    language: actor.language,
    temperatureUnit,
    measurementSystem,
    today,
    climate,
    region: garden.regionName,
    regionCode: garden.regionCode,
    soilType: garden.soilType,
    forecast: forecast.slice(0, FORECAST_DAY_COUNT),
    plants: await queryRows(
      database,
      `SELECT id, "speciesName", "customName", exposure, "wateringEveryDays" FROM plants
       WHERE "gardenId" = $1 AND status = ANY($2) ORDER BY "createdAt", id`,
      [garden.id, LIVING_STATUSES],
    ),
    openTasks: await queryRows(
      database,
      `SELECT "plantId", type, "dueOn" FROM tasks
       WHERE "gardenId" = $1 AND "closedOn" IS NULL AND state <> 'skipped' ORDER BY "dueOn", id`,
      [garden.id],
    ),
    openDiagnoses: await queryRows(
      database,
      `SELECT "plantId", "problemCode" FROM diagnoses JOIN plants ON plants.id = "plantId"
       WHERE "gardenId" = $1 AND state <> 'resolved' ORDER BY severity DESC`,
      [garden.id],
    ),
  };
}
