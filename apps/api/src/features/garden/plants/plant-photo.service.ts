import {
  dateTimeSchema,
  idSchema,
  type Page,
  type PageQuery,
  type Photo,
} from '@plotling/contract';
import { z } from 'zod';
import type { Actor, AppContext } from '../../../context';
import { createPage, decodeCursor } from '../../../database/keyset';
import { queryRows } from '../../../database/query';
import { toPhoto, type PhotoRow } from '../../account/media/media-links';
import { assertOwnPhotos } from '../../account/media/photo.service';
import { requireGardenId, runInGardenTransaction } from '../../access/garden-access';
import { getOwnPlantEntity } from './plant-list.service';
import { PlantPhotoEntity } from './plant-photo.entity';

const sortKeySchema = z.tuple([dateTimeSchema, idSchema]);

/** By capture date, oldest first. */
export async function listPlantPhotos(
  context: AppContext,
  actor: Actor,
  plantId: string,
  query: PageQuery,
): Promise<Page<Photo>> {
  const plant = await getOwnPlantEntity(context, actor, plantId);
  const [afterTime, afterId] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const rows = await queryRows<PhotoRow>(
    context.database,
    `SELECT id, "takenAt", width, height FROM plant_photos JOIN photos ON id = "photoId"
     WHERE "plantId" = $1 AND ($2::timestamptz IS NULL OR ("takenAt", id) > ($2, $3::uuid))
     ORDER BY "takenAt", id LIMIT $4`,
    [plant.id, afterTime, afterId, query.limit + 1],
  );
  const page = createPage(rows, query.limit, (row) => [row.takenAt.toISOString(), row.id]);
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
    await transaction.database.query(
      'INSERT INTO plant_photos ("plantId", "photoId") VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [plant.id, photoId],
    );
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
