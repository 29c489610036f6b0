import {
  addDays,
  dateSchema,
  idSchema,
  type Page,
  type PageQuery,
  type Task,
  type TaskBatchResult,
  type TaskQuery,
} from '@plotling/contract';
import { Any } from 'typeorm';
import { z } from 'zod';
import type { Actor, AppContext } from '../../context';
import { createPage, decodeCursor } from '../../database/keyset';
import { queryPreparedRows } from '../../database/prepared-query';
import { queryRows } from '../../database/query';
import { createNotFoundError } from '../../lib/api-error';
import { requireGardenId } from '../gardens/garden.service';
import type { GardenDay } from './garden-day';
import { getPlannedGardenDay } from './planning.service';
import { TaskEntity } from './task.entity';
import { presentTasks } from './task.presenter';

const sortKeySchema = z.tuple([dateSchema, idSchema]);
const DEFAULT_RANGE_DAYS = 14;

export async function listTasks(
  context: AppContext,
  actor: Actor,
  query: TaskQuery,
): Promise<Page<Task>> {
  const { gardenId, today } = await getPlannedGardenDay(context, requireGardenId(actor));
  const [afterDate, afterId] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const openFrom = query.from ?? '-infinity';
  const closedFrom = query.from ?? today;
  const to = query.to ?? addDays(closedFrom, DEFAULT_RANGE_DAYS);

  const rows = await queryPreparedRows<TaskEntity>(
    context.database,
    `SELECT * FROM (
       SELECT * FROM tasks WHERE "gardenId" = $1 AND "closedOn" IS NULL AND "dueOn" BETWEEN $2 AND $4
       UNION ALL
       SELECT * FROM tasks WHERE "gardenId" = $1 AND "closedOn" BETWEEN $3 AND $4 AND state <> 'cancelled'
     ) tasks
     WHERE $5::date IS NULL OR ("dueOn", id) > ($5, $6::uuid)
     ORDER BY "dueOn", id LIMIT $7`,
    [gardenId, openFrom, closedFrom, to, afterDate, afterId, query.limit + 1],
  );
  const page = createPage(rows, query.limit, (task) => [task.dueOn, task.id]);
  return { ...page, items: await presentTasks(context, page.items, actor.language) };
}

/** The first `limit` tasks to do by today, a frost warning first, and how many there are. */
export async function listDueTasks(
  context: AppContext,
  actor: Actor,
  day: GardenDay,
  limit: number,
): Promise<{ tasks: Task[]; dueTaskCount: number }> {
  const dueTasks = `tasks
    WHERE "gardenId" = $1 AND "closedOn" IS NULL AND "dueOn" <= $2 AND state <> 'skipped'`;
  const rows = await queryPreparedRows<TaskEntity & { dueTaskCount: number }>(
    context.database,
    `SELECT *, (SELECT count(*)::int FROM ${dueTasks}) AS "dueTaskCount" FROM ${dueTasks}
     ORDER BY origin = 'frost' DESC, origin = 'season', "dueOn", id LIMIT $3`,
    [day.gardenId, day.today, limit],
  );
  const tasks = await presentTasks(context, rows, actor.language);
  return { tasks, dueTaskCount: rows[0]?.dueTaskCount ?? 0 };
}

/** The plant's done and skipped tasks, newest first. */
export async function listClosedTasks(
  context: AppContext,
  actor: Actor,
  plantId: string,
  query: PageQuery,
): Promise<Page<Task>> {
  const [beforeDate, beforeId] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const rows = await queryRows<TaskEntity & { closedOn: string }>(
    context.database,
    `SELECT * FROM tasks
     WHERE "gardenId" = $1 AND "plantId" = $2 AND "closedOn" IS NOT NULL AND state <> 'cancelled'
       AND ($3::date IS NULL OR ("closedOn", id) < ($3, $4::uuid))
     ORDER BY "closedOn" DESC, id DESC LIMIT $5`,
    [requireGardenId(actor), plantId, beforeDate, beforeId, query.limit + 1],
  );
  const page = createPage(rows, query.limit, (task) => [task.closedOn, task.id]);
  return { ...page, items: await presentTasks(context, page.items, actor.language) };
}

export function findOwnTasks(
  context: AppContext,
  actor: Actor,
  taskIds: string[],
): Promise<TaskEntity[]> {
  return context.database.find(TaskEntity, {
    where: { gardenId: requireGardenId(actor), id: Any(taskIds) },
    order: { dueOn: 'ASC', id: 'ASC' },
  });
}

export async function getTaskBatch(
  context: AppContext,
  actor: Actor,
  taskIds: string[],
): Promise<TaskBatchResult> {
  const tasks = await findOwnTasks(context, actor, taskIds);
  const foundIds = new Set(tasks.map((task) => task.id));
  return {
    items: await presentTasks(context, tasks, actor.language),
    missingTaskIds: taskIds.filter((id) => !foundIds.has(id)),
  };
}

export async function getTask(context: AppContext, actor: Actor, taskId: string): Promise<Task> {
  const [task] = (await getTaskBatch(context, actor, [taskId])).items;
  if (!task) throw createNotFoundError('task', taskId);
  return task;
}
