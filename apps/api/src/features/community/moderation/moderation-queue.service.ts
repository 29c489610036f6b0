import type {
  Author,
  ModerationItem,
  ModerationQuery,
  Page,
  ReportState,
  ReportTargetType,
} from '@plotling/contract';
import { Any } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { queryTimePage } from '../../../database/time-page';
import { selectAuthor } from '../../access/access.conditions';
import { assertModerator } from '../../access/access.service';
import { getPhotosById } from '../../account/media/photo.service';
import { toVideo } from '../../account/media/video.service';
import { ReportEntity, type ReportedContent } from '../review/review.entities';
import { getDisplayedAuthor, getOriginalText, restrictToTitle } from './reported-content';
import { findTargets, type TargetRow } from './target.queries';

/** `id` is the target's id. */
interface QueueRow {
  id: string;
  targetType: ReportTargetType;
  state: ReportState;
  createdAt: Date;
  author: Author;
  content: ReportedContent;
}

/** The first report on each target. `$2` is the reports' state. */
const SELECT_FIRST_REPORTS = `
  SELECT DISTINCT ON ("targetId") "targetId" AS id,
    "targetType", state, "createdAt", "authorId", content
  FROM reports WHERE state = $2 ORDER BY "targetId", "createdAt"`;

/** Hidden targets whose reporters have all deleted their accounts, with the same columns. */
const SELECT_ORPHANED_TARGETS = `
  SELECT "targetId", "targetType", $2, "createdAt", "authorId",
    jsonb_build_object('title', NULL, 'text', excerpt, 'photoIds', '[]'::jsonb, 'videoId', NULL)
  FROM (
    SELECT DISTINCT ON ("targetId") * FROM moderation_actions ORDER BY "targetId", "createdAt" DESC
  ) latest_actions
  WHERE (action, $2) IN (('autoHide', 'open'), ('hide', 'actioned'))
    AND NOT EXISTS (SELECT FROM reports WHERE "targetId" = latest_actions."targetId" AND state = $2)`;

/** Reported records, newest first. Only here does a moderator see more than a member does. */
export async function listReportedItems(
  context: AppContext,
  actor: Actor,
  query: ModerationQuery,
): Promise<Page<ModerationItem>> {
  assertModerator(actor);
  const page = await queryTimePage<QueueRow>(context.database, query, {
    sql: `SELECT *, ${selectAuthor('$1', '"authorId"')} AS author
      FROM ((${SELECT_FIRST_REPORTS}) UNION ALL (${SELECT_ORPHANED_TARGETS})) queue`,
    parameters: [actor.userId, query.state],
    timeColumn: 'createdAt',
  });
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
    row.targetType === 'garden' && reports.every((report) => report.content.isTitleOnly);
  const content = isTitleOnly ? restrictToTitle(latestContent) : latestContent;
  return {
    ...content,
    targetType: row.targetType,
    targetId: row.id,
    author: getDisplayedAuthor(row),
    hidden: target?.hidden ?? false,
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
