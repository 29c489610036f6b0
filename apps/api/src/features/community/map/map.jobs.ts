import { compactCounters } from '../../../database/delta-counters';
import type { JobDefinition } from '../../../jobs/job';
import { getWindowStart } from './map-grid.rules';
import type { MapCellEntity } from './map.entities';

/** Keeps map reads cheap. Their results are the same whether or not it has run. */
export const compactMapJob: JobDefinition = {
  name: 'compact-map',
  cron: '*/5 * * * *',
  async run({ database, clock }) {
    // SKIP LOCKED leaves pins that a user is changing to the next run, which rules out a deadlock.
    await database.query(
      `DELETE FROM map_pins
       WHERE id IN (SELECT id FROM map_pins WHERE "createdAt" <= $1 FOR UPDATE SKIP LOCKED)`,
      [getWindowStart('7d', clock.now())],
    );
    await database.query(
      `UPDATE map_pins SET "isRecent" = false WHERE id IN (
         SELECT id FROM map_pins WHERE "isRecent" AND "createdAt" <= $1 FOR UPDATE SKIP LOCKED
       )`,
      [getWindowStart('24h', clock.now())],
    );
    await compactCounters<MapCellEntity>(database, {
      table: 'map_cells',
      keyColumns: ['level', 'cellY', 'cellX', 'type', 'isRecent'],
      countColumn: 'pinCount',
      sumColumns: ['sumX', 'sumY', 'sumOfSquares'],
    });
  },
};
