import type {
  Author,
  ModerationItem,
  ModerationQuery,
  Page,
  ReportTargetType,
} from '@plotling/contract';
import { Any } from 'typeorm';
import type { Actor, AppContext } from '../../context';
import { queryTimePage } from '../../database/time-page';
import { selectAuthor } from '../access/access.conditions';
import { assertModerator } from '../access/access.service';
import { getPhotosById } from '../media/photo.service';
import { toVideo } from '../media/video.service';
import { ReportEntity, type ReportedContent } from './moderation.entities';
import { findTargets } from './target.queries';

/** A target's id with the time and content of its first report. */
interface QueueRow {
  id: string;
  targetType: ReportTargetType;
  createdAt: Date;
  author: Author;
  content: ReportedContent;
}

/** Reported records, newest first. Only here does a moderator see more than a member does. */
export async function listReportedItems(
  context: AppContext,
  actor: Actor,
  query: ModerationQuery,
): Promise<Page<ModerationItem>> {
  assertModerator(actor);
  const page = await queryTimePage<QueueRow>(context.database, query, {
    sql: `SELECT *, ${selectAuthor('$1', '"authorId"')} AS author FROM (
        SELECT DISTINCT ON ("targetId") "targetId" AS id, "targetType", "createdAt", "authorId", content
        FROM reports WHERE state = $2 ORDER BY "targetId", "createdAt"
      ) first_reports`,
    parameters: [actor.userId, query.state],
    timeColumn: 'createdAt',
  });
  const targets = await addCurrentContent(context, page.items);
  const reports = await context.database.find(ReportEntity, {
    where: { targetId: Any(targets.map((target) => target.id)), state: query.state },
    order: { createdAt: 'ASC' },
  });
  const photosById = await getPhotosById(
    context,
    targets.flatMap((target) => target.content.photoIds),
  );

  const items = targets.map(({ id, content, ...target }) => ({
    ...target,
    ...content,
    targetId: id,
    photos: content.photoIds.flatMap((photoId) => photosById.get(photoId) ?? []),
    video: content.videoId ? toVideo(context, content.videoId) : null,
    reports: reports
      .filter((report) => report.targetId === id)
      .map((report) => toReport(report, content)),
  }));
  return { ...page, items };
}

/** A deleted target keeps the content of its first report. */
async function addCurrentContent(context: AppContext, rows: QueueRow[]) {
  const ids = rows.map((row) => row.id);
  const targetTypes = [...new Set(rows.map((row) => row.targetType))];
  const targetLists = await Promise.all(targetTypes.map((type) => findTargets(context, type, ids)));
  const targetsById = new Map(targetLists.flat().map((target) => [target.id, target]));
  return rows.map((row) => ({
    ...row,
    hidden: false,
    contextTitle: null,
    contextText: null,
    ...targetsById.get(row.id),
    isDeleted: !targetsById.has(row.id),
  }));
}

function toReport(
  { id, reason, note, content, createdAt }: ReportEntity,
  currentContent: ReportedContent,
) {
  const reportedText = joinTitleAndText(content);
  const originalText = reportedText === joinTitleAndText(currentContent) ? null : reportedText;
  return { id, reason, note, originalText, createdAt: createdAt.toISOString() };
}

function joinTitleAndText({ title, text }: ReportedContent): string {
  return title === null ? text : `${title}\n${text}`;
}
