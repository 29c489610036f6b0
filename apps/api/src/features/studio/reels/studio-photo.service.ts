import type { Page, PageQuery, StudioPhoto } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import { queryRows } from '../../../database/query';
import { queryTimePage } from '../../../database/time-page';
import { toPhoto, type PhotoRow } from '../../account/media/media-links';
import {
  PLANT_SUMMARY_COLUMNS,
  toPlantSummary,
  type PlantSummaryRow,
} from '../../knowledge/species/plant-summary';
import type { ReelEntity } from './reel.entities';
import { getWeek, type Week } from './reel.rules';

export type ReelOwner = Pick<Actor, 'userId' | 'language' | 'timeZone'>;

interface StudioPhotoRow extends PhotoRow {
  plants: PlantSummaryRow[];
}

/** An SQL condition on `photos`: a plant, a post or the garden's cover shows it. */
const IS_IN_GARDEN = `(
  EXISTS (SELECT FROM plant_photos WHERE "photoId" = photos.id)
  OR EXISTS (SELECT FROM post_photos WHERE "photoId" = photos.id)
  OR EXISTS (SELECT FROM gardens WHERE "coverPhotoId" = photos.id)
)`;

const SELECT_OWN_PHOTOS = `
  SELECT id, "takenAt", width, height,
    to_json(ARRAY(
      SELECT plant FROM (
        SELECT ${PLANT_SUMMARY_COLUMNS} FROM plant_photos JOIN plants ON plants.id = "plantId"
        WHERE plant_photos."photoId" = photos.id ORDER BY plants."createdAt", plants.id
      ) plant
    )) AS plants
  FROM photos WHERE "ownerId" = $1`;

/** By capture date, newest first. */
export async function listGardenPhotos(
  context: AppContext,
  owner: ReelOwner,
  query: PageQuery,
): Promise<Page<StudioPhoto>> {
  const page = await queryTimePage<StudioPhotoRow>(context.database, query, {
    sql: `${SELECT_OWN_PHOTOS} AND ${IS_IN_GARDEN}`,
    parameters: [owner.userId],
    timeColumn: 'takenAt',
  });
  return { ...page, items: toStudioPhotos(context, owner, page.items) };
}

/** An SQL expression, as are the parameters. */
export function selectGardenPhotoCount(owner: string, startsAt: string, endsAt: string): string {
  return `(
    SELECT count(*)::int FROM photos
    WHERE "ownerId" = ${owner} AND "takenAt" >= ${startsAt} AND "takenAt" < ${endsAt} AND ${IS_IN_GARDEN}
  )`;
}

export async function countGardenPhotos(
  { database }: AppContext,
  ownerId: string,
  week: Week,
): Promise<number> {
  const [row] = await queryPreparedRows<{ photoCount: number }>(
    database,
    `SELECT ${selectGardenPhotoCount('$1', '$2', '$3')} AS "photoCount"`,
    [ownerId, week.startsAt, week.endsAt],
  );
  return row?.photoCount ?? 0;
}

/** Keeps those of a new reel's photos that are not in the garden. */
export async function retainUploads({ database }: AppContext, reel: ReelEntity): Promise<void> {
  await database.query(
    `INSERT INTO reel_uploads ("reelId", "photoId")
     SELECT $1, id FROM photos WHERE id = ANY($2) AND NOT ${IS_IN_GARDEN}`,
    [reel.id, reel.photoIds],
  );
}

/** In the reel's order, without the photos that have been deleted from the garden. */
export async function listReelPhotos(
  context: AppContext,
  owner: ReelOwner,
  reel: ReelEntity,
): Promise<StudioPhoto[]> {
  const rows = await queryRows<StudioPhotoRow>(
    context.database,
    `${SELECT_OWN_PHOTOS} AND id = ANY($2)
       AND (${IS_IN_GARDEN} OR id IN (SELECT "photoId" FROM reel_uploads WHERE "reelId" = $3))
     ORDER BY array_position($2, id)`,
    [owner.userId, reel.photoIds, reel.id],
  );
  return toStudioPhotos(context, owner, rows);
}

function toStudioPhotos(
  context: AppContext,
  { language, timeZone }: ReelOwner,
  rows: StudioPhotoRow[],
): StudioPhoto[] {
  const week = getWeek(context.clock.now(), timeZone);
  return rows.map((row) => ({
    ...toPhoto(context, row),
    plants: row.plants.map((plant) => toPlantSummary(plant, language)),
    isFromThisWeek: row.takenAt >= week.startsAt,
  }));
}
