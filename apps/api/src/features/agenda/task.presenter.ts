import type { Language, Task } from '@plotling/contract';
import type { AppContext } from '../../context';
import { queryPreparedRows } from '../../database/prepared-query';
import {
  PLANT_SUMMARY_COLUMNS,
  toPlantSummary,
  type PlantSummaryRow,
} from '../species/plant-summary';
import { findCareSheet } from '../species/species-catalog';
import type { TaskEntity } from './task.entity';

export async function presentTasks(
  context: AppContext,
  tasks: TaskEntity[],
  language: Language,
): Promise<Task[]> {
  if (tasks.length === 0) return [];
  const plantIds = new Set(tasks.flatMap((task) => task.frostPlantIds ?? task.plantId ?? []));
  const plants = await queryPreparedRows<PlantSummaryRow>(
    context.database,
    `SELECT ${PLANT_SUMMARY_COLUMNS} FROM plants WHERE id = ANY($1)`,
    [[...plantIds]],
  );
  const plantsById = new Map(plants.map((plant) => [plant.id, plant]));
  return tasks.map((task) => toTask(task, plantsById, language));
}

function toTask(
  task: TaskEntity,
  plantsById: Map<string | null, PlantSummaryRow>,
  language: Language,
): Task {
  const plant = plantsById.get(task.plantId);
  const sheet = plant && findCareSheet(plant.speciesName);
  const frostPlants = (task.frostPlantIds ?? []).flatMap((id) => plantsById.get(id) ?? []);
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
    plant: plant ? toPlantSummary(plant, language) : null,
    pruneMethod: task.type === 'prune' && sheet ? sheet.pruneMethod : null,
    hasToxicLookalike: task.type === 'harvest' && sheet?.hasToxicLookalike === true,
    frostPlants: frostPlants.map((frostPlant) => toPlantSummary(frostPlant, language)),
    remindAt: task.remindAt?.toISOString() ?? null,
    completedAt: task.completedAt?.toISOString() ?? null,
    completedOn: task.state === 'done' ? task.closedOn : null,
  };
}
