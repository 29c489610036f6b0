import type { EntityManager } from 'typeorm';

export async function pingDatabase(database: EntityManager): Promise<void> {
  await database.query('SELECT 1');
}
