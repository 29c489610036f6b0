import type { Author, Follower, FollowerQuery, GardenPage, Page } from '@plotling/contract';
import { In } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { queryTimePage } from '../../../database/time-page';
import { runInUserTransaction } from '../../../database/transaction';
import { publishEvent } from '../../../events/publish-event';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { IS_FOLLOW_ACTIVE, selectAuthor } from '../../access/access.conditions';
import { lockVisible } from '../../access/access.service';
import { runCommunityWrite } from '../../access/community-write';
import { deleteActivities, recordActivity } from '../activity/activity.service';
import { awardBadges } from '../badges/badge.service';
import { getGardenPage } from '../garden-pages/garden-page.queries';
import type { GardenEntity } from '../../garden/gardens/garden.entity';
import { publishGardenChange } from '../garden-pages/garden.events';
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
  const page = await queryTimePage<{ id: string; createdAt: Date; user: Author }>(
    context.database,
    query,
    {
      sql: `SELECT "followerId" AS id, follows."createdAt", ${selectAuthor('$1', '"followerId"')} AS "user"
      FROM follows JOIN gardens ON gardens.id = follows."gardenId"
      WHERE gardens.id = $2 AND ${IS_FOLLOW_ACTIVE} = $3`,
      parameters: [actor.userId, requireGardenId(actor), query.state === 'following'],
      timeColumn: 'createdAt',
    },
  );
  const items = page.items.map((row) => ({ ...row.user, createdAt: row.createdAt.toISOString() }));
  return { ...page, items };
}

async function publishFollowChange(context: AppContext, { followerId, gardenId }: FollowKey) {
  await publishGardenChange(context, { id: gardenId });
  await publishEvent(context, { type: 'accessChanged' }, { channels: [`user:${followerId}`] });
}
