import { expect, test } from 'vitest';
import { addPlant, listTasks } from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

async function createFrostTask() {
  const gardener = await server.createGardener();
  const plant = await addPlant(gardener, { speciesName: 'Solanum lycopersicum' });
  await server.setForecast([{ date: gardener.getDate(1), precipMm: 0, maxC: 5, minC: -4 }]);
  const task = (await listTasks(gardener)).find(({ origin }) => origin === 'frost');
  return { gardener, plant, task };
}

test('a frost task names the plants to protect', async () => {
  const { plant, task } = await createFrostTask();

  expect(task.frostPlants).toMatchObject([{ id: plant.id, commonName: 'Tomato' }]);
});

test('a frost task comes first on Home', async () => {
  const { gardener, task } = await createFrostTask();

  expect((await gardener.get('/home')).tasks[0]).toEqual(task);
});

test('a frost task cannot be snoozed past the cold night', async () => {
  const { gardener, task } = await createFrostTask();

  await expect(gardener.post(`/tasks/${task.id}/snooze`, {})).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});
