import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { CreateReportInput, ReportReceipt } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { isVisible } from '../../access/access.queries';
import { assertVisible } from '../../access/access.service';
import { runCommunityWrite } from '../../access/community-write';
import { requestReview } from '../review/review.service';
import { hidePendingReview } from './moderation-action.service';
import { ReportEntity, type ReportedContent } from '../review/review.entities';
import { REPORT_TARGETS } from './report-targets';
import { restrictToTitle } from './reported-content';
import { findTargets, lockTarget } from './target.queries';

const HIDING_REPORT_COUNT = 3;

/** A repeated report changes nothing, and returns the state of the first. */
export function createReport(
  context: AppContext,
  actor: Actor,
  input: CreateReportInput,
): Promise<ReportReceipt> {
  const { targetType, targetId } = input;
  const { recordType, isReportableByAuthor } = REPORT_TARGETS[targetType];
  const reporterId = actor.userId;

  return runCommunityWrite(context, actor, async (transaction) => {
    const { database, clock } = transaction;
    await lockTarget(transaction, input);
    await assertVisible(transaction, actor, { type: recordType, id: targetId });
    const [target] = await findTargets(transaction, targetType, [targetId]);
    if (!target) throw createNotFoundError(targetType, targetId);
    const { authorId } = target;
    if (authorId === reporterId && !isReportableByAuthor) {
      throw new ApiError('forbidden', `a user cannot report their own ${targetType}`);
    }

    // A report must not show a moderator more than its reporter may see.
    const isLockedGarden =
      targetType === 'garden' &&
      !(await isVisible(transaction, actor, { type: 'garden', id: targetId }));
    const content = isLockedGarden ? restrictToTitle(target.content) : target.content;

    const ownReports = await database.findBy(ReportEntity, { targetType, targetId, reporterId });
    const duplicate = findDuplicateReport(ownReports, content);
    if (duplicate) return { state: duplicate.state };
    await database.insert(ReportEntity, {
      ...input,
      id: randomUUID(),
      reporterId,
      authorId,
      content,
      createdAt: clock.now(),
    });

    const openReports = await database.findBy(ReportEntity, {
      targetType,
      targetId,
      state: 'open',
    });
    if (openReports.length >= HIDING_REPORT_COUNT) {
      await hidePendingReview(transaction, findReportWithMostFrequentReason(openReports));
    }
    await requestReview(transaction);
    return { state: 'open' };
  });
}

/** After a dismissal, the same account can report again only if the content has changed. */
function findDuplicateReport(reports: ReportEntity[], content: ReportedContent) {
  return (
    reports.find((report) => report.state === 'open') ??
    reports.find((report) => isDeepStrictEqual(report.content, content))
  );
}

function findReportWithMostFrequentReason(reports: ReportEntity[]): ReportEntity {
  const countReason = ({ reason }: ReportEntity) =>
    reports.filter((report) => report.reason === reason).length;
  return reports.reduce((best, report) =>
    countReason(report) > countReason(best) ? report : best,
  );
}
