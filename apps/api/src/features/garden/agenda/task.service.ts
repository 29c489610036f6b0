import {
  addDays,
  countDaysBetween,
  getLaterDate,
  LIVING_STATUSES,
  type CreateTaskInput,
  type Task,
} from '@plotling/contract';
import { IsNull } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { addLocalDays } from '../../../lib/local-time';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import { revokeTodaysPoints } from '../score/score.service';
import type { GardenDay } from './garden-day';
import { runWithReplan } from './planning.service';
import { findOwnTasks, getTask } from './task-list.service';
import { TaskEntity } from './task.entity';

const CUSTOM_TASK_LIMIT: RateLimit = { name: 'custom-task', maxRequests: 500, windowSeconds: 3600 };

export async function createCustomTask(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreateTaskInput,
): Promise<Task> {
  await enforceRateLimit(context, CUSTOM_TASK_LIMIT, actor.userId);
  await runWithReplan(context, actor, async (transaction, day) => {
    if (await transaction.database.existsBy(TaskEntity, { id })) return;
    if (input.dueOn < day.today) {
      throw new ApiError('dateInPast', `dueOn ${input.dueOn} is before ${day.today}`);
    }
    if (input.plantId) await assertLivingPlant(transaction, day.gardenId, input.plantId);

    await transaction.database.insert(TaskEntity, {
      id,
      gardenId: day.gardenId,
      plantId: input.plantId,
      type: 'custom',
      origin: 'user',
      title: input.title,
      dueOn: input.dueOn,
      remindAt: input.remindAt ? new Date(input.remindAt) : null,
    });
  });
  return getTask(context, actor, id);
}

export function deleteCustomTask(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runWithReplan(context, actor, async (transaction, { gardenId }) => {
    const { affected } = await transaction.database.delete(TaskEntity, {
      id,
      gardenId,
      type: 'custom',
    });
    if (!affected) throw createNotFoundError('custom task', id);
    await revokeTodaysPoints(transaction, actor, [id]);
  });
}

export async function snoozeTask(
  context: AppContext,
  actor: Actor,
  id: string,
  until: string | undefined,
): Promise<Task> {
  await runWithReplan(context, actor, async (transaction, day) => {
    const [task] = await findOwnTasks(transaction, actor, [id]);
    if (!task) throw createNotFoundError('task', id);
    if (task.closedOn) throw new ApiError('taskClosed', `task ${id} closed on ${task.closedOn}`);
    if (task.origin === 'frost') {
      throw new ApiError('invalidRequest', `task ${id} has origin frost and cannot be snoozed`);
    }

    const earliestDate = addDays(getLaterDate(task.dueOn, day.today), 1);
    const dueOn = until ?? earliestDate;
    if (dueOn === task.snoozedUntil) return;
    if (dueOn < earliestDate) {
      throw new ApiError('dateInPast', `until ${dueOn} is before ${earliestDate}`);
    }

    const shiftDays = countDaysBetween(task.dueOn, dueOn);
    const remindAt = task.remindAt && addLocalDays(task.remindAt, shiftDays, actor.timeZone);
    await transaction.database.update(
      TaskEntity,
      { id },
      { state: 'snoozed', dueOn, snoozedUntil: dueOn, remindAt },
    );
  });
  return getTask(context, actor, id);
}

/** For a plant that died or was removed. Call it inside `runWithReplan`. */
export async function cancelPlantTasks(
  { database }: AppContext,
  day: GardenDay,
  plantId: string,
): Promise<void> {
  await database.update(
    TaskEntity,
    { plantId, closedOn: IsNull() },
    { state: 'cancelled', closedOn: day.today },
  );
}

export async function listDoneTaskIds(
  { database }: AppContext,
  plantId: string,
): Promise<string[]> {
  const tasks = await database.find(TaskEntity, {
    select: { id: true },
    where: { plantId, state: 'done' },
  });
  return tasks.map((task) => task.id);
}

async function assertLivingPlant({ database }: AppContext, gardenId: string, plantId: string) {
  const plants = await queryRows(
    database,
    'SELECT id FROM plants WHERE id = $1 AND "gardenId" = $2 AND status = ANY($3)',
    [plantId, gardenId, LIVING_STATUSES],
  );
  if (plants.length === 0) throw createNotFoundError('living plant', plantId);
}
