import { randomUUID } from 'node:crypto';
import {
  getTaskRank,
  HOME_TASK_LIMIT,
  LIVING_STATUSES,
  TASK_KINDS,
  type TaskType,
} from '@plotling/contract';
import { Any, IsNull, LessThan, LessThanOrEqual, type EntityManager } from 'typeorm';
import { createNotFoundError } from '../../../lib/api-error';
import { findCareSheet } from '../../knowledge/species/species-catalog';
import { matchAnyId, queryPreparedRows } from '../../../database/prepared-query';
import { WET_SOIL_PROBLEM_CODES } from '../../knowledge/problems/problem-catalog';
import type { GardenDay } from './garden-day';
import type { PlanChanges } from './planner/diff-plan';
import type {
  GardenActivity,
  GardenSoil,
  PlannerInput,
  PlannerPlant,
  StoredTask,
} from './planner/planner-types';
import { getCurrentInterval } from './planner/watering/interval.rules';
import { TaskEntity } from './task.entity';

function selectLastDoneOn(type: TaskType): string {
  return `(SELECT max("closedOn") FROM tasks
    WHERE "plantId" = plants.id AND type = '${type}' AND state = 'done')`;
}

/** SQL for the last watering date of a row of `plants`. */
export const LAST_WATERED_ON = `GREATEST(plants."reportedWateredOn", ${selectLastDoneOn('water')})`;

/** A `dryingPeriod` lasts until a check shows no worsening. `$3` holds the problem codes. */
const DRYING_PERIOD = `(
  SELECT json_build_object(
    'problemCode', "problemCode",
    'startsOn', GREATEST("diagnosedOn",
      (SELECT max("checkedOn") FROM recovery_checks WHERE "diagnosisId" = diagnoses.id)),
    'endsOn', "followUpOn")
  FROM diagnoses
  WHERE plants.status <> 'healthy' AND "plantId" = plants.id AND "problemCode" = ANY($3)
    AND (state = 'open' OR diagnoses."isWorsening")
  ORDER BY "followUpOn" DESC LIMIT 1
)`;

const IS_DUE = `"gardenId" = $1 AND "closedOn" IS NULL AND "dueOn" <= $2 AND state <> 'skipped'`;

const TASK_RANK = `CASE ${Object.values(TASK_KINDS)
  .map(
    (kind) => `WHEN type = '${kind.type}' AND origin = '${kind.origin}' THEN ${getTaskRank(kind)}`,
  )
  .join(' ')} END`;

/** Makes past skips final and returns snoozed tasks whose date has come. */
export async function advanceTaskStates(
  database: EntityManager,
  { gardenId, today }: GardenDay,
): Promise<void> {
  await database.update(
    TaskEntity,
    { gardenId, closedOn: IsNull(), state: 'skipped', dueOn: LessThan(today) },
    { closedOn: () => '"dueOn"' },
  );
  await database.update(
    TaskEntity,
    { gardenId, closedOn: IsNull(), state: 'snoozed', dueOn: LessThanOrEqual(today) },
    { state: 'pending' },
  );
}

/** The garden's living plants, or only those among `plantIds`. */
export async function loadPlannerPlants(
  database: EntityManager,
  gardenId: string,
  plantIds?: string[],
): Promise<PlannerPlant[]> {
  // With both conditions in the SQL, a generic plan may scan the garden's index for a few plants.
  const rows = await queryPreparedRows<
    Omit<PlannerPlant, 'careSheet'> & { gardenId: string; speciesName: string }
  >(
    database,
    `SELECT id, "gardenId", "speciesName", exposure, "isInGround", "wateringEveryDays", "addedOn",
       "potSize", "isEstablished", "hasCustomInterval",
       "plantedOn", ${LAST_WATERED_ON} AS "lastWateredOn", ${DRYING_PERIOD} AS "dryingPeriod",
       "careSettings", "summerExposure", ${selectLastDoneOn('repot')} AS "lastRepottedOn",
       ${selectLastDoneOn('divide')} AS "lastDividedOn", last_skip.*
     FROM plants LEFT JOIN LATERAL (
       SELECT "closedOn" AS "lastSkippedOn",
         CASE WHEN "skipReason" = 'rain expected' THEN "forecastValue" END AS "lastSkipForecastMm"
       FROM tasks
       WHERE "plantId" = plants.id AND type = 'water' AND state = 'skipped' AND "closedOn" IS NOT NULL
       ORDER BY "closedOn" DESC LIMIT 1
     ) last_skip ON true
     WHERE ${plantIds ? `id = ${matchAnyId('$1')}` : '"gardenId" = $1'} AND status = ANY($2)`,
    [plantIds ?? gardenId, LIVING_STATUSES, WET_SOIL_PROBLEM_CODES],
  );
  const plants = rows.filter((row) => row.gardenId === gardenId);
  return plants.map((plant) => ({ ...plant, careSheet: findCareSheet(plant.speciesName) }));
}

export async function loadGardenSoil(
  database: EntityManager,
  { gardenId, forecast }: GardenDay,
): Promise<GardenSoil> {
  const [soil] = await queryPreparedRows<GardenSoil>(
    database,
    `SELECT "soilType", "soilAwareWatering", "wateringWeekdays", "fetchedOn",
       coalesce("weatherSeries", '[]') AS "weatherSeries"
     FROM gardens LEFT JOIN forecasts ON forecasts.cell = gardens."weatherCell" WHERE id = $1`,
    [gardenId],
  );
  if (!soil) throw createNotFoundError('garden', gardenId);
  if (forecast.length > 0) return soil;
  // The series' forecast days expire together with the forecast.
  const pastDays = soil.weatherSeries.filter(({ date }) => date < (soil.fetchedOn ?? date));
  return { ...soil, weatherSeries: pastDays };
}

const SELECT_GARDEN_TASKS = `
  SELECT * FROM tasks WHERE "gardenId" = $1 AND "closedOn" IS NULL
  UNION ALL
  SELECT * FROM tasks WHERE "gardenId" = $1 AND state = 'done' AND "closedOn" = $2
  UNION ALL
  SELECT * FROM tasks
  WHERE "gardenId" = $1 AND state = 'done' AND "closedOn" <> $2 AND "windowEndsOn" >= $2`;

const SELECT_PLANT_TASKS = `
  SELECT * FROM tasks WHERE "plantId" IS NULL AND "gardenId" = $1 AND "closedOn" IS NULL
  UNION ALL
  SELECT * FROM tasks WHERE "plantId" = ${matchAnyId('$3')} AND "closedOn" IS NULL
  UNION ALL
  SELECT * FROM tasks WHERE "plantId" = ${matchAnyId('$3')} AND state = 'done' AND "windowEndsOn" >= $2`;

/** With `plantIds`, which must belong to the garden, it is the input of `planPartialAgenda`. */
export async function loadPlannerInput(
  database: EntityManager,
  day: GardenDay,
  plantIds?: string[],
): Promise<PlannerInput> {
  const { gardenId, today, climate, forecast } = day;
  const tasks = await (plantIds
    ? queryPreparedRows<StoredTask>(database, SELECT_PLANT_TASKS, [gardenId, today, plantIds])
    : queryPreparedRows<StoredTask>(database, SELECT_GARDEN_TASKS, [gardenId, today]));
  return {
    today,
    climate,
    forecast,
    disabledKinds: day.disabledKinds,
    upkeepStartsOn: day.upkeepStartsOn,
    soil: await loadGardenSoil(database, day),
    plants: await loadPlannerPlants(database, gardenId, plantIds),
    openTasks: tasks.filter((task) => task.closedOn === null),
    doneTasks: tasks.filter((task) => task.state === 'done'),
  };
}

export async function loadGardenActivity(
  database: EntityManager,
  { gardenId, today }: GardenDay,
  replannedPlantIds: string[],
): Promise<GardenActivity> {
  const [activity] = await queryPreparedRows<GardenActivity>(
    database,
    // ORDER BY keeps each lookup on the index; for EXISTS, PostgreSQL may scan the table.
    `SELECT "plantCount" > 0 AS "hasPlants",
       (SELECT id FROM tasks WHERE ${IS_DUE} AND "plantId" IS NOT NULL AND "plantId" <> ALL($3)
        ORDER BY "closedOn" DESC, "dueOn" DESC LIMIT 1) IS NOT NULL AS "hasDueTask",
       (SELECT id FROM tasks WHERE "gardenId" = $1 AND "closedOn" = $2 AND state = 'done'
        ORDER BY "dueOn" LIMIT 1) IS NOT NULL AS "hasTaskDoneToday"
     FROM gardens WHERE id = $1`,
    [gardenId, today, replannedPlantIds],
  );
  if (!activity) throw createNotFoundError('garden', gardenId);
  return activity;
}

/** Stores the automatic intervals that the season or an edit has changed. */
export async function saveCurrentIntervals(
  database: EntityManager,
  input: PlannerInput,
): Promise<void> {
  const changes = input.plants.flatMap((plant) => {
    const days = getCurrentInterval(plant, input);
    return days === plant.wateringEveryDays ? [] : { id: plant.id, days };
  });
  if (changes.length === 0) return;
  await database.query(
    `UPDATE plants SET "wateringEveryDays" = changed.days
     FROM unnest($1::uuid[], $2::smallint[]) changed (id, days) WHERE plants.id = changed.id`,
    [changes.map(({ id }) => id), changes.map(({ days }) => days)],
  );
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
  await queryPreparedRows(
    database,
    `INSERT INTO tasks SELECT * FROM json_populate_recordset(NULL::tasks, $1)
     ON CONFLICT (id) DO UPDATE SET
       "dueOn" = EXCLUDED."dueOn",
       state = EXCLUDED.state,
       "problemCode" = EXCLUDED."problemCode",
       "skipReason" = EXCLUDED."skipReason",
       "weatherTag" = EXCLUDED."weatherTag",
       "forecastValue" = EXCLUDED."forecastValue",
       "missedRain" = EXCLUDED."missedRain",
       "wateringReason" = EXCLUDED."wateringReason",
       "wateringCycle" = EXCLUDED."wateringCycle",
       "moistUntil" = EXCLUDED."moistUntil",
       "intervalDueOn" = EXCLUDED."intervalDueOn",
       "intervalDays" = EXCLUDED."intervalDays",
       repeat = EXCLUDED.repeat,
       "windowEndsOn" = EXCLUDED."windowEndsOn",
       "frostPlantIds" = EXCLUDED."frostPlantIds"`,
    [JSON.stringify(rows)],
  );
}

/** Marks the garden as planned for `day`, and stores what Home shows of its due tasks. */
export async function savePlanSummary(database: EntityManager, day: GardenDay): Promise<void> {
  await queryPreparedRows(
    database,
    `WITH due AS (SELECT id, "dueOn", ${TASK_RANK} AS rank FROM tasks WHERE ${IS_DUE})
     INSERT INTO agenda_plans ("gardenId", fingerprint, "dueTaskCount", "firstDueTaskIds")
     VALUES ($1, $3, (SELECT count(*) FROM due),
       ARRAY(SELECT id FROM due ORDER BY rank, "dueOn", id LIMIT ${HOME_TASK_LIMIT}))
     ON CONFLICT ("gardenId") DO UPDATE SET
       fingerprint = EXCLUDED.fingerprint,
       "dueTaskCount" = EXCLUDED."dueTaskCount",
       "firstDueTaskIds" = EXCLUDED."firstDueTaskIds"`,
    [day.gardenId, day.today, day.fingerprint],
  );
}
