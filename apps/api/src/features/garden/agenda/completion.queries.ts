// Every tick runs these statements, so they are prepared.
import type { TaskBatchInput } from '@plotling/contract';
import type { EntityManager } from 'typeorm';
import { matchAnyId, queryPreparedRows } from '../../../database/prepared-query';
import type { TaskEntity } from './task.entity';

export type CompletableTask = Pick<
  TaskEntity,
  'id' | 'gardenId' | 'plantId' | 'type' | 'origin' | 'seriesId'
>;

/** The batch's tasks that are not done, with at most one watering of a plant on `date`. */
export async function findCompletableTasks(
  database: EntityManager,
  gardenId: string,
  { taskIds, wateredPlantIds = [] }: TaskBatchInput,
  date: string,
): Promise<CompletableTask[]> {
  const tasks = await queryPreparedRows<CompletableTask>(
    database,
    `SELECT DISTINCT ON (CASE WHEN type = 'water' THEN "plantId" ELSE id END)
       id, "gardenId", "plantId", type, origin, "seriesId"
     FROM (
       SELECT * FROM tasks WHERE id = ${matchAnyId('$1')} AND state <> 'done'
       UNION ALL
       SELECT * FROM tasks WHERE "plantId" = ${matchAnyId('$2')} AND type = 'water' AND "closedOn" IS NULL
     ) requested
     WHERE type <> 'water' OR NOT EXISTS (
       SELECT FROM tasks
       WHERE "plantId" = requested."plantId" AND type = 'water' AND state = 'done' AND "closedOn" = $3
     )`,
    [taskIds, wateredPlantIds, date],
  );
  return tasks.filter((task) => task.gardenId === gardenId);
}

export async function saveCompletions(
  database: EntityManager,
  taskIds: string[],
  completedAt: Date,
  closedOn: string,
): Promise<void> {
  await queryPreparedRows(
    database,
    `UPDATE tasks SET state = 'done', "completedAt" = $2, "closedOn" = $3, "skipReason" = NULL
     WHERE id = ${matchAnyId('$1')}`,
    [taskIds, completedAt, closedOn],
  );
}
