import type { Page, PageQuery, Photo } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { toPhoto } from '../../account/media/media-links';
import { assertOwnPhotos } from '../../account/media/photo.service';
import { requireGardenId, runInGardenTransaction } from '../../access/garden-access';
import { findEntityPage } from '../../../database/entity-page';
import { PhotoEntity } from '../../account/media/photo.entity';
import { getOwnPlantEntity } from './plant-list.service';
import { PlantPhotoEntity } from './plant-photo.entity';

/** By capture date, oldest first. */
export async function listPlantPhotos(
  context: AppContext,
  actor: Actor,
  plantId: string,
  query: PageQuery,
): Promise<Page<Photo>> {
  const plant = await getOwnPlantEntity(context, actor, plantId);
  const builder = context.database
    .createQueryBuilder(PhotoEntity, 'photo')
    .innerJoin(PlantPhotoEntity, 'link', 'link.photoId = photo.id')
    .where('link.plantId = :plantId', { plantId: plant.id });
  const page = await findEntityPage(builder, query, { timeColumn: 'takenAt', order: 'ASC' });
  return { ...page, items: page.items.map((row) => toPhoto(context, row)) };
}

/** Adding a photo that the plant already has changes nothing. */
export function addPlantPhoto(
  context: AppContext,
  actor: Actor,
  plantId: string,
  photoId: string,
): Promise<void> {
  return runInGardenTransaction(context, requireGardenId(actor), async (transaction) => {
    const plant = await getOwnPlantEntity(transaction, actor, plantId);
    await assertOwnPhotos(transaction, actor, [photoId]);
    await transaction.database
      .createQueryBuilder()
      .insert()
      .into(PlantPhotoEntity)
      .values({ plantId: plant.id, photoId })
      .orIgnore()
      .execute();
  });
}

/** The photo itself is deleted later, if nothing else uses it. */
export function removePlantPhoto(
  context: AppContext,
  actor: Actor,
  plantId: string,
  photoId: string,
): Promise<void> {
  return runInGardenTransaction(context, requireGardenId(actor), async (transaction) => {
    const plant = await getOwnPlantEntity(transaction, actor, plantId);
    await transaction.database.delete(PlantPhotoEntity, { plantId: plant.id, photoId });
  });
}
