import {
  getTaskKind,
  MS_PER_DAY,
  type CompleteTaskBatchInput,
  type Task,
  type TaskBatchInput,
  type TaskBatchResult,
} from '@plotling/contract';
import { Any, IsNull, Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { clamp } from '../../../lib/clamp';
import { getLocalDate } from '../../../lib/local-time';
import { awardPoints, revokeTodaysPoints } from '../score/score.service';
import type { GardenDay } from './garden-day';
import { runWithReplan } from './planning.service';
import { getTaskBatch } from './task-list.service';
import { TaskEntity } from './task.entity';
import { TASK_RULES } from './planner/task-rules';
import { cancelObsoleteTasks } from './task.queries';
import { findCompletableTasks, saveCompletions, type CompletableTask } from './completion.queries';
import { applyPlantEffects, revertPlantEffects } from './plant-effects.service';
import { scheduleRepeats } from './repeat.service';

const MAX_BACKDATING_MS = 7 * MS_PER_DAY;

/**
 * Also completes skipped and cancelled tasks. A task that is already done stays as it is, and so
 * does the next watering of a plant that was already watered that day.
 */
export async function completeTasks(
  context: AppContext,
  actor: Actor,
  input: CompleteTaskBatchInput,
): Promise<TaskBatchResult> {
  const completedAt = clampCompletionTime(input.completedAt, context.clock.now());

  await runWithReplan(context, actor, async (transaction, day, scope) => {
    const date = getLocalDate(completedAt, day.timeZone);
    const tasks = await findCompletableTasks(transaction.database, day.gardenId, input, date);
    scope.addTasks(tasks);
    if (tasks.length === 0) return;

    const subjectIds = tasks.map((task) => task.id);
    const kindMetrics = tasks.flatMap((task) => TASK_RULES[getTaskKind(task)].badgeMetric ?? []);
    await markTasksDone(transaction, day, tasks, completedAt);
    await awardPoints(transaction, actor, {
      action: 'task',
      subjectIds,
      earnedAt: completedAt,
      metrics: ['taskCount', ...new Set(kindMetrics)],
    });
  });
  return getTaskBatch(context, actor, input.taskIds);
}

/** Awards no points. Call it inside `runWithReplan`. */
export async function markTasksDone(
  context: AppContext,
  day: GardenDay,
  tasks: CompletableTask[],
  completedAt: Date,
): Promise<void> {
  const taskIds = tasks.map((task) => task.id);
  await saveCompletions(
    context.database,
    taskIds,
    completedAt,
    getLocalDate(completedAt, day.timeZone),
  );
  await applyPlantEffects(context, day, tasks);
  if (tasks.some((task) => task.seriesId)) await scheduleRepeats(context, day, taskIds);
}

/** Takes no points back. Call it inside `runWithReplan`. */
export async function markTasksOpen(
  context: AppContext,
  day: GardenDay,
  doneTasks: TaskEntity[],
): Promise<void> {
  const logEntryIds = doneTasks.filter(isLogEntry).map((task) => task.id);
  const tasks = doneTasks.filter((task) => !isLogEntry(task));
  await context.database.update(
    TaskEntity,
    { id: Any(logEntryIds) },
    { state: 'cancelled', completedAt: null },
  );
  await revertPlantEffects(context, day, tasks);
  await reopenTasks(context, day.gardenId, tasks);
  await cancelObsoleteTasks(
    context.database,
    tasks.map((task) => task.id),
    day.today,
  );
}

/** Work of a planned kind that was recorded without a planned task, so there is none to reopen. */
function isLogEntry(task: TaskEntity): boolean {
  return task.planKey === null && TASK_RULES[getTaskKind(task)].planner !== null;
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
  input: TaskBatchInput,
): Promise<TaskBatchResult> {
  const userToday = getLocalDate(context.clock.now(), actor.timeZone);

  await runWithReplan(context, actor, async (transaction, day, scope) => {
    const isDone = { gardenId: day.gardenId, state: 'done' } as const;
    const doneTasks = await transaction.database.find(TaskEntity, {
      where: [
        { ...isDone, id: Any(input.taskIds) },
        {
          ...isDone,
          type: 'water',
          plantId: Any(input.wateredPlantIds ?? []),
          closedOn: day.today,
        },
      ],
      order: { dueOn: 'ASC', id: 'ASC' },
    });
    const expiredTask = doneTasks.find(
      ({ completedAt }) => completedAt && getLocalDate(completedAt, actor.timeZone) !== userToday,
    );
    if (expiredTask) {
      throw new ApiError('undoExpired', `task ${expiredTask.id} was done before ${userToday}`);
    }

    const doneTaskIds = doneTasks.map((task) => task.id);
    scope.addTasks(doneTasks);
    await markTasksOpen(transaction, day, doneTasks);
    await revokeTodaysPoints(transaction, actor, doneTaskIds);
  });
  return getTaskBatch(context, actor, input.taskIds);
}

/** A plan key or a series has one open task, so the earliest of `tasks` replaces those after it. */
async function reopenTasks({ database }: AppContext, gardenId: string, tasks: TaskEntity[]) {
  const keys = new Set<string>();
  const successorIds: string[] = [];
  for (const { id, planKey, seriesId } of tasks) {
    const key = planKey ?? seriesId;
    if (key === null) continue;
    if (keys.has(key)) successorIds.push(id);
    keys.add(key);
  }

  const seriesIds = tasks.flatMap((task) => task.seriesId ?? []);
  await database.delete(TaskEntity, { id: Any(successorIds) });
  await database.delete(TaskEntity, { gardenId, planKey: Any([...keys]), closedOn: IsNull() });
  if (seriesIds.length > 0) {
    await database.delete(TaskEntity, { gardenId, seriesId: Any(seriesIds), state: Not('done') });
  }
  await database.update(
    TaskEntity,
    { id: Any(tasks.map((task) => task.id)) },
    { state: 'pending', completedAt: null, closedOn: null },
  );
}

function clampCompletionTime(completedAt: string | undefined, now: Date): Date {
  if (completedAt === undefined) return now;
  const earliestMs = now.getTime() - MAX_BACKDATING_MS;
  return new Date(clamp(Date.parse(completedAt), earliestMs, now.getTime()));
}
