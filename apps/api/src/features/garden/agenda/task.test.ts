import { MS_PER_DAY } from '@plotling/contract';
import { describe, expect, test } from 'vitest';
import {
  addPlant,
  addPlants,
  completeTask,
  listOpenWaterings,
  listTasks,
} from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

async function createDueWatering() {
  const gardener = await server.createGardener();
  const plant = await addPlant(gardener);
  const [watering] = await listOpenWaterings(gardener);
  return { gardener, plant, watering };
}

describe('completing', () => {
  test('the next watering counts from the day it was done', async () => {
    const { gardener, watering } = await createDueWatering();
    server.clock.advanceBy(3 * MS_PER_DAY);

    await completeTask(gardener, watering);

    expect(await listOpenWaterings(gardener)).toMatchObject([{ dueOn: '2027-06-20' }]);
  });

  test('repeating a completion changes nothing', async () => {
    const { gardener, watering } = await createDueWatering();
    await completeTask(gardener, watering);
    const expectedTasks = await listTasks(gardener);

    await Promise.all([1, 2, 3].map(() => completeTask(gardener, watering)));

    expect(await listTasks(gardener)).toEqual(expectedTasks);
    expect((await gardener.get('/me')).score).toBe(10 + 5);
  });

  test.each([
    ['2031-01-01T00:00:00Z', '2027-06-10'],
    ['1970-01-01T00:00:00Z', '2027-06-03'],
  ])('completedAt %s is clamped to %s', async (completedAt, completedOn) => {
    const { gardener, watering } = await createDueWatering();

    expect(await completeTask(gardener, watering, completedAt)).toMatchObject({ completedOn });
  });

  test('a batch reports a deleted task and completes the others', async () => {
    const { gardener, plant, watering } = await createDueWatering();
    await addPlants(gardener, 2);
    const taskIds = (await listOpenWaterings(gardener)).map((task) => task.id);
    await gardener.delete(`/plants/${plant.id}`);

    expect(await gardener.post('/tasks/complete', { taskIds })).toMatchObject({
      items: [{ state: 'done' }, { state: 'done' }],
      missingTaskIds: [watering.id],
    });
  });

  test("yesterday's inspection can still be completed", async () => {
    const gardener = await server.createGardener();
    await addPlant(gardener, { lastWateredOn: '2027-06-09' });
    const [inspection] = await listTasks(gardener);
    server.clock.advanceBy(MS_PER_DAY);
    await listTasks(gardener);

    expect(await completeTask(gardener, inspection, '2027-06-10T12:00:00Z')).toMatchObject({
      origin: 'inspection',
      completedOn: '2027-06-10',
    });
  });

  test("another user's task is not found", async () => {
    const { watering } = await createDueWatering();

    await expect(completeTask(await server.createGardener(), watering)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('undoing', () => {
  test('undo restores the agenda', async () => {
    const { gardener, watering } = await createDueWatering();
    await completeTask(gardener, watering);

    await gardener.post('/tasks/undo', { taskIds: [watering.id] });

    expect(await listTasks(gardener)).toEqual([watering]);
  });

  test('undoing two waterings of one plant leaves one open', async () => {
    const { gardener, watering } = await createDueWatering();
    await completeTask(gardener, watering);
    const second = await completeTask(gardener, (await listOpenWaterings(gardener))[0]);

    await gardener.post('/tasks/undo', { taskIds: [second.id, watering.id] });

    expect(await listTasks(gardener)).toEqual([watering]);
  });

  test("yesterday's completion cannot be undone", async () => {
    const { gardener, watering } = await createDueWatering();
    await completeTask(gardener, watering);
    server.clock.advanceBy(MS_PER_DAY);

    await expect(gardener.post('/tasks/undo', { taskIds: [watering.id] })).rejects.toMatchObject({
      code: 'undoExpired',
    });
  });
});

describe('snoozing', () => {
  test('the default is one day', async () => {
    const { gardener, watering } = await createDueWatering();

    expect(await gardener.post(`/tasks/${watering.id}/snooze`, {})).toMatchObject({
      state: 'snoozed',
      dueOn: '2027-06-11',
    });
  });

  test('it earns nothing and leaves the interval alone', async () => {
    const { gardener, watering } = await createDueWatering();
    await gardener.post(`/tasks/${watering.id}/snooze`, { until: '2027-06-12' });
    server.clock.advanceBy(2 * MS_PER_DAY);

    await completeTask(gardener, watering);

    expect(await listOpenWaterings(gardener)).toMatchObject([{ dueOn: '2027-06-19' }]);
    expect((await gardener.get('/me')).score).toBe(10 + 5);
  });

  test('a date that is not later is refused', async () => {
    const { gardener, watering } = await createDueWatering();

    await expect(
      gardener.post(`/tasks/${watering.id}/snooze`, { until: '2027-06-10' }),
    ).rejects.toMatchObject({ code: 'dateInPast' });
  });

  test("it moves a custom task's reminder", async () => {
    const gardener = await server.createGardener();
    const task = await gardener.post('/tasks', {
      title: 'Mow',
      dueOn: '2027-06-10',
      remindAt: '2027-06-10T16:30:00Z',
    });

    expect((await gardener.post(`/tasks/${task.id}/snooze`, {})).remindAt).toBe(
      '2027-06-11T16:30:00.000Z',
    );
  });
});

describe('listing', () => {
  test('overdue waterings do not accumulate', async () => {
    const gardener = await server.createGardener();
    await addPlants(gardener, 60);

    server.clock.advanceBy(21 * MS_PER_DAY);

    expect(await listTasks(gardener)).toHaveLength(60);
  });

  test('a date range lists a done task on the day it was done', async () => {
    const { gardener, watering } = await createDueWatering();
    server.clock.advanceBy(2 * MS_PER_DAY);
    await completeTask(gardener, watering);

    expect(await listTasks(gardener, '?from=2027-06-12&to=2027-06-12')).toMatchObject([
      { id: watering.id },
    ]);
  });

  test('later waterings are projections', async () => {
    const { gardener, plant } = await createDueWatering();

    expect((await gardener.get('/agenda/projections?from=2027-06-18&to=2027-07-01')).items).toEqual(
      [
        { date: '2027-06-24', plantIds: [plant.id] },
        { date: '2027-07-01', plantIds: [plant.id] },
      ],
    );
  });

  test('only a custom task can be deleted', async () => {
    const { gardener, watering } = await createDueWatering();

    await expect(gardener.delete(`/tasks/${watering.id}`)).rejects.toMatchObject({ status: 404 });
  });

  test('disabled reminders schedule nothing', async () => {
    const { gardener } = await createDueWatering();
    await gardener.patch('/me', { remindersEnabled: false });

    expect(await gardener.get('/agenda/reminders')).toMatchObject({
      due: [{ id: 'digest-2027-06-10' }],
      upcoming: [],
    });
  });
});
