import { randomUUID } from 'node:crypto';
import { LIVING_STATUSES } from '@plotling/contract';
import { Any, type EntityManager } from 'typeorm';
import { queryRows } from '../../database/query';
import { findCareSheet } from '../species/species-catalog';
import type { GardenDay } from './garden-day';
import type { PlanChanges } from './planner/diff-plan';
import type { PlannerInput, PlannerPlant, StoredTask } from './planner/planner-types';
import { TaskEntity } from './task.entity';

/** SQL for the last watering date of a row of `plants`. */
export const LAST_WATERED_ON = `GREATEST(plants."reportedWateredOn", (
  SELECT max("closedOn") FROM tasks WHERE "plantId" = plants.id AND type = 'water' AND state = 'done'
))`;

/** Makes past skips final and returns snoozed tasks whose date has come. */
export async function advanceTaskStates(database: EntityManager, day: GardenDay): Promise<void> {
  await database.query(
    `UPDATE tasks SET "closedOn" = "dueOn"
     WHERE "gardenId" = $1 AND "closedOn" IS NULL AND state = 'skipped' AND "dueOn" < $2`,
    [day.gardenId, day.today],
  );
  await database.query(
    `UPDATE tasks SET state = 'pending'
     WHERE "gardenId" = $1 AND "closedOn" IS NULL AND state = 'snoozed' AND "dueOn" <= $2`,
    [day.gardenId, day.today],
  );
}

export async function loadPlannerInput(
  database: EntityManager,
  { gardenId, today, climate, forecast }: GardenDay,
): Promise<PlannerInput> {
  const plants = await queryRows<Omit<PlannerPlant, 'careSheet'> & { speciesName: string }>(
    database,
    `SELECT id, "speciesName", exposure, "wateringEveryDays", "addedOn", "plantedOn",
       ${LAST_WATERED_ON} AS "lastWateredOn",
       (SELECT max("closedOn") FROM tasks
        WHERE "plantId" = plants.id AND type = 'water' AND state = 'skipped') AS "lastSkippedOn"
     FROM plants WHERE "gardenId" = $1 AND status = ANY($2)`,
    [gardenId, LIVING_STATUSES],
  );
  const tasks = await queryRows<StoredTask>(
    database,
    `SELECT * FROM tasks WHERE "gardenId" = $1 AND "closedOn" IS NULL
     UNION ALL
     SELECT * FROM tasks WHERE "gardenId" = $1 AND state = 'done' AND "closedOn" = $2
     UNION ALL
     SELECT * FROM tasks
     WHERE "gardenId" = $1 AND state = 'done' AND "closedOn" <> $2 AND "windowEndsOn" >= $2`,
    [gardenId, today],
  );
  return {
    today,
    climate,
    forecast,
    plants: plants.map((plant) => ({ ...plant, careSheet: findCareSheet(plant.speciesName) })),
    openTasks: tasks.filter((task) => task.closedOn === null),
    doneTasks: tasks.filter((task) => task.state === 'done'),
  };
}

export async function savePlanChanges(
  database: EntityManager,
  { gardenId, today }: GardenDay,
  { created, updated, cancelledIds }: PlanChanges,
): Promise<void> {
  if (cancelledIds.length > 0) {
    await database.update(
      TaskEntity,
      { id: Any(cancelledIds) },
      { state: 'cancelled', closedOn: today },
    );
  }

  const rows = [...created.map((task) => ({ ...task, id: randomUUID(), gardenId })), ...updated];
  if (rows.length === 0) return;
  // One JSON parameter, because a large garden exceeds PostgreSQL's 65,535 bind parameters.
  await database.query(
    `INSERT INTO tasks SELECT * FROM json_populate_recordset(NULL::tasks, $1)
     ON CONFLICT (id) DO UPDATE SET
       "dueOn" = EXCLUDED."dueOn",
       state = EXCLUDED.state,
       "skipReason" = EXCLUDED."skipReason",
       "weatherTag" = EXCLUDED."weatherTag",
       "forecastValue" = EXCLUDED."forecastValue",
       "windowEndsOn" = EXCLUDED."windowEndsOn",
       "frostPlantIds" = EXCLUDED."frostPlantIds"`,
    [JSON.stringify(rows)],
  );
}
