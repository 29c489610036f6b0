import { randomUUID } from 'node:crypto';
import type {
  ModerationAction,
  ModerationDecision,
  Page,
  PageQuery,
  ReportReason,
  ReportTarget,
} from '@plotling/contract';
import { Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { queryTimePage } from '../../../database/time-page';
import { runInTransaction } from '../../../database/transaction';
import { createNotFoundError } from '../../../lib/api-error';
import { createExcerpt } from '../../../lib/excerpt';
import { selectAuthor } from '../../access/access.conditions';
import { assertModerator } from '../../access/access.service';
import { deleteActivities, recordActivity } from '../activity/activity.service';
import { ModerationActionEntity, ReportEntity } from '../review/review.entities';
import { getDisplayedAuthor } from './reported-content';
import { lockTarget, setTargetHidden } from './target.queries';

type ActionRow = ModerationActionEntity & Pick<ModerationAction, 'author' | 'moderator'>;

interface NewAction extends ReportTarget, Pick<ModerationAction, 'action'> {
  moderatorId?: string;
  reason?: ReportReason;
}

type TargetSummary = Pick<ModerationActionEntity, 'authorId' | 'excerpt'>;

/** A moderator can act only on what was reported. Repeating a decision changes nothing. */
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
    const latestOptions = { where: target, order: { createdAt: 'DESC' } } as const;
    const latestReport = await database.findOne(ReportEntity, latestOptions);
    const latestAction = await database.findOne(ModerationActionEntity, latestOptions);
    // Reports are deleted with their reporters' accounts, so a hidden record may have none left.
    const summary = latestReport ? summarizeReport(latestReport) : latestAction;
    if (!summary) throw createNotFoundError(`report on ${target.targetType}`, target.targetId);

    const hasChanged = await setTargetHidden(transaction, target, hidden);
    // Hiding overrules earlier dismissals too, which keeps the record listed under `actioned`.
    const state = hidden ? 'actioned' : 'dismissed';
    const { affected } = await database.update(
      ReportEntity,
      { ...target, state: Not(state) },
      { state },
    );
    if (!affected && latestAction?.action === decision.action) return;

    const action = { ...decision, moderatorId: actor.userId };
    await recordAction(transaction, action, summary);
    // An author is not told of reports that were dismissed without ever hiding anything.
    if (hasChanged || hidden) await notifyAuthor(transaction, action, summary);
  });
}

/** Hides the target of `report` until a moderator decides. The reports stay open. */
export async function hidePendingReview(
  transaction: AppContext,
  report: ReportEntity,
): Promise<void> {
  const { targetType, targetId, reason } = report;
  if (!(await setTargetHidden(transaction, report, true))) return;
  const action: NewAction = { targetType, targetId, reason, action: 'autoHide' };
  const summary = summarizeReport(report);
  await recordAction(transaction, action, summary);
  await notifyAuthor(transaction, action, summary);
}

export async function listActions(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<ModerationAction>> {
  assertModerator(actor);
  const page = await queryTimePage<ActionRow>(context.database, query, {
    sql: `SELECT *, ${selectAuthor('$1', '"authorId"')} AS author,
        ${selectAuthor('$1', '"moderatorId"')} AS moderator
      FROM moderation_actions`,
    parameters: [actor.userId],
    timeColumn: 'createdAt',
  });
  const items = page.items.map((row) => ({
    ...row,
    author: getDisplayedAuthor(row),
    createdAt: row.createdAt.toISOString(),
  }));
  return { ...page, items };
}

function summarizeReport({ authorId, content }: ReportEntity): TargetSummary {
  return { authorId, excerpt: createExcerpt(content.title ?? content.text) };
}

async function recordAction(
  transaction: AppContext,
  action: NewAction,
  { authorId, excerpt }: TargetSummary,
) {
  await transaction.database.insert(ModerationActionEntity, {
    ...action,
    id: randomUUID(),
    authorId,
    excerpt,
    createdAt: transaction.clock.now(),
  });
}

/** Replaces an earlier notice of the same kind, as when a moderator confirms an `autoHide`. */
async function notifyAuthor(
  transaction: AppContext,
  { action, targetType, targetId, reason }: NewAction,
  { authorId, excerpt }: TargetSummary,
) {
  const kind = action === 'restore' ? 'contentRestored' : 'contentHidden';
  await deleteActivities(transaction, { kind, subjectId: targetId });
  await recordActivity(transaction, {
    userId: authorId,
    kind,
    subjectId: targetId,
    text: excerpt,
    details: { targetType, reason },
  });
}
