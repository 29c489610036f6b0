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
export function recordActivity(
  context: AppContext,
  { userId, ...activity }: NewActivity,
): Promise<void> {
  return insertActivities(context, [userId], activity);
}

/** Tells those of `userIds` about the record `source` who may see it. */
export async function notifyViewers(
  context: AppContext,
  userIds: string[],
  source: RecordReference,
  activity: Omit<NewActivity, 'userId' | 'sourceId'>,
): Promise<void> {
  const viewerIds = await filterPermittedUsers(context, userIds, source);
  await insertActivities(context, viewerIds, { ...activity, sourceId: source.id });
}

async function insertActivities(
  context: AppContext,
  userIds: string[],
  { text = '', details = {}, ...activity }: Omit<NewActivity, 'userId'>,
): Promise<void> {
  const recipientIds = userIds.filter((userId) => userId !== activity.actorId);
  const fields = {
    ...activity,
    excerpt: createExcerpt(text),
    details,
    createdAt: context.clock.now(),
  };
  await context.database.insert(
    ActivityEntity,
    recipientIds.map((userId) => ({ ...fields, id: randomUUID(), userId })),
  );
  await publishActivityChange(context, recipientIds);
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
  if (activities.length === 0) return;
  await context.database.delete(ActivityEntity, criteria);
  await publishActivityChange(
    context,
    activities.map((activity) => activity.userId),
  );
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
  if (affected) await publishActivityChange(context, [actor.userId]);
  return { unreadCount: await countUnreadActivities(context, actor) };
}

function publishActivityChange(context: AppContext, userIds: string[]): Promise<void> {
  const channels = [...new Set(userIds)].map((userId) => `user:${userId}` as const);
  return publishEvent(context, { type: 'activityChanged' }, { channels });
}
