import type {
  GardenPage,
  GardenQuery,
  GardenSuggestions,
  Page,
  PageQuery,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import { toPrefixQuery } from '../../../database/text-search';
import { queryTimePage } from '../../../database/time-page';
import { buildDistanceKmSql, getDistanceKm } from '../../../lib/distance';
import { buildRingSource, listSearchRings } from '../../../lib/search-rings';
import {
  canFindGarden,
  IS_GARDEN_PUBLIC,
  selectBlockedUserIds,
  SHARED_POSITION,
} from '../../access/access.conditions';
import { UNRATED_RANK } from '../../garden/gardens/garden.entity';
import { toGardenPage, toVisitedGarden, type GardenRow } from './garden-page.presenter';
import { getOwnGarden } from '../../garden/gardens/garden.service';
import { SELECT_GARDEN_ROWS } from './garden-page.queries';

const SUGGESTION_LIMIT = 6;
const NEARBY_RADIUS_KM = 50;

const IS_SUGGESTIBLE = `${IS_GARDEN_PUBLIC} AND "ownerId" <> $1
  AND "ownerId" <> ALL(${selectBlockedUserIds('$1')})
  AND id NOT IN (SELECT "gardenId" FROM follows WHERE "followerId" = $1)`;

// The rings arrive in order, so PostgreSQL sorts incrementally and stops at the limit.
const SELECT_NEAREST_IDS = `
  SELECT id FROM ${buildRingSource('$2')}, LATERAL (
    SELECT * FROM (
      SELECT id, "postCount", ${buildDistanceKmSql({ lat: '$3', lng: '$4' }, SHARED_POSITION)} AS "distanceKm"
      FROM gardens
      WHERE ${SHARED_POSITION.lat} BETWEEN south AND north
        AND ${SHARED_POSITION.lng} BETWEEN west AND east AND ${IS_SUGGESTIBLE}
    ) candidates
    WHERE "distanceKm" > "innerKm" AND "distanceKm" <= "outerKm"
    ORDER BY "distanceKm", "postCount" DESC LIMIT ${SUGGESTION_LIMIT}
  ) nearest
  ORDER BY ring.ordinality, "distanceKm", "postCount" DESC LIMIT ${SUGGESTION_LIMIT}`;

export function searchGardens(
  context: AppContext,
  actor: Actor,
  query: GardenQuery,
): Promise<Page<GardenPage>> {
  const condition = '"searchVector" @@ $2::tsquery';
  return listGardens(context, actor, query, condition, [toPrefixQuery(query.q)]);
}

/** Includes the gardens that have not approved the actor's request yet. */
export function listFollowedGardens(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<GardenPage>> {
  const condition = 'id IN (SELECT "gardenId" FROM follows WHERE "followerId" = $1)';
  return listGardens(context, actor, query, condition);
}

export async function suggestGardens(
  context: AppContext,
  actor: Actor,
): Promise<GardenSuggestions> {
  const nearby = await listNearbyGardens(context, actor);
  const topRatedRows = await queryPreparedRows<GardenRow>(
    context.database,
    `${SELECT_GARDEN_ROWS}
     WHERE ${IS_SUGGESTIBLE} AND id <> ALL($2) AND "ratingRank" >= ${UNRATED_RANK}
     ORDER BY "ratingRank" DESC, "postCount" DESC LIMIT ${SUGGESTION_LIMIT}`,
    [actor.userId, nearby.map((garden) => garden.id)],
  );
  return {
    nearby,
    topRated: topRatedRows.map((row) => toVisitedGarden(context, row, actor.language)),
  };
}

async function listNearbyGardens(context: AppContext, actor: Actor) {
  const { roundedLat: lat, roundedLng: lng } = await getOwnGarden(context, actor);
  const rings = listSearchRings({ lat, lng }, 0, NEARBY_RADIUS_KM);
  const rows = await queryPreparedRows<GardenRow>(
    context.database,
    `${SELECT_GARDEN_ROWS}
     JOIN unnest(ARRAY(${SELECT_NEAREST_IDS})) WITH ORDINALITY suggestions (id) USING (id)
     ORDER BY suggestions.ordinality`,
    [actor.userId, JSON.stringify(rings), lat, lng],
  );
  return rows
    .map((row) => toVisitedGarden(context, row, actor.language))
    .map((garden) => ({ distanceKm: getDistanceKm({ lat, lng }, garden), ...garden }));
}

async function listGardens(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
  condition: string,
  conditionParameters: unknown[] = [],
): Promise<Page<GardenPage>> {
  const page = await queryTimePage<GardenRow>(context.database, query, {
    sql: `${SELECT_GARDEN_ROWS} WHERE ${condition} AND ${canFindGarden('$1')}`,
    parameters: [actor.userId, ...conditionParameters],
    timeColumn: 'createdAt',
  });
  return { ...page, items: page.items.map((row) => toGardenPage(context, actor, row)) };
}
