import {
  BADGE_RULES,
  SCORED_ACTIONS,
  STREAK_CALENDAR_MONTHS,
  type Progress,
  type ScoreBreakdown,
} from '@plotling/contract';
import { DateTime } from 'luxon';
import { MoreThan } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { getLocalDate } from '../../../lib/local-time';
import { awardBadges } from '../badges/badge.service';
import { sumPoints } from '../../garden/score/score.rules';
import { getScoreSummary } from '../../garden/score/score.service';
import { ScoreAwardEntity, ScoreDayEntity } from '../../garden/score/score.entities';

type ActionTotal = ScoreBreakdown['actions'][number];

const ALL_METRICS = Object.values(BADGE_RULES).map((rule) => rule.metric);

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
    badges: await awardBadges(context, actor.userId, ALL_METRICS),
  };
}

function sumAwards({ database }: AppContext, actor: Actor, date?: string): Promise<ActionTotal[]> {
  return database
    .createQueryBuilder(ScoreAwardEntity, 'award')
    .select('award.action', 'action')
    .addSelect('count(*)::int', 'count')
    .addSelect('sum(award.points)::int', 'points')
    .where({ userId: actor.userId, ...(date && { date }) })
    .groupBy('award.action')
    .getRawMany<ActionTotal>();
}

function toBreakdown(points: number, totals: ActionTotal[]): ScoreBreakdown {
  const actions = SCORED_ACTIONS.map(
    (action) => totals.find((total) => total.action === action) ?? { action, count: 0, points: 0 },
  );
  return { points, cappedPoints: sumPoints(totals) - points, actions };
}

async function listActiveDates({ database }: AppContext, actor: Actor, today: string) {
  const startDate = DateTime.fromISO(today)
    .minus({ months: STREAK_CALENDAR_MONTHS })
    .toFormat('yyyy-MM-dd');
  const days = await database.find(ScoreDayEntity, {
    where: { userId: actor.userId, isActive: true, date: MoreThan(startDate) },
    order: { date: 'ASC' },
  });
  return days.map((day) => day.date);
}
