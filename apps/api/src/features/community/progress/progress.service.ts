import {
  BADGE_CODES,
  SCORED_ACTIONS,
  STREAK_CALENDAR_MONTHS,
  type Progress,
  type ScoreBreakdown,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { getLocalDate } from '../../../lib/local-time';
import { evaluateBadges } from '../badges/badge.service';
import { sumPoints } from '../../garden/score/score.rules';
import { getScoreSummary } from '../../garden/score/score.service';

type ActionTotal = ScoreBreakdown['actions'][number];

export async function getProgress(context: AppContext, actor: Actor): Promise<Progress> {
  const today = getLocalDate(context.clock.now(), actor.timeZone);
  const summary = await getScoreSummary(context, actor);
  return {
    today,
    breakdowns: {
      today: toBreakdown(summary.pointsToday, await sumAwards(context, actor, today)),
      total: toBreakdown(summary.score, await sumAwards(context, actor)),
    },
    streakDays: summary.streakDays,
    bestStreakDays: summary.bestStreakDays,
    activeDates: await listActiveDates(context, actor, today),
    badges: await evaluateBadges(context, actor.userId, BADGE_CODES),
  };
}

function sumAwards({ database }: AppContext, actor: Actor, date?: string): Promise<ActionTotal[]> {
  return queryRows<ActionTotal>(
    database,
    `SELECT action, count(*)::int, sum(points)::int AS points FROM score_awards
     WHERE "userId" = $1 AND ($2::date IS NULL OR date = $2) GROUP BY action`,
    [actor.userId, date],
  );
}

function toBreakdown(points: number, totals: ActionTotal[]): ScoreBreakdown {
  const actions = SCORED_ACTIONS.map(
    (action) => totals.find((total) => total.action === action) ?? { action, count: 0, points: 0 },
  );
  return { points, cappedPoints: sumPoints(totals) - points, actions };
}

async function listActiveDates({ database }: AppContext, actor: Actor, today: string) {
  const days = await queryRows<{ date: string }>(
    database,
    `SELECT date FROM score_days
     WHERE "userId" = $1 AND "isActive" AND date > $2::date - make_interval(months => $3)
     ORDER BY date`,
    [actor.userId, today, STREAK_CALENDAR_MONTHS],
  );
  return days.map((day) => day.date);
}
