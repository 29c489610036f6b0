import {
  LIVING_STATUSES,
  MS_PER_DAY,
  type CompleteTaskBatchInput,
  type Task,
  type TaskBatchResult,
} from '@plotling/contract';
import { Any, IsNull } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { clamp } from '../../../lib/clamp';
import { getLocalDate } from '../../../lib/local-time';
import { awardPoints, revokeTodaysPoints } from '../score/score.service';
import type { GardenDay } from './garden-day';
import { runWithReplan } from './planning.service';
import { findOwnTasks, getTaskBatch } from './task-list.service';
import { TaskEntity } from './task.entity';

const MAX_BACKDATING_MS = 7 * MS_PER_DAY;

/** Also completes skipped and cancelled tasks; a task that is already done stays as it is. */
export async function completeTasks(
  context: AppContext,
  actor: Actor,
  input: CompleteTaskBatchInput,
): Promise<TaskBatchResult> {
  const completedAt = clampCompletionTime(input.completedAt, context.clock.now());

  await runWithReplan(context, actor, async (transaction, day) => {
    const tasks = await findOwnTasks(transaction, actor, input.taskIds);
    const subjectIds = tasks.filter((task) => task.state !== 'done').map((task) => task.id);
    if (subjectIds.length === 0) return;

    await markTasksDone(transaction, day, subjectIds, completedAt);
    await awardPoints(transaction, actor, {
      action: 'task',
      subjectIds,
      earnedAt: completedAt,
      metrics: ['taskCount', 'harvestCount', 'pruneCount'],
    });
  });
  return getTaskBatch(context, actor, input.taskIds);
}

/** Awards no points. Call it inside `runWithReplan`. */
export async function markTasksDone(
  { database }: AppContext,
  day: GardenDay,
  taskIds: string[],
  completedAt: Date,
): Promise<void> {
  const closedOn = getLocalDate(completedAt, day.timeZone);
  await database.update(
    TaskEntity,
    { id: Any(taskIds) },
    { state: 'done', completedAt, closedOn, skipReason: null },
  );
}

/** Takes no points back. Call it inside `runWithReplan`. */
export async function markTasksOpen(
  context: AppContext,
  day: GardenDay,
  doneTasks: TaskEntity[],
): Promise<void> {
  await reopenTasks(context, day.gardenId, doneTasks);
  await cancelObsoleteTasks(
    context,
    doneTasks.map((task) => task.id),
    day.today,
  );
}

export async function completeTask(
  context: AppContext,
  actor: Actor,
  taskId: string,
  completedAt: string | undefined,
): Promise<Task> {
  const [task] = (await completeTasks(context, actor, { taskIds: [taskId], completedAt })).items;
  if (!task) throw createNotFoundError('task', taskId);
  return task;
}

/** Reopens tasks that were done on the user's current day and takes their points back. */
export async function undoCompletions(
  context: AppContext,
  actor: Actor,
  taskIds: string[],
): Promise<TaskBatchResult> {
  const userToday = getLocalDate(context.clock.now(), actor.timeZone);

  await runWithReplan(context, actor, async (transaction, day) => {
    const tasks = await findOwnTasks(transaction, actor, taskIds);
    const doneTasks = tasks.filter((task) => task.state === 'done');
    const expiredTask = doneTasks.find(
      ({ completedAt }) => completedAt && getLocalDate(completedAt, actor.timeZone) !== userToday,
    );
    if (expiredTask) {
      throw new ApiError('undoExpired', `task ${expiredTask.id} was done before ${userToday}`);
    }

    const doneTaskIds = doneTasks.map((task) => task.id);
    await markTasksOpen(transaction, day, doneTasks);
    await revokeTodaysPoints(transaction, actor, doneTaskIds);
  });
  return getTaskBatch(context, actor, taskIds);
}

/** A plan key has one open task, so the earliest of `tasks` replaces those that followed it. */
async function reopenTasks({ database }: AppContext, gardenId: string, tasks: TaskEntity[]) {
  const planKeys = new Set<string>();
  const successorIds: string[] = [];
  for (const { id, planKey } of tasks) {
    if (planKey === null) continue;
    if (planKeys.has(planKey)) successorIds.push(id);
    planKeys.add(planKey);
  }

  await database.delete(TaskEntity, { id: Any(successorIds) });
  await database.delete(TaskEntity, { gardenId, planKey: Any([...planKeys]), closedOn: IsNull() });
  await database.update(
    TaskEntity,
    { id: Any(tasks.map((task) => task.id)) },
    { state: 'pending', completedAt: null, closedOn: null },
  );
}

/** A plant that is not living, and a resolved diagnosis, have no open tasks. */
async function cancelObsoleteTasks({ database }: AppContext, taskIds: string[], today: string) {
  await database.query(
    `UPDATE tasks SET state = 'cancelled', "closedOn" = $2
     WHERE id = ANY($1) AND (
       EXISTS (SELECT FROM plants WHERE id = tasks."plantId" AND status <> ALL($3))
       OR EXISTS (SELECT FROM diagnoses WHERE id = tasks."diagnosisId" AND state = 'resolved'))`,
    [taskIds, today, LIVING_STATUSES],
  );
}

function clampCompletionTime(completedAt: string | undefined, now: Date): Date {
  if (completedAt === undefined) return now;
  const earliestMs = now.getTime() - MAX_BACKDATING_MS;
  return new Date(clamp(Date.parse(completedAt), earliestMs, now.getTime()));
}
