import { POINTS_BY_ACTION, type ScoredAction } from '@plotling/contract';
import { Any, Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { getLocalDate } from '../../../lib/local-time';
import { getEarliestCurrentWeek } from './weekly-score.service';
import { ScoreAwardEntity, ScoreDayEntity, WeeklyScoreEntity } from './score.entities';
import { applyDayChange, getCurrentStreak, summarizeAwards, summarizeDays } from './score.rules';
import {
  findScore,
  insertAwards,
  loadScoreDay,
  lockScoreTotal,
  upsertWeeklyScores,
  saveScore,
  type SelectedScore,
} from './score.queries';
import { GARDEN_METRIC_QUERIES, type GardenMetric } from './badge.queries';
import { evaluateBadges } from './badge.service';

type ScoredUser = Pick<Actor, 'userId' | 'timeZone'>;

export interface ScoreSummary {
  score: number;
  pointsToday: number;
  streakDays: number;
  bestStreakDays: number;
  lastActiveDate: string | null;
  isActiveToday: boolean;
}

export async function getScoreSummary(
  context: AppContext,
  user: ScoredUser,
): Promise<ScoreSummary> {
  const today = getLocalDate(context.clock.now(), user.timeZone);
  return toScoreSummary(await findScore(context.database, user.userId, today), today);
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

interface Award {
  action: ScoredAction;
  subjectIds: string[];
  earnedAt?: Date;
  /** The badge metrics that the deed can raise, besides the streak. */
  metrics?: GardenMetric[];
}

/** Awards each subject at most once. Call it inside a transaction. */
export async function awardPoints(
  context: AppContext,
  { userId, timeZone }: ScoredUser,
  { action, subjectIds, earnedAt = context.clock.now(), metrics = [] }: Award,
): Promise<void> {
  const date = getLocalDate(earnedAt, timeZone);
  const points = POINTS_BY_ACTION[action];
  await insertAwards(context.database, subjectIds, { action, userId, date, points });
  await updateScore(context, userId, date);
  await evaluateBadges(context, userId, ['bestStreakDays', ...metrics], GARDEN_METRIC_QUERIES);
}

/** Awards of earlier days stay. Call it inside a transaction. */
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
  if (affected) await updateScore(context, user.userId, date);
}

async function updateScore({ database, clock }: AppContext, userId: string, date: string) {
  const storedTotal = await lockScoreTotal(database, userId);
  const { storedDay, awards } = await loadScoreDay(database, userId, date);
  const previous = storedDay ?? summarizeAwards([]);
  const day = { date, ...summarizeAwards(awards) };
  if (day.points === previous.points && day.isActive === previous.isActive) return;

  const total =
    applyDayChange(storedTotal, previous, day) ??
    summarizeDays([day, ...(await database.findBy(ScoreDayEntity, { userId, date: Not(date) }))]);
  await saveScore(database, userId, day, total);
  if (day.points === 0) await database.delete(WeeklyScoreEntity, { userId });
  await upsertWeeklyScores(database, userId, getEarliestCurrentWeek(clock.now()));
}
