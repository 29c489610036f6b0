// Hot reads, and the joins with `plants` and `diagnoses`, whose features import this one.
import {
  addDays,
  LIVING_STATUSES,
  TASK_LIST_DAYS,
  type Planting,
  type TaskQuery,
} from '@plotling/contract';
import type { EntityManager } from 'typeorm';
import { matchAnyId, queryPreparedRows } from '../../../database/prepared-query';
import { PLANT_SUMMARY_COLUMNS, type PlantSummaryRow } from '../../knowledge/species/plant-summary';
import type { GardenDay } from './garden-day';
import type { ReminderInput } from './reminder.rules';
import type { TaskEntity } from './task.entity';

type SortKey = [date: string, id: string];

type InternalColumn =
  | 'diagnosisId'
  | 'seriesId'
  | 'planKey'
  | 'snoozedUntil'
  | 'snoozedFrom'
  | 'intervalDueOn'
  | 'intervalDays';

/** The plant's columns are null if `plantId` is. */
export type TaskRow = Omit<TaskEntity, InternalColumn> &
  Omit<PlantSummaryRow, 'id'> &
  Pick<Planting, 'exposure' | 'isInGround'>;

/** Selects a `TaskRow` for each row of `source`: the table `tasks`, or a subquery of it. */
function selectTaskRows(source: string): string {
  return `
    SELECT tasks.id, tasks."gardenId", "plantId", type, origin, title, "dueOn", state, "closedOn",
      "skipReason", "weatherTag", "forecastValue", "missedRain", "moistUntil", "windowEndsOn",
      "wateringReason", "wateringCycle",
      "problemCode", "frostPlantIds", "remindAt", "completedAt", "ownZone", repeat,
      exposure, "isInGround",
      "speciesName", "customName", zone, status, "isWorsening", "wateringEveryDays"
    FROM ${source} tasks LEFT JOIN plants ON plants.id = "plantId"`;
}

/** `$1` is the garden. Open tasks are due from `$2` to `$4`; the others closed from `$3` to `$4`. */
const SELECT_TASKS_IN_RANGE = selectTaskRows(`(
  SELECT * FROM tasks WHERE "gardenId" = $1 AND "closedOn" IS NULL AND "dueOn" BETWEEN $2 AND $4
  UNION ALL
  SELECT * FROM tasks WHERE "gardenId" = $1 AND "closedOn" BETWEEN $3 AND $4 AND state <> 'cancelled'
)`);

/** An SQL expression for Home's `TaskRow`s as JSON, given a row of `agenda_plans`. */
export const FIRST_DUE_TASKS = `(
  SELECT coalesce(json_agg(due ORDER BY array_position("firstDueTaskIds", due.id)), '[]')
  FROM (${selectTaskRows('tasks')} WHERE tasks.id = ANY("firstDueTaskIds")) due
)`;

export function findTaskPageRows(
  database: EntityManager,
  day: GardenDay,
  query: TaskQuery,
  after: SortKey | null,
): Promise<TaskRow[]> {
  return queryPreparedRows(
    database,
    `${SELECT_TASKS_IN_RANGE}
     WHERE $5::date IS NULL OR ("dueOn", tasks.id) > ($5, $6::uuid) ORDER BY "dueOn", id LIMIT $7`,
    [...getRangeParameters(day, query), after?.[0], after?.[1], query.limit + 1],
  );
}

/** The upcoming tasks of `plantIds` and those without a plant; all of them if it is null. */
export function findChangedTaskRows(
  database: EntityManager,
  day: GardenDay,
  plantIds: string[] | null,
): Promise<TaskRow[]> {
  return queryPreparedRows(
    database,
    `${SELECT_TASKS_IN_RANGE}
     WHERE $5::uuid[] IS NULL OR "plantId" IS NULL OR "plantId" = ANY($5)`,
    [...getRangeParameters(day, {}), plantIds],
  );
}

function getRangeParameters(day: GardenDay, { from, to }: Pick<TaskQuery, 'from' | 'to'>) {
  const openFrom = from ?? '-infinity';
  const closedFrom = from ?? day.today;
  return [day.gardenId, openFrom, closedFrom, to ?? addDays(closedFrom, TASK_LIST_DAYS)];
}

export function findClosedTaskRows(
  database: EntityManager,
  plantId: string,
  limit: number,
  before: SortKey | null,
): Promise<(TaskRow & { closedOn: string })[]> {
  return queryPreparedRows(
    database,
    `${selectTaskRows('tasks')}
     WHERE "plantId" = $1 AND "closedOn" IS NOT NULL AND state <> 'cancelled'
       AND ($2::date IS NULL OR ("closedOn", tasks.id) < ($2, $3::uuid))
     ORDER BY "closedOn" DESC, id DESC LIMIT $4`,
    [plantId, before?.[0], before?.[1], limit],
  );
}

export async function findTaskRows(
  database: EntityManager,
  gardenId: string,
  taskIds: string[],
): Promise<TaskRow[]> {
  // With the garden in the SQL, a generic plan may scan the garden's index for a few tasks.
  const sql = `${selectTaskRows('tasks')} WHERE tasks.id = ${matchAnyId('$1')} ORDER BY "dueOn", id`;
  const rows = await queryPreparedRows<TaskRow>(database, sql, [taskIds]);
  return rows.filter((row) => row.gardenId === gardenId);
}

export function findPlantSummaryRows(
  database: EntityManager,
  plantIds: string[],
): Promise<(PlantSummaryRow & { gardenId: string })[]> {
  const sql = `SELECT ${PLANT_SUMMARY_COLUMNS}, "gardenId" FROM plants WHERE id = ANY($1)`;
  return queryPreparedRows(database, sql, [plantIds]);
}

/** Every open task with its own reminder, and one of the others for each kind and date. */
export function findReminderTasks(
  database: EntityManager,
  gardenId: string,
): Promise<ReminderInput['tasks']> {
  return queryPreparedRows(
    database,
    `SELECT DISTINCT ON ("dueOn", type, origin, CASE WHEN "remindAt" IS NOT NULL THEN id END)
       id, title, type, origin, "dueOn", "remindAt"
     FROM tasks WHERE "gardenId" = $1 AND "closedOn" IS NULL AND state <> 'skipped'`,
    [gardenId],
  );
}

/** The open waterings, grouped by due date and cycle. */
export function findWateringSchedules(
  database: EntityManager,
  gardenId: string,
): Promise<(Pick<TaskEntity, 'dueOn' | 'wateringCycle'> & { plantIds: string[] })[]> {
  return queryPreparedRows(
    database,
    `SELECT "dueOn", "wateringCycle", array_agg("plantId") AS "plantIds" FROM tasks
     WHERE "gardenId" = $1 AND "closedOn" IS NULL AND type = 'water'
     GROUP BY "dueOn", "wateringCycle"`,
    [gardenId],
  );
}

/** A plant that is not living, and a resolved diagnosis, have no open tasks. */
export async function cancelObsoleteTasks(
  database: EntityManager,
  taskIds: string[],
  today: string,
): Promise<void> {
  await database.query(
    `UPDATE tasks SET state = 'cancelled', "closedOn" = $2
     WHERE id = ANY($1) AND (
       EXISTS (SELECT FROM plants WHERE id = tasks."plantId" AND status <> ALL($3))
       OR EXISTS (SELECT FROM diagnoses WHERE id = tasks."diagnosisId" AND state = 'resolved'))`,
    [taskIds, today, LIVING_STATUSES],
  );
}
