import {
  idSchema,
  LISTING_DIRECTIONS,
  LISTING_TYPES,
  type NearbyListing,
  type NearbyQuery,
  type Page,
} from '@plotling/contract';
import { z } from 'zod';
import type { Actor, AppContext } from '../../../context';
import { createPage, decodeCursor } from '../../../database/keyset';
import { queryPreparedRows } from '../../../database/prepared-query';
import { buildDistanceKmSql } from '../../../lib/distance';
import { buildRingSource, listSearchRings } from '../../../lib/search-rings';
import { canFindListing, selectAuthor } from '../../access/access.conditions';
import { selectPhoto } from '../../account/media/photo-selection';
import { getOwnGarden } from '../../garden/gardens/garden.service';
import { toListing, type ListingRow } from './listing.presenter';
import { getStartCutoff } from './listing.rules';

/** Every column of `ListingRow` except `distanceKm`. `$1` is the viewer's user id. */
const LISTING_COLUMNS = `listings.*, ${selectAuthor('$1', 'listings."ownerId"')} AS owner,
  ${selectPhoto('listings."photoId"')} AS photo`;

const sortKeySchema = z.tuple([z.coerce.number(), idSchema]);

// The lateral join returns the rings in order, each one sorted, and stops once the page is full.
// The cost therefore depends on the page size, and not on the number of listings in the radius.
// Sorting the join by distance too would read one more ring, to find the end of the last one.
// OFFSET 0 keeps the subquery from being inlined, so that each distance is computed once.
function buildNearbySql({ type, direction }: NearbyQuery): string {
  // The index starts with these two columns. As array parameters they would prevent plan reuse.
  const types = type ?? LISTING_TYPES.join();
  const directions = direction ?? LISTING_DIRECTIONS.join();
  return `
  SELECT ${LISTING_COLUMNS} FROM (
    SELECT nearest.*
    FROM ${buildRingSource('$2')}, LATERAL (
      SELECT * FROM (
        SELECT *, ${buildDistanceKmSql({ lat: '$3', lng: '$4' }, { lat: 'lat', lng: 'lng' })} AS "distanceKm"
        FROM listings
        WHERE lat BETWEEN south AND north AND lng BETWEEN west AND east AND ${canFindListing('$1')}
          AND "expiresAt" > $5 AND ("startsAt" IS NULL OR "startsAt" > $6)
          AND type = ANY('{${types}}') AND direction = ANY('{${directions}}')
        OFFSET 0
      ) candidates
      WHERE "distanceKm" > "innerKm" AND "distanceKm" <= "outerKm"
        AND ($7::float8 IS NULL OR ("distanceKm", id) > ($7, $8))
      ORDER BY "distanceKm", id LIMIT $9
    ) nearest
    ORDER BY ring.ordinality LIMIT $9
  ) listings ORDER BY "distanceKm", id`;
}

/** Open listings around the actor's garden, nearest first. Both positions are rounded. */
export async function listNearbyListings(
  context: AppContext,
  actor: Actor,
  query: NearbyQuery,
): Promise<Page<NearbyListing>> {
  const [cursorDistanceKm, cursorId] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const { roundedLat: lat, roundedLng: lng } = await getOwnGarden(context, actor);
  const rings = listSearchRings({ lat, lng }, cursorDistanceKm ?? 0, query.radiusKm);
  const now = context.clock.now();

  const rows = await queryPreparedRows<ListingRow>(context.database, buildNearbySql(query), [
    actor.userId,
    JSON.stringify(rings),
    lat,
    lng,
    now,
    getStartCutoff(now),
    cursorDistanceKm,
    cursorId,
    query.limit + 1,
  ]);
  const page = createPage(rows, query.limit, (row) => [row.distanceKm, row.id]);
  return { ...page, items: page.items.map((row) => toListing(context, row)) };
}
