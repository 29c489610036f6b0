import { REEL_LIMITS, type ScoredAction } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import type { Week } from './reel.rules';
import { countGardenPhotos, selectGardenPhotoCount } from './studio-photo.service';

export interface WeekFigure {
  name: ScoredAction | 'photo' | 'point';
  count: number;
}

/**
 * An SQL expression for Home's `recapOffer`: NULL unless the week has enough photos and no recap.
 * The parameters are SQL expressions too.
 */
export function selectRecapOffer(owner: string, startsAt: string, endsAt: string): string {
  return `(
    SELECT to_json(week) FROM (
      SELECT ${selectGardenPhotoCount(owner, startsAt, endsAt)} AS "photoCount"
    ) week
    WHERE "photoCount" >= ${REEL_LIMITS.minPhotoCount} AND NOT EXISTS (
      SELECT FROM reels WHERE "ownerId" = ${owner} AND template = 'weekly' AND "createdAt" >= ${startsAt}
    )
  )`;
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
