import { expect, test, vi } from 'vitest';
import { addPlant, addPlants } from '../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../test/support/suite-server';

const server = await startSuiteServer();

async function countQueries(plantCount, path) {
  const gardener = await server.createGardener();
  await addPlants(gardener, plantCount);
  const logQuery = vi.spyOn(server.context.database.dataSource.logger, 'logQuery').mockClear();
  await gardener.get(path);
  return logQuery.mock.calls.filter(([sql]) => !sql.includes('pgboss')).length;
}

test('a new garden has no plants and no tasks', async () => {
  const gardener = await server.createGardener();

  expect(await gardener.get('/home')).toMatchObject({ plantCount: 0, dueTaskCount: 0, score: 0 });
});

test('only a plant whose watering is due is thirsty', async () => {
  const gardener = await server.createGardener();
  await addPlant(gardener, { commonName: 'Due' });
  await addPlant(gardener, { commonName: 'Watered', lastWateredOn: '2027-06-10' });

  expect((await gardener.get('/home')).plants).toMatchObject([
    { commonName: 'Watered', isThirsty: false },
    { commonName: 'Due', isThirsty: true },
  ]);
});

test.each(['/home', '/tasks', '/plants'])(
  'the query count of %s does not grow with plants',
  async (path) => {
    const smallGardenCount = await countQueries(12, path);

    expect(smallGardenCount).toBeGreaterThan(0);
    expect(await countQueries(120, path)).toBe(smallGardenCount);
  },
);
