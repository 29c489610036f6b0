import type { Actor, AppContext } from '../../context';
import { queryPreparedRows } from '../../database/prepared-query';
import { queryRows } from '../../database/query';
import { ApiError, createNotFoundError } from '../../lib/api-error';
import { ACCESS_POLICIES, type RecordType } from './access-policies';
import { isNotBlocked } from './access.conditions';

export interface RecordReference {
  type: RecordType;
  id: string;
}

export interface AccessRequirement {
  /** A record that the viewer must be allowed to see. */
  record?: RecordReference;
  /** A user between whom and the viewer there must be no block. */
  authorId?: string;
}

export async function isVisible(
  { database }: AppContext,
  actor: Actor,
  { type, id }: RecordReference,
): Promise<boolean> {
  const sql = `SELECT ${buildVisibleSource(type, '$1', '$2')}`;
  const rows = await queryPreparedRows(database, sql, [actor.userId, id]);
  return rows.length > 0;
}

/** Throws `notFound` unless the actor may see the record. */
export async function assertVisible(
  context: AppContext,
  actor: Actor,
  record: RecordReference,
): Promise<void> {
  if (!(await isVisible(context, actor, record))) throw createNotFoundError(record.type, record.id);
}

/** As `assertVisible`, but returns the record's row, locked until the transaction ends. */
export async function lockVisible<Row>(
  { database }: AppContext,
  actor: Actor,
  { type, id }: RecordReference,
): Promise<Row> {
  const { table } = ACCESS_POLICIES[type];
  const [row] = await queryRows<Row>(
    database,
    `SELECT ${table}.* ${buildVisibleSource(type, '$1', '$2')} FOR NO KEY UPDATE OF ${table}`,
    [actor.userId, id],
  );
  if (!row) throw createNotFoundError(type, id);
  return row;
}

/** The live sessions among `sessionIds` whose users meet the requirement, in one query. */
export async function filterPermittedSessions(
  { database, clock }: AppContext,
  sessionIds: string[],
  { record, authorId }: AccessRequirement = {},
): Promise<Set<string>> {
  const viewer = 'sessions."userId"';
  const canSeeRecord = record
    ? `EXISTS (SELECT ${buildVisibleSource(record.type, viewer, '$4')})`
    : '$4::uuid IS NULL';
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM sessions
     WHERE id = ANY($1) AND "expiresAt" > $2
       AND ${isNotBlocked(viewer, '$3::uuid')} AND ${canSeeRecord}`,
    [sessionIds, clock.now(), authorId, record?.id],
  );
  return new Set(rows.map((row) => row.id));
}

export function assertModerator(actor: Actor): void {
  if (actor.role !== 'moderator') throw new ApiError('forbidden', 'requires the role moderator');
}

function buildVisibleSource(type: RecordType, viewer: string, recordId: string): string {
  const { table, joins, getConditions } = ACCESS_POLICIES[type];
  return `FROM ${table} ${joins}
    WHERE ${table}.id = ${recordId} AND ${getConditions(viewer).join(' AND ')}`;
}
