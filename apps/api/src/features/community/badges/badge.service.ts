import {
  BADGE_CODES,
  BADGE_RULES,
  type Badge,
  type BadgeCode,
  type BadgeMetric,
  type BadgeProgress,
  type Page,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { queryRows } from '../../../database/query';
import { publishEvent } from '../../../events/publish-event';
import { METRIC_QUERIES } from './badge-metrics';
import { BadgeEntity } from './badge.entity';

/** Call it after a change that can raise one of `metrics`. */
export async function awardBadges(
  context: AppContext,
  userId: string,
  metrics: BadgeMetric[],
): Promise<void> {
  const codes = BADGE_CODES.filter((code) => metrics.includes(BADGE_RULES[code].metric));
  await evaluateBadges(context, userId, codes);
}

/** Awards each badge of `codes` whose target is reached, and returns the progress towards each. */
export async function evaluateBadges(
  context: AppContext,
  userId: string,
  codes: BadgeCode[],
): Promise<BadgeProgress[]> {
  const badges = await context.database.findBy(BadgeEntity, { userId });
  const earnedAtByCode = new Map(badges.map((badge) => [badge.code, badge.earnedAt]));
  const pendingCodes = codes.filter((code) => !earnedAtByCode.has(code));
  const values = await queryMetrics(context, userId, pendingCodes);

  const progress: BadgeProgress[] = [];
  for (const code of codes) {
    const { metric, target } = BADGE_RULES[code];
    const value = values[metric] ?? 0;
    let earnedAt = earnedAtByCode.get(code);
    if (!earnedAt && value >= target) earnedAt = await insertBadge(context, userId, code);
    progress.push({
      code,
      target,
      value: earnedAt ? target : value,
      earnedAt: earnedAt?.toISOString() ?? null,
    });
  }
  return progress;
}

/** Oldest first. */
export async function listUnseenBadges(
  { database }: AppContext,
  actor: Actor,
): Promise<Page<Badge>> {
  const badges = await database.find(BadgeEntity, {
    where: { userId: actor.userId, isSeen: false },
    order: { earnedAt: 'ASC', code: 'ASC' },
  });
  return createSinglePage(
    badges.map(({ code, earnedAt }) => ({ code, earnedAt: earnedAt.toISOString() })),
  );
}

export async function markBadgeSeen(
  { database }: AppContext,
  actor: Actor,
  code: BadgeCode,
): Promise<void> {
  await database.update(BadgeEntity, { userId: actor.userId, code }, { isSeen: true });
}

type MetricValues = Partial<Record<BadgeMetric, number | null>>;

async function queryMetrics(
  { database }: AppContext,
  userId: string,
  codes: BadgeCode[],
): Promise<MetricValues> {
  if (codes.length === 0) return {};
  const metrics = new Set(codes.map((code) => BADGE_RULES[code].metric));
  const columns = [...metrics].map((metric) => `(${METRIC_QUERIES[metric]})::int AS "${metric}"`);
  const [values = {}] = await queryRows<MetricValues>(database, `SELECT ${columns.join()}`, [
    userId,
  ]);
  return values;
}

async function insertBadge(context: AppContext, userId: string, code: BadgeCode): Promise<Date> {
  const earnedAt = context.clock.now();
  await context.database.query(
    'INSERT INTO badges ("userId", code, "earnedAt") VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [userId, code, earnedAt],
  );
  await publishEvent(context, { type: 'badgeEarned', code }, { channels: [`user:${userId}`] });
  return earnedAt;
}
