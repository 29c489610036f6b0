import {
  addDays,
  countDaysBetween,
  getLaterDate,
  getTaskIdentity,
  getTaskKind,
  getTaskTiming,
  type CreateTaskInput,
  type Task,
  type UpdateTaskInput,
} from '@plotling/contract';
import { IsNull } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { addLocalDays } from '../../../lib/local-time';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import { revokeTodaysPoints } from '../score/score.service';
import type { GardenDay } from './garden-day';
import { runWithReplan } from './planning.service';
import { assertLivingPlants, getOwnTaskEntity, getTask } from './task-list.service';
import { TaskEntity } from './task.entity';

const CUSTOM_TASK_LIMIT: RateLimit = { name: 'custom-task', maxRequests: 500, windowSeconds: 3600 };

const NO_SNOOZE = { state: 'pending', snoozedUntil: null, snoozedFrom: null } as const;

export async function createCustomTask(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreateTaskInput,
): Promise<Task> {
  await enforceRateLimit(context, CUSTOM_TASK_LIMIT, actor.userId);
  await runWithReplan(context, actor, async (transaction, day, scope) => {
    if (await transaction.database.existsBy(TaskEntity, { id })) return;
    assertNotPast(input.dueOn, day);
    if (input.plantId) await assertLivingPlants(transaction, day.gardenId, [input.plantId]);

    const task = {
      ...getTaskIdentity('custom'),
      id,
      gardenId: day.gardenId,
      plantId: input.plantId ?? null,
      title: input.title,
      ownZone: input.plantId ? null : input.zone,
      ...(input.repeat && { repeat: { ...input.repeat, startsOn: input.dueOn }, seriesId: id }),
      dueOn: input.dueOn,
      remindAt: input.remindAt ? new Date(input.remindAt) : null,
    };
    scope.addTasks([task]);
    await transaction.database.insert(TaskEntity, task);
  });
  return getTask(context, actor, id);
}

/** A new `dueOn` ends a snooze, and moves the reminder along unless `remindAt` is given. */
export async function updateCustomTask(
  context: AppContext,
  actor: Actor,
  id: string,
  input: UpdateTaskInput,
): Promise<Task> {
  await runWithReplan(context, actor, async (transaction, day, scope) => {
    const task = await getOwnTaskEntity(transaction, actor, { id, type: 'custom' });
    assertOpen(task);
    scope.addTasks([task]);

    const { title = task.title, dueOn = task.dueOn, remindAt } = input;
    const changes: Partial<TaskEntity> = { title };
    if (dueOn !== task.dueOn) {
      assertNotPast(dueOn, day);
      Object.assign(changes, moveTask(task, dueOn, actor), NO_SNOOZE);
    }
    if (remindAt !== undefined) changes.remindAt = remindAt === null ? null : new Date(remindAt);
    if (input.plantId !== undefined || input.zone !== undefined) {
      if (input.plantId) await assertLivingPlants(transaction, day.gardenId, [input.plantId]);
      changes.plantId = input.plantId ?? null;
      changes.ownZone = input.plantId ? null : (input.zone ?? null);
      scope.addTasks([{ ...task, ...changes }]);
      // The trigger records one plant for each update, and the former plant's list changes too.
      await transaction.database.update(TaskEntity, { id }, { plantId: null });
    }
    Object.assign(changes, getRepeatChanges(task, input));
    await transaction.database.update(TaskEntity, { id }, changes);
  });
  return getTask(context, actor, id);
}

export function deleteCustomTask(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runWithReplan(context, actor, async (transaction, _day, scope) => {
    scope.addTasks([await getOwnTaskEntity(transaction, actor, { id, type: 'custom' })]);
    await transaction.database.delete(TaskEntity, { id });
    await revokeTodaysPoints(transaction, actor, [id]);
  });
}

export async function snoozeTask(
  context: AppContext,
  actor: Actor,
  id: string,
  until: string | undefined,
): Promise<Task> {
  await runWithReplan(context, actor, async (transaction, { today }, scope) => {
    const task = await getOwnTaskEntity(transaction, actor, { id });
    assertOpen(task);
    if (getTaskTiming(task) === 'deadline') {
      throw new ApiError(
        'invalidRequest',
        `task ${id} of kind ${getTaskKind(task)} cannot be snoozed`,
      );
    }
    scope.addTasks([task]);

    const nextDate = addDays(getLaterDate(task.dueOn, today), 1);
    const earliestDate = task.state === 'snoozed' ? today : nextDate;
    const dueOn = until ?? nextDate;
    if (dueOn === task.snoozedUntil) return;
    if (dueOn < earliestDate) {
      throw new ApiError('dateInPast', `until ${dueOn} is before ${earliestDate}`);
    }

    await transaction.database.update(
      TaskEntity,
      { id },
      {
        ...moveTask(task, dueOn, actor),
        state: dueOn > today ? 'snoozed' : 'pending',
        snoozedUntil: dueOn,
        snoozedFrom: task.snoozedUntil ? task.snoozedFrom : task.dueOn,
      },
    );
  });
  return getTask(context, actor, id);
}

/** Returns the task to its date before the snooze. A task that is not snoozed stays as it is. */
export async function cancelSnooze(context: AppContext, actor: Actor, id: string): Promise<Task> {
  await runWithReplan(context, actor, async (transaction, { today }, scope) => {
    const task = await getOwnTaskEntity(transaction, actor, { id });
    assertOpen(task);
    scope.addTasks([task]);
    if (task.snoozedUntil === null) return;

    const changes = { ...moveTask(task, task.snoozedFrom ?? today, actor), ...NO_SNOOZE };
    await transaction.database.update(TaskEntity, { id }, changes);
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

/** Undoes `cancelPlantTasks` for the gardener's own tasks; the planner recreates its own. */
export async function restoreCustomTasks({ database }: AppContext, plantId: string): Promise<void> {
  await database.update(
    TaskEntity,
    { plantId, type: 'custom', state: 'cancelled' },
    { ...NO_SNOOZE, closedOn: null },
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

/** A new interval or date restarts the schedule from that date. */
function getRepeatChanges(task: TaskEntity, input: UpdateTaskInput): Partial<TaskEntity> {
  const { repeat = task.repeat, dueOn = task.dueOn } = input;
  const isSameInterval = repeat?.unit === task.repeat?.unit && repeat?.every === task.repeat?.every;
  if (isSameInterval && dueOn === task.dueOn) return {};
  if (!repeat) return { repeat: null };
  return { repeat: { ...repeat, startsOn: dueOn }, seriesId: task.seriesId ?? task.id };
}

/** The reminder keeps its time of day. */
export function moveTask(task: TaskEntity, dueOn: string, { timeZone }: { timeZone: string }) {
  const shiftDays = countDaysBetween(task.dueOn, dueOn);
  return { dueOn, remindAt: task.remindAt && addLocalDays(task.remindAt, shiftDays, timeZone) };
}

function assertOpen({ id, closedOn }: TaskEntity): void {
  if (closedOn) throw new ApiError('taskClosed', `task ${id} closed on ${closedOn}`);
}

function assertNotPast(dueOn: string, { today }: GardenDay): void {
  if (dueOn < today) throw new ApiError('dateInPast', `dueOn ${dueOn} is before ${today}`);
}
