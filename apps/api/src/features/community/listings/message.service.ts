import type { Page, PageQuery, ThreadMessage, ThreadMessageInput } from '@plotling/contract';
import { Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { formatTimestamps } from '../../../database/content-columns';
import { queryTimePage } from '../../../database/time-page';
import { runInTransaction } from '../../../database/transaction';
import { publishEvent } from '../../../events/publish-event';
import { canSeeContent } from '../../access/access.conditions';
import { assertVisible, lockVisible } from '../../access/access.service';
import { runContentCreation } from '../../access/community-write';
import { deleteActivities, recordActivity } from '../activity/activity.service';
import { ListingEntity, ThreadEntity, ThreadMessageEntity } from './listing.entities';
import { assertListingOpen } from './listing.rules';
import { getThread } from './thread.service';

/** Newest first. */
export async function listMessages(
  context: AppContext,
  actor: Actor,
  threadId: string,
  query: PageQuery,
): Promise<Page<ThreadMessage>> {
  await assertVisible(context, actor, { type: 'thread', id: threadId });
  const page = await queryTimePage<ThreadMessageEntity>(context.database, query, {
    sql: `SELECT * FROM thread_messages
      WHERE "threadId" = $2 AND ${canSeeContent('$1', 'thread_messages')}`,
    parameters: [actor.userId, threadId],
    timeColumn: 'createdAt',
  });
  return { ...page, items: page.items.map(formatTimestamps) };
}

/** Only a thread's first message needs an open listing, so a handover can be arranged afterwards. */
export function createMessage(
  context: AppContext,
  actor: Actor,
  id: string,
  { threadId, text }: ThreadMessageInput & { threadId: string },
): Promise<ThreadMessage> {
  return runContentCreation(context, actor, async (transaction) => {
    const { database, clock } = transaction;
    const firstAttempt = await database.findOneBy(ThreadMessageEntity, { id });
    if (firstAttempt) return formatTimestamps(firstAttempt);

    await lockVisible(transaction, actor, { type: 'thread', id: threadId });
    const thread = await getThread(transaction, actor, threadId);
    const createdAt = clock.now();
    if (thread.lastMessageAt === null) {
      const listing = await database.findOneByOrFail(ListingEntity, { id: thread.listing.id });
      assertListingOpen(listing, createdAt);
    }

    const message = { id, threadId: thread.id, authorId: actor.userId, text, hidden: false };
    await database.insert(ThreadMessageEntity, { ...message, createdAt });
    await database.update(ThreadEntity, { id: threadId }, { lastMessageAt: createdAt });
    await notifyRecipient(transaction, thread.partner.id, message);
    await publishMessageChange(transaction, message);
    return { ...message, createdAt: createdAt.toISOString() };
  });
}

export function markThreadRead(context: AppContext, actor: Actor, threadId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockVisible(transaction, actor, { type: 'thread', id: threadId });
    await transaction.database.update(
      ThreadMessageEntity,
      { threadId, authorId: Not(actor.userId), isRead: false },
      { isRead: true },
    );
    await deleteActivities(transaction, { userId: actor.userId, subjectId: threadId });
  });
}

export function publishMessageChange(
  context: AppContext,
  { threadId }: Pick<ThreadMessage, 'id' | 'threadId'>,
): Promise<void> {
  return publishEvent(
    context,
    { type: 'threadChanged', threadId },
    { channels: [`thread:${threadId}`], record: { type: 'thread', id: threadId } },
  );
}

/** The recipient's activity list keeps only the newest message of a thread. */
async function notifyRecipient(
  transaction: AppContext,
  userId: string,
  { id, threadId, authorId, text }: Omit<ThreadMessage, 'createdAt'>,
): Promise<void> {
  await deleteActivities(transaction, { userId, subjectId: threadId });
  await recordActivity(transaction, {
    userId,
    kind: 'message',
    actorId: authorId,
    subjectId: threadId,
    sourceId: id,
    text,
  });
}
