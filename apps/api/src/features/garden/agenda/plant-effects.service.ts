import { getTaskKind, type TaskIdentity, type TaskKind } from '@plotling/contract';
import { Any, IsNull } from 'typeorm';
import type { AppContext } from '../../../context';
import type { GardenDay } from './garden-day';
import {
  getPlantChanges,
  OPPOSITE_KINDS,
  removesPlant,
  type PlantPlace,
} from './planner/plant-effects.rules';
import { markPlantsRemoved, restoreRemovedPlants } from './plant-effects.queries';
import { TaskEntity } from './task.entity';
import { cancelPlantTasks } from './task.service';

type PlantTask = TaskIdentity & { plantId: string | null };

/** Changes the plants of completed tasks: a cleared one is removed, a brought-in one is indoors. */
export async function applyPlantEffects(
  context: AppContext,
  day: GardenDay,
  tasks: PlantTask[],
): Promise<void> {
  for (const task of tasks) {
    const kind = getTaskKind(task);
    if (!task.plantId) continue;
    if (OPPOSITE_KINDS[kind]) await movePlant(context, task.plantId, kind);
    if (removesPlant(kind)) {
      await markPlantsRemoved(context.database, [task.plantId]);
      await cancelPlantTasks(context, day, task.plantId);
    }
  }
}

/** Undoes `applyPlantEffects` for tasks that were completed today. */
export async function revertPlantEffects(
  context: AppContext,
  { today }: GardenDay,
  tasks: PlantTask[],
): Promise<void> {
  for (const task of tasks) {
    const { plantId } = task;
    const oppositeKind = OPPOSITE_KINDS[getTaskKind(task)];
    if (!plantId) continue;
    if (oppositeKind) await movePlant(context, plantId, oppositeKind);
    if (removesPlant(getTaskKind(task))) {
      await restoreRemovedPlants(context.database, [plantId]);
      await context.database.update(
        TaskEntity,
        {
          plantId,
          planKey: IsNull(),
          origin: Any(['user', 'diagnosis']),
          state: 'cancelled',
          closedOn: today,
        },
        { state: 'pending', closedOn: null },
      );
    }
  }
}

/** Names the entity by its table, because the plants feature imports this one. */
async function movePlant({ database }: AppContext, id: string, kind: TaskKind): Promise<void> {
  const plants = database.getRepository<PlantPlace & { id: string }>('plants');
  const changes = getPlantChanges(kind, await plants.findOneByOrFail({ id }));
  if (changes) await plants.update({ id }, changes);
}
