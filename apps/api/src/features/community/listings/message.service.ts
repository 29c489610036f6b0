import type {
  ContentChange,
  Page,
  PageQuery,
  ThreadMessage,
  ThreadMessageInput,
} from '@plotling/contract';
import { Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { formatTimestamps } from '../../../database/content-columns';
import { findEntityPage } from '../../../database/entity-page';
import { runInTransaction } from '../../../database/transaction';
import { publishEvent } from '../../../events/publish-event';
import { ApiError } from '../../../lib/api-error';
import { canSeeContent } from '../../access/access.conditions';
import { findOwnerIds, lockVisible } from '../../access/access.queries';
import { assertVisible } from '../../access/access.service';
import { runContentCreation } from '../../access/community-write';
import { deleteActivities, notifyViewers } from '../activity/activity.service';
import { getEditChange, screenContent } from '../review/screening.service';
import { ListingEntity, ThreadEntity, ThreadMessageEntity } from './listing.entities';
import { assertListingOpen } from './listing.rules';

/** Newest first. */
export async function listMessages(
  context: AppContext,
  actor: Actor,
  threadId: string,
  query: PageQuery,
): Promise<Page<ThreadMessage>> {
  await assertVisible(context, actor, { type: 'thread', id: threadId });
  const builder = context.database
    .createQueryBuilder(ThreadMessageEntity, 'thread_messages')
    .where({ threadId })
    .andWhere(canSeeContent(':viewerId', 'thread_messages'), { viewerId: actor.userId });
  const page = await findEntityPage(builder, query, { timeColumn: 'createdAt' });
  return { ...page, items: page.items.map(formatTimestamps) };
}

/** Only a thread's first message needs an open listing, so a handover can be arranged afterwards. */
export function createMessage(
  context: AppContext,
  actor: Actor,
  id: string,
  { threadId, text }: ThreadMessageInput & { threadId: string },
): Promise<ThreadMessage> {
  return runContentCreation(context, actor, async (transaction, author) => {
    const { database, clock } = transaction;
    const firstAttempt = await database.findOne(ThreadMessageEntity, {
      where: { id },
      lock: { mode: 'for_no_key_update' },
    });
    if (firstAttempt?.text === text) return formatTimestamps(firstAttempt);

    const parent = { type: 'thread', id: threadId } as const;
    const thread = await lockVisible<ThreadEntity>(transaction, actor, parent);
    const listing = await database.findOneByOrFail(ListingEntity, { id: thread.listingId });
    if (listing.hidden) throw new ApiError('listingClosed', `listing ${listing.id} is hidden`);
    if (thread.lastMessageAt === null) assertListingOpen(listing, clock.now());

    const message: ThreadMessageEntity = {
      id,
      threadId: thread.id,
      authorId: actor.userId,
      text,
      event: null,
      hidden: await screenContent(transaction, author, {
        targetType: 'message',
        targetId: id,
        texts: [text],
        parent,
      }),
      isRead: false,
      createdAt: clock.now(),
      editedAt: null,
    };
    if (firstAttempt) {
      // A retry with edited text edits the first attempt's message.
      const changes = { text, hidden: message.hidden, editedAt: clock.now() };
      const editedMessage = { ...firstAttempt, ...changes };
      await database.update(ThreadMessageEntity, { id }, changes);
      await propagateMessageChange(
        transaction,
        editedMessage,
        getEditChange(firstAttempt.hidden, changes.hidden),
      );
      return formatTimestamps(editedMessage);
    }
    await database.insert(ThreadMessageEntity, message);
    await propagateMessageChange(transaction, message, 'created');
    return formatTimestamps(message);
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

export async function propagateMessageChange(
  transaction: AppContext,
  message: ThreadMessageEntity,
  change: ContentChange,
): Promise<void> {
  const { id, threadId } = message;
  if (change === 'removed') await deleteActivities(transaction, { sourceId: id });
  if (change === 'created' && !message.hidden) {
    await transaction.database.update(
      ThreadEntity,
      { id: threadId },
      { lastMessageAt: transaction.clock.now() },
    );
    await notifyRecipient(transaction, message);
  }
  await publishThreadChange(transaction, threadId);
}

export function publishThreadChange(context: AppContext, threadId: string): Promise<void> {
  return publishEvent(
    context,
    { type: 'threadChanged', threadId },
    { channels: [`thread:${threadId}`], record: { type: 'thread', id: threadId } },
  );
}

/** The recipient's activity list keeps only the newest message of a thread. */
async function notifyRecipient(
  transaction: AppContext,
  { id, threadId, authorId, text }: ThreadMessageEntity,
): Promise<void> {
  const notice = { kind: 'message', actorId: authorId, subjectId: threadId } as const;
  const participantIds = await findOwnerIds(transaction, { type: 'thread', id: threadId });
  await deleteActivities(transaction, notice);
  await notifyViewers(transaction, participantIds, { type: 'message', id }, { ...notice, text });
}
