import { randomUUID } from 'node:crypto';
import type { Page, Thread, ThreadQuery } from '@plotling/contract';
import { Any, Brackets, IsNull, Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { findEntityPage, findWithComputed } from '../../../database/entity-page';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { createExcerpt } from '../../../lib/excerpt';
import { canSeeThread } from '../../access/access.conditions';
import { lockVisible } from '../../access/access.queries';
import { runCommunityWrite } from '../../access/community-write';
import { ListingEntity, ThreadEntity } from './listing.entities';
import { assertListingOpen, isListingExpired } from './listing.rules';
import { THREAD_COLUMNS, type ThreadRow } from './thread.queries';

export async function getThread(context: AppContext, actor: Actor, id: string): Promise<Thread> {
  const rows = await findWithComputed(
    createThreadBuilder(context, actor).andWhere({ id }),
    THREAD_COLUMNS,
  );
  const [thread] = await toThreads(context, actor, rows);
  if (!thread) throw createNotFoundError('thread', id);
  return thread;
}

/** The actor's threads that have a message, the most recently active first. */
export async function listThreads(
  context: AppContext,
  actor: Actor,
  query: ThreadQuery,
): Promise<Page<Thread>> {
  const ownListings = await context.database.find(ListingEntity, {
    select: { id: true },
    where: { ownerId: actor.userId },
  });
  const builder = createThreadBuilder(context, actor)
    .andWhere({ lastMessageAt: Not(IsNull()) })
    // The access condition alone spans two tables, so it cannot use an index.
    .andWhere(
      new Brackets((participation) =>
        participation
          .where({ guestId: actor.userId })
          .orWhere({ listingId: Any(ownListings.map((listing) => listing.id)) }),
      ),
    );
  if (query.listingId) builder.andWhere({ listingId: query.listingId });
  const page = await findEntityPage(builder, query, {
    timeColumn: 'lastMessageAt',
    computed: THREAD_COLUMNS,
  });
  return { ...page, items: await toThreads(context, actor, page.items) };
}

/** Returns the actor's thread with the listing's owner, and creates it while the listing is open. */
export function openThread(context: AppContext, actor: Actor, listingId: string): Promise<Thread> {
  return runCommunityWrite(context, actor, async (transaction) => {
    const { database, clock } = transaction;
    const listing = await lockVisible<ListingEntity>(transaction, actor, {
      type: 'listing',
      id: listingId,
    });
    if (listing.ownerId === actor.userId) {
      throw new ApiError('forbidden', 'an owner cannot open a thread on their own listing');
    }

    const key = { listingId, guestId: actor.userId };
    const existing = await database.findOneBy(ThreadEntity, key);
    if (existing) return getThread(transaction, actor, existing.id);

    assertListingOpen(listing, clock.now());
    const id = randomUUID();
    await database.insert(ThreadEntity, { ...key, id });
    return getThread(transaction, actor, id);
  });
}

function createThreadBuilder({ database }: AppContext, actor: Actor) {
  return database
    .createQueryBuilder(ThreadEntity, 'threads')
    .innerJoin(ListingEntity, 'listings', 'listings.id = threads.listingId')
    .where(canSeeThread(':viewerId'), { viewerId: actor.userId });
}

async function toThreads(
  { database, clock }: AppContext,
  actor: Actor,
  rows: ThreadRow[],
): Promise<Thread[]> {
  const listings = await database.findBy(ListingEntity, {
    id: Any(rows.map((row) => row.listingId)),
  });
  return rows.flatMap((row) => {
    const listing = listings.find(({ id }) => id === row.listingId);
    if (!listing) return [];
    const title = listing.hidden && row.guestId === actor.userId ? '' : listing.title;
    return {
      ...row,
      listing: { ...listing, title, isExpired: isListingExpired(listing, clock.now()) },
      excerpt: createExcerpt(row.lastMessage?.text ?? ''),
      lastEvent: row.lastMessage?.event ?? null,
      lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
    };
  });
}
