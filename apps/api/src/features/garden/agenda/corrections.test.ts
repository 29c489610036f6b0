import { describe, expect, test } from 'vitest';
import { addDays } from '@plotling/contract';
import { addDiagnosis } from '../../../../../../test/support/diagnosis-fixtures';
import {
  addPlant,
  addPlants,
  completeTask,
  listOpenWaterings,
  listTasks,
} from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { deleteCancelledTasksJob } from './agenda.jobs';

const server = await startSuiteServer();

async function listTreatTasks(gardener) {
  return (await listTasks(gardener)).filter((task) => task.type === 'treat');
}

async function createTreatedPlant() {
  const gardener = await server.createGardener();
  const plant = await addPlant(gardener);
  const diagnosis = await addDiagnosis(gardener, plant.id);
  const [task] = await listTreatTasks(gardener);
  await completeTask(gardener, task);
  const undoTreatment = () => gardener.post('/tasks/undo', { taskIds: [task.id] });
  return { gardener, plant, diagnosis, undoTreatment };
}

test('an undo reopens the task of an open diagnosis', async () => {
  const { gardener, undoTreatment } = await createTreatedPlant();

  await undoTreatment();

  expect(await listTreatTasks(gardener)).toMatchObject([{ state: 'pending' }]);
});

test('an undo reopens no task of a resolved diagnosis', async () => {
  const { gardener, diagnosis, undoTreatment } = await createTreatedPlant();
  await gardener.post(`/diagnoses/${diagnosis.id}/close`);

  await undoTreatment();

  expect(await listTreatTasks(gardener)).toEqual([]);
});

test('an undo reopens no task of a dead plant', async () => {
  const { gardener, plant, undoTreatment } = await createTreatedPlant();
  await gardener.patch(`/plants/${plant.id}`, { status: 'dead' });

  await undoTreatment();

  expect(await listTreatTasks(gardener)).toEqual([]);
});

const setDate = (date) => server.clock.setTime(`${date}T08:00:00Z`);

/** It is 10 June, and the plant's watering is due. */
async function createTwoDayPlant() {
  const gardener = await server.createGardener();
  const plant = await addPlant(gardener, { wateringEveryDays: 2, exposure: 'indoor' });
  const [watering] = await listOpenWaterings(gardener);
  const listLoggedDates = async () =>
    (await gardener.get(`/plants/${plant.id}/history`)).items.map((task) => task.completedOn);
  return { gardener, plant, plantPath: `/plants/${plant.id}`, watering, listLoggedDates };
}

describe('watering log', () => {
  test('a last watering before the latest tick holds', async () => {
    const { gardener, plantPath, watering } = await createTwoDayPlant();
    await completeTask(gardener, watering);

    expect(await gardener.patch(plantPath, { lastWateredOn: '2027-06-07' })).toMatchObject({
      lastWateredOn: '2027-06-07',
      nextWateringOn: '2027-06-09',
    });
  });

  test('a past tick moves to another day', async () => {
    const { gardener, watering, listLoggedDates } = await createTwoDayPlant();
    await completeTask(gardener, watering);
    setDate('2027-06-12');

    await gardener.patch(`/waterings/${watering.id}`, { wateredOn: '2027-06-11' });

    expect(await listLoggedDates()).toEqual(['2027-06-11']);
    expect(await listOpenWaterings(gardener)).toMatchObject([{ dueOn: '2027-06-13' }]);
  });

  test('removing a past tick makes the watering due again', async () => {
    const { gardener, watering } = await createTwoDayPlant();
    await completeTask(gardener, watering);
    setDate('2027-06-11');

    await gardener.delete(`/waterings/${watering.id}`);

    expect(await listOpenWaterings(gardener)).toMatchObject([{ dueOn: '2027-06-10' }]);
  });

  test('a move into the future is refused and keeps the tick', async () => {
    const { gardener, watering, listLoggedDates } = await createTwoDayPlant();
    await completeTask(gardener, watering);

    await expect(
      gardener.patch(`/waterings/${watering.id}`, { wateredOn: '2027-06-11' }),
    ).rejects.toMatchObject({ code: 'dateInFuture' });

    expect(await listLoggedDates()).toEqual(['2027-06-10']);
  });

  test('several plants are logged for an earlier day', async () => {
    const gardener = await server.createGardener();
    await addPlants(gardener, 2);
    const plantIds = (await listOpenWaterings(gardener)).map((task) => task.plantId);

    await gardener.post('/waterings', { plantIds, wateredOn: '2027-06-08' });

    expect(await listOpenWaterings(gardener)).toMatchObject([
      { dueOn: '2027-06-15' },
      { dueOn: '2027-06-15' },
    ]);
  });

  test("completing a plant's next watering on the same day earns nothing", async () => {
    const { gardener, watering } = await createTwoDayPlant();
    await completeTask(gardener, watering);

    await completeTask(gardener, (await listOpenWaterings(gardener))[0]);

    expect((await gardener.get('/me')).score).toBe(15);
  });

  test('a watering that is named by its plant counts once, however often it is sent', async () => {
    const { gardener, plant, watering, listLoggedDates } = await createTwoDayPlant();
    await completeTask(gardener, watering);
    setDate('2027-06-14');
    const body = { taskIds: [], wateredPlantIds: [plant.id], completedAt: '2027-06-13T08:00:00Z' };

    await gardener.post('/tasks/complete', body);
    await gardener.post('/tasks/complete', body);

    expect(await listLoggedDates()).toEqual(['2027-06-13', '2027-06-10']);
  });

  test("the calendar marks a past day by its tasks' types", async () => {
    const { gardener, plant } = await createTwoDayPlant();
    await gardener.post('/waterings', { plantIds: [plant.id], wateredOn: '2027-05-08' });

    const { items } = await gardener.get('/agenda/calendar?from=2027-05-01&to=2027-05-31');

    expect(items).toEqual([
      { date: '2027-05-08', taskTypes: ['water'], repeatTypes: [], hasProjection: false },
    ]);
  });
});

describe('snooze', () => {
  const snoozeTask = (gardener, task, until) =>
    gardener.post(`/tasks/${task.id}/snooze`, { until });

  test('a new last watering ends it', async () => {
    const { gardener, plantPath, watering } = await createTwoDayPlant();
    await snoozeTask(gardener, watering, '2027-06-17');
    setDate('2027-06-11');

    await gardener.patch(plantPath, { lastWateredOn: '2027-06-11' });

    expect(await listOpenWaterings(gardener)).toMatchObject([
      { state: 'pending', dueOn: '2027-06-13' },
    ]);
  });

  test('it can be cancelled', async () => {
    const { gardener, watering } = await createTwoDayPlant();
    await snoozeTask(gardener, watering, '2027-09-20');

    expect(await gardener.delete(`/tasks/${watering.id}/snooze`)).toEqual(watering);
  });

  test('it can be changed to any day from today', async () => {
    const { gardener, watering } = await createTwoDayPlant();
    await completeTask(gardener, watering);
    const [nextWatering] = await listOpenWaterings(gardener);
    await snoozeTask(gardener, nextWatering, '2027-09-20');

    expect((await snoozeTask(gardener, nextWatering, '2027-06-11')).dueOn).toBe('2027-06-11');
  });

  test('a harvest that is snoozed past its window returns that day', async () => {
    const gardener = await server.createGardener();
    await addPlant(gardener, { speciesName: 'Fragaria' });
    const harvest = (await listTasks(gardener)).find((task) => task.type === 'harvest');
    const until = addDays(harvest.windowEndsOn, 5);
    await snoozeTask(gardener, harvest, until);

    setDate(until);

    expect((await listTasks(gardener)).find((task) => task.id === harvest.id)).toMatchObject({
      state: 'pending',
      dueOn: until,
    });
  });
});

describe('custom task', () => {
  const input = { title: 'Repot', dueOn: '2027-06-12', remindAt: '2027-06-12T16:00:00.000Z' };

  test('its title, date and time can be edited', async () => {
    const gardener = await server.createGardener();
    const task = await gardener.post('/tasks', input);
    const changes = { title: 'Feed', dueOn: '2027-06-11', remindAt: '2027-06-11T07:00:00.000Z' };

    expect(await gardener.patch(`/tasks/${task.id}`, changes)).toMatchObject(changes);
  });

  test('it returns with its reminder when its plant is revived', async () => {
    const { gardener, plant, plantPath } = await createTwoDayPlant();
    const task = await gardener.post('/tasks', { ...input, plantId: plant.id });
    await gardener.patch(plantPath, { status: 'dead' });
    await deleteCancelledTasksJob.run(
      { ...server.context, clock: { now: () => new Date('2028-01-01') } },
      {},
    );

    await gardener.patch(plantPath, { status: 'healthy' });

    expect(await listTasks(gardener)).toContainEqual(task);
  });
});
