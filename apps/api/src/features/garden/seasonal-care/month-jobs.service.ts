import {
  addDays,
  LIVING_STATUSES,
  type Language,
  type MonthJobs,
  type TaskIdentity,
} from '@plotling/contract';
import { loadGuideTexts } from '@plotling/data';
import { Any } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { requireGardenId } from '../../access/garden-access';
import { findCareSheet, getCommonName } from '../../knowledge/species/species-catalog';
import { getPlannedGardenDay } from '../agenda/planning.service';
import { TaskEntity } from '../agenda/task.entity';
import { PlantEntity } from '../plants/plant.entity';
import { selectMonthJobs } from './month-jobs.rules';

const PLANT_COLUMNS = ['speciesName', 'exposure', 'isInGround'] as const;
type PlantRow = Pick<PlantEntity, (typeof PLANT_COLUMNS)[number]>;

export async function getMonthJobs(context: AppContext, actor: Actor): Promise<MonthJobs> {
  const { gardenId, today, climate } = await getPlannedGardenDay(context, requireGardenId(actor));
  const startsOn = `${today.slice(0, 7)}-01`;
  const nextMonthStartsOn = `${addDays(startsOn, 31).slice(0, 7)}-01`;

  const plants = await selectDistinctPlants(context, gardenId).getRawMany<PlantRow>();
  const tasks = await selectDistinctPlants(context, gardenId)
    .innerJoin(TaskEntity, 'task', 'task.plantId = plant.id AND task.gardenId = :gardenId', {
      gardenId,
    })
    .addSelect(['task.type AS type', 'task.origin AS origin'])
    .andWhere('task.windowEndsOn >= :startsOn AND task.dueOn < :nextMonthStartsOn', {
      startsOn,
      nextMonthStartsOn,
    })
    .andWhere(`(task.closedOn IS NULL OR (task.state = 'done' AND task.closedOn >= :startsOn))`)
    .getRawMany<PlantRow & TaskIdentity>();

  const jobs = selectMonthJobs({
    month: Number(today.slice(5, 7)),
    climate,
    plants: plants.map((row) => addSpeciesFacts(row, actor.language)),
    tasks: tasks.map((row) => addSpeciesFacts(row, actor.language)),
  });
  const guideTexts = loadGuideTexts(actor.language);
  return { startsOn, jobs: jobs.map((job) => ({ ...job, title: guideTexts[job.guideId].title })) };
}

function selectDistinctPlants({ database }: AppContext, gardenId: string) {
  return database
    .createQueryBuilder(PlantEntity, 'plant')
    .select(PLANT_COLUMNS.map((column) => `plant.${column} AS "${column}"`))
    .distinct()
    .where({ gardenId, status: Any(LIVING_STATUSES) })
    .orderBy('"speciesName"');
}

function addSpeciesFacts<Row extends PlantRow>(row: Row, language: Language) {
  const { speciesName } = row;
  return {
    ...row,
    name: getCommonName(speciesName, language),
    careSheet: findCareSheet(speciesName),
  };
}
