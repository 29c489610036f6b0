import type { EntityManager } from 'typeorm';
import { queryRows } from './query';

/** Returns false if the account has been deleted. */
export async function lockActiveUser(database: EntityManager, userId: string): Promise<boolean> {
  const sql = 'SELECT FROM users WHERE id = $1 AND "deletedAt" IS NULL FOR NO KEY UPDATE';
  return (await queryRows(database, sql, [userId])).length > 0;
}

/** Applies until the transaction ends. It is far below PostgreSQL's `deadlock_timeout` of 1 s. */
export async function setShortLockTimeout(database: EntityManager): Promise<void> {
  await database.query(`SET LOCAL lock_timeout = '250ms'`);
}
