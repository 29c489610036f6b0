import {
  dateTimeSchema,
  idSchema,
  LIVING_STATUSES,
  type ChangesQuery,
  type Home,
  type ListChanges,
  type Page,
  type PageQuery,
  type Plant,
  type Task,
} from '@plotling/contract';
import { z } from 'zod';
import type { Actor, AppContext } from '../../../context';
import { createPage, decodeCursor } from '../../../database/keyset';
import { queryPreparedRows } from '../../../database/prepared-query';
import { queryRows } from '../../../database/query';
import { createNotFoundError } from '../../../lib/api-error';
import type { GardenDay } from '../agenda/garden-day';
import { LAST_WATERED_ON } from '../agenda/planning.queries';
import { getPlannedGardenDay } from '../agenda/planning.service';
import { findChangedPlants } from '../agenda/plant-revision.service';
import { listClosedTasks } from '../agenda/task-list.service';
import { getLinkExpiry } from '../../account/media/media-links';
import {
  selectPhoto,
  signSelectedPhoto,
  type SelectedPhoto,
} from '../../account/media/photo-selection';
import {
  PLANT_SUMMARY_COLUMNS,
  toPlantSummary,
  type PlantSummaryRow,
} from '../../knowledge/species/plant-summary';
import { findCareSheet } from '../../knowledge/species/species-catalog';
import { requireGardenId } from '../../access/garden-access';
import { PlantEntity } from './plant.entity';

type InternalColumn = 'intervalSeason' | 'reportedWateredOn' | 'addedOn';

interface PlantRow extends Omit<PlantEntity, InternalColumn> {
  lastWateredOn: string | null;
  nextWateringOn: string | null;
  photo: SelectedPhoto | null;
}

const sortKeySchema = z.tuple([dateTimeSchema, idSchema]);

const SELECT_NEXT_WATERING = `
  SELECT "dueOn" FROM tasks
  WHERE "plantId" = plants.id AND type = 'water' AND "closedOn" IS NULL AND state <> 'skipped'`;

const LATEST_PHOTO_ID = `(
  SELECT linked.id FROM plant_photos JOIN photos linked ON linked.id = "photoId"
  WHERE "plantId" = plants.id ORDER BY linked."takenAt" DESC LIMIT 1
)`;

const SELECT_PLANT_ROWS = `
  SELECT ${PLANT_SUMMARY_COLUMNS}, "gardenId", exposure, "isInGround", "plantedOn", "createdAt",
    ${LAST_WATERED_ON} AS "lastWateredOn", (${SELECT_NEXT_WATERING}) AS "nextWateringOn",
    ${selectPhoto(LATEST_PHOTO_ID)} AS photo
  FROM plants`;

/** Newest first, dead and removed plants included. */
export async function listPlants(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<Plant>> {
  const { gardenId } = await getPlannedGardenDay(context, requireGardenId(actor));
  const [beforeTime, beforeId] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const rows = await queryPreparedRows<PlantRow>(
    context.database,
    `${SELECT_PLANT_ROWS}
     WHERE "gardenId" = $1 AND ($2::timestamptz IS NULL OR ("createdAt", id) < ($2, $3::uuid))
     ORDER BY "createdAt" DESC, id DESC LIMIT $4`,
    [gardenId, beforeTime, beforeId, query.limit + 1],
  );
  const page = createPage(rows, query.limit, (row) => [row.createdAt.toISOString(), row.id]);
  return { ...page, items: presentPlants(context, actor, page.items) };
}

/** The changes to `listPlants`. A token ends when the photo links are renewed. */
export async function listPlantChanges(
  context: AppContext,
  actor: Actor,
  { syncToken }: ChangesQuery,
): Promise<ListChanges<Plant>> {
  const { gardenId } = await getPlannedGardenDay(context, requireGardenId(actor));
  const changes = await findChangedPlants(
    context,
    actor,
    syncToken,
    String(getLinkExpiry(context)),
  );
  const [condition, parameter] = changes.changedPlantIds
    ? ['id = ANY($1)', changes.changedPlantIds]
    : ['"gardenId" = $1', gardenId];
  const sql = `${SELECT_PLANT_ROWS} WHERE ${condition}`;
  const rows = await queryPreparedRows<PlantRow>(context.database, sql, [parameter]);
  return { ...changes, items: presentPlants(context, actor, rows) };
}

/** In the order of `plantIds`; ids that are not the actor's plants are left out. */
export async function findPlants(
  context: AppContext,
  actor: Actor,
  plantIds: string[],
): Promise<Plant[]> {
  const { gardenId } = await getPlannedGardenDay(context, requireGardenId(actor));
  const rows = await queryRows<PlantRow>(
    context.database,
    `${SELECT_PLANT_ROWS} WHERE "gardenId" = $1 AND id = ANY($2) ORDER BY array_position($2, id)`,
    [gardenId, plantIds],
  );
  return presentPlants(context, actor, rows);
}

export async function getPlant(context: AppContext, actor: Actor, id: string): Promise<Plant> {
  const [plant] = await findPlants(context, actor, [id]);
  if (!plant) throw createNotFoundError('plant', id);
  return plant;
}

export async function getOwnPlantEntity(
  { database }: AppContext,
  actor: Actor,
  id: string,
): Promise<PlantEntity> {
  const plant = await database.findOneBy(PlantEntity, { id, gardenId: requireGardenId(actor) });
  if (!plant) throw createNotFoundError('plant', id);
  return plant;
}

export async function listPlantHistory(
  context: AppContext,
  actor: Actor,
  id: string,
  query: PageQuery,
): Promise<Page<Task>> {
  const plant = await getOwnPlantEntity(context, actor, id);
  return listClosedTasks(context, actor, plant.id, query);
}

/** The newest `limit` living plants, and how many there are. */
export async function listNewestPlants(
  context: AppContext,
  actor: Actor,
  day: GardenDay,
  limit: number,
): Promise<Pick<Home, 'plants' | 'plantCount'>> {
  const rows = await queryPreparedRows<
    PlantSummaryRow & { isThirsty: boolean; plantCount: number }
  >(
    context.database,
    `SELECT ${PLANT_SUMMARY_COLUMNS},
       EXISTS (${SELECT_NEXT_WATERING} AND GREATEST("dueOn", "moistUntil") <= $3) AS "isThirsty",
       (SELECT "plantCount" FROM gardens WHERE id = $1)
     FROM plants WHERE "gardenId" = $1 AND status = ANY($2)
     ORDER BY "createdAt" DESC, id DESC LIMIT $4`,
    [day.gardenId, LIVING_STATUSES, day.today, limit],
  );
  return {
    plants: rows.map((row) => ({
      ...toPlantSummary(row, actor.language),
      isThirsty: row.isThirsty,
    })),
    plantCount: rows[0]?.plantCount ?? 0,
  };
}

function presentPlants(context: AppContext, actor: Actor, rows: PlantRow[]): Plant[] {
  return rows.map((row) => ({
    gardenId: row.gardenId,
    speciesName: row.speciesName,
    customName: row.customName,
    exposure: row.exposure,
    isInGround: row.isInGround,
    plantedOn: row.plantedOn,
    lastWateredOn: row.lastWateredOn,
    nextWateringOn: row.nextWateringOn,
    ...toPlantSummary(row, actor.language),
    hasCareSheet: findCareSheet(row.speciesName) !== undefined,
    photo: row.photo && signSelectedPhoto(context, row.photo),
    createdAt: row.createdAt.toISOString(),
  }));
}
