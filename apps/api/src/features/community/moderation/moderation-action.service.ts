import type { ModerationAction, ModerationDecision, Page, PageQuery } from '@plotling/contract';
import { Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { findEntityPage } from '../../../database/entity-page';
import { runInTransaction } from '../../../database/transaction';
import { createNotFoundError } from '../../../lib/api-error';
import { createExcerpt } from '../../../lib/excerpt';
import { selectAuthor } from '../../access/access.conditions';
import { assertModerator } from '../../access/access.service';
import { ModerationActionEntity, ReportEntity } from '../review/review.entities';
import {
  findLatestAction,
  notifyAuthor,
  recordAction,
  type ContentAction,
} from '../review/review.service';
import { IS_LATEST_ACTION } from './moderation-queue.queries';
import { getDisplayedAuthor } from './reported-content';
import { isHiddenBySuspension } from './suspension.service';
import { applyTargetChange, findTargets, lockTarget } from './target.queries';

/** A moderator can act only on what was reported or held. Repeating a decision changes nothing. */
export function applyDecision(
  context: AppContext,
  actor: Actor,
  decision: ModerationDecision,
): Promise<void> {
  assertModerator(actor);
  const target = { targetType: decision.targetType, targetId: decision.targetId };
  const hidden = decision.action === 'hide';

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockTarget(transaction, target);
    const latestReport = await database.findOne(ReportEntity, {
      where: target,
      order: { createdAt: 'DESC' },
    });
    const latestAction = await findLatestAction(transaction, target);
    const isHeld = latestAction?.action === 'hold';
    // Reports are deleted with their reporters' accounts, so a hidden record may have none left.
    const summary = latestReport && !isHeld ? summarizeReport(latestReport) : latestAction;
    if (!summary) throw createNotFoundError(`report on ${target.targetType}`, target.targetId);

    const { authorId, excerpt } = summary;
    const staysHidden =
      hidden || (await isHiddenBySuspension(transaction, target.targetType, authorId));
    // Nobody has been told of a held record yet.
    const restoration = isHeld ? 'created' : 'updated';
    const hasChanged = await applyTargetChange(
      transaction,
      target,
      staysHidden ? 'removed' : restoration,
    );
    // Hiding overrules earlier dismissals too, which keeps the record listed under `actioned`.
    const state = hidden ? 'actioned' : 'dismissed';
    const { affected } = await database.update(
      ReportEntity,
      { ...target, state: Not(state) },
      { state },
    );
    if (!affected && latestAction?.action === decision.action) return;

    const action = { ...decision, authorId, excerpt, moderatorId: actor.userId };
    await recordAction(transaction, action);
    // An author is not told of reports that were dismissed without ever hiding anything.
    if (hasChanged || hidden) await notifyTargetAuthor(transaction, action);
  });
}

/** Hides the target of `report` until a moderator decides. The reports stay open. */
export async function hidePendingReview(
  transaction: AppContext,
  report: ReportEntity,
): Promise<void> {
  const { targetType, targetId, reason } = report;
  const latestAction = await findLatestAction(transaction, report);
  if (latestAction && latestAction.action !== 'restore') return;
  await applyTargetChange(transaction, report, 'removed');
  const action: ContentAction = {
    ...summarizeReport(report),
    targetType,
    targetId,
    reason,
    action: 'autoHide',
  };
  await recordAction(transaction, action);
  await notifyTargetAuthor(transaction, action);
}

export async function listActions(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<ModerationAction>> {
  assertModerator(actor);
  const builder = context.database
    .createQueryBuilder(ModerationActionEntity, 'actions')
    .setParameter('viewerId', actor.userId);
  const page = await findEntityPage(builder, query, {
    timeColumn: 'createdAt',
    computed: {
      author: selectAuthor(':viewerId', 'actions."authorId"'),
      moderator: selectAuthor(':viewerId', 'actions."moderatorId"'),
      isLatest: IS_LATEST_ACTION,
    },
  });
  const items = page.items.map((row) => ({
    ...row,
    author: getDisplayedAuthor(row),
    createdAt: row.createdAt.toISOString(),
  }));
  return { ...page, items };
}

function summarizeReport({ authorId, content }: ReportEntity) {
  return { authorId, excerpt: createExcerpt(content.title ?? content.text) };
}

async function notifyTargetAuthor(transaction: AppContext, action: ContentAction): Promise<void> {
  const [target] = await findTargets(transaction, action.targetType, [action.targetId]);
  await notifyAuthor(transaction, action, target?.parent ?? undefined);
}
