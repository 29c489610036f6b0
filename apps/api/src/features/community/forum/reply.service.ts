import type { ContentChange, ForumReply, Page, PageQuery, ReplyInput } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { formatTimestamps } from '../../../database/content-columns';
import { queryRows } from '../../../database/query';
import { queryTimePage } from '../../../database/time-page';
import { runInUserTransaction } from '../../../database/transaction';
import { publishEvent } from '../../../events/publish-event';
import { createNotFoundError } from '../../../lib/api-error';
import { canSeeContent, selectAuthor } from '../../access/access.conditions';
import { assertVisible, lockVisible } from '../../access/access.service';
import { runCommunityWrite, runContentCreation } from '../../access/community-write';
import {
  deleteActivities,
  recordActivity,
  updateActivityExcerpts,
} from '../activity/activity.service';
import { awardBadges } from '../badges/badge.service';
import { ForumReplyEntity, ForumTopicEntity } from './forum.entities';

type ReplyRow = ForumReplyEntity & Pick<ForumReply, 'author'>;

const SELECT_REPLY_ROWS = `SELECT *, ${selectAuthor('$1', '"authorId"')} AS author FROM forum_replies`;

/** Oldest first. */
export async function listReplies(
  context: AppContext,
  actor: Actor,
  topicId: string,
  query: PageQuery,
): Promise<Page<ForumReply>> {
  await assertVisible(context, actor, { type: 'topic', id: topicId });
  const page = await queryTimePage<ReplyRow>(context.database, query, {
    sql: `${SELECT_REPLY_ROWS} WHERE "topicId" = $2 AND ${canSeeContent('$1', 'forum_replies')}`,
    parameters: [actor.userId, topicId],
    timeColumn: 'createdAt',
    order: 'ASC',
  });
  return { ...page, items: page.items.map(formatTimestamps) };
}

export function createReply(
  context: AppContext,
  actor: Actor,
  id: string,
  { topicId, body }: ReplyInput & { topicId: string },
): Promise<ForumReply> {
  return runContentCreation(context, actor, async (transaction) => {
    const { database, clock } = transaction;
    const isRetry = await database.existsBy(ForumReplyEntity, { id });
    if (isRetry) return getOwnReply(transaction, actor, id);

    const topic = await lockVisible<ForumTopicEntity>(transaction, actor, {
      type: 'topic',
      id: topicId,
    });
    const reply = { id, topicId: topic.id, authorId: actor.userId, body, createdAt: clock.now() };
    await database.insert(ForumReplyEntity, reply);
    await database.update(ForumTopicEntity, { id: topicId }, { lastActiveAt: reply.createdAt });
    await recordActivity(transaction, {
      userId: topic.authorId,
      kind: 'reply',
      actorId: actor.userId,
      subjectId: topicId,
      sourceId: id,
      text: body,
    });
    await awardBadges(transaction, actor.userId, ['answeredTopicCount']);
    await publishReplyChange(transaction, reply, 'created');
    return getOwnReply(transaction, actor, id);
  });
}

export function updateReply(
  context: AppContext,
  actor: Actor,
  id: string,
  { body }: ReplyInput,
): Promise<ForumReply> {
  return runCommunityWrite(context, actor, async (transaction) => {
    const reply = await getOwnReply(transaction, actor, id);
    await assertVisible(transaction, actor, { type: 'reply', id });
    await transaction.database.update(
      ForumReplyEntity,
      { id },
      { body, editedAt: context.clock.now() },
    );
    await updateActivityExcerpts(transaction, id, body);
    await publishReplyChange(transaction, reply, 'updated');
    return getOwnReply(transaction, actor, id);
  });
}

export function deleteReply(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const reply = await getOwnReply(transaction, actor, id);
    await transaction.database.delete(ForumReplyEntity, { id });
    await deleteActivities(transaction, { sourceId: id });
    await publishReplyChange(transaction, reply, 'removed');
  });
}

export function publishReplyChange(
  context: AppContext,
  { id, topicId, authorId }: Pick<ForumReply, 'id' | 'topicId' | 'authorId'>,
  change: ContentChange,
): Promise<void> {
  return publishEvent(
    context,
    { type: 'replyChanged', change, replyId: id, topicId },
    {
      channels: [`topic:${topicId}`],
      record: change === 'removed' ? { type: 'topic', id: topicId } : { type: 'reply', id },
      authorId,
    },
  );
}

async function getOwnReply(
  { database }: AppContext,
  actor: Actor,
  id: string,
): Promise<ForumReply> {
  const sql = `${SELECT_REPLY_ROWS} WHERE "authorId" = $1 AND id = $2`;
  const [row] = await queryRows<ReplyRow>(database, sql, [actor.userId, id]);
  if (!row) throw createNotFoundError('reply', id);
  return formatTimestamps(row);
}
