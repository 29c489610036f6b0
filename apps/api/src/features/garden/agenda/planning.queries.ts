import { randomUUID } from 'node:crypto';
import { HOME_TASK_LIMIT, LIVING_STATUSES } from '@plotling/contract';
import { Any, type EntityManager } from 'typeorm';
import { queryRows } from '../../../database/query';
import { createNotFoundError } from '../../../lib/api-error';
import { findCareSheet } from '../../knowledge/species/species-catalog';
import type { GardenDay } from './garden-day';
import type { PlanChanges } from './planner/diff-plan';
import type { GardenSoil, PlannerInput, PlannerPlant, StoredTask } from './planner/planner-types';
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

/** The garden's living plants, or only the one with `plantId`. */
export async function loadPlannerPlants(
  database: EntityManager,
  gardenId: string,
  plantId?: string,
): Promise<PlannerPlant[]> {
  const plants = await queryRows<Omit<PlannerPlant, 'careSheet'> & { speciesName: string }>(
    database,
    `SELECT id, "speciesName", exposure, "isInGround", "wateringEveryDays", "addedOn", "plantedOn",
       ${LAST_WATERED_ON} AS "lastWateredOn", last_skip.*
     FROM plants LEFT JOIN LATERAL (
       SELECT "closedOn" AS "lastSkippedOn",
         CASE WHEN "skipReason" = 'rain expected' THEN "forecastValue" END AS "lastSkipForecastMm"
       FROM tasks
       WHERE "plantId" = plants.id AND type = 'water' AND state = 'skipped' AND "closedOn" IS NOT NULL
       ORDER BY "closedOn" DESC LIMIT 1
     ) last_skip ON true
     WHERE "gardenId" = $1 AND status = ANY($2) AND ($3::uuid IS NULL OR id = $3)`,
    [gardenId, LIVING_STATUSES, plantId],
  );
  return plants.map((plant) => ({ ...plant, careSheet: findCareSheet(plant.speciesName) }));
}

export async function loadGardenSoil(
  database: EntityManager,
  { gardenId, forecast }: GardenDay,
): Promise<GardenSoil> {
  const [soil] = await queryRows<GardenSoil>(
    database,
    `SELECT "soilType", "soilAwareWatering", "fetchedOn",
       coalesce("weatherSeries", '[]') AS "weatherSeries"
     FROM gardens LEFT JOIN forecasts ON forecasts.cell = gardens."weatherCell" WHERE id = $1`,
    [gardenId],
  );
  if (!soil) throw createNotFoundError('garden', gardenId);
  // The series expires together with the forecast.
  return forecast.length > 0 ? soil : { ...soil, weatherSeries: [] };
}

export async function loadPlannerInput(
  database: EntityManager,
  day: GardenDay,
): Promise<PlannerInput> {
  const { gardenId, today, climate, forecast } = day;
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
    soil: await loadGardenSoil(database, day),
    plants: await loadPlannerPlants(database, gardenId),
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
       "missedRain" = EXCLUDED."missedRain",
       "moistUntil" = EXCLUDED."moistUntil",
       "intervalDueOn" = EXCLUDED."intervalDueOn",
       "intervalDays" = EXCLUDED."intervalDays",
       "windowEndsOn" = EXCLUDED."windowEndsOn",
       "frostPlantIds" = EXCLUDED."frostPlantIds"`,
    [JSON.stringify(rows)],
  );
}

/** Marks the garden as planned for `day`. A frost warning is the first of its due tasks. */
export async function savePlanSummary(database: EntityManager, day: GardenDay): Promise<void> {
  await database.query(
    `INSERT INTO agenda_plans ("gardenId", fingerprint, "dueTaskCount", "firstDueTaskIds")
     SELECT $1, $2, count(*), coalesce(
       (array_agg(id ORDER BY origin = 'frost' DESC, origin = 'season', "dueOn", id))[1:$4], '{}')
     FROM tasks WHERE "gardenId" = $1 AND "closedOn" IS NULL AND "dueOn" <= $3 AND state <> 'skipped'
     ON CONFLICT ("gardenId") DO UPDATE SET
       fingerprint = EXCLUDED.fingerprint,
       "dueTaskCount" = EXCLUDED."dueTaskCount",
       "firstDueTaskIds" = EXCLUDED."firstDueTaskIds"`,
    [day.gardenId, day.fingerprint, day.today, HOME_TASK_LIMIT],
  );
}
