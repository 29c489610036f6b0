import type { EntityManager } from 'typeorm';
import { queryPreparedRows } from '../../../database/prepared-query';
import type { GardenEntity } from './garden.entity';

/** Prepared, since Nearby and the garden suggestions start from it. */
export async function findGarden(
  database: EntityManager,
  id: string,
): Promise<GardenEntity | undefined> {
  return (
    await queryPreparedRows<GardenEntity>(database, 'SELECT * FROM gardens WHERE id = $1', [id])
  )[0];
}
