import { randomUUID } from 'node:crypto';
import type { ActivityPage, PageQuery, UnreadCount } from '@plotling/contract';
import { LessThanOrEqual, type FindOptionsWhere } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { findEntityPage } from '../../../database/entity-page';
import { publishEvent } from '../../../events/publish-event';
import { createExcerpt } from '../../../lib/excerpt';
import { selectAuthor } from '../../access/access.conditions';
import { filterPermittedUsers, type RecordReference } from '../../access/access.queries';
import { ActivityEntity } from './activity.entity';
import { selectTopicTitle } from './activity.queries';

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

/** Tells those of `userIds` about the record `source` who may see it. */
export async function notifyViewers(
  context: AppContext,
  userIds: string[],
  source: RecordReference,
  activity: Omit<NewActivity, 'userId' | 'sourceId'>,
): Promise<void> {
  for (const userId of await filterPermittedUsers(context, userIds, source)) {
    await recordActivity(context, { ...activity, userId, sourceId: source.id });
  }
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
  const builder = context.database
    .createQueryBuilder(ActivityEntity, 'activities')
    .where({ userId: actor.userId })
    .setParameter('viewerId', actor.userId);
  const page = await findEntityPage(builder, query, {
    timeColumn: 'createdAt',
    computed: {
      actor: selectAuthor(':viewerId', 'activities."actorId"'),
      topicTitle: selectTopicTitle(':viewerId'),
    },
  });
  return {
    ...page,
    items: page.items.map((row) => ({
      ...row,
      // Ratings are anonymous.
      actor: row.kind === 'rating' ? null : row.actor,
      createdAt: row.createdAt.toISOString(),
    })),
    unreadCount: await countUnreadActivities(context, actor),
  };
}

function countUnreadActivities({ database }: AppContext, actor: Actor): Promise<number> {
  return database.countBy(ActivityEntity, { userId: actor.userId, isRead: false });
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
