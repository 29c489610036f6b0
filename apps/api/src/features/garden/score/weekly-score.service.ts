import { addDays, getWeekStart } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { getLocalDate } from '../../../lib/local-time';
import { lockScoreTotal, upsertWeeklyScores } from './score.queries';
import { WeeklyScoreEntity } from './score.entities';

/** Call it in every transaction that changes a garden's region or visibility. */
export async function syncWeeklyScores(
  { database, clock }: AppContext,
  userId: string,
): Promise<void> {
  // The lock orders the owner's changes and a moderator's.
  await lockScoreTotal(database, userId);
  await database.delete(WeeklyScoreEntity, { userId });
  await upsertWeeklyScores(database, userId, getEarliestCurrentWeek(clock.now()));
}

/** The Monday of the oldest week that may still be running in some time zone. */
export function getEarliestCurrentWeek(now: Date): string {
  return getWeekStart(addDays(getLocalDate(now, 'UTC'), -1));
}
