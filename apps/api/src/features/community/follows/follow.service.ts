import type { Follower, FollowerQuery, GardenPage, Page } from '@plotling/contract';
import { In } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { findEntityPage } from '../../../database/entity-page';
import { runInUserTransaction } from '../../../database/transaction';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { IS_FOLLOW_ACTIVE, selectAuthor } from '../../access/access.conditions';
import { lockVisible } from '../../access/access.queries';
import { getUnsuspendedUser, runCommunityWrite } from '../../access/community-write';
import { deleteActivities, recordActivity } from '../activity/activity.service';
import { awardBadges } from '../badges/badge.service';
import { getGardenPage } from '../garden-pages/garden-page.queries';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import { publishGardenChange, publishOwnAccessChange } from '../garden-pages/garden.events';
import { requireGardenId } from '../../access/garden-access';
import { FollowEntity } from './follow.entity';

type FollowKey = Pick<FollowEntity, 'followerId' | 'gardenId'>;

/** Follows a public garden, or asks to follow a `followers` garden. */
export function followGarden(
  context: AppContext,
  actor: Actor,
  gardenId: string,
): Promise<GardenPage> {
  return runCommunityWrite(context, actor, async (transaction) => {
    const garden = await lockVisible<GardenEntity>(transaction, actor, {
      type: 'gardenName',
      id: gardenId,
    });
    if (garden.ownerId === actor.userId) {
      throw new ApiError('forbidden', 'an owner cannot follow their own garden');
    }
    const key = { followerId: actor.userId, gardenId };
    if (!(await transaction.database.existsBy(FollowEntity, key))) {
      await transaction.database.insert(FollowEntity, { ...key, createdAt: context.clock.now() });
      await recordActivity(transaction, {
        userId: garden.ownerId,
        kind: garden.visibility === 'public' ? 'follow' : 'followRequest',
        actorId: actor.userId,
        subjectId: gardenId,
      });
      await awardBadges(transaction, garden.ownerId, ['followerCount']);
      await publishGardenChange(transaction, garden);
    }
    return getGardenPage(transaction, actor, gardenId);
  });
}

export function approveFollower(
  context: AppContext,
  actor: Actor,
  followerId: string,
): Promise<void> {
  const gardenId = requireGardenId(actor);
  return runInUserTransaction(context, followerId, async (transaction) => {
    await getUnsuspendedUser(transaction, actor);
    const follow = await transaction.database.findOneBy(FollowEntity, { followerId, gardenId });
    if (!follow) throw createNotFoundError('follow request of user', followerId);
    if (follow.isApproved) return;

    await transaction.database.update(FollowEntity, { followerId, gardenId }, { isApproved: true });
    await deleteActivities(transaction, {
      kind: 'followRequest',
      actorId: followerId,
      subjectId: gardenId,
    });
    await recordActivity(transaction, {
      userId: followerId,
      kind: 'followApproved',
      actorId: actor.userId,
      subjectId: gardenId,
    });
    await awardBadges(transaction, actor.userId, ['followerCount']);
    await publishFollowChange(transaction, { followerId, gardenId });
  });
}

/** Ends a follow or a request, from either side. */
export function deleteFollow(
  context: AppContext,
  { followerId, gardenId }: FollowKey,
): Promise<void> {
  return runInUserTransaction(context, followerId, async (transaction) => {
    const { affected } = await transaction.database.delete(FollowEntity, { followerId, gardenId });
    if (!affected) return;

    const subjectId = gardenId;
    await deleteActivities(transaction, {
      kind: In(['follow', 'followRequest']),
      actorId: followerId,
      subjectId,
    });
    await deleteActivities(transaction, { kind: 'followApproved', userId: followerId, subjectId });
    await publishFollowChange(transaction, { followerId, gardenId });
  });
}

export async function listFollowers(
  context: AppContext,
  actor: Actor,
  query: FollowerQuery,
): Promise<Page<Follower>> {
  const builder = context.database
    .createQueryBuilder(FollowEntity, 'follows')
    .innerJoin(GardenEntity, 'gardens', 'gardens.id = follows.gardenId')
    .where({ gardenId: requireGardenId(actor) })
    .andWhere(`${IS_FOLLOW_ACTIVE} = :isActive`, { isActive: query.state === 'following' })
    .setParameter('viewerId', actor.userId);
  const page = await findEntityPage(builder, query, {
    timeColumn: 'createdAt',
    idColumn: 'followerId',
    computed: { user: selectAuthor(':viewerId', 'follows."followerId"') },
  });
  const items = page.items.map((row) => ({ ...row.user, createdAt: row.createdAt.toISOString() }));
  return { ...page, items };
}

/** Approves or removes every follower of the garden. Call `publishAccessChange` before it. */
export async function settleFollowers(
  transaction: AppContext,
  gardenId: string,
  keepFollowers: boolean,
): Promise<void> {
  const { database } = transaction;
  if (keepFollowers) {
    await database.update(FollowEntity, { gardenId, isApproved: false }, { isApproved: true });
    await deleteActivities(transaction, { kind: 'followRequest', subjectId: gardenId });
    return;
  }
  await database.delete(FollowEntity, { gardenId });
  await deleteActivities(transaction, {
    kind: In(['follow', 'followRequest', 'followApproved']),
    subjectId: gardenId,
  });
}

/** The users whose feed may show the garden's posts, without an access check. */
export async function listFeedReaderIds(
  { database }: AppContext,
  gardenId: string,
): Promise<string[]> {
  const follows = await database.find(FollowEntity, {
    select: { followerId: true, gardenId: true },
    where: { gardenId },
  });
  const gardens = await database.find(GardenEntity, {
    select: { ownerId: true },
    where: { id: gardenId },
  });
  return [
    ...follows.map((follow) => follow.followerId),
    ...gardens.map((garden) => garden.ownerId),
  ];
}

async function publishFollowChange(context: AppContext, { followerId, gardenId }: FollowKey) {
  await publishGardenChange(context, { id: gardenId });
  await publishOwnAccessChange(context, followerId);
}
