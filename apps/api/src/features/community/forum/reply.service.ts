import type {
  AnchoredPage,
  AnchoredPageQuery,
  ContentChange,
  ForumReply,
  ReplyInput,
} from '@plotling/contract';
import { LessThan } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { formatTimestamps } from '../../../database/content-columns';
import { findAnchoredPage, findWithComputed } from '../../../database/entity-page';
import { toSearchVector } from '../../../database/text-search';
import { runInUserTransaction } from '../../../database/transaction';
import { publishEvent } from '../../../events/publish-event';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { canSeeContent, selectAuthor } from '../../access/access.conditions';
import { lockVisible } from '../../access/access.queries';
import { assertVisible } from '../../access/access.service';
import { runCommunityWrite, runContentCreation } from '../../access/community-write';
import type { UserEntity } from '../../account/users/user.entity';
import {
  deleteActivities,
  notifyViewers,
  updateActivityExcerpts,
} from '../activity/activity.service';
import { awardBadges } from '../badges/badge.service';
import { getEditChange, screenContent } from '../review/screening.service';
import { ForumReplyEntity, ForumTopicEntity } from './forum.entities';

/** The authors of this many latest replies are told of a new one, which bounds its cost. */
const NOTIFIED_REPLY_COUNT = 50;

const COMPUTED_COLUMNS = { author: selectAuthor(':viewerId', 'forum_replies."authorId"') };

/** Oldest first. */
export async function listReplies(
  context: AppContext,
  actor: Actor,
  topicId: string,
  query: AnchoredPageQuery,
): Promise<AnchoredPage<ForumReply>> {
  await assertVisible(context, actor, { type: 'topic', id: topicId });
  const builder = createReplyBuilder(context, actor)
    .where({ topicId })
    .andWhere(canSeeContent(':viewerId', 'forum_replies'));
  const page = await findAnchoredPage(builder, query, {
    timeColumn: 'createdAt',
    order: 'ASC',
    computed: COMPUTED_COLUMNS,
  });
  return { ...page, items: page.items.map(formatTimestamps) };
}

export function createReply(
  context: AppContext,
  actor: Actor,
  id: string,
  { topicId, body }: ReplyInput & { topicId: string },
): Promise<ForumReply> {
  return runContentCreation(context, actor, async (transaction, author) => {
    const isRetry = await transaction.database.existsBy(ForumReplyEntity, { id });
    if (isRetry) return getOwnReply(transaction, actor, id);

    const topic = await lockVisibleTopic(transaction, actor, topicId);
    await insertReply(transaction, author, { id, topicId: topic.id, body, speciesName: null });
    return getOwnReply(transaction, actor, id);
  });
}

export function lockVisibleTopic(transaction: AppContext, actor: Actor, id: string) {
  return lockVisible<ForumTopicEntity>(transaction, actor, { type: 'topic', id });
}

/** The caller holds the lock of `lockVisibleTopic`. */
export async function insertReply(
  transaction: AppContext,
  author: UserEntity,
  fields: Pick<ForumReplyEntity, 'id' | 'topicId' | 'body' | 'speciesName'>,
): Promise<void> {
  const reply = {
    ...fields,
    ...(await screenBody(transaction, author, fields)),
    authorId: author.id,
    createdAt: transaction.clock.now(),
    editedAt: null,
  };
  await transaction.database.insert(ForumReplyEntity, reply);
  await awardBadges(transaction, author.id, ['answeredTopicCount']);
  await propagateReplyChange(transaction, reply, 'created');
}

export function updateReply(
  context: AppContext,
  actor: Actor,
  id: string,
  { body }: ReplyInput,
): Promise<ForumReply> {
  return runCommunityWrite(context, actor, async (transaction, author) => {
    const reply = await lockVisible<ForumReplyEntity>(transaction, actor, { type: 'reply', id });
    if (reply.authorId !== actor.userId) throw createNotFoundError('reply', id);
    if (reply.speciesName) {
      throw new ApiError('forbidden', 'change a suggestion with PUT /forum/:id/own-suggestion');
    }
    if (body !== reply.body) {
      const changes = await screenBody(transaction, author, { ...reply, body });
      await transaction.database.save(ForumReplyEntity, {
        id,
        ...changes,
        editedAt: context.clock.now(),
      });
      await propagateReplyChange(
        transaction,
        { ...reply, ...changes },
        getEditChange(reply.hidden, changes.hidden),
      );
    }
    return getOwnReply(transaction, actor, id);
  });
}

export function deleteReply(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const reply = await transaction.database.findOneBy(ForumReplyEntity, {
      id,
      authorId: actor.userId,
    });
    if (!reply) throw createNotFoundError('reply', id);
    await removeReply(transaction, reply);
  });
}

export async function removeReply(transaction: AppContext, reply: ForumReplyEntity): Promise<void> {
  await transaction.database.delete(ForumReplyEntity, { id: reply.id });
  await propagateReplyChange(transaction, reply, 'removed');
}

export async function propagateReplyChange(
  transaction: AppContext,
  reply: ForumReplyEntity,
  change: ContentChange,
): Promise<void> {
  const { id, topicId, authorId, body } = reply;
  if (change === 'removed') await deleteActivities(transaction, { sourceId: id });
  if (change === 'updated') await updateActivityExcerpts(transaction, id, body);
  if (change === 'created' && !reply.hidden) {
    await transaction.database.update(
      ForumTopicEntity,
      { id: topicId, lastActiveAt: LessThan(reply.createdAt) },
      { lastActiveAt: reply.createdAt },
    );
    await notifyParticipants(transaction, reply);
  }

  await publishEvent(
    transaction,
    { type: 'replyChanged', change, replyId: id, topicId },
    {
      channels: ['forum', `topic:${topicId}`],
      record: change === 'removed' ? { type: 'topic', id: topicId } : { type: 'reply', id },
      authorId,
    },
  );
}

async function screenBody(
  transaction: AppContext,
  author: UserEntity,
  { id, topicId, body }: Pick<ForumReplyEntity, 'id' | 'topicId' | 'body'>,
) {
  const hidden = await screenContent(transaction, author, {
    targetType: 'reply',
    targetId: id,
    texts: [body],
    parent: { type: 'topic', id: topicId },
  });
  return { body, searchVector: toSearchVector(body), hidden };
}

async function notifyParticipants(transaction: AppContext, reply: ForumReplyEntity): Promise<void> {
  const { database } = transaction;
  const { id, topicId, authorId, body } = reply;
  const topic = await database.findOneByOrFail(ForumTopicEntity, { id: topicId });
  const latestReplies = await database.find(ForumReplyEntity, {
    select: { id: true, authorId: true },
    where: { topicId, hidden: false },
    order: { createdAt: 'DESC' },
    take: NOTIFIED_REPLY_COUNT,
  });
  const participantIds = [topic, ...latestReplies].map((entry) => entry.authorId);
  await notifyViewers(
    transaction,
    participantIds,
    { type: 'reply', id },
    { kind: 'reply', actorId: authorId, subjectId: topicId, text: body },
  );
}

function createReplyBuilder({ database }: AppContext, actor: Actor) {
  return database
    .createQueryBuilder(ForumReplyEntity, 'forum_replies')
    .setParameter('viewerId', actor.userId);
}

export async function getOwnReply(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<ForumReply> {
  const builder = createReplyBuilder(context, actor).where({ id, authorId: actor.userId });
  const [row] = await findWithComputed(builder, COMPUTED_COLUMNS);
  if (!row) throw createNotFoundError('reply', id);
  return formatTimestamps(row);
}
