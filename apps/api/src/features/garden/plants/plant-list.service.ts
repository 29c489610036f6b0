import {
  dateTimeSchema,
  idSchema,
  isEstablishedInGround,
  type ChangesQuery,
  type ListChanges,
  type Page,
  type PageQuery,
  type Plant,
  type Task,
} from '@plotling/contract';
import { z } from 'zod';
import type { Actor, AppContext } from '../../../context';
import { createPage, decodeCursor } from '../../../database/keyset';
import { createNotFoundError } from '../../../lib/api-error';
import { getLocalDate } from '../../../lib/local-time';
import type { GardenDay } from '../agenda/garden-day';
import { getPlannedGardenDay } from '../agenda/planning.service';
import { findChangedPlants } from '../agenda/plant-revision.queries';
import { listClosedTasks } from '../agenda/task-list.service';
import { getLinkExpiry } from '../../account/media/media-links';
import { signSelectedPhoto } from '../../account/media/photo-selection';
import { getLifeStage } from '../../knowledge/climate/life-stage.rules';
import { toPlantSummary } from '../../knowledge/species/plant-summary';
import { findCareSheet, getCommonName } from '../../knowledge/species/species-catalog';
import { requireGardenId } from '../../access/garden-access';
import { PlantEntity } from './plant.entity';
import { findPlantPageRows, findPlantRows, type PlantRow } from './plant.queries';

const sortKeySchema = z.tuple([dateTimeSchema, idSchema]);

/** Newest first, dead and removed plants included. */
export async function listPlants(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<Plant>> {
  const day = await getPlannedGardenDay(context, requireGardenId(actor));
  const sortKey = decodeCursor(query.cursor, sortKeySchema);
  const rows = await findPlantPageRows(context.database, day.gardenId, query.limit + 1, sortKey);
  const page = createPage(rows, query.limit, (row) => [row.createdAt.toISOString(), row.id]);
  return { ...page, items: presentPlants(context, actor, day, page.items) };
}

/** The changes to `listPlants`. A token ends when the photo links are renewed. */
export async function listPlantChanges(
  context: AppContext,
  actor: Actor,
  { syncToken }: ChangesQuery,
): Promise<ListChanges<Plant>> {
  const day = await getPlannedGardenDay(context, requireGardenId(actor));
  const changes = await findChangedPlants(
    context,
    actor,
    syncToken,
    String(getLinkExpiry(context)),
  );
  const rows = await findPlantRows(context.database, day.gardenId, changes.changedPlantIds);
  return { ...changes, items: presentPlants(context, actor, day, rows) };
}

/** In the order of `plantIds`; ids that are not the actor's plants are left out. */
export async function findPlants(
  context: AppContext,
  actor: Actor,
  plantIds: string[],
): Promise<Plant[]> {
  const day = await getPlannedGardenDay(context, requireGardenId(actor));
  const rows = await findPlantRows(context.database, day.gardenId, plantIds);
  return presentPlants(context, actor, day, rows);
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

function presentPlants(
  context: AppContext,
  actor: Actor,
  day: GardenDay,
  rows: PlantRow[],
): Plant[] {
  const today = getLocalDate(context.clock.now(), actor.timeZone);
  return rows.map((row) => ({
    gardenId: row.gardenId,
    speciesName: row.speciesName,
    scientificName: findCareSheet(row.speciesName)?.scientificName,
    speciesCommonName: getCommonName(row.speciesName, actor.language),
    variety: row.variety,
    customName: row.customName,
    exposure: row.exposure,
    isInGround: row.isInGround,
    potSize: row.potSize,
    isEstablished: row.isEstablished,
    isEstablishedInGround: isEstablishedInGround(row, findCareSheet(row.speciesName), today),
    hasCustomInterval: row.hasCustomInterval,
    plantedOn: row.plantedOn,
    lastWateredOn: row.lastWateredOn,
    nextWateringOn: row.nextWateringOn,
    ...toPlantSummary(row, actor.language),
    hasCareSheet: findCareSheet(row.speciesName) !== undefined,
    lifeStage: getRowLifeStage(row, day),
    photo: row.photo && signSelectedPhoto(context, row.photo),
    createdAt: row.createdAt.toISOString(),
  }));
}

function getRowLifeStage(row: PlantRow, { climate, today }: GardenDay) {
  const { exposure, summerExposure, careSettings, addedOn, plantedOn } = row;
  const careSheet = findCareSheet(row.speciesName);
  return getLifeStage(
    { careSheet, exposure, summerExposure, careSettings, addedOn, plantedOn },
    climate,
    today,
  );
}
