import { randomUUID } from 'node:crypto';
import type { Activity, ActivityPage, PageQuery, UnreadCount } from '@plotling/contract';
import { LessThanOrEqual, type FindOptionsWhere } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import { queryTimePage } from '../../../database/time-page';
import { publishEvent } from '../../../events/publish-event';
import { createExcerpt } from '../../../lib/excerpt';
import { selectAuthor } from '../../access/access.conditions';
import { ActivityEntity } from './activity.entity';

type NewActivity = Pick<ActivityEntity, 'userId' | 'kind' | 'subjectId'> &
  Partial<Pick<ActivityEntity, 'actorId' | 'sourceId' | 'details'> & { text: string }>;

/** Does nothing for the recipient's own action. */
export async function recordActivity(
  context: AppContext,
  { text = '', details = {}, ...activity }: NewActivity,
): Promise<void> {
  if (activity.actorId === activity.userId) return;
  await context.database.insert(ActivityEntity, {
    ...activity,
    id: randomUUID(),
    excerpt: createExcerpt(text),
    details,
    createdAt: context.clock.now(),
  });
  await publishActivityChange(context, activity.userId);
}

export async function updateActivityExcerpts(
  { database }: AppContext,
  sourceId: string,
  text: string,
): Promise<void> {
  await database.update(ActivityEntity, { sourceId }, { excerpt: createExcerpt(text) });
}

export async function deleteActivities(
  context: AppContext,
  criteria: FindOptionsWhere<ActivityEntity>,
): Promise<void> {
  const activities = await context.database.findBy(ActivityEntity, criteria);
  await context.database.delete(ActivityEntity, criteria);
  for (const userId of new Set(activities.map((activity) => activity.userId))) {
    await publishActivityChange(context, userId);
  }
}

export async function listActivities(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<ActivityPage> {
  const page = await queryTimePage<ActivityEntity & Pick<Activity, 'actor'>>(
    context.database,
    query,
    {
      sql: `SELECT *, ${selectAuthor('$1', '"actorId"')} AS actor FROM activities WHERE "userId" = $1`,
      parameters: [actor.userId],
      timeColumn: 'createdAt',
    },
  );
  return {
    ...page,
    items: page.items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    unreadCount: await countUnreadActivities(context, actor),
  };
}

/** An SQL expression. `user` is an SQL expression for a user id. */
export function selectUnreadCount(user: string): string {
  return `(SELECT count(*)::int FROM activities WHERE "userId" = ${user} AND NOT "isRead")`;
}

async function countUnreadActivities(context: AppContext, actor: Actor): Promise<number> {
  const [row] = await queryPreparedRows<{ count: number }>(
    context.database,
    `SELECT ${selectUnreadCount('$1')} AS count`,
    [actor.userId],
  );
  return row?.count ?? 0;
}

export async function markActivitiesRead(
  context: AppContext,
  actor: Actor,
  until: string,
): Promise<UnreadCount> {
  const { affected } = await context.database.update(
    ActivityEntity,
    { userId: actor.userId, isRead: false, createdAt: LessThanOrEqual(new Date(until)) },
    { isRead: true },
  );
  if (affected) await publishActivityChange(context, actor.userId);
  return { unreadCount: await countUnreadActivities(context, actor) };
}

function publishActivityChange(context: AppContext, userId: string): Promise<void> {
  return publishEvent(context, { type: 'activityChanged' }, { channels: [`user:${userId}`] });
}
