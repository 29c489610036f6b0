import { REEL_LIMITS, type Home, type ScoredAction } from '@plotling/contract';
import { MoreThanOrEqual } from 'typeorm';
import type { AppContext } from '../../context';
import { queryRows } from '../../database/query';
import { getLocalDate } from '../../lib/local-time';
import { ReelEntity } from './reel.entities';
import { getWeek, isWeekend, type Week } from './reel.rules';
import { countGardenPhotos, type ReelOwner } from './studio-photo.service';

export interface WeekFigure {
  name: ScoredAction | 'photo' | 'point';
  count: number;
}

/** Offered on Saturday and Sunday, while the week has enough photos and no recap. */
export async function getRecapOffer(
  context: AppContext,
  { userId, timeZone }: ReelOwner,
): Promise<Home['recapOffer']> {
  const now = context.clock.now();
  if (!isWeekend(getLocalDate(now, timeZone))) return null;

  const week = getWeek(now, timeZone);
  const photoCount = await countGardenPhotos(context, userId, week);
  if (photoCount < REEL_LIMITS.minPhotoCount) return null;

  const hasRecap = await context.database.existsBy(ReelEntity, {
    ownerId: userId,
    template: 'weekly',
    createdAt: MoreThanOrEqual(week.startsAt),
  });
  return hasRecap ? null : { photoCount };
}

/** Figures of zero are left out. */
export async function listWeekFigures(
  context: AppContext,
  userId: string,
  week: Week,
): Promise<WeekFigure[]> {
  const queryFigures = (sql: string) =>
    queryRows<WeekFigure>(context.database, sql, [userId, week.firstDate, week.lastDate]);
  const actionFigures = await queryFigures(
    `SELECT action AS name, count(*)::int AS count FROM score_awards
     WHERE "userId" = $1 AND date BETWEEN $2 AND $3 GROUP BY action ORDER BY count DESC, action`,
  );
  const pointFigures = await queryFigures(
    `SELECT 'point' AS name, coalesce(sum(points), 0)::int AS count FROM score_days
     WHERE "userId" = $1 AND date BETWEEN $2 AND $3`,
  );
  const photoFigure: WeekFigure = {
    name: 'photo',
    count: await countGardenPhotos(context, userId, week),
  };
  return [...actionFigures, photoFigure, ...pointFigures].filter(({ count }) => count > 0);
}
