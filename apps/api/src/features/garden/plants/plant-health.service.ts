import { LIVING_STATUSES, type Diagnosis } from '@plotling/contract';
import { Any } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { scheduleDiagnosisTask } from '../agenda/diagnosis-task.service';
import type { GardenDay } from '../agenda/garden-day';
import { restoreCustomTasks } from '../agenda/task.service';
import { getOwnPlantEntity } from './plant-list.service';
import { derivePlantHealth } from './plant-status.rules';
import { PlantEntity } from './plant.entity';

type PlantDiagnosisRow = Pick<
  Diagnosis,
  'id' | 'plantId' | 'problemCode' | 'state' | 'isWorsening' | 'followUpOn'
>;

export async function getLivingPlantEntity(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<PlantEntity> {
  const plant = await getOwnPlantEntity(context, actor, id);
  if (!LIVING_STATUSES.includes(plant.status)) {
    throw new ApiError('plantNotLiving', `plant ${id} has status "${plant.status}"`);
  }
  return plant;
}

/** Names the entity by its table, because the diagnoses feature imports this one. */
export function listPlantDiagnoses(
  { database }: AppContext,
  plantId: string,
): Promise<PlantDiagnosisRow[]> {
  return database.findBy<PlantDiagnosisRow>('diagnoses', { plantId });
}

/** Sets a living plant's status from its diagnoses. A dead or removed plant keeps its status. */
export async function refreshPlantStatus(context: AppContext, id: string): Promise<void> {
  const diagnoses = await listPlantDiagnoses(context, id);
  await context.database.update(
    PlantEntity,
    { id, status: Any(LIVING_STATUSES) },
    derivePlantHealth(diagnoses),
  );
}

/** Its custom tasks and unresolved diagnoses return. Call it inside `runWithReplan`. */
export async function revivePlant(context: AppContext, day: GardenDay, id: string): Promise<void> {
  const diagnoses = await listPlantDiagnoses(context, id);
  await context.database.update(PlantEntity, { id }, derivePlantHealth(diagnoses));
  await restoreCustomTasks(context, id);

  for (const diagnosis of diagnoses.filter(({ state }) => state !== 'resolved')) {
    await scheduleDiagnosisTask(context, day, diagnosis, 'recheck');
  }
}
