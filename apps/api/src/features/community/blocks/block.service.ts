import type { Author, Page, PageQuery } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { queryTimePage } from '../../../database/time-page';
import { runInTransaction } from '../../../database/transaction';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { deleteActivities } from '../activity/activity.service';
import { deleteFollow } from '../follows/follow.service';
import { BlockEntity } from './block.entity';

type BlockParty = Pick<Actor, 'userId' | 'gardenId'>;

/** Ratings stay, so that an owner cannot raise the average by blocking. */
export function blockUser(context: AppContext, actor: Actor, blockedId: string): Promise<void> {
  if (blockedId === actor.userId) throw new ApiError('forbidden', 'a user cannot block themselves');

  return runInTransaction(context, async (transaction) => {
    // Locking both users, in a fixed order, keeps a concurrent follow from outliving the block.
    const parties = await queryRows<BlockParty>(
      transaction.database,
      `SELECT users.id AS "userId", gardens.id AS "gardenId"
       FROM users LEFT JOIN gardens ON gardens."ownerId" = users.id
       WHERE users.id IN ($1, $2) ORDER BY users.id FOR NO KEY UPDATE OF users`,
      [actor.userId, blockedId],
    );
    const blockedUser = parties.find((party) => party.userId !== actor.userId);
    if (!blockedUser) throw createNotFoundError('user', blockedId);

    const block = { blockerId: actor.userId, blockedId, createdAt: context.clock.now() };
    await transaction.database.upsert(BlockEntity, block, ['blockerId', 'blockedId']);
    await deleteFollowAndActivities(transaction, actor, blockedUser);
    await deleteFollowAndActivities(transaction, blockedUser, actor);
  });
}

export async function unblockUser(
  context: AppContext,
  actor: Actor,
  blockedId: string,
): Promise<void> {
  await context.database.delete(BlockEntity, { blockerId: actor.userId, blockedId });
}

export function listBlockedUsers(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<Author>> {
  return queryTimePage<Author & { createdAt: Date }>(context.database, query, {
    sql: `SELECT users.id, "displayName", NULL AS "gardenId", blocks."createdAt"
      FROM blocks JOIN users ON users.id = "blockedId" WHERE "blockerId" = $1`,
    parameters: [actor.userId],
    timeColumn: 'createdAt',
  });
}

async function deleteFollowAndActivities(
  transaction: AppContext,
  from: BlockParty,
  to: BlockParty,
) {
  if (to.gardenId) {
    await deleteFollow(transaction, { followerId: from.userId, gardenId: to.gardenId });
  }
  await deleteActivities(transaction, { actorId: from.userId, userId: to.userId });
}
