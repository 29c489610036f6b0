import type { Activity, ContentChange, ReportReason, ReportTarget } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { createExcerpt } from '../../../lib/excerpt';
import type { UserEntity } from '../../account/users/user.entity';
import { deleteActivities } from '../activity/activity.service';
import { ModerationActionEntity } from './review.entities';
import {
  findLatestAction,
  notifyAuthor,
  publishQueueChange,
  recordAction,
  requestReview,
  type ContentAction,
} from './review.service';
import { findHoldReason } from './text-screening.rules';

interface Submission extends ReportTarget, Pick<Activity['details'], 'parent'> {
  /** What others would read. It is empty for a record that only its author can see. */
  texts: string[];
}

/**
 * Call it for every new or edited text that reaches others, with an edited record's row locked.
 * Returns the record's next `hidden`. An edit can end a hold, but not a decision or reports.
 */
export async function screenContent(
  transaction: AppContext,
  author: UserEntity,
  submission: Submission,
): Promise<boolean> {
  const latestAction = await findLatestAction(transaction, submission);
  if (latestAction?.action === 'hide' || latestAction?.action === 'autoHide') return true;
  const isHeld = await updateHold(transaction, author, submission, latestAction);
  return isHeld || author.suspension !== null;
}

/** Replaces the hold of an earlier text, if any. Returns whether the new text is held. */
export async function updateHold(
  transaction: AppContext,
  author: UserEntity,
  { targetType, targetId, texts, parent }: Submission,
  latestAction: ModerationActionEntity | null,
): Promise<boolean> {
  if (latestAction?.action === 'hold') await withdrawHold(transaction, latestAction);
  const text = texts.filter(Boolean).join('\n');
  const reason = findAuthorHoldReason(transaction, author, text);
  if (!reason) return false;

  const hold: ContentAction = {
    targetType,
    targetId,
    action: 'hold',
    reason,
    authorId: author.id,
    excerpt: createExcerpt(text),
  };
  await recordAction(transaction, hold);
  await notifyAuthor(transaction, hold, parent);
  await requestReview(transaction);
  return true;
}

export function findAuthorHoldReason(
  { clock, settings }: AppContext,
  author: UserEntity,
  text: string,
): ReportReason | null {
  const accountAgeMs = clock.now().getTime() - author.createdAt.getTime();
  return findHoldReason(text, { accountAgeMs, publicUrl: settings.PUBLIC_URL });
}

/** An edit as others see it: one that ends a hold shows the record to them for the first time. */
export function getEditChange(wasHidden: boolean, isHidden: boolean): ContentChange {
  if (wasHidden === isHidden) return 'updated';
  return isHidden ? 'removed' : 'created';
}

async function withdrawHold(transaction: AppContext, { id, targetId }: ModerationActionEntity) {
  await transaction.database.delete(ModerationActionEntity, { id });
  await deleteActivities(transaction, { kind: 'contentHeld', subjectId: targetId });
  await publishQueueChange(transaction);
}
