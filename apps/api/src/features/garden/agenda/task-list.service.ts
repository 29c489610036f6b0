import {
  dateSchema,
  idSchema,
  LIVING_STATUSES,
  type ChangesQuery,
  type ListChanges,
  type Page,
  type PageQuery,
  type Task,
  type TaskBatchResult,
  type TaskQuery,
} from '@plotling/contract';
import { z } from 'zod';
import type { Actor, AppContext } from '../../../context';
import { createPage, decodeCursor } from '../../../database/keyset';
import { createNotFoundError } from '../../../lib/api-error';
import { requireGardenId } from '../../access/garden-access';
import { getPlannedGardenDay } from './planning.service';
import { findChangedPlants } from './plant-revision.queries';
import { TaskEntity } from './task.entity';
import { presentTasks } from './task.presenter';
import {
  findChangedTaskRows,
  findClosedTaskRows,
  findPlantSummaryRows,
  findTaskPageRows,
  findTaskRows,
} from './task.queries';

const sortKeySchema = z.tuple([dateSchema, idSchema]);

export async function listTasks(
  context: AppContext,
  actor: Actor,
  query: TaskQuery,
): Promise<Page<Task>> {
  const day = await getPlannedGardenDay(context, requireGardenId(actor));
  const sortKey = decodeCursor(query.cursor, sortKeySchema);
  const rows = await findTaskPageRows(context.database, day, query, sortKey);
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
  const rows = await findChangedTaskRows(context.database, day, changes.changedPlantIds);
  return { ...changes, items: await presentTasks(context, rows, actor.language) };
}

/** The plant's done and skipped tasks, newest first. The caller checks access to the plant. */
export async function listClosedTasks(
  context: AppContext,
  actor: Actor,
  plantId: string,
  query: PageQuery,
): Promise<Page<Task>> {
  const sortKey = decodeCursor(query.cursor, sortKeySchema);
  const rows = await findClosedTaskRows(context.database, plantId, query.limit + 1, sortKey);
  const page = createPage(rows, query.limit, (task) => [task.closedOn, task.id]);
  return { ...page, items: await presentTasks(context, page.items, actor.language) };
}

export async function getOwnTaskEntity(
  { database }: AppContext,
  actor: Actor,
  where: Pick<TaskEntity, 'id'> & Partial<Pick<TaskEntity, 'type' | 'state'>>,
): Promise<TaskEntity> {
  const task = await database.findOneBy(TaskEntity, { ...where, gardenId: requireGardenId(actor) });
  if (!task) throw createNotFoundError('task', where.id);
  return task;
}

export async function assertLivingPlants(
  { database }: AppContext,
  gardenId: string,
  plantIds: string[],
): Promise<void> {
  const plants = await findPlantSummaryRows(database, plantIds);
  const livingIds = new Set(
    plants
      .filter((plant) => plant.gardenId === gardenId && LIVING_STATUSES.includes(plant.status))
      .map((plant) => plant.id),
  );
  const missingId = plantIds.find((id) => !livingIds.has(id));
  if (missingId) throw createNotFoundError('living plant', missingId);
}

export async function getTaskBatch(
  context: AppContext,
  actor: Actor,
  taskIds: string[],
): Promise<TaskBatchResult> {
  const tasks = await findTaskRows(context.database, requireGardenId(actor), taskIds);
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
