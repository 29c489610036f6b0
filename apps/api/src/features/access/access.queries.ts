// Checks of one record of any type. The statements are assembled from `ACCESS_POLICIES`.
import type { Actor, AppContext } from '../../context';
import { queryPreparedRows } from '../../database/prepared-query';
import { queryRows } from '../../database/query';
import { createNotFoundError } from '../../lib/api-error';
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

/** Those of `userIds` who may see the record. */
export async function filterPermittedUsers(
  { database }: AppContext,
  userIds: string[],
  { type, id }: RecordReference,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT DISTINCT id FROM unnest($1::uuid[]) viewers (id)
     WHERE EXISTS (SELECT ${buildVisibleSource(type, 'viewers.id', '$2')})`,
    [userIds, id],
  );
  return rows.map((row) => row.id);
}

/** Reads without an access check. A record that does not exist has no owners. */
export async function findOwnerIds(
  { database }: AppContext,
  { type, id }: RecordReference,
): Promise<string[]> {
  const { table, joins, ownerIds } = ACCESS_POLICIES[type];
  const [row] = await queryPreparedRows<{ ids: string[] }>(
    database,
    `SELECT ARRAY[${ownerIds.join()}] AS ids FROM ${table} ${joins} WHERE ${table}.id = $1`,
    [id],
  );
  return row?.ids ?? [];
}

function buildVisibleSource(type: RecordType, viewer: string, recordId: string): string {
  const { table, joins, getConditions } = ACCESS_POLICIES[type];
  return `FROM ${table} ${joins}
    WHERE ${table}.id = ${recordId} AND ${getConditions(viewer).join(' AND ')}`;
}
