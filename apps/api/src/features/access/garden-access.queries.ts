import type { EntityManager } from 'typeorm';
import { queryPreparedRows } from '../../database/prepared-query';

/** An SQL expression for the garden that `user` tends, or NULL before onboarding. */
export function selectCurrentGardenId(user: string): string {
  return `(SELECT id FROM gardens WHERE "ownerId" = ${user})`;
}

/** False if the garden does not exist. */
export async function lockGarden(database: EntityManager, gardenId: string): Promise<boolean> {
  const sql = 'SELECT FROM gardens WHERE id = $1 FOR NO KEY UPDATE';
  const rows = await queryPreparedRows(database, sql, [gardenId]);
  return rows.length > 0;
}
