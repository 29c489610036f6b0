import type { EntityManager } from 'typeorm';
import { queryPreparedRows } from '../../database/prepared-query';

/** An SQL expression for the garden that `user` tends, or NULL before onboarding. */
export function selectCurrentGardenId(user: string): string {
  return `(SELECT id FROM gardens WHERE "ownerId" = ${user})`;
}

/**
 * False if the garden does not exist. Locks go from user to garden, so this first takes the share
 * lock that a later foreign key check needs; otherwise it would deadlock with the user's deletion.
 */
export async function lockGarden(database: EntityManager, gardenId: string): Promise<boolean> {
  const rows = await queryPreparedRows(
    database,
    `SELECT FROM gardens
     WHERE id = $1 AND EXISTS (SELECT FROM users WHERE id = "ownerId" FOR KEY SHARE)
     FOR NO KEY UPDATE`,
    [gardenId],
  );
  return rows.length > 0;
}
