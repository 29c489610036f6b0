import { Any, LessThanOrEqual, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { compactCounters } from '../../../database/delta-counters';
import type { JobDefinition } from '../../../jobs/job';
import { getWindowStart } from './map-grid.rules';
import { MapPinEntity, type MapCellEntity } from './map.entities';

/** Keeps map reads cheap. Their results are the same whether or not it has run. */
export const compactMapJob: JobDefinition = {
  name: 'compact-map',
  cron: '*/5 * * * *',
  async run({ database, clock }) {
    await database.transaction(async (transaction) => {
      const expiredIds = await lockIdlePins(transaction, {
        createdAt: LessThanOrEqual(getWindowStart('7d', clock.now())),
      });
      await transaction.delete(MapPinEntity, { id: Any(expiredIds) });
      const agedIds = await lockIdlePins(transaction, {
        isRecent: true,
        createdAt: LessThanOrEqual(getWindowStart('24h', clock.now())),
      });
      await transaction.update(MapPinEntity, { id: Any(agedIds) }, { isRecent: false });
    });
    await compactCounters<MapCellEntity>(database, {
      table: 'map_cells',
      keyColumns: ['level', 'cellY', 'cellX', 'type', 'isRecent'],
      countColumn: 'pinCount',
      sumColumns: ['sumX', 'sumY', 'sumOfSquares'],
    });
  },
};

/** Leaves pins that a user is changing to the next run, which rules out a deadlock. */
async function lockIdlePins(transaction: EntityManager, where: FindOptionsWhere<MapPinEntity>) {
  const pins = await transaction.find(MapPinEntity, {
    select: { id: true },
    where,
    lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
  });
  return pins.map((pin) => pin.id);
}
