import type {
  Page,
  PageQuery,
  ReportTargetType,
  SuspendedUser,
  Suspension,
} from '@plotling/contract';
import { IsNull, Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { findEntityPage } from '../../../database/entity-page';
import { runInTransaction } from '../../../database/transaction';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { hasChangedFields } from '../../../lib/changed-fields';
import { createExcerpt } from '../../../lib/excerpt';
import { assertModerator } from '../../access/access.service';
import { isUserSuspended } from '../../access/community-write';
import { UserEntity } from '../../account/users/user.entity';
import { recordActivity } from '../activity/activity.service';
import { publishOwnAccessChange } from '../garden-pages/garden.events';
import { recordAction } from '../review/review.service';
import { applyTargetChange, listAllowedTargetIds } from './target.queries';

/**
 * A suspension sets `hidden` on these, so reads and counters need no rule of their own. Posts
 * disappear with their garden, and delivered messages stay with their recipient.
 */
const SUSPENDED_TARGET_TYPES = ['comment', 'reply', 'topic', 'listing', 'garden'] as const;

/** Suspends the user or, with null, reinstates them. Repeating it changes nothing. */
export function setSuspension(
  context: AppContext,
  actor: Actor,
  userId: string,
  suspension: Suspension | null,
): Promise<void> {
  assertModerator(actor);
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    // The lock orders this and the user's own writes.
    const user = await database.findOne(UserEntity, {
      where: { id: userId },
      lock: { mode: 'for_no_key_update' },
    });
    if (!user) throw createNotFoundError('user', userId);
    if (suspension && user.role === 'moderator') {
      throw new ApiError('forbidden', 'a moderator cannot be suspended; remove the role first');
    }
    if (!hasChangedFields(user, { suspension })) return;

    await database.update(UserEntity, { id: userId }, { suspension });
    for (const targetType of SUSPENDED_TARGET_TYPES) {
      for (const targetId of await listAllowedTargetIds(transaction, targetType, userId)) {
        await applyTargetChange(
          transaction,
          { targetType, targetId },
          suspension ? 'removed' : 'updated',
        );
      }
    }
    await announceSuspension(transaction, actor, user.id, suspension);
  });
}

export async function listSuspendedUsers(
  { database }: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<SuspendedUser>> {
  assertModerator(actor);
  const builder = database
    .createQueryBuilder(UserEntity, 'users')
    .where({ suspension: Not(IsNull()) });
  const page = await findEntityPage(builder, query, { timeColumn: 'createdAt' });
  const items = page.items.flatMap(({ id, displayName, suspension }) =>
    suspension ? { ...suspension, id, displayName, gardenId: null } : [],
  );
  return { ...page, items };
}

/** Whether a record must stay hidden until its author is reinstated, whatever is decided on it. */
export async function isHiddenBySuspension(
  context: AppContext,
  targetType: ReportTargetType,
  authorId: string,
): Promise<boolean> {
  return (
    SUSPENDED_TARGET_TYPES.some((type) => type === targetType) && isUserSuspended(context, authorId)
  );
}

async function announceSuspension(
  transaction: AppContext,
  moderator: Actor,
  userId: string,
  suspension: Suspension | null,
): Promise<void> {
  const { reason, note = '' } = suspension ?? {};
  await recordAction(transaction, {
    action: suspension ? 'suspend' : 'reinstate',
    targetType: 'profile',
    targetId: userId,
    authorId: userId,
    moderatorId: moderator.userId,
    reason,
    excerpt: createExcerpt(note),
  });
  await recordActivity(transaction, {
    userId,
    kind: suspension ? 'suspended' : 'reinstated',
    subjectId: userId,
    text: note,
    details: { reason },
  });
  await publishOwnAccessChange(transaction, userId);
}
