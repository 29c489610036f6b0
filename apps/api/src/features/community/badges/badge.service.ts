import type { Badge, BadgeCode, BadgeMetric, BadgeProgress, Page } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { METRIC_QUERIES } from './badge.queries';
import { BadgeEntity } from '../../garden/score/badge.entity';
import { evaluateBadges } from '../../garden/score/badge.service';

/** Call it after a change that can raise one of `metrics`. Returns their badges' progress. */
export async function awardBadges(
  context: AppContext,
  userId: string,
  metrics: BadgeMetric[],
): Promise<BadgeProgress[]> {
  return evaluateBadges(context, userId, metrics, METRIC_QUERIES);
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
