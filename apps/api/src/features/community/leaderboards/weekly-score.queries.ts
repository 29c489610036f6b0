import { addDays, getWeekStart } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { getLocalDate } from '../../../lib/local-time';
import { IS_GARDEN_PUBLIC } from '../../access/access.conditions';
import { WeeklyScoreEntity } from './leaderboard.entities';

/** Call it in every transaction that changes a user's points, region or garden visibility. */
export async function syncWeeklyScores(
  { database, clock }: AppContext,
  userId: string,
): Promise<void> {
  // The lock orders the owner's changes and a moderator's.
  const [garden] = await queryRows<{ regionCode: string; isPublic: boolean }>(
    database,
    `SELECT "regionCode", ${IS_GARDEN_PUBLIC} AS "isPublic"
     FROM gardens WHERE "ownerId" = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  await database.delete(WeeklyScoreEntity, { userId });
  if (!garden?.isPublic) return;
  await database.query(
    `INSERT INTO weekly_scores ("userId", "regionCode", "weekStartsOn", points)
     SELECT "userId", $2, date_trunc('week', date::timestamp) AS week, sum(points)
     FROM score_days WHERE "userId" = $1 AND date >= $3 AND points > 0 GROUP BY "userId", week`,
    [userId, garden.regionCode, getEarliestCurrentWeek(clock.now())],
  );
}

/** The Monday of the oldest week that may still be running in some time zone. */
export function getEarliestCurrentWeek(now: Date): string {
  return getWeekStart(addDays(getLocalDate(now, 'UTC'), -1));
}
