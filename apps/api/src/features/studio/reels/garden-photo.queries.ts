import { REEL_LIMITS } from '@plotling/contract';

/** An SQL condition on `photos`: a plant, a post or the garden's cover shows it. */
export const IS_IN_GARDEN = `(
  EXISTS (SELECT FROM plant_photos WHERE "photoId" = photos.id)
  OR EXISTS (SELECT FROM post_photos WHERE "photoId" = photos.id)
  OR EXISTS (SELECT FROM gardens WHERE "coverPhotoId" = photos.id)
)`;

/**
 * An SQL expression for Home's `recapOffer`: NULL unless the week has enough photos and no recap.
 * The parameters are SQL expressions too.
 */
export function selectRecapOffer(owner: string, startsAt: string, endsAt: string): string {
  return `(
    SELECT to_json(week) FROM (
      SELECT count(*)::int AS "photoCount" FROM photos
      WHERE "ownerId" = ${owner} AND "takenAt" >= ${startsAt} AND "takenAt" < ${endsAt} AND ${IS_IN_GARDEN}
    ) week
    WHERE "photoCount" >= ${REEL_LIMITS.minPhotoCount} AND NOT EXISTS (
      SELECT FROM reels WHERE "ownerId" = ${owner} AND template = 'weekly' AND "createdAt" >= ${startsAt}
    )
  )`;
}
