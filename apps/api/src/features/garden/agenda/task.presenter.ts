import type { Language, PlantSummary, Task } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import {
  PLANT_SUMMARY_COLUMNS,
  toPlantSummary,
  type PlantSummaryRow,
} from '../../knowledge/species/plant-summary';
import { findCareSheet } from '../../knowledge/species/species-catalog';
import type { TaskEntity } from './task.entity';

type InternalColumn = 'diagnosisId' | 'planKey' | 'snoozedUntil' | 'intervalDueOn' | 'intervalDays';

/** The plant's columns are null if `plantId` is. */
export type TaskRow = Omit<TaskEntity, InternalColumn> & Omit<PlantSummaryRow, 'id'>;

/** Selects a `TaskRow` for each row of `source`: the table `tasks`, or a subquery of it. */
export function selectTaskRows(source: string): string {
  return `
    SELECT tasks.id, tasks."gardenId", "plantId", type, origin, title, "dueOn", state, "closedOn",
      "skipReason", "weatherTag", "forecastValue", "missedRain", "moistUntil", "windowEndsOn",
      "frostPlantIds", "remindAt", "completedAt",
      "speciesName", "customName", zone, status, "wateringEveryDays"
    FROM ${source} tasks LEFT JOIN plants ON plants.id = "plantId"`;
}

export async function presentTasks(
  context: AppContext,
  tasks: TaskRow[],
  language: Language,
): Promise<Task[]> {
  const frostPlantsById = await getFrostPlantsById(context, tasks, language);
  return tasks.map((task) => toTask(task, frostPlantsById, language));
}

async function getFrostPlantsById(
  { database }: AppContext,
  tasks: TaskRow[],
  language: Language,
): Promise<Map<string, PlantSummary>> {
  const plantIds = tasks.flatMap((task) => task.frostPlantIds ?? []);
  if (plantIds.length === 0) return new Map();

  const sql = `SELECT ${PLANT_SUMMARY_COLUMNS} FROM plants WHERE id = ANY($1)`;
  const plants = await queryPreparedRows<PlantSummaryRow>(database, sql, [plantIds]);
  return new Map(plants.map((plant) => [plant.id, toPlantSummary(plant, language)]));
}

function toTask(
  task: TaskRow,
  frostPlantsById: Map<string, PlantSummary>,
  language: Language,
): Task {
  const sheet = task.plantId ? findCareSheet(task.speciesName) : undefined;
  // Spreading `task` and then adding fields is slow in V8, and a list has up to 2,000 tasks.
  return {
    id: task.id,
    gardenId: task.gardenId,
    plantId: task.plantId,
    type: task.type,
    origin: task.origin,
    title: task.title,
    dueOn: task.dueOn,
    skipReason: task.skipReason,
    weatherTag: task.weatherTag,
    forecastValue: task.forecastValue,
    moistUntil: task.moistUntil,
    missedRain: task.missedRain,
    windowEndsOn: task.windowEndsOn,
    state: task.state === 'cancelled' ? 'skipped' : task.state,
    plant: task.plantId ? toPlantSummary({ ...task, id: task.plantId }, language) : null,
    pruneMethod: task.type === 'prune' && sheet ? sheet.pruneMethod : null,
    hasToxicLookalike: task.type === 'harvest' && sheet?.hasToxicLookalike === true,
    frostPlants: task.frostPlantIds?.flatMap((id) => frostPlantsById.get(id) ?? []) ?? [],
    remindAt: task.remindAt?.toISOString() ?? null,
    completedAt: task.completedAt?.toISOString() ?? null,
    completedOn: task.state === 'done' ? task.closedOn : null,
  };
}
