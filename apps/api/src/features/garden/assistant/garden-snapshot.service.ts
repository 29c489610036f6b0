import { LIVING_STATUSES } from '@plotling/contract';
import { Any, In, IsNull, LessThanOrEqual, Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { getUser } from '../../account/users/user.service';
import { hasAnyConcept } from '../../knowledge/text/terms';
import { getRegionName } from '../../knowledge/towns/town-index';
import { getPlannedGardenDay } from '../agenda/planning.service';
import { TaskEntity } from '../agenda/task.entity';
import { DiagnosisEntity } from '../diagnoses/diagnosis.entities';
import { getWateringDates, listWeatherDays } from '../diagnoses/plant-situation.service';
import { getOwnGarden } from '../gardens/garden.service';
import { PlantEntity } from '../plants/plant.entity';
import { getMonthJobs } from '../seasonal-care/month-jobs.service';
import { getLastDueDate, isAboutThisMonth } from './answerer/calendar-answers';
import {
  OWNED_PLANT_FIELDS,
  type GardenRecords,
  type GardenSnapshot,
  type OwnedPlant,
} from './garden-snapshot';
import type { Question } from './question/parse-question';
import { findSymptoms } from './question/symptoms.rules';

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

/** Loads only the records that `question` can need. */
export async function getGardenRecords(
  context: AppContext,
  actor: Actor,
  garden: GardenSnapshot,
  question: Question,
): Promise<GardenRecords> {
  const plants = question.subjects.flatMap((subject) => subject.plants);
  const hasPlants = plants.length > 0;
  const lastDueOn = hasAnyConcept(question, ['tasks', 'water'])
    ? getLastDueDate(question, garden)
    : undefined;
  const isAboutHealth = question.concepts.has('sick') || findSymptoms(question).length > 0;
  return {
    openTasks:
      hasPlants || lastDueOn ? await listOpenTasks(context, garden, plants, lastDueOn) : [],
    openDiagnoses: hasPlants || isAboutHealth ? await listOpenDiagnoses(context, garden) : [],
    wateringDates:
      hasPlants && (isAboutHealth || question.concepts.has('water'))
        ? await getWateringDates(context, plants, garden.today)
        : new Map(),
    weatherDays: isAboutHealth ? await listWeatherDays(context, garden.gardenId) : [],
    monthJobs: isAboutThisMonth(question, garden)
      ? (await getMonthJobs(context, actor)).jobs
      : undefined,
  };
}

/** All open tasks of `plants`, and the garden's other tasks that are due by `lastDueOn`. */
export function listOpenTasks(
  { database }: AppContext,
  { gardenId }: GardenSnapshot,
  plants: OwnedPlant[],
  lastDueOn: string | undefined,
): Promise<GardenRecords['openTasks']> {
  const plantFilter = { plantId: Any(plants.map(({ id }) => id)) };
  return database
    .createQueryBuilder(TaskEntity, 'task')
    .select(listColumns('task', TASK_FIELDS))
    .where({ gardenId, closedOn: IsNull(), state: Not('skipped') })
    .andWhere(lastDueOn ? [plantFilter, { dueOn: LessThanOrEqual(lastDueOn) }] : plantFilter)
    .orderBy({ 'task.dueOn': 'ASC', 'task.id': 'ASC' })
    .getRawMany();
}

export function listOpenDiagnoses(
  { database }: AppContext,
  { gardenId }: GardenSnapshot,
): Promise<GardenRecords['openDiagnoses']> {
  return database
    .createQueryBuilder(DiagnosisEntity, 'diagnosis')
    .innerJoin(PlantEntity, 'plant', 'plant.id = diagnosis.plantId')
    .where({ state: Not('resolved') })
    .andWhere('plant.gardenId = :gardenId', { gardenId })
    .orderBy('diagnosis.severity', 'DESC')
    .getMany();
}

function listColumns(alias: string, fields: readonly string[]): string[] {
  return fields.map((field) => `${alias}.${field} AS "${field}"`);
}
