import type { ModerationItem, ReportTarget, ReportTargetType } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { ACCESS_POLICIES } from '../../access/access-policies';
import { deleteActivities } from '../activity/activity.service';
import type { ReportedContent } from '../review/review.entities';
import { REPORT_TARGETS } from './report-targets';

export interface TargetRow extends Pick<ModerationItem, 'hidden' | 'contextTitle' | 'contextText'> {
  id: string;
  authorId: string;
  content: ReportedContent;
}

/** Reads without an access check. Deleted records are left out. */
export function findTargets(
  { database }: AppContext,
  targetType: ReportTargetType,
  ids: string[],
): Promise<TargetRow[]> {
  const { recordType, columns } = REPORT_TARGETS[targetType];
  const { table, joins } = ACCESS_POLICIES[recordType];
  return queryRows<TargetRow>(
    database,
    `SELECT ${table}.id, ${table}.hidden, ${columns.authorId} AS "authorId",
       ${columns.contextTitle ?? 'NULL'} AS "contextTitle",
       ${columns.contextText ?? 'NULL'} AS "contextText",
       json_build_object(
         'title', ${columns.title ?? 'NULL'},
         'text', ${columns.text},
         'videoId', ${columns.videoId ?? 'NULL'},
         'photoIds', array_remove(${columns.photoIds ?? 'ARRAY[]::uuid[]'}, NULL)
       ) AS content
     FROM ${table} ${joins} WHERE ${table}.id = ANY($1)`,
    [ids],
  );
}

/** Serializes reports and decisions on one target, whether or not its record still exists. */
export async function lockTarget(
  { database }: AppContext,
  { targetId }: ReportTarget,
): Promise<void> {
  await database.query('SELECT pg_advisory_xact_lock(hashtext($1::uuid::text))', [targetId]);
}

/** Returns whether the record changed. */
export async function setTargetHidden(
  context: AppContext,
  { targetType, targetId }: ReportTarget,
  hidden: boolean,
): Promise<boolean> {
  const definition = REPORT_TARGETS[targetType];
  const [row] = await queryRows<{ id: string }>(
    context.database,
    `UPDATE ${ACCESS_POLICIES[definition.recordType].table} SET hidden = $2
     WHERE id = $1 AND hidden <> $2 RETURNING *`,
    [targetId, hidden],
  );
  if (!row) return false;
  if (hidden) await deleteActivities(context, { sourceId: targetId });
  await definition.publishChange?.(context, row, hidden ? 'removed' : 'updated');
  return true;
}
