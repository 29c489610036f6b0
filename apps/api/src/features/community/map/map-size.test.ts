import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { MAX_CELL_COUNT } from './map-grid.rules';

const server = await startSuiteServer();
const viewer = await server.createGardener();

// A grid of 40 by 25 pins, 0.5° apart, from 0° east and 40° north.
await server.context.database.query(
  `WITH new_posts AS (
     INSERT INTO posts (id, "gardenId", kind, text, "createdAt")
     SELECT gen_random_uuid(), $1, 'bloom', index, $3 FROM generate_series(0, 999) index RETURNING *
   )
   INSERT INTO map_pins (id, "gardenId", "ownerId", type, "createdAt", "gridX", "gridY")
   SELECT id, "gardenId", $2, kind, "createdAt", text::int % 40 * 50, 4000 + text::int / 40 * 50
   FROM new_posts`,
  [viewer.garden.id, viewer.userId, server.clock.now()],
);

test.each(['zoom=0', 'zoom=22', 'zoom=5&bbox=0,40,20,53', 'zoom=22&bbox=0,40,20,53'])(
  'the reply to %s counts every pin in a bounded number of markers',
  async (query) => {
    const { items, clusters } = await viewer.get(`/map?${query}`);

    expect(items.length + clusters.length).toBeLessThanOrEqual(MAX_CELL_COUNT);
    expect(clusters.reduce((sum, cluster) => sum + cluster.pinCount, items.length)).toBe(1000);
  },
);
