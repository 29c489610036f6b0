import { IsNull, Not } from 'typeorm';
import type { Actor, AppContext } from '../../context';
import { runInUserTransaction } from '../../database/transaction';
import { ApiError } from '../../lib/api-error';
import { enforceRateLimit, type RateLimit } from '../../lib/rate-limit';
import { UserEntity } from '../account/users/user.entity';

export const COMMUNITY_WRITE_LIMIT: RateLimit = {
  name: 'community-write',
  maxRequests: 300,
  windowSeconds: 600,
};

type CommunityWrite<Result> = (transaction: AppContext, author: UserEntity) => Promise<Result>;

/** A rate-limited user transaction, for any write that reaches other users. */
export async function runCommunityWrite<Result>(
  context: AppContext,
  actor: Actor,
  write: CommunityWrite<Result>,
): Promise<Result> {
  await enforceRateLimit(context, COMMUNITY_WRITE_LIMIT, actor.userId);
  return runInUserTransaction(context, actor.userId, async (transaction) =>
    write(transaction, await getUnsuspendedUser(transaction, actor)),
  );
}

/** As `runCommunityWrite`, for new text or photos: these require the accepted community rules. */
export function runContentCreation<Result>(
  context: AppContext,
  actor: Actor,
  create: CommunityWrite<Result>,
): Promise<Result> {
  return runCommunityWrite(context, actor, (transaction, author) => {
    if (!author.hasAcceptedRules) {
      throw new ApiError('rulesNotAccepted', 'accept the rules with PUT /me/community-rules');
    }
    return create(transaction, author);
  });
}

export function isUserSuspended({ database }: AppContext, userId: string): Promise<boolean> {
  return database.existsBy(UserEntity, { id: userId, suspension: Not(IsNull()) });
}

/** Throws `accountSuspended` for a user who may not reach others. */
export async function getUnsuspendedUser(
  { database }: AppContext,
  actor: Actor,
): Promise<UserEntity> {
  const user = await database.findOneByOrFail(UserEntity, { id: actor.userId });
  if (user.suspension) {
    throw new ApiError('accountSuspended', `user ${user.id} is suspended; GET /me has the reason`);
  }
  return user;
}
