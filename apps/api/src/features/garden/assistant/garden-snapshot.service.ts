import { LIVING_STATUSES } from '@plotling/contract';
import { Any, In, IsNull, LessThanOrEqual, Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { getUser } from '../../account/users/user.service';
import { getRegionName } from '../../knowledge/towns/town-index';
import { getPlannedGardenDay } from '../agenda/planning.service';
import { TaskEntity } from '../agenda/task.entity';
import { DiagnosisEntity } from '../diagnoses/diagnosis.entities';
import { getWateringDates, listWeatherDays } from '../diagnoses/plant-situation.service';
import { getOwnGarden } from '../gardens/garden.service';
import { PlantEntity } from '../plants/plant.entity';
import {
  OWNED_PLANT_FIELDS,
  type GardenRecords,
  type GardenSnapshot,
  type OwnedPlant,
} from './garden-snapshot';

const FORECAST_DAY_COUNT = 4;
const TASK_FIELDS = ['plantId', 'type', 'title', 'dueOn'];

export async function getGardenSnapshot(
  context: AppContext,
  actor: Actor,
): Promise<GardenSnapshot> {
  const garden = await getOwnGarden(context, actor);
  const { today, climate, forecast } = await getPlannedGardenDay(context, garden.id);
  const { temperatureUnit, measurementSystem } = await getUser(context, actor.userId);

  return {
    gardenId: garden.id,
    language: actor.language,
    temperatureUnit,
    measurementSystem,
    today,
    climate,
    region: getRegionName(garden, actor.language),
    regionCode: garden.regionCode,
    soilType: garden.soilType,
    forecast: forecast.slice(0, FORECAST_DAY_COUNT),
    // Raw rows, because a garden has up to 2,000 plants and entities cost several times more CPU.
    plants: await context.database
      .createQueryBuilder(PlantEntity, 'plant')
      .select(listColumns('plant', OWNED_PLANT_FIELDS))
      .where({ gardenId: garden.id, status: In(LIVING_STATUSES) })
      .orderBy({ 'plant.createdAt': 'ASC', 'plant.id': 'ASC' })
      .getRawMany<OwnedPlant>(),
  };
}

/** Has all open tasks of `plants`, and the garden's other tasks that are due by `lastDueOn`. */
export async function getGardenRecords(
  context: AppContext,
  { gardenId, today }: GardenSnapshot,
  plants: OwnedPlant[],
  lastDueOn: string,
): Promise<GardenRecords> {
  const { database } = context;
  return {
    openTasks: await database
      .createQueryBuilder(TaskEntity, 'task')
      .select(listColumns('task', TASK_FIELDS))
      .where({ gardenId, closedOn: IsNull(), state: Not('skipped') })
      .andWhere([
        { plantId: Any(plants.map(({ id }) => id)) },
        { dueOn: LessThanOrEqual(lastDueOn) },
      ])
      .orderBy({ 'task.dueOn': 'ASC', 'task.id': 'ASC' })
      .getRawMany<GardenRecords['openTasks'][number]>(),
    openDiagnoses: await database
      .createQueryBuilder(DiagnosisEntity, 'diagnosis')
      .innerJoin(PlantEntity, 'plant', 'plant.id = diagnosis.plantId')
      .where({ state: Not('resolved') })
      .andWhere('plant.gardenId = :gardenId', { gardenId })
      .orderBy('diagnosis.severity', 'DESC')
      .getMany(),
    wateringDates: await getWateringDates(context, plants, today),
    weatherDays: await listWeatherDays(context, gardenId),
  };
}

function listColumns(alias: string, fields: readonly string[]): string[] {
  return fields.map((field) => `${alias}.${field} AS "${field}"`);
}
