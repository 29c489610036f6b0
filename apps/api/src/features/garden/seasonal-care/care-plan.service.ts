import {
  addDays,
  getLaterDate,
  getOptionalKind,
  getTaskKind,
  type CarePlan,
  type GardenCareSettings,
  type PlantCareSettings,
  type UpdateCarePlanInput,
  type UpdateGardenCareInput,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { requireGardenId } from '../../access/garden-access';
import { getGardenDay } from '../agenda/garden-day';
import { loadPlannerPlants } from '../agenda/planning.queries';
import { runWithReplan } from '../agenda/planning.service';
import { getOwnTaskEntity } from '../agenda/task-list.service';
import { TaskEntity } from '../agenda/task.entity';
import { GardenEntity } from '../gardens/garden.entity';
import { getOwnPlantEntity } from '../plants/plant-list.service';
import { PlantEntity } from '../plants/plant.entity';
import {
  applyCarePlanChange,
  describeCarePlan,
  isMonthKind,
  setKindEnabled,
} from './care-plan.rules';

/** "Still growing" postpones the question whether a crop is finished by this long. */
const STILL_GROWING_DAYS = 28;

/** A plant that is not living has no entries. */
export async function getCarePlan(
  context: AppContext,
  actor: Actor,
  plantId: string,
): Promise<CarePlan> {
  const { id, gardenId } = await getOwnPlantEntity(context, actor, plantId);
  const [plant] = await loadPlannerPlants(context.database, gardenId, [id]);
  return plant ? describeCarePlan(plant, await getGardenDay(context, gardenId)) : { entries: [] };
}

export async function updateCarePlan(
  context: AppContext,
  actor: Actor,
  plantId: string,
  input: UpdateCarePlanInput,
): Promise<CarePlan> {
  if (input.months !== undefined && !isMonthKind(input.kind)) {
    throw new ApiError('invalidRequest', `kind "${input.kind}" takes no months`);
  }
  await runWithReplan(context, actor, async (transaction, _day, scope) => {
    const plant = await getOwnPlantEntity(transaction, actor, plantId);
    scope.addPlants([plant.id]);
    await saveCareSettings(transaction, plant.id, applyCarePlanChange(plant.careSettings, input));
  });
  return getCarePlan(context, actor, plantId);
}

/** Skips the task, and its repeats, until its window ends. Repeating the call changes nothing. */
export function skipTask(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runWithReplan(context, actor, async (transaction, { today }, scope) => {
    const task = await getOwnTaskEntity(transaction, actor, { id });
    const kind = getOptionalKind(getTaskKind(task));
    if (!kind || !task.plantId) {
      throw new ApiError(
        'invalidRequest',
        `task ${id} of kind ${getTaskKind(task)} cannot be skipped`,
      );
    }
    if (task.state === 'done') throw new ApiError('taskClosed', `task ${id} is done`);
    scope.addPlants([task.plantId]);
    if (task.closedOn) return;

    const lastDate =
      kind === 'clear'
        ? addDays(getLaterDate(task.dueOn, today), STILL_GROWING_DAYS)
        : (task.repeat?.endsOn ?? task.windowEndsOn);
    // A snooze would keep the task beyond the skip.
    await transaction.database.update(TaskEntity, { id }, { snoozedUntil: null });
    const { careSettings } = await getOwnPlantEntity(transaction, actor, task.plantId);
    await saveCareSettings(transaction, task.plantId, {
      ...careSettings,
      skippedUntil: { ...careSettings.skippedUntil, [kind]: lastDate },
    });
  });
}

export function getGardenCareSettings(
  context: AppContext,
  actor: Actor,
): Promise<GardenCareSettings> {
  return getGardenDay(context, requireGardenId(actor));
}

export function updateGardenCareSettings(
  context: AppContext,
  actor: Actor,
  { kind, isEnabled }: UpdateGardenCareInput,
): Promise<GardenCareSettings> {
  return runWithReplan(context, actor, async ({ database }, day) => {
    // The replan that follows reads `day`.
    day.disabledKinds = setKindEnabled(day.disabledKinds, kind, isEnabled);
    await database.update(GardenEntity, { id: day.gardenId }, { disabledKinds: day.disabledKinds });
    return day;
  });
}

async function saveCareSettings(
  { database }: AppContext,
  id: string,
  careSettings: PlantCareSettings,
) {
  await database.update(PlantEntity, { id }, { careSettings });
}
