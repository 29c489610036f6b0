import type { Page, StudioPhoto, StudioPhotoQuery, StudioPlant } from '@plotling/contract';
import { And, Any, LessThan, MoreThanOrEqual } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { findEntityPage } from '../../../database/entity-page';
import { createSinglePage } from '../../../database/keyset';
import { toPhotoLinks } from '../../account/media/media-links';
import { PhotoEntity } from '../../account/media/photo.entity';
import { PlantPhotoEntity } from '../../garden/plants/plant-photo.entity';
import { PlantEntity } from '../../garden/plants/plant.entity';
import { toPlantSummary } from '../../knowledge/species/plant-summary';
import { IS_IN_GARDEN } from './garden-photo.queries';
import { ReelUploadEntity, type ReelEntity } from './reel.entities';
import { getWeek, type ReelPhoto, type Week } from './reel.rules';

export type ReelOwner = Pick<Actor, 'userId' | 'language' | 'timeZone'>;

/** By capture date, newest first. */
export async function listGardenPhotos(
  context: AppContext,
  owner: ReelOwner,
  { plantId, period, ...pageQuery }: StudioPhotoQuery,
): Promise<Page<StudioPhoto>> {
  const week = period && getWeek(context.clock.now(), owner.timeZone);
  const builder = selectGardenPhotos(context, owner.userId, week);
  if (plantId) {
    const condition = 'link.photoId = photos.id AND link.plantId = :plantId';
    builder.innerJoin(PlantPhotoEntity, 'link', condition, { plantId });
  }
  const page = await findEntityPage<PhotoEntity, object>(builder, pageQuery, {
    timeColumn: 'takenAt',
  });
  const items = page.items.map((photo) => ({
    id: photo.id,
    ...toPhotoLinks(context, photo.id),
    takenAt: getCaptureTime(photo),
  }));
  return { ...page, items };
}

/** The plants that the owner has photographed, with the most photographed first. */
export async function listPhotographedPlants(
  { database }: AppContext,
  { userId, language }: ReelOwner,
): Promise<Page<StudioPlant>> {
  const plants = await database
    .createQueryBuilder(PlantEntity, 'plant')
    .innerJoin(PlantPhotoEntity, 'link', 'link.plantId = plant.id')
    .innerJoin(PhotoEntity, 'photo', 'photo.id = link.photoId')
    .where('photo.ownerId = :userId', { userId })
    .groupBy('plant.id')
    .orderBy({ 'count(*)': 'DESC', 'plant.createdAt': 'ASC', 'plant.id': 'ASC' })
    .getMany();
  return createSinglePage(plants.map((plant) => toPlantSummary(plant, language)));
}

export function countGardenPhotos(
  context: AppContext,
  ownerId: string,
  week: Week,
): Promise<number> {
  return selectGardenPhotos(context, ownerId, week).getCount();
}

/** Keeps those of a new reel's photos that are not in the garden. */
export async function retainUploads(context: AppContext, reel: ReelEntity): Promise<void> {
  const gardenPhotoIds = await listGardenPhotoIds(context, reel);
  const uploads = reel.photoIds
    .filter((photoId) => !gardenPhotoIds.includes(photoId))
    .map((photoId) => ({ reelId: reel.id, photoId }));
  await context.database.insert(ReelUploadEntity, uploads);
}

/** In the reel's order, without the photos that have been deleted from the garden. */
export async function listReelPhotos(
  context: AppContext,
  { language }: ReelOwner,
  reel: ReelEntity,
): Promise<ReelPhoto[]> {
  const { database } = context;
  const uploads = await database.findBy(ReelUploadEntity, { reelId: reel.id });
  const ids = [
    ...(await listGardenPhotoIds(context, reel)),
    ...uploads.map(({ photoId }) => photoId),
  ];
  const photos = await database.findBy(PhotoEntity, { id: Any(ids) });
  const links = await database.findBy(PlantPhotoEntity, { photoId: Any(ids) });
  const plants = await database.find(PlantEntity, {
    where: { id: Any(links.map(({ plantId }) => plantId)) },
    order: { createdAt: 'ASC', id: 'ASC' },
  });
  return photos
    .sort((first, second) => reel.photoIds.indexOf(first.id) - reel.photoIds.indexOf(second.id))
    .map((photo) => ({
      id: photo.id,
      takenAt: getCaptureTime(photo),
      plants: plants
        .filter(({ id }) => links.some((link) => link.photoId === photo.id && link.plantId === id))
        .map((plant) => toPlantSummary(plant, language)),
    }));
}

async function listGardenPhotoIds(context: AppContext, reel: ReelEntity): Promise<string[]> {
  const builder = selectGardenPhotos(context, reel.ownerId).andWhere({ id: Any(reel.photoIds) });
  return (await builder.getMany()).map(({ id }) => id);
}

function selectGardenPhotos({ database }: AppContext, ownerId: string, week?: Week) {
  const period = week && { takenAt: And(MoreThanOrEqual(week.startsAt), LessThan(week.endsAt)) };
  return database
    .createQueryBuilder(PhotoEntity, 'photos')
    .where({ ownerId, ...period })
    .andWhere(IS_IN_GARDEN);
}

function getCaptureTime({ hasCaptureDate, takenAt }: PhotoEntity): string | null {
  return hasCaptureDate ? takenAt.toISOString() : null;
}
