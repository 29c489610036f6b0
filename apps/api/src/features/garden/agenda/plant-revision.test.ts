import { applyPlantChanges, applyTaskChanges, MS_PER_DAY, MS_PER_MINUTE } from '@plotling/contract';
import { expect, test } from 'vitest';
import { addDiagnosis, uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import { addPlant, completeTask, listTasks } from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

async function createGarden() {
  const gardener = await server.createGardener();
  const photo = await uploadTestPhoto(gardener);
  const plant = await addPlant(gardener, {
    speciesName: 'Solanum lycopersicum',
    photoId: photo.id,
  });
  await addPlant(gardener, { exposure: 'indoor' });
  const customTask = await gardener.post('/tasks', { title: 'Mow', dueOn: gardener.getDate() });
  const tasks = await listTasks(gardener);
  const watering = tasks.find((task) => task.type === 'water' && task.plantId === plant.id);
  return { gardener, photo, plant, watering, customTask };
}

function fetchChanges(gardener, listName, syncToken = '') {
  return gardener.get(`/${listName}/changes?${new URLSearchParams({ syncToken })}`);
}

/** Applies the changes to `lists` as the app does. */
async function syncLists(gardener, lists = { tasks: { items: [] }, plants: { items: [] } }) {
  const taskChanges = await fetchChanges(gardener, 'tasks', lists.tasks.syncToken);
  const plantChanges = await fetchChanges(gardener, 'plants', lists.plants.syncToken);
  return {
    tasks: applyTaskChanges(lists.tasks.items, taskChanges),
    plants: applyPlantChanges(lists.plants.items, plantChanges),
  };
}

const EVENTS = {
  'no change': () => {},
  'a completion': ({ gardener, watering }) => completeTask(gardener, watering),
  'a snooze': ({ gardener, watering }) => gardener.post(`/tasks/${watering.id}/snooze`, {}),
  'a snooze beyond the range': ({ gardener, watering }) =>
    gardener.post(`/tasks/${watering.id}/snooze`, { until: '2027-08-01' }),
  'a deleted custom task': ({ gardener, customTask }) => gardener.delete(`/tasks/${customTask.id}`),
  'a new plant': ({ gardener }) => addPlant(gardener),
  'a renamed plant': ({ gardener, plant }) =>
    gardener.patch(`/plants/${plant.id}`, { commonName: 'Roma' }),
  'a dead plant': ({ gardener, plant }) =>
    gardener.patch(`/plants/${plant.id}`, { status: 'dead' }),
  'a deleted plant': ({ gardener, plant }) => gardener.delete(`/plants/${plant.id}`),
  'a diagnosis': ({ gardener, plant }) => addDiagnosis(gardener, plant.id),
  'a newer photo': async ({ gardener, plant }) => {
    server.clock.advanceBy(1000);
    const photo = await uploadTestPhoto(gardener);
    await gardener.put(`/plants/${plant.id}/photos/${photo.id}`);
  },
  'a removed photo': ({ gardener, plant, photo }) =>
    gardener.delete(`/plants/${plant.id}/photos/${photo.id}`),
  'a corrected capture date': ({ gardener, photo }) =>
    gardener.patch(`/media/${photo.id}`, { takenAt: '2026-05-01T10:00:00Z' }),
  'a rain forecast': ({ gardener }) =>
    server.setForecast([{ date: gardener.getDate(), precipMm: 8, maxC: 18, minC: 12 }]),
  'a frost forecast': ({ gardener }) =>
    server.setForecast([{ date: gardener.getDate(1), precipMm: 0, maxC: 5, minC: -4 }]),
  'a language change': ({ gardener }) => gardener.patch('/me', { language: 'de' }),
  'an hour': () => server.clock.advanceBy(60 * MS_PER_MINUTE),
  'a day': () => server.clock.advanceBy(MS_PER_DAY),
};

async function expectCurrentLists(gardener, { tasks, plants }) {
  expect(tasks.items).toEqual((await gardener.get('/tasks')).items);
  expect(plants.items).toEqual((await gardener.get('/plants')).items);
}

test.each(Object.keys(EVENTS))('the synced lists are current after %s', async (eventName) => {
  const garden = await createGarden();
  const lists = await syncLists(garden.gardener);

  await EVENTS[eventName](garden);

  await expectCurrentLists(garden.gardener, await syncLists(garden.gardener, lists));
});

test('the synced lists are current after an undo', async () => {
  const { gardener, watering } = await createGarden();
  await completeTask(gardener, watering);
  const lists = await syncLists(gardener);

  await gardener.post('/tasks/undo', { taskIds: [watering.id] });

  await expectCurrentLists(gardener, await syncLists(gardener, lists));
});

test('the synced lists are current after syncs during concurrent writes', async () => {
  const { gardener } = await createGarden();
  let lists = await syncLists(gardener);

  const writes = Promise.all(Array.from({ length: 8 }, () => addPlant(gardener)));
  for (let count = 0; count < 8; count++) lists = await syncLists(gardener, lists);
  await writes;

  await expectCurrentLists(gardener, await syncLists(gardener, lists));
});

test('the task changes after a completion omit the other plants', async () => {
  const { gardener, plant, watering } = await createGarden();
  const { syncToken } = await fetchChanges(gardener, 'tasks');
  await completeTask(gardener, watering);

  const { items } = await fetchChanges(gardener, 'tasks', syncToken);

  expect(new Set(items.map((task) => task.plantId))).toEqual(new Set([plant.id, null]));
});

test('the plant changes after a completion omit the other plants', async () => {
  const { gardener, plant, watering } = await createGarden();
  const { syncToken } = await fetchChanges(gardener, 'plants');
  await completeTask(gardener, watering);

  const { items } = await fetchChanges(gardener, 'plants', syncToken);

  expect(items).toMatchObject([{ id: plant.id }]);
});

test.each([
  ['is malformed', (syncToken) => `${syncToken}x`],
  ['is ahead of the database', (syncToken) => `${syncToken}0`],
])('a token that %s gives the whole list', async (_, changeToken) => {
  const { gardener } = await createGarden();
  const wholeList = await fetchChanges(gardener, 'plants');

  const reply = await fetchChanges(gardener, 'plants', changeToken(wholeList.syncToken));

  expect(reply).toEqual({ ...wholeList, changedPlantIds: null });
});

test("another garden's token gives the caller's whole list", async () => {
  const { syncToken } = await fetchChanges((await createGarden()).gardener, 'plants');
  const stranger = await server.createGardener();
  const plant = await addPlant(stranger);

  const reply = await fetchChanges(stranger, 'plants', syncToken);

  expect(reply).toMatchObject({ items: [{ id: plant.id }], changedPlantIds: null });
});
