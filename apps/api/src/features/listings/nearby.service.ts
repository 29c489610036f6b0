import { idSchema, type NearbyListing, type NearbyQuery, type Page } from '@plotling/contract';
import { z } from 'zod';
import type { Actor, AppContext } from '../../context';
import { createPage, decodeCursor } from '../../database/keyset';
import { queryRows } from '../../database/query';
import { buildDistanceKmSql } from '../../lib/distance';
import { canFindListing } from '../access/access.conditions';
import { getOwnGarden } from '../gardens/garden.service';
import { LISTING_COLUMNS, toListing, type ListingRow } from './listing.presenter';
import { getStartCutoff } from './listing.rules';
import { listSearchRings } from './search-rings.rules';

const sortKeySchema = z.tuple([z.coerce.number(), idSchema]);

// The rings arrive in order, so PostgreSQL sorts incrementally and stops once the page is full.
// The cost therefore depends on the page size, and not on the number of listings in the radius.
const SELECT_NEARBY_LISTINGS = `
  SELECT ${LISTING_COLUMNS} FROM (
    SELECT nearest.*
    FROM ROWS FROM (json_to_recordset($2) AS (
      "innerKm" float8, "outerKm" float8, south float8, north float8, west float8, east float8
    )) WITH ORDINALITY ring, LATERAL (
      SELECT * FROM (
        SELECT *, ${buildDistanceKmSql({ lat: '$3', lng: '$4' }, { lat: 'lat', lng: 'lng' })} AS "distanceKm"
        FROM listings
        WHERE lat BETWEEN south AND north AND lng BETWEEN west AND east AND ${canFindListing('$1')}
          AND "expiresAt" > $5 AND ("startsAt" IS NULL OR "startsAt" > $6)
          AND ($7::text IS NULL OR type = $7) AND ($8::text IS NULL OR direction = $8)
      ) candidates
      WHERE "distanceKm" > "innerKm" AND "distanceKm" <= "outerKm"
        AND ($9::float8 IS NULL OR ("distanceKm", id) > ($9, $10))
      ORDER BY "distanceKm", id LIMIT $11
    ) nearest
    ORDER BY ring.ordinality, "distanceKm", id LIMIT $11
  ) listings ORDER BY "distanceKm", id`;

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

  const rows = await queryRows<ListingRow>(context.database, SELECT_NEARBY_LISTINGS, [
    actor.userId,
    JSON.stringify(rings),
    lat,
    lng,
    now,
    getStartCutoff(now),
    query.type,
    query.direction,
    cursorDistanceKm,
    cursorId,
    query.limit + 1,
  ]);
  const page = createPage(rows, query.limit, (row) => [row.distanceKm, row.id]);
  return { ...page, items: page.items.map((row) => toListing(context, row)) };
}
