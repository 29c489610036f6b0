import type { Author, Page, PageQuery } from '@plotling/contract';
import { In, Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { findEntityPage } from '../../../database/entity-page';
import { runInTransaction } from '../../../database/transaction';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { selectAuthor } from '../../access/access.conditions';
import { UserEntity } from '../../account/users/user.entity';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import { deleteActivities } from '../activity/activity.service';
import { deleteFollow } from '../follows/follow.service';
import { publishAccessChange, publishOwnAccessChange } from '../garden-pages/garden.events';
import { BlockEntity } from './block.entity';

/** Ratings stay, so that an owner cannot raise the average by blocking. */
export function blockUser(context: AppContext, actor: Actor, blockedId: string): Promise<void> {
  if (blockedId === actor.userId) throw new ApiError('forbidden', 'a user cannot block themselves');

  return runInTransaction(context, async (transaction) => {
    // Locking both users, in a fixed order, keeps a concurrent follow from outliving the block.
    const users = await transaction.database.find(UserEntity, {
      where: { id: In([actor.userId, blockedId]) },
      order: { id: 'ASC' },
      lock: { mode: 'for_no_key_update' },
    });
    const blockedUser = users.find((user) => user.id !== actor.userId);
    if (!blockedUser) throw createNotFoundError('user', blockedId);

    const block = { blockerId: actor.userId, blockedId, createdAt: context.clock.now() };
    await transaction.database.upsert(BlockEntity, block, ['blockerId', 'blockedId']);
    await deleteFollowAndActivities(transaction, actor.userId, blockedUser.id);
    await deleteFollowAndActivities(transaction, blockedUser.id, actor.userId);
    await publishBlockChange(transaction, [actor.userId, blockedUser.id]);
  });
}

export function unblockUser(context: AppContext, actor: Actor, blockedId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { affected } = await transaction.database.delete(BlockEntity, {
      blockerId: actor.userId,
      blockedId,
    });
    if (affected) await publishBlockChange(transaction, [actor.userId, blockedId]);
  });
}

export async function listBlockedUsers(
  { database }: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<Author>> {
  const builder = database
    .createQueryBuilder(BlockEntity, 'block')
    .where({ blockerId: actor.userId })
    .setParameter('viewerId', actor.userId);
  const page = await findEntityPage(builder, query, {
    timeColumn: 'createdAt',
    idColumn: 'blockedId',
    computed: { user: selectAuthor(':viewerId', 'block."blockedId"') },
  });
  return { ...page, items: page.items.map((block) => block.user) };
}

async function deleteFollowAndActivities(transaction: AppContext, fromId: string, toId: string) {
  const garden = await transaction.database.findOneBy(GardenEntity, { ownerId: toId });
  if (garden) await deleteFollow(transaction, { followerId: fromId, gardenId: garden.id });
  // A rating's notice stays, or its removal would reveal the rater.
  await deleteActivities(transaction, {
    actorId: fromId,
    userId: toId,
    kind: Not('rating' as const),
  });
}

/** Third parties are told too: a block hides the users' comments in each other's gardens. */
async function publishBlockChange(transaction: AppContext, userIds: string[]) {
  for (const userId of userIds) {
    await publishOwnAccessChange(transaction, userId);
    await publishAccessChange(transaction, userId);
  }
}
