import { POINTS_BY_ACTION, type ScoredAction } from '@plotling/contract';
import { Any } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import { getLocalDate } from '../../../lib/local-time';
import { METRICS_BY_ACTION } from '../../community/badges/badge-metrics';
import { awardBadges } from '../../community/badges/badge.service';
import { syncWeeklyScores } from '../../community/leaderboards/weekly-score.queries';
import { ScoreAwardEntity, ScoreDayEntity, ScoreTotalEntity } from './score.entities';
import { getCurrentStreak, summarizeAwards, summarizeDays, type ScoreTotal } from './score.rules';

type ScoredUser = Pick<Actor, 'userId' | 'timeZone'>;

export interface ScoreSummary {
  score: number;
  pointsToday: number;
  streakDays: number;
  bestStreakDays: number;
  lastActiveDate: string | null;
  isActiveToday: boolean;
}

export type SelectedScore = ScoreTotal & { pointsToday: number | null };

/** An SQL expression for a `SelectedScore`, or NULL for a user who has never scored. */
export function selectScore(user: string, today: string): string {
  return `(
    SELECT to_json(selected) FROM (
      SELECT total.*, day.points AS "pointsToday" FROM score_totals total
      LEFT JOIN score_days day ON day."userId" = total."userId" AND day.date = ${today}
      WHERE total."userId" = ${user}
    ) selected
  )`;
}

export async function getScoreSummary(
  context: AppContext,
  user: ScoredUser,
): Promise<ScoreSummary> {
  const today = getLocalDate(context.clock.now(), user.timeZone);
  const [row] = await queryPreparedRows<{ score: SelectedScore | null }>(
    context.database,
    `SELECT ${selectScore('$1', '$2')} AS score`,
    [user.userId, today],
  );
  return toScoreSummary(row?.score ?? null, today);
}

export function toScoreSummary(score: SelectedScore | null, today: string): ScoreSummary {
  const total = score ?? summarizeDays([]);
  return {
    score: total.score,
    pointsToday: score?.pointsToday ?? 0,
    streakDays: getCurrentStreak(total, today),
    bestStreakDays: total.bestStreakDays,
    lastActiveDate: total.lastActiveDate,
    isActiveToday: total.lastActiveDate === today,
  };
}

/** Awards each subject at most once. Call it inside `runInUserTransaction`. */
export async function awardPoints(
  context: AppContext,
  user: ScoredUser,
  award: { action: ScoredAction; subjectIds: string[]; earnedAt?: Date },
): Promise<void> {
  const date = getLocalDate(award.earnedAt ?? context.clock.now(), user.timeZone);
  await context.database.query(
    `INSERT INTO score_awards ("subjectId", action, "userId", date, points)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5
     ON CONFLICT DO NOTHING`,
    [award.subjectIds, award.action, user.userId, date, POINTS_BY_ACTION[award.action]],
  );
  await recomputeScore(context, user.userId, date);
  await awardBadges(context, user.userId, METRICS_BY_ACTION[award.action]);
}

/** Awards of earlier days stay. Call it inside `runInUserTransaction`. */
export async function revokeTodaysPoints(
  context: AppContext,
  user: ScoredUser,
  subjectIds: string[],
): Promise<void> {
  const date = getLocalDate(context.clock.now(), user.timeZone);
  const { affected } = await context.database.delete(ScoreAwardEntity, {
    userId: user.userId,
    date,
    subjectId: Any(subjectIds),
  });
  if (affected) await recomputeScore(context, user.userId, date);
}

async function recomputeScore(context: AppContext, userId: string, date: string) {
  const { database } = context;
  const awards = await database.findBy(ScoreAwardEntity, { userId, date });
  const day = { userId, date, ...summarizeAwards(awards) };
  await database.upsert(ScoreDayEntity, day, ['userId', 'date']);

  const days = await database.findBy(ScoreDayEntity, { userId });
  await database.upsert(ScoreTotalEntity, { userId, ...summarizeDays(days) }, ['userId']);
  await syncWeeklyScores(context, userId);
}
