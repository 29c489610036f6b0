import { HOME_PLANT_LIMIT, LIVING_STATUSES } from '@plotling/contract';
import type { EntityManager } from 'typeorm';
import type { SqlExpression } from '../../../database/entity-page';
import { queryPreparedRows } from '../../../database/prepared-query';
import { selectPhoto, type SelectedPhoto } from '../../account/media/photo-selection';
import { PLANT_SUMMARY_COLUMNS, type PlantSummaryRow } from '../../knowledge/species/plant-summary';
import { LAST_WATERED_ON } from '../agenda/planning.queries';
import type { PlantEntity } from './plant.entity';

type InternalColumn = 'intervalSeason' | 'reportedWateredOn';

export interface PlantRow extends Omit<PlantEntity, InternalColumn> {
  lastWateredOn: string | null;
  nextWateringOn: string | null;
  photo: SelectedPhoto | null;
}

const IS_NEXT_WATERING = `"plantId" = plants.id AND type = 'water' AND "closedOn" IS NULL AND state <> 'skipped'`;

/** An SQL expression, given a row of `plants`. */
export const LATEST_PHOTO_ID: SqlExpression<string | null> = `(
  SELECT linked.id FROM plant_photos JOIN photos linked ON linked.id = "photoId"
  WHERE "plantId" = plants.id ORDER BY linked."takenAt" DESC LIMIT 1
)`;

const SELECT_PLANT_ROWS = `
  SELECT ${PLANT_SUMMARY_COLUMNS}, "gardenId", variety, exposure, "plantedOn", "addedOn", "createdAt",
    "isInGround", "potSize", "isEstablished", "hasCustomInterval",
    "summerExposure", "careSettings",
    ${LAST_WATERED_ON} AS "lastWateredOn",
    (SELECT "dueOn" FROM tasks WHERE ${IS_NEXT_WATERING}) AS "nextWateringOn",
    ${selectPhoto(LATEST_PHOTO_ID)} AS photo
  FROM plants`;

export type NewestPlantRow = PlantSummaryRow & { thirstyOn: string | null };

/** An SQL expression for Home's `NewestPlantRow`s as JSON, given a row of `gardens`. */
export const NEWEST_PLANTS = `(
  SELECT coalesce(json_agg(newest), '[]') FROM (
    SELECT ${PLANT_SUMMARY_COLUMNS}, (
      SELECT GREATEST("dueOn", "moistUntil") FROM tasks
      WHERE ${IS_NEXT_WATERING} AND "problemCode" IS NULL
    ) AS "thirstyOn"
    FROM plants WHERE "gardenId" = gardens.id AND status = ANY('{${LIVING_STATUSES.join()}}')
    ORDER BY "createdAt" DESC, id DESC LIMIT ${HOME_PLANT_LIMIT}
  ) newest
)`;

export function findPlantPageRows(
  database: EntityManager,
  gardenId: string,
  limit: number,
  before: [time: string, id: string] | null,
): Promise<PlantRow[]> {
  return queryPreparedRows(
    database,
    `${SELECT_PLANT_ROWS}
     WHERE "gardenId" = $1 AND ($2::timestamptz IS NULL OR ("createdAt", id) < ($2, $3::uuid))
     ORDER BY "createdAt" DESC, id DESC LIMIT $4`,
    [gardenId, before?.[0], before?.[1], limit],
  );
}

/** The garden's plants among `plantIds`, in that order, or all of them if it is null. */
export async function findPlantRows(
  database: EntityManager,
  gardenId: string,
  plantIds: string[] | null,
): Promise<PlantRow[]> {
  const condition = plantIds ? 'id = ANY($1) ORDER BY array_position($1, id)' : '"gardenId" = $1';
  const sql = `${SELECT_PLANT_ROWS} WHERE ${condition}`;
  const rows = await queryPreparedRows<PlantRow>(database, sql, [plantIds ?? gardenId]);
  return rows.filter((row) => row.gardenId === gardenId);
}
