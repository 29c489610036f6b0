import { randomUUID } from 'node:crypto';
import type { Page, Thread, ThreadQuery } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { queryTimePage } from '../../../database/time-page';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { createExcerpt } from '../../../lib/excerpt';
import { canSeeThread, selectAuthor } from '../../access/access.conditions';
import { lockVisible } from '../../access/access.service';
import { runCommunityWrite } from '../../access/community-write';
import { ThreadEntity, type ListingEntity } from './listing.entities';
import { assertListingOpen } from './listing.rules';

interface ThreadRow extends ThreadEntity, Pick<Thread, 'listing' | 'partner' | 'unreadCount'> {
  lastText: string | null;
}

const PARTNER_ID =
  'CASE WHEN threads."guestId" = $1 THEN listings."ownerId" ELSE threads."guestId" END';
const SHOWN_MESSAGES =
  'thread_messages WHERE "threadId" = threads.id AND NOT thread_messages.hidden';

const SELECT_VISIBLE_THREADS = `
  SELECT threads.*, ${selectAuthor('$1', PARTNER_ID)} AS partner,
    json_build_object(
      'id', listings.id, 'ownerId', "ownerId", 'type', type, 'title', title, 'state', state
    ) AS listing,
    (SELECT text FROM ${SHOWN_MESSAGES} ORDER BY "createdAt" DESC, id DESC LIMIT 1) AS "lastText",
    (SELECT count(*)::int FROM ${SHOWN_MESSAGES} AND "authorId" <> $1 AND NOT "isRead") AS "unreadCount"
  FROM threads JOIN listings ON listings.id = threads."listingId" WHERE ${canSeeThread('$1')}`;

export async function getThread(
  { database }: AppContext,
  actor: Actor,
  id: string,
): Promise<Thread> {
  const sql = `${SELECT_VISIBLE_THREADS} AND threads.id = $2`;
  const [row] = await queryRows<ThreadRow>(database, sql, [actor.userId, id]);
  if (!row) throw createNotFoundError('thread', id);
  return toThread(row);
}

/** The actor's threads that have a message, the most recently active first. */
export async function listThreads(
  { database }: AppContext,
  actor: Actor,
  query: ThreadQuery,
): Promise<Page<Thread>> {
  const page = await queryTimePage<ThreadRow>(database, query, {
    // The access condition alone spans two tables, so it cannot use an index.
    sql: `${SELECT_VISIBLE_THREADS}
      AND ("guestId" = $1 OR "listingId" = ANY(ARRAY(SELECT id FROM listings WHERE "ownerId" = $1)))
      AND "lastMessageAt" IS NOT NULL AND ($2::uuid IS NULL OR "listingId" = $2)`,
    parameters: [actor.userId, query.listingId],
    timeColumn: 'lastMessageAt',
  });
  return { ...page, items: page.items.map(toThread) };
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

function toThread(row: ThreadRow): Thread {
  return {
    ...row,
    excerpt: createExcerpt(row.lastText ?? ''),
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
  };
}
