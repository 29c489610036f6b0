import type { Actor, AppContext } from '../../context';
import { queryRows } from '../../database/query';
import { runInUserTransaction, type TransactionBody } from '../../database/transaction';
import { ApiError } from '../../lib/api-error';
import { enforceRateLimit, type RateLimit } from '../../lib/rate-limit';

export const COMMUNITY_WRITE_LIMIT: RateLimit = {
  name: 'community-write',
  maxRequests: 300,
  windowSeconds: 600,
};

/** A rate-limited user transaction, for any write that reaches other users. */
export async function runCommunityWrite<Result>(
  context: AppContext,
  actor: Actor,
  write: TransactionBody<Result>,
): Promise<Result> {
  await enforceRateLimit(context, COMMUNITY_WRITE_LIMIT, actor.userId);
  return runInUserTransaction(context, actor.userId, write);
}

/** As `runCommunityWrite`, for new text or photos: these require the accepted community rules. */
export function runContentCreation<Result>(
  context: AppContext,
  actor: Actor,
  create: TransactionBody<Result>,
): Promise<Result> {
  return runCommunityWrite(context, actor, async (transaction) => {
    const sql = 'SELECT FROM users WHERE id = $1 AND "hasAcceptedRules"';
    const rows = await queryRows(transaction.database, sql, [actor.userId]);
    if (rows.length === 0) {
      throw new ApiError('rulesNotAccepted', 'accept the rules with PUT /me/community-rules');
    }
    return create(transaction);
  });
}
