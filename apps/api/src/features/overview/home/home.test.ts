import { expect, test, vi } from 'vitest';
import { addPost, createMember } from '../../../../../../test/support/community-fixtures';
import {
  addPlant,
  addPlants,
  completeTask,
  listOpenWaterings,
} from '../../../../../../test/support/garden-fixtures';
import { addBedPlant, createWeatherSeries } from '../../../../../../test/support/soil-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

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

test('a due plant in moist soil is not thirsty', async () => {
  const gardener = await server.createGardener();
  await addBedPlant(gardener);
  await server.setForecast(createWeatherSeries(gardener, { [-1]: 30 }));

  const { plants, tasks } = await gardener.get('/home');

  expect(tasks).toContainEqual(expect.objectContaining({ type: 'water' }));
  expect(plants).toMatchObject([{ isThirsty: false }]);
});

test('the feed has the 5 newest posts', async () => {
  const member = await createMember(server);
  for (const text of ['1', '2', '3', '4', '5', '6']) {
    server.clock.advanceBy(1000);
    await addPost(member, { text });
  }

  const { feed } = await member.get('/home');

  expect(feed.map((post) => post.text)).toEqual(['6', '5', '4', '3', '2']);
});

test('all due tasks are counted and 5 are listed', async () => {
  const gardener = await server.createGardener();
  await addPlants(gardener, 8);

  const { dueTaskCount, tasks } = await gardener.get('/home');

  expect([dueTaskCount, tasks.length]).toEqual([8, 5]);
});

test('a completed task leaves Home', async () => {
  const gardener = await server.createGardener();
  await addPlants(gardener, 2);
  const [doneTask, dueTask] = await listOpenWaterings(gardener);

  await completeTask(gardener, doneTask);

  expect(await gardener.get('/home')).toMatchObject({ dueTaskCount: 1, tasks: [dueTask] });
});

test.each(['/home', '/tasks', '/tasks/changes', '/plants', '/plants/changes'])(
  'the query count of %s does not grow with plants',
  async (path) => {
    const smallGardenCount = await countQueries(12, path);

    expect(smallGardenCount).toBeGreaterThan(0);
    expect(await countQueries(120, path)).toBe(smallGardenCount);
  },
);
