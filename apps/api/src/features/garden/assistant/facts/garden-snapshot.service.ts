import { LIVING_STATUSES } from '@plotling/contract';
import { In, IsNull, Not } from 'typeorm';
import type { Actor, AppContext } from '../../../../context';
import { getPlannedGardenDay } from '../../agenda/planning.service';
import { getOwnGarden } from '../../gardens/garden.service';
import { getUser } from '../../../account/users/user.service';
import type { GardenSnapshot } from './fact';
import { PlantEntity } from '../../plants/plant.entity';
import { TaskEntity } from '../../agenda/task.entity';
import { DiagnosisEntity } from '../../diagnoses/diagnosis.entities';
import { getRegionName } from '../../../knowledge/towns/town-index';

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
    region: getRegionName(garden, actor.language),
    regionCode: garden.regionCode,
    soilType: garden.soilType,
    forecast: forecast.slice(0, FORECAST_DAY_COUNT),
    plants: await database.find(PlantEntity, {
      select: {
        id: true,
        speciesName: true,
        customName: true,
        variety: true,
        exposure: true,
        wateringEveryDays: true,
      },
      where: { gardenId: garden.id, status: In(LIVING_STATUSES) },
      order: { createdAt: 'ASC', id: 'ASC' },
    }),
    openTasks: await database.find(TaskEntity, {
      select: { id: true, plantId: true, type: true, dueOn: true },
      where: { gardenId: garden.id, closedOn: IsNull(), state: Not('skipped' as const) },
      order: { dueOn: 'ASC', id: 'ASC' },
    }),
    openDiagnoses: await database
      .createQueryBuilder(DiagnosisEntity, 'diagnosis')
      .innerJoin(PlantEntity, 'plant', 'plant.id = diagnosis.plantId')
      .where({ state: Not('resolved') })
      .andWhere('plant.gardenId = :gardenId', { gardenId: garden.id })
      .orderBy('diagnosis.severity', 'DESC')
      .getMany(),
  };
}
