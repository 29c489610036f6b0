import {
  getWeekStart,
  LEADERBOARD_SIZE,
  type Leaderboard,
  type LeaderboardEntry,
  type LeaderboardScope,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { queryPreparedRows } from '../../../database/prepared-query';
import { ApiError } from '../../../lib/api-error';
import { getLocalDate } from '../../../lib/local-time';
import {
  canSeeGarden,
  IS_FOLLOW_ACTIVE,
  IS_GARDEN_PUBLIC,
  IS_GARDEN_SHARED,
  selectBlockedUserIds,
} from '../../access/access.conditions';
import { WORLD_REGION_CODE } from './leaderboard.entities';
import { getRegionName } from '../../knowledge/towns/town-index';

type UnrankedEntry = Omit<LeaderboardEntry, 'rank'>;

interface Viewer extends UnrankedEntry, Pick<Leaderboard, 'weekStartsOn' | 'regionName'> {
  regionCode: string;
  isPublic: boolean;
  isShared: boolean;
}

interface RankedRow extends LeaderboardEntry {
  /** The number of users on the whole leaderboard who have more points than the viewer. */
  aheadCount: number;
}

// In every query of this module, `$1` is the viewer's user id and `$2` the week's Monday.
const OWNER_COLUMNS = `gardens."ownerId" AS "userId", gardens.id AS "gardenId",
  gardens.name AS "gardenName", (SELECT "displayName" FROM users WHERE id = gardens."ownerId")`;
const OWNER_POINTS = `(
  SELECT coalesce(sum(points), 0)::int FROM score_days
  WHERE "userId" = gardens."ownerId" AND date BETWEEN $2 AND $2::date + 6
)`;

export async function getLeaderboard(
  context: AppContext,
  actor: Actor,
  scope: LeaderboardScope,
): Promise<Leaderboard> {
  const viewer = await getViewer(context, actor);
  const rows =
    scope === 'friends'
      ? await rankFriends(context, viewer)
      : await rankPublicGardens(
          context,
          viewer,
          scope === 'region' ? viewer.regionCode : WORLD_REGION_CODE,
        );
  return {
    ...createSinglePage(rows),
    weekStartsOn: viewer.weekStartsOn,
    regionName: getRegionName(viewer, actor.language),
    ownEntry: { ...viewer, rank: (rows[0]?.aheadCount ?? 0) + 1 },
    isOwnEntryShared: scope === 'friends' ? viewer.isShared : viewer.isPublic,
  };
}

async function getViewer({ database, clock }: AppContext, actor: Actor): Promise<Viewer> {
  const weekStartsOn = getWeekStart(getLocalDate(clock.now(), actor.timeZone));
  const [row] = await queryPreparedRows<Omit<Viewer, 'weekStartsOn'>>(
    database,
    `SELECT ${OWNER_COLUMNS}, ${OWNER_POINTS} AS points, "regionCode", "regionName",
       ${IS_GARDEN_PUBLIC} AS "isPublic", ${IS_GARDEN_SHARED} AS "isShared"
     FROM gardens WHERE "ownerId" = $1`,
    [actor.userId, weekStartsOn],
  );
  if (!row) throw new ApiError('gardenRequired', 'a leaderboard requires a garden');
  return { ...row, weekStartsOn };
}

/** Friends follow each other; a follow request that is not approved does not count. */
function rankFriends({ database }: AppContext, viewer: Viewer): Promise<RankedRow[]> {
  return queryPreparedRows<RankedRow>(
    database,
    `WITH friends AS MATERIALIZED (
       SELECT ${OWNER_COLUMNS}, ${OWNER_POINTS} AS points FROM gardens
       WHERE ${IS_GARDEN_SHARED} AND ${canSeeGarden('$1')} AND id = ANY($4::uuid || ARRAY(
         SELECT followed.id FROM gardens followed
         WHERE followed.id = ANY(ARRAY(SELECT "gardenId" FROM follows WHERE "followerId" = $1)) AND (
           SELECT ${IS_FOLLOW_ACTIVE} FROM follows JOIN gardens ON gardens.id = follows."gardenId"
           WHERE gardens.id = $4 AND follows."followerId" = followed."ownerId"
         )
       ))
     )
     SELECT *, rank() OVER (ORDER BY points DESC)::int,
       (SELECT count(*)::int FROM friends WHERE points > $3) AS "aheadCount"
     FROM friends ORDER BY points DESC, "userId" DESC LIMIT ${LEADERBOARD_SIZE}`,
    [viewer.userId, viewer.weekStartsOn, viewer.points, viewer.gardenId],
  );
}

function rankPublicGardens(
  { database }: AppContext,
  viewer: Viewer,
  regionCode: string,
): Promise<RankedRow[]> {
  const isInScope = regionCode === WORLD_REGION_CODE ? 'true' : '"regionCode" = $4';
  const scores = `weekly_scores WHERE "weekStartsOn" = $2 AND ${isInScope}`;
  const blockedUserIds = selectBlockedUserIds('$1');
  // One lookup per blocked user. Given a plain condition, PostgreSQL scans everyone who is ahead.
  const countBlockedAhead = `SELECT count(DISTINCT id) FROM unnest(${blockedUserIds}) blocked (id) WHERE (
    SELECT points > $3 AND ${isInScope} FROM weekly_scores WHERE "userId" = id AND "weekStartsOn" = $2
  )`;
  const countAhead = `SELECT coalesce(sum("userCount"), 0) FROM weekly_score_counts
    WHERE "weekStartsOn" = $2 AND "regionCode" = $4 AND points > $3`;

  return queryPreparedRows<RankedRow>(
    database,
    `SELECT ${OWNER_COLUMNS}, points, rank() OVER (ORDER BY points DESC)::int,
       ((${countAhead}) - (${countBlockedAhead}))::int AS "aheadCount"
     FROM (
       SELECT "userId", points FROM ${scores} AND "userId" <> ALL(${blockedUserIds})
       ORDER BY points DESC, "userId" DESC LIMIT ${LEADERBOARD_SIZE}
     ) leaders JOIN gardens ON gardens."ownerId" = leaders."userId"
     ORDER BY points DESC, leaders."userId" DESC`,
    [viewer.userId, viewer.weekStartsOn, viewer.points, regionCode],
  );
}
