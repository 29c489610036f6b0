import type { ModerationItem, ModerationQuery, Page } from '@plotling/contract';
import { Any } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { assertModerator } from '../../access/access.service';
import { getPhotosById } from '../../account/media/photo.service';
import { toVideo } from '../../account/media/video.service';
import { ReportEntity, type ReportedContent } from '../review/review.entities';
import { getDisplayedAuthor, getOriginalText, restrictToTitle } from './reported-content';
import { findTargets, type TargetRow } from './target.queries';
import { listQueueRows, type QueueRow } from './moderation-queue.queries';

/** Reported and held records, newest first. Only here does a moderator see more than a member does. */
export async function listReportedItems(
  context: AppContext,
  actor: Actor,
  query: ModerationQuery,
): Promise<Page<ModerationItem>> {
  assertModerator(actor);
  const page = await listQueueRows(context, actor, query);
  const reports = await context.database.find(ReportEntity, {
    where: { targetId: Any(page.items.map((row) => row.id)), state: query.state },
    order: { createdAt: 'ASC' },
  });
  const currentTargets = await findCurrentTargets(context, page.items);
  const entries = page.items.map((row) =>
    toQueueEntry(
      row,
      currentTargets.find((target) => target.id === row.id),
      reports.filter((report) => report.targetId === row.id),
    ),
  );
  const photosById = await getPhotosById(
    context,
    entries.flatMap((entry) => entry.photoIds),
  );

  const items = entries.map((entry) => ({
    ...entry,
    photos: entry.photoIds.flatMap((photoId) => photosById.get(photoId) ?? []),
    video: entry.videoId ? toVideo(context, entry.videoId) : null,
  }));
  return { ...page, items };
}

async function findCurrentTargets(context: AppContext, rows: QueueRow[]): Promise<TargetRow[]> {
  const ids = rows.map((row) => row.id);
  const targetTypes = [...new Set(rows.map((row) => row.targetType))];
  const targetLists = await Promise.all(targetTypes.map((type) => findTargets(context, type, ids)));
  return targetLists.flat();
}

/** `target` is undefined once the record is deleted. */
function toQueueEntry(row: QueueRow, target: TargetRow | undefined, reports: ReportEntity[]) {
  // A dismissal ends the moderator's access to later versions of the record.
  const readableTarget = row.state === 'dismissed' ? undefined : target;
  const latestContent = readableTarget?.content ?? row.content;
  const isTitleOnly =
    row.targetType === 'garden' &&
    !row.holdReason &&
    reports.every((report) => report.content.isTitleOnly);
  const content = isTitleOnly ? restrictToTitle(latestContent) : latestContent;
  return {
    ...content,
    targetType: row.targetType,
    targetId: row.id,
    author: getDisplayedAuthor(row),
    hidden: target?.hidden ?? false,
    holdReason: row.holdReason,
    isDeleted: !target,
    contextTitle: readableTarget?.contextTitle ?? null,
    contextText: readableTarget?.contextText ?? null,
    reports: reports.map((report) => toReport(report, content)),
  };
}

function toReport(
  { id, reason, note, content, createdAt }: ReportEntity,
  currentContent: ReportedContent,
) {
  const originalText = getOriginalText(content, currentContent);
  return { id, reason, note, originalText, createdAt: createdAt.toISOString() };
}
