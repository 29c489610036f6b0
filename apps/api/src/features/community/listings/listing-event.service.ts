import { randomUUID } from 'node:crypto';
import type { ListingEvent } from '@plotling/contract';
import { IsNull, Not } from 'typeorm';
import type { AppContext } from '../../../context';
import { canSeeThread } from '../../access/access.conditions';
import { deleteActivities, recordActivity } from '../activity/activity.service';
import { ListingEntity, ThreadEntity, ThreadMessageEntity } from './listing.entities';
import { isListingOpen } from './listing.rules';
import { publishThreadChange } from './message.service';

/** Gives each guest who wrote about the listing a line in their thread, and an activity. */
export async function notifyGuests(
  transaction: AppContext,
  listing: ListingEntity,
  event: ListingEvent,
): Promise<void> {
  const { database, clock } = transaction;
  const createdAt = clock.now();
  const isDeletion = event.type === 'deleted';
  if (listing.hidden || (isDeletion && !isListingOpen(listing, createdAt))) return;

  const threads = await database
    .createQueryBuilder(ThreadEntity, 'threads')
    .innerJoin(ListingEntity, 'listings', 'listings.id = threads.listingId')
    .where({ listingId: listing.id, lastMessageAt: Not(IsNull()) })
    .andWhere(canSeeThread('threads."guestId"'))
    .getMany();
  for (const { id: threadId, guestId } of threads) {
    const notice = {
      userId: guestId,
      kind: 'listingEvent',
      subjectId: isDeletion ? listing.id : threadId,
    } as const;
    await deleteActivities(transaction, notice);
    await recordActivity(transaction, {
      ...notice,
      actorId: listing.ownerId,
      text: listing.title,
      details: { listingEvent: event },
    });
    if (isDeletion) continue;

    await database.insert(ThreadMessageEntity, {
      id: randomUUID(),
      threadId,
      authorId: listing.ownerId,
      text: '',
      event,
      createdAt,
    });
    await database.update(ThreadEntity, { id: threadId }, { lastMessageAt: createdAt });
    await publishThreadChange(transaction, threadId);
  }
}

/** An open garden takes place in its owner's garden, so it moves with it. */
export async function notifyGuestsOfRelocation(
  transaction: AppContext,
  ownerId: string,
): Promise<void> {
  const listings = await transaction.database.findBy(ListingEntity, {
    ownerId,
    type: 'openGarden',
    direction: 'offer',
  });
  for (const listing of listings) {
    if (isListingOpen(listing, transaction.clock.now()))
      await notifyGuests(transaction, listing, { type: 'relocated' });
  }
}
