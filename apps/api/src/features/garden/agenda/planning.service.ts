import type { EntityManager } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { requireGardenId, runInGardenTransaction } from '../../access/garden-access';
import { getGardenDay, type GardenDay } from './garden-day';
import { diffPlan } from './planner/diff-plan';
import { affectsGardenWideTasks, planAgenda, planPartialAgenda } from './planner/plan-agenda';
import {
  advanceTaskStates,
  loadGardenActivity,
  loadPlannerInput,
  saveCurrentIntervals,
  savePlanChanges,
  savePlanSummary,
} from './planning.queries';
import { ReplanScope } from './replan-scope';

/** Runs a write to the actor's plants or tasks and replans its `scope`, in one transaction. */
export function runWithReplan<Result>(
  context: AppContext,
  actor: Pick<Actor, 'gardenId'>,
  write: (transaction: AppContext, day: GardenDay, scope: ReplanScope) => Promise<Result>,
): Promise<Result> {
  const gardenId = requireGardenId(actor);
  return runInGardenTransaction(context, gardenId, async (transaction) => {
    // Planning first makes yesterday's skips final before `write` can change their plants.
    const day = await getPlannedGardenDay(transaction, gardenId);
    const scope = new ReplanScope();
    const result = await write(transaction, day, scope);
    await replanGarden(transaction, day, scope);
    return result;
  });
}

/** Replans first if the date, forecast or climate has changed. Call it before reading tasks. */
export async function getPlannedGardenDay(
  context: AppContext,
  gardenId: string,
): Promise<GardenDay> {
  const unlockedDay = await getGardenDay(context, gardenId);
  if (unlockedDay.isPlanned) return unlockedDay;

  return runInGardenTransaction(context, gardenId, async (transaction) => {
    // Another process may have planned while this one waited for the lock.
    const day = await getGardenDay(transaction, gardenId);
    if (day.isPlanned) return day;

    await advanceTaskStates(transaction.database, day);
    await replanGarden(transaction, day, new ReplanScope());
    return { ...day, isPlanned: true };
  });
}

async function replanGarden(
  { database }: AppContext,
  day: GardenDay,
  scope: ReplanScope,
): Promise<void> {
  const { input, tasks } = await planScope(database, day, scope);
  await saveCurrentIntervals(database, input);
  await savePlanChanges(database, day, diffPlan(input.openTasks, tasks));
  await savePlanSummary(database, day);
}

async function planScope(database: EntityManager, day: GardenDay, scope: ReplanScope) {
  const plantIds = scope.listPlantIds();
  if (plantIds) {
    const partialInput = await loadPlannerInput(database, day, plantIds);
    if (!scope.hasEditedPlants || !affectsGardenWideTasks(partialInput)) {
      const activity = await loadGardenActivity(database, day, plantIds);
      return { input: partialInput, tasks: planPartialAgenda(partialInput, activity) };
    }
  }
  const input = await loadPlannerInput(database, day);
  return { input, tasks: planAgenda(input) };
}
