import type { Thread } from '@plotling/contract';
import type { SqlExpression } from '../../../database/entity-page';
import { selectAuthor } from '../../access/access.conditions';
import type { ThreadEntity, ThreadMessageEntity } from './listing.entities';

export interface ThreadRow extends ThreadEntity, Pick<Thread, 'partner' | 'unreadCount'> {
  lastMessage: Pick<ThreadMessageEntity, 'text' | 'event'> | null;
}

const PARTNER_ID =
  'CASE WHEN threads."guestId" = :viewerId THEN listings."ownerId" ELSE threads."guestId" END';
const SHOWN_MESSAGES =
  'thread_messages WHERE "threadId" = threads.id AND NOT thread_messages.hidden';

const lastMessage: SqlExpression<ThreadRow['lastMessage']> = `(
  SELECT json_build_object('text', text, 'event', event) FROM ${SHOWN_MESSAGES}
  ORDER BY "createdAt" DESC, id DESC LIMIT 1
)`;
const unreadCount: SqlExpression<number> = `(
  SELECT count(*)::int FROM ${SHOWN_MESSAGES} AND "authorId" <> :viewerId AND NOT "isRead"
)`;

/** Correlated subqueries for `threads` joined to `listings`. */
export const THREAD_COLUMNS = {
  partner: selectAuthor(':viewerId', PARTNER_ID),
  lastMessage,
  unreadCount,
};
