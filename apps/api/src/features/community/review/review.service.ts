import { randomUUID } from 'node:crypto';
import type { Activity, ModerationAction, ReportTarget } from '@plotling/contract';
import { In, Not } from 'typeorm';
import type { AppContext } from '../../../context';
import { publishEvent } from '../../../events/publish-event';
import { UserEntity } from '../../account/users/user.entity';
import { ActivityEntity } from '../activity/activity.entity';
import { deleteActivities, recordActivity } from '../activity/activity.service';
import { ModerationActionEntity } from './review.entities';

export const ACCOUNT_ACTIONS: ModerationAction['action'][] = ['suspend', 'reinstate'];

const NOTICE_KINDS = {
  hold: 'contentHeld',
  autoHide: 'contentHidden',
  hide: 'contentHidden',
  restore: 'contentRestored',
} as const;

type NewAction = Pick<
  ModerationActionEntity,
  'targetType' | 'targetId' | 'action' | 'authorId' | 'excerpt'
> &
  Partial<Pick<ModerationActionEntity, 'moderatorId'> & Pick<Activity['details'], 'reason'>>;

export type ContentAction = NewAction & { action: keyof typeof NOTICE_KINDS };

/** The action that decides whether the target is hidden. */
export function findLatestAction(
  { database }: AppContext,
  { targetType, targetId }: ReportTarget,
): Promise<ModerationActionEntity | null> {
  return database.findOne(ModerationActionEntity, {
    where: { targetType, targetId, action: Not(In(ACCOUNT_ACTIONS)) },
    order: { createdAt: 'DESC' },
  });
}

export async function recordAction(transaction: AppContext, action: NewAction): Promise<void> {
  await transaction.database.insert(ModerationActionEntity, {
    ...action,
    id: randomUUID(),
    createdAt: transaction.clock.now(),
  });
  await publishQueueChange(transaction);
}

/** Replaces any earlier notice about the same target. */
export async function notifyAuthor(
  transaction: AppContext,
  { action, targetType, targetId, authorId, excerpt, reason }: ContentAction,
  parent: Activity['details']['parent'],
): Promise<void> {
  await deleteActivities(transaction, {
    kind: In(Object.values(NOTICE_KINDS)),
    subjectId: targetId,
  });
  await recordActivity(transaction, {
    userId: authorId,
    kind: NOTICE_KINDS[action],
    subjectId: targetId,
    text: excerpt,
    details: { targetType, reason, parent },
  });
}

/** A moderator has one unread notice at most, however much is waiting. */
export async function requestReview(transaction: AppContext): Promise<void> {
  for (const userId of await listModeratorIds(transaction)) {
    const notice = { userId, kind: 'reviewRequested', subjectId: userId } as const;
    const isNotified = await transaction.database.existsBy(ActivityEntity, {
      ...notice,
      isRead: false,
    });
    if (!isNotified) await recordActivity(transaction, notice);
  }
  await publishQueueChange(transaction);
}

export async function publishQueueChange(context: AppContext): Promise<void> {
  const channels = (await listModeratorIds(context)).map((userId) => `user:${userId}` as const);
  await publishEvent(context, { type: 'moderationChanged' }, { channels });
}

async function listModeratorIds({ database }: AppContext): Promise<string[]> {
  const moderators = await database.find(UserEntity, {
    select: { id: true },
    where: { role: 'moderator' },
  });
  return moderators.map((moderator) => moderator.id);
}
