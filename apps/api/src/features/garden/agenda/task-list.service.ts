import {
  addDays,
  dateSchema,
  idSchema,
  TASK_LIST_DAYS,
  type ChangesQuery,
  type ListChanges,
  type Page,
  type PageQuery,
  type Task,
  type TaskBatchResult,
  type TaskQuery,
} from '@plotling/contract';
import { Any } from 'typeorm';
import { z } from 'zod';
import type { Actor, AppContext } from '../../../context';
import { createPage, decodeCursor } from '../../../database/keyset';
import { queryPreparedRows } from '../../../database/prepared-query';
import { queryRows } from '../../../database/query';
import { createNotFoundError } from '../../../lib/api-error';
import { requireGardenId } from '../../access/garden-access';
import type { GardenDay } from './garden-day';
import { getPlannedGardenDay } from './planning.service';
import { findChangedPlants } from './plant-revision.service';
import { TaskEntity } from './task.entity';
import { presentTasks, selectTaskRows, type TaskRow } from './task.presenter';

const sortKeySchema = z.tuple([dateSchema, idSchema]);

/** `$1` is the garden. Open tasks are due from `$2` to `$4`; the others closed from `$3` to `$4`. */
const SELECT_TASKS_IN_RANGE = selectTaskRows(`(
  SELECT * FROM tasks WHERE "gardenId" = $1 AND "closedOn" IS NULL AND "dueOn" BETWEEN $2 AND $4
  UNION ALL
  SELECT * FROM tasks WHERE "gardenId" = $1 AND "closedOn" BETWEEN $3 AND $4 AND state <> 'cancelled'
)`);

export async function listTasks(
  context: AppContext,
  actor: Actor,
  query: TaskQuery,
): Promise<Page<Task>> {
  const day = await getPlannedGardenDay(context, requireGardenId(actor));
  const [afterDate, afterId] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const rows = await queryPreparedRows<TaskRow>(
    context.database,
    `${SELECT_TASKS_IN_RANGE}
     WHERE $5::date IS NULL OR ("dueOn", tasks.id) > ($5, $6::uuid) ORDER BY "dueOn", id LIMIT $7`,
    [...getRangeParameters(day, query), afterDate, afterId, query.limit + 1],
  );
  const page = createPage(rows, query.limit, (task) => [task.dueOn, task.id]);
  return { ...page, items: await presentTasks(context, page.items, actor.language) };
}

/** The changes to `listTasks` without dates. Its range moves daily, so a token lasts for the day. */
export async function listTaskChanges(
  context: AppContext,
  actor: Actor,
  { syncToken }: ChangesQuery,
): Promise<ListChanges<Task>> {
  const day = await getPlannedGardenDay(context, requireGardenId(actor));
  const changes = await findChangedPlants(context, actor, syncToken, day.today);
  const rows = await queryPreparedRows<TaskRow>(
    context.database,
    `${SELECT_TASKS_IN_RANGE}
     WHERE $5::uuid[] IS NULL OR "plantId" IS NULL OR "plantId" = ANY($5)`,
    [...getRangeParameters(day, {}), changes.changedPlantIds],
  );
  return { ...changes, items: await presentTasks(context, rows, actor.language) };
}

function getRangeParameters(day: GardenDay, { from, to }: Pick<TaskQuery, 'from' | 'to'>) {
  const openFrom = from ?? '-infinity';
  const closedFrom = from ?? day.today;
  return [day.gardenId, openFrom, closedFrom, to ?? addDays(closedFrom, TASK_LIST_DAYS)];
}

/** The first tasks to do by today, and how many there are. */
export async function listDueTasks(
  context: AppContext,
  actor: Actor,
  day: GardenDay,
): Promise<{ tasks: Task[]; dueTaskCount: number }> {
  const rows = await queryPreparedRows<TaskRow & { dueTaskCount: number }>(
    context.database,
    `SELECT due.*, "dueTaskCount"
     FROM agenda_plans JOIN (${selectTaskRows('tasks')}) due ON due.id = ANY("firstDueTaskIds")
     WHERE agenda_plans."gardenId" = $1 ORDER BY array_position("firstDueTaskIds", due.id)`,
    [day.gardenId],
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
  const rows = await queryRows<TaskRow & { closedOn: string }>(
    context.database,
    `${selectTaskRows('tasks')}
     WHERE tasks."gardenId" = $1 AND "plantId" = $2 AND "closedOn" IS NOT NULL AND state <> 'cancelled'
       AND ($3::date IS NULL OR ("closedOn", tasks.id) < ($3, $4::uuid))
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
  const tasks = await queryRows<TaskRow>(
    context.database,
    `${selectTaskRows('tasks')}
     WHERE tasks."gardenId" = $1 AND tasks.id = ANY($2) ORDER BY "dueOn", id`,
    [requireGardenId(actor), taskIds],
  );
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
