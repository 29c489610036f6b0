import type { BadgeCode, FollowState, Garden, GardenPage, VisitedGarden } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { getLocalDate } from '../../../lib/local-time';
import { canSeeGarden, IS_FOLLOW_ACTIVE, IS_GARDEN_PUBLIC } from '../../access/access.conditions';
import {
  selectPhoto,
  signSelectedPhoto,
  type SelectedPhoto,
} from '../../account/media/photo-selection';
import { getCurrentStreak, summarizeDays, type ScoreTotal } from '../score/score.rules';
import type { GardenEntity } from './garden.entity';

export interface GardenRow extends GardenEntity {
  owner: { displayName: string; timeZone: string };
  cover: SelectedPhoto | null;
  scoreTotal: ScoreTotal | null;
  badges: BadgeCode[];
  myRating: number | null;
  followState: FollowState;
  isPublic: boolean;
  isVisible: boolean;
}

/** `$1` is the viewer's user id. The caller adds the condition that selects the gardens. */
export const SELECT_GARDEN_ROWS = `
  SELECT gardens.*, ${IS_GARDEN_PUBLIC} AS "isPublic", ${canSeeGarden('$1')} AS "isVisible",
    ${selectPhoto('gardens."coverPhotoId"')} AS cover,
    (SELECT json_build_object('displayName', "displayName", 'timeZone', users."timeZone")
     FROM users WHERE users.id = gardens."ownerId") AS owner,
    (SELECT to_json(score_totals) FROM score_totals WHERE "userId" = gardens."ownerId") AS "scoreTotal",
    ARRAY(SELECT code FROM badges WHERE "userId" = gardens."ownerId" ORDER BY "earnedAt", code) AS badges,
    (SELECT stars FROM ratings WHERE "gardenId" = gardens.id AND "raterId" = $1) AS "myRating",
    coalesce((
      SELECT CASE WHEN ${IS_FOLLOW_ACTIVE} THEN 'following' ELSE 'requested' END
      FROM follows WHERE "gardenId" = gardens.id AND "followerId" = $1
    ), 'none') AS "followState"
  FROM gardens`;

export function toGardenPage(context: AppContext, actor: Actor, row: GardenRow): GardenPage {
  if (row.ownerId === actor.userId) return toOwnGarden(context, row);
  if (row.isVisible) return toVisitedGarden(context, row);
  return { ...toIdentity(row), access: 'locked' };
}

export function toOwnGarden(context: AppContext, row: GardenRow): Garden {
  const showcase = toVisitedGarden(context, row);
  return {
    ...row,
    ...showcase,
    access: 'owner',
    lat: row.lat,
    lng: row.lng,
    followRequestCount: row.followCount - showcase.followerCount,
  };
}

export function toVisitedGarden(context: AppContext, row: GardenRow): VisitedGarden {
  const cover = row.cover && signSelectedPhoto(context, row.cover);
  const scoreTotal = row.scoreTotal ?? summarizeDays([]);
  const today = getLocalDate(context.clock.now(), row.owner.timeZone);
  return {
    access: 'visitor',
    // A literal that begins with a spread is slow in V8.
    ...toIdentity(row),
    description: row.description,
    cover,
    coverUrl: cover?.url ?? null,
    lat: row.roundedLat,
    lng: row.roundedLng,
    townName: row.townName,
    regionCode: row.regionCode,
    regionName: row.regionName,
    ratingAvg: row.ratingCount === 0 ? 0 : row.ratingSum / row.ratingCount,
    ratingCount: row.ratingCount,
    myRating: row.myRating,
    followerCount: row.visibility === 'public' ? row.followCount : row.approvedFollowCount,
    achievements: {
      score: scoreTotal.score,
      streakDays: getCurrentStreak(scoreTotal, today),
      plantCount: row.plantCount,
      postCount: row.postCount,
    },
    badges: row.badges,
    shareUrl: row.isPublic ? getShareUrl(context, row.id) : null,
  };
}

function getShareUrl({ settings }: AppContext, gardenId: string): string {
  return `${settings.PUBLIC_URL}/g/${gardenId}`;
}

function toIdentity({ id, ownerId, owner, name, visibility, followState }: GardenRow) {
  return { id, ownerId, ownerName: owner.displayName, name, visibility, followState };
}
