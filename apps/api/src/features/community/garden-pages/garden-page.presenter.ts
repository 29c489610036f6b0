import type {
  BadgeCode,
  FollowState,
  Garden,
  GardenPage,
  Language,
  VisitedGarden,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { getLocalDate } from '../../../lib/local-time';
import { signSelectedPhoto, type SelectedPhoto } from '../../account/media/photo-selection';
import { getCurrentStreak, summarizeDays, type ScoreTotal } from '../../garden/score/score.rules';
import type { GardenEntity } from '../../garden/gardens/garden.entity';
import { getRegionName, getTownName } from '../../knowledge/towns/town-index';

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

export function toGardenPage(context: AppContext, actor: Actor, row: GardenRow): GardenPage {
  if (row.ownerId === actor.userId) return toOwnGarden(context, row, actor.language);
  if (row.isVisible) return toVisitedGarden(context, row, actor.language);
  return { ...toIdentity(row), access: 'locked' };
}

export function toOwnGarden(context: AppContext, row: GardenRow, language: Language): Garden {
  const showcase = toVisitedGarden(context, row, language);
  return {
    ...row,
    ...showcase,
    access: 'owner',
    lat: row.lat,
    lng: row.lng,
    followRequestCount: row.followCount - showcase.followerCount,
  };
}

/** A null `language` keeps the stored place names. */
export function toVisitedGarden(
  context: AppContext,
  row: GardenRow,
  language: Language | null,
): VisitedGarden {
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
    townName: language ? getTownName(row, language) : row.townName,
    regionCode: row.regionCode,
    regionName: language ? getRegionName(row, language) : row.regionName,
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
