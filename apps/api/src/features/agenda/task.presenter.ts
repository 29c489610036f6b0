import type { Language, PlantSummary, Task } from '@plotling/contract';
import type { AppContext } from '../../context';
import { queryRows } from '../../database/query';
import {
  PLANT_SUMMARY_COLUMNS,
  toPlantSummary,
  type PlantSummaryRow,
} from '../species/plant-summary';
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
  const plantsById = new Map(plants.map((plant) => [plant.id, toPlantSummary(plant, language)]));
  return tasks.map((task) => toTask(task, plantsById));
}

function toTask(task: TaskEntity, plantsById: Map<string | null, PlantSummary>): Task {
  return {
    ...task,
    state: task.state === 'cancelled' ? 'skipped' : task.state,
    plant: plantsById.get(task.plantId) ?? null,
    frostPlants: (task.frostPlantIds ?? []).flatMap((id) => plantsById.get(id) ?? []),
    remindAt: task.remindAt?.toISOString() ?? null,
    completedAt: task.completedAt?.toISOString() ?? null,
    completedOn: task.state === 'done' ? task.closedOn : null,
  };
}
