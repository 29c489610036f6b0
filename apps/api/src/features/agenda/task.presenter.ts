import type { Language, Task } from '@plotling/contract';
import type { AppContext } from '../../context';
import { queryRows } from '../../database/query';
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
  const plants = await queryRows<PlantSummaryRow>(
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
  return {
    ...task,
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
