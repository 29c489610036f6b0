import type {
  Activity,
  ContentChange,
  CreateReportInput,
  ModerationItem,
  ReportTarget,
  ReportTargetType,
} from '@plotling/contract';
import type { AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { ACCESS_POLICIES } from '../../access/access-policies';
import type { ReportedContent } from '../review/review.entities';
import { REPORT_TARGETS } from './report-targets';
import { findProfiles, setProfileHidden } from './profile-target';

export interface TargetRow extends Pick<ModerationItem, 'hidden' | 'contextTitle' | 'contextText'> {
  id: string;
  authorId: string;
  content: ReportedContent;
  parent: Activity['details']['parent'] | null;
}

/** Reads without an access check. Deleted records are left out. */
export function findTargets(
  context: AppContext,
  targetType: ReportTargetType,
  ids: string[],
): Promise<TargetRow[]> {
  if (targetType === 'profile') return findProfiles(context, ids);
  const { recordType, columns } = REPORT_TARGETS[targetType];
  const { table, joins } = ACCESS_POLICIES[recordType];
  return queryRows<TargetRow>(
    context.database,
    `SELECT ${table}.id, ${table}.hidden, ${columns.authorId} AS "authorId",
       ${columns.contextTitle ?? 'NULL'} AS "contextTitle",
       ${columns.contextText ?? 'NULL'} AS "contextText",
       ${columns.parent ? `json_build_object(${columns.parent})` : 'NULL'} AS parent,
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

/** `change` is `removed` to hide the target. Returns whether its record changed. */
export async function applyTargetChange(
  transaction: AppContext,
  { targetType, targetId }: ReportTarget,
  change: ContentChange,
): Promise<boolean> {
  const hidden = change === 'removed';
  if (targetType === 'profile') return setProfileHidden(transaction, targetId, hidden);

  const definition = REPORT_TARGETS[targetType];
  const repository = transaction.database.getRepository<{ id: string; hidden: boolean }>(
    ACCESS_POLICIES[definition.recordType].table,
  );
  // The lock orders a decision and its author's edit, even if the decision changes nothing.
  const row = await repository.findOne({
    where: { id: targetId },
    lock: { mode: 'for_no_key_update' },
  });
  if (!row || row.hidden === hidden) return false;
  await repository.update({ id: targetId }, { hidden });
  const changedRow = { ...row, hidden };
  await definition.propagateChange?.(transaction, changedRow, change);
  return true;
}

/** The author's records of one type, except those that a hold, reports or a decision hide. */
export async function listAllowedTargetIds(
  { database }: AppContext,
  targetType: CreateReportInput['targetType'],
  authorId: string,
): Promise<string[]> {
  const { recordType, columns } = REPORT_TARGETS[targetType];
  const { table, joins } = ACCESS_POLICIES[recordType];
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT ${table}.id FROM ${table} ${joins} WHERE ${columns.authorId} = $1 AND coalesce((
       SELECT action = 'restore' FROM moderation_actions WHERE "targetId" = ${table}.id
       ORDER BY "createdAt" DESC LIMIT 1
     ), true)`,
    [authorId],
  );
  return rows.map((row) => row.id);
}
