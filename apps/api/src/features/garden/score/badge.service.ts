import {
  BADGE_CODES,
  BADGE_RULES,
  type BadgeCode,
  type BadgeMetric,
  type BadgeProgress,
} from '@plotling/contract';
import type { AppContext } from '../../../context';
import { publishEvent } from '../../../events/publish-event';
import { BadgeEntity } from './badge.entity';
import { getEarnedAtByCode, queryMetrics } from './badge.queries';

/**
 * Awards each badge of `metrics` whose target is reached, and returns the progress towards each.
 * A metric is counted only while one of its badges is unearned, so the target bounds the count.
 */
export async function evaluateBadges<Metric extends BadgeMetric>(
  context: AppContext,
  userId: string,
  metrics: NoInfer<Metric>[],
  queries: Record<Metric, string>,
): Promise<BadgeProgress[]> {
  const codes = listBadgeCodes(metrics);
  const earnedAtByCode = await getEarnedAtByCode(context.database, userId);
  const pendingMetrics = metrics.filter((metric) =>
    listBadgeCodes([metric]).some((code) => !earnedAtByCode.has(code)),
  );
  const values = await queryMetrics(context.database, userId, pendingMetrics, queries);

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

function listBadgeCodes(metrics: BadgeMetric[]): BadgeCode[] {
  return BADGE_CODES.filter((code) => metrics.includes(BADGE_RULES[code].metric));
}

async function insertBadge(context: AppContext, userId: string, code: BadgeCode): Promise<Date> {
  const earnedAt = context.clock.now();
  await context.database
    .createQueryBuilder()
    .insert()
    .into(BadgeEntity)
    .values({ userId, code, earnedAt })
    .orIgnore()
    .execute();
  await publishEvent(context, { type: 'badgeEarned', code }, { channels: [`user:${userId}`] });
  return earnedAt;
}
