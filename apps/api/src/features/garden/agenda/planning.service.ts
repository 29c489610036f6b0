import type { Actor, AppContext } from '../../../context';
import { requireGardenId, runInGardenTransaction } from '../../access/garden-access';
import { getGardenDay, type GardenDay } from './garden-day';
import { diffPlan } from './planner/diff-plan';
import { planAgenda } from './planner/plan-agenda';
import {
  advanceTaskStates,
  loadPlannerInput,
  savePlanChanges,
  savePlanSummary,
} from './planning.queries';

/** Runs a write to the actor's plants or tasks and replans the agenda, in one transaction. */
export function runWithReplan<Result>(
  context: AppContext,
  actor: Pick<Actor, 'gardenId'>,
  write: (transaction: AppContext, day: GardenDay) => Promise<Result>,
): Promise<Result> {
  const gardenId = requireGardenId(actor);
  return runInGardenTransaction(context, gardenId, async (transaction) => {
    // Planning first makes yesterday's skips final before `write` can change their plants.
    const day = await getPlannedGardenDay(transaction, gardenId);
    const result = await write(transaction, day);
    await replanGarden(transaction, day);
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
    await replanGarden(transaction, day);
    return { ...day, isPlanned: true };
  });
}

async function replanGarden({ database }: AppContext, day: GardenDay): Promise<void> {
  const input = await loadPlannerInput(database, day);
  await savePlanChanges(database, day, diffPlan(input.openTasks, planAgenda(input)));
  await savePlanSummary(database, day);
}
