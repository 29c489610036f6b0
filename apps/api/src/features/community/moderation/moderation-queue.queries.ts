import type {
  Author,
  ModerationQuery,
  Page,
  ReportReason,
  ReportState,
  ReportTargetType,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import type { SqlExpression } from '../../../database/entity-page';
import { queryTimePage } from '../../../database/time-page';
import { selectAuthor } from '../../access/access.conditions';
import { ACCOUNT_ACTIONS } from '../review/review.service';
import type { ReportedContent } from '../review/review.entities';

/** `id` is the target's id. */
export interface QueueRow {
  id: string;
  targetType: ReportTargetType;
  state: ReportState;
  createdAt: Date;
  author: Author;
  content: ReportedContent;
  holdReason: ReportReason | null;
}

/** The first report on each target. `$2` is the reports' state. */
const SELECT_FIRST_REPORTS = `
  SELECT DISTINCT ON ("targetId") "targetId" AS id,
    "targetType", state, "createdAt", "authorId", content, NULL AS "holdReason"
  FROM reports WHERE state = $2 ORDER BY "targetId", "createdAt"`;

/** Held targets, and hidden ones without a report, with the same columns. */
const SELECT_UNREPORTED_TARGETS = `
  SELECT "targetId", "targetType", $2, "createdAt", "authorId",
    jsonb_build_object('title', NULL, 'text', excerpt, 'photoIds', '[]'::jsonb, 'videoId', NULL),
    CASE WHEN action = 'hold' THEN reason END
  FROM (
    SELECT DISTINCT ON ("targetId") * FROM moderation_actions
    WHERE action <> ALL('{${ACCOUNT_ACTIONS.join()}}') ORDER BY "targetId", "createdAt" DESC
  ) latest_actions
  WHERE (action, $2) IN (('hold', 'open'), ('autoHide', 'open'), ('hide', 'actioned'))
    AND NOT EXISTS (SELECT FROM reports WHERE "targetId" = latest_actions."targetId" AND state = $2)`;

/** For a row of `moderation_actions` with the alias `actions`. */
export const IS_LATEST_ACTION: SqlExpression<boolean> = `NOT EXISTS (
  SELECT FROM moderation_actions later
  WHERE later."targetId" = actions."targetId" AND later."createdAt" > actions."createdAt"
)`;

/** TypeORM has no UNION. */
export function listQueueRows(
  context: AppContext,
  actor: Actor,
  query: ModerationQuery,
): Promise<Page<QueueRow>> {
  return queryTimePage<QueueRow>(context.database, query, {
    sql: `SELECT *, ${selectAuthor('$1', '"authorId"')} AS author
      FROM ((${SELECT_FIRST_REPORTS}) UNION ALL (${SELECT_UNREPORTED_TARGETS})) queue`,
    parameters: [actor.userId, query.state],
    timeColumn: 'createdAt',
  });
}
