import type { GardenPage } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { runInUserTransaction } from '../../../database/transaction';
import { ApiError } from '../../../lib/api-error';
import { lockVisible } from '../../access/access.queries';
import { runCommunityWrite } from '../../access/community-write';
import { deleteActivities, recordActivity } from '../activity/activity.service';
import { getGardenPage } from '../garden-pages/garden-page.queries';
import type { GardenEntity } from '../../garden/gardens/garden.entity';
import { publishGardenChange } from '../garden-pages/garden.events';
import { RatingEntity } from './rating.entity';

export function rateGarden(
  context: AppContext,
  actor: Actor,
  gardenId: string,
  stars: number,
): Promise<GardenPage> {
  return runCommunityWrite(context, actor, async (transaction) => {
    const garden = await lockVisible<GardenEntity>(transaction, actor, {
      type: 'garden',
      id: gardenId,
    });
    if (garden.ownerId === actor.userId) {
      throw new ApiError('forbidden', 'an owner cannot rate their own garden');
    }
    const rating = { raterId: actor.userId, gardenId, stars };
    if (!(await transaction.database.existsBy(RatingEntity, rating))) {
      const updatedAt = context.clock.now();
      await transaction.database.upsert(RatingEntity, { ...rating, updatedAt }, [
        'raterId',
        'gardenId',
      ]);
      const notice = { kind: 'rating', actorId: actor.userId, subjectId: gardenId } as const;
      await deleteActivities(transaction, notice);
      await recordActivity(transaction, { ...notice, userId: garden.ownerId, details: { stars } });
      await publishGardenChange(transaction, garden);
    }
    return getGardenPage(transaction, actor, gardenId);
  });
}

/** Works without access to the garden, so a rater can always withdraw. */
export function deleteRating(context: AppContext, actor: Actor, gardenId: string): Promise<void> {
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const { affected } = await transaction.database.delete(RatingEntity, {
      raterId: actor.userId,
      gardenId,
    });
    if (!affected) return;
    await deleteActivities(transaction, {
      kind: 'rating',
      actorId: actor.userId,
      subjectId: gardenId,
    });
    await publishGardenChange(transaction, { id: gardenId });
  });
}
