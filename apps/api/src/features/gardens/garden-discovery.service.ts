import type {
  GardenPage,
  GardenQuery,
  GardenSuggestions,
  Page,
  PageQuery,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../context';
import { queryRows } from '../../database/query';
import { toPrefixQuery } from '../../database/text-search';
import { queryTimePage } from '../../database/time-page';
import { buildDistanceKmSql, getDistanceKm, getEnclosingBox } from '../../lib/distance';
import { canFindGarden, IS_GARDEN_PUBLIC, SHARED_POSITION } from '../access/access.conditions';
import { UNRATED_RANK } from './garden.entity';
import {
  SELECT_GARDEN_ROWS,
  toGardenPage,
  toVisitedGarden,
  type GardenRow,
} from './garden.presenter';
import { getOwnGarden } from './garden.service';

const SUGGESTION_LIMIT = 6;
const NEARBY_RADIUS_KM = 50;

const SELECT_SUGGESTIBLE_ROWS = `${SELECT_GARDEN_ROWS}
  WHERE ${IS_GARDEN_PUBLIC} AND ${canFindGarden('$1')} AND "ownerId" <> $1
    AND id NOT IN (SELECT "gardenId" FROM follows WHERE "followerId" = $1)`;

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
  const topRatedRows = await queryRows<GardenRow>(
    context.database,
    `${SELECT_SUGGESTIBLE_ROWS} AND id <> ALL($2) AND "ratingRank" >= ${UNRATED_RANK}
     ORDER BY "ratingRank" DESC, "postCount" DESC LIMIT ${SUGGESTION_LIMIT}`,
    [actor.userId, nearby.map((garden) => garden.id)],
  );
  return { nearby, topRated: topRatedRows.map((row) => toVisitedGarden(context, row)) };
}

async function listNearbyGardens(context: AppContext, actor: Actor) {
  const { roundedLat: lat, roundedLng: lng } = await getOwnGarden(context, actor);
  const distanceKm = buildDistanceKmSql({ lat: '$2', lng: '$3' }, SHARED_POSITION);
  const { south, north, west, east } = getEnclosingBox({ lat, lng }, NEARBY_RADIUS_KM);
  const rows = await queryRows<GardenRow>(
    context.database,
    `${SELECT_SUGGESTIBLE_ROWS}
       AND ${SHARED_POSITION.lat} BETWEEN $4 AND $5 AND ${SHARED_POSITION.lng} BETWEEN $6 AND $7
       AND ${distanceKm} <= ${NEARBY_RADIUS_KM}
     ORDER BY ${distanceKm}, "postCount" DESC LIMIT ${SUGGESTION_LIMIT}`,
    [actor.userId, lat, lng, south, north, west, east],
  );
  return rows
    .map((row) => toVisitedGarden(context, row))
    .map((garden) => ({ ...garden, distanceKm: getDistanceKm({ lat, lng }, garden) }));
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
