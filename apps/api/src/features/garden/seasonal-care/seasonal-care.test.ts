import { describe, expect, test } from 'vitest';
import { downloadExport } from '../../../../../../test/account/export-archive';
import { addPlant, completeTask, listTasks } from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

const HOUSEPLANT = { speciesName: 'Ficus elastica', exposure: 'indoor' };

/** A garden in Leipzig with one plant. */
async function createGarden(plantInput = {}, date = '2027-05-10') {
  server.clock.setTime(`${date}T10:00:00Z`);
  const gardener = await server.createGardener();
  const plant = await addPlant(gardener, plantInput);
  const listOpenTasks = async (type) =>
    (await listTasks(gardener, '?to=2099-01-01')).filter(
      (task) => task.type === type && task.state !== 'done',
    );
  return {
    gardener,
    plant,
    listOpenTasks,
    getPlant: () => gardener.get(`/plants/${plant.id}`),
    updatePlan: (input) => gardener.patch(`/plants/${plant.id}/care-plan`, input),
    undoTask: (task) => gardener.post('/tasks/undo', { taskIds: [task.id] }),
  };
}

describe('a completion changes its plant', () => {
  async function bringLemonIn() {
    const garden = await createGarden(
      { speciesName: 'Citrus limon', exposure: 'covered' },
      '2027-10-01',
    );
    const [task] = await garden.listOpenTasks('bringIn');
    await completeTask(garden.gardener, task);
    return { ...garden, task };
  }

  test('a plant that was brought in is indoors', async () => {
    const { getPlant } = await bringLemonIn();

    expect(await getPlant()).toMatchObject({ exposure: 'indoor' });
  });

  test('putting it out restores its exposure', async () => {
    const { gardener, getPlant, listOpenTasks } = await bringLemonIn();

    await completeTask(gardener, (await listOpenTasks('putOut'))[0]);

    expect(await getPlant()).toMatchObject({ exposure: 'covered' });
  });

  test('an undo restores its exposure and its task', async () => {
    const { getPlant, listOpenTasks, task, undoTask } = await bringLemonIn();

    await undoTask(task);

    expect(await getPlant()).toMatchObject({ exposure: 'covered' });
    expect(await listOpenTasks('bringIn')).toMatchObject([{ id: task.id }]);
  });

  test('a resent completion does not bring in a plant that was put out since', async () => {
    const { gardener, getPlant, listOpenTasks, task } = await bringLemonIn();
    await completeTask(gardener, (await listOpenTasks('putOut'))[0]);

    await completeTask(gardener, task);

    expect(await getPlant()).toMatchObject({ exposure: 'covered' });
  });

  test('lifted tubers are dormant', async () => {
    const { gardener, getPlant, listOpenTasks } = await createGarden(
      { speciesName: 'Dahlia' },
      '2027-10-20',
    );

    await completeTask(gardener, (await listOpenTasks('lift'))[0]);

    expect(await getPlant()).toMatchObject({ lifeStage: 'dormant', nextWateringOn: null });
  });

  test('a cleared crop is removed', async () => {
    const { gardener, getPlant, listOpenTasks } = await createGarden({
      speciesName: 'Lactuca sativa',
    });

    await completeTask(gardener, (await listOpenTasks('clear'))[0]);

    expect(await getPlant()).toMatchObject({ status: 'removed' });
  });

  test("undoing a clearing restores the plant and the gardener's own task", async () => {
    const { gardener, plant, getPlant, listOpenTasks, undoTask } = await createGarden({
      speciesName: 'Lactuca sativa',
    });
    await gardener.post('/tasks', { title: 'Net', dueOn: '2027-06-01', plantId: plant.id });

    await undoTask(await completeTask(gardener, (await listOpenTasks('clear'))[0]));

    expect(await getPlant()).toMatchObject({ status: 'healthy' });
    expect(await listOpenTasks('custom')).toHaveLength(1);
  });
});

test('a mowing that was ticked offline counts once, even after it has lapsed', async () => {
  const { gardener, listOpenTasks } = await createGarden({ speciesName: 'Lolium perenne' });
  const [task] = await listOpenTasks('mow');
  const { score } = await gardener.get('/me');
  server.clock.setTime('2027-05-20T10:00:00Z');
  await listOpenTasks('mow');

  await completeTask(gardener, task, '2027-05-15T10:00:00Z');
  const completed = await completeTask(gardener, task, '2027-05-15T10:00:00Z');

  expect(completed).toMatchObject({ state: 'done', completedOn: '2027-05-15' });
  expect(await gardener.get('/me')).toMatchObject({ score: score + 5 });
  expect(await listOpenTasks('mow')).toMatchObject([{ dueOn: '2027-05-22' }]);
});

test("the export has a plant's seasonal tasks and own months", async () => {
  const { gardener, updatePlan } = await createGarden(HOUSEPLANT);
  await updatePlan({ kind: 'feed', months: [6] });

  const { recordsByTable } = await downloadExport(server, gardener);

  expect(recordsByTable.tasks).toContainEqual(expect.objectContaining({ type: 'feed' }));
  expect(recordsByTable.plants).toMatchObject([
    { careSettings: { months: { feed: [{ from: 6, to: 6 }] } } },
  ]);
});

describe('declining tasks', () => {
  test('a skipped feeding returns next year, even if it was snoozed', async () => {
    const { gardener, listOpenTasks } = await createGarden(HOUSEPLANT);
    const [task] = await listOpenTasks('feed');
    await gardener.post(`/tasks/${task.id}/snooze`, {});

    await gardener.post(`/tasks/${task.id}/skip`);

    expect(await listOpenTasks('feed')).toMatchObject([{ dueOn: expect.stringMatching(/^2028/) }]);
  });

  test('ending a skip restores the task', async () => {
    const { gardener, listOpenTasks, updatePlan } = await createGarden(HOUSEPLANT);
    const [task] = await listOpenTasks('feed');
    await gardener.post(`/tasks/${task.id}/skip`);

    await updatePlan({ kind: 'feed', skippedUntil: null });

    expect(await listOpenTasks('feed')).toMatchObject([{ dueOn: task.dueOn }]);
  });

  test('a watering cannot be skipped for the year', async () => {
    const { gardener, listOpenTasks } = await createGarden();
    const [task] = await listOpenTasks('water');

    await expect(gardener.post(`/tasks/${task.id}/skip`)).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });

  test('a finished crop that is still growing is watered again', async () => {
    const { gardener, listOpenTasks } = await createGarden({
      speciesName: 'Raphanus sativus',
      plantedOn: '2027-04-01',
    });
    server.clock.setTime('2027-06-10T10:00:00Z');
    expect(await listOpenTasks('water')).toEqual([]);

    await gardener.post(`/tasks/${(await listOpenTasks('clear'))[0].id}/skip`);

    expect(await listOpenTasks('water')).toHaveLength(1);
  });

  test('a kind that is switched off for a plant is not planned', async () => {
    const { listOpenTasks, updatePlan } = await createGarden(HOUSEPLANT);

    await updatePlan({ kind: 'feed', isEnabled: false });

    expect(await listOpenTasks('feed')).toEqual([]);
  });

  test('a kind that is switched off for the garden is not planned for any plant', async () => {
    const { gardener, listOpenTasks } = await createGarden(HOUSEPLANT);

    await gardener.patch('/agenda/settings', { kind: 'feed', isEnabled: false });
    await addPlant(gardener, HOUSEPLANT);

    expect(await listOpenTasks('feed')).toEqual([]);
  });

  test("the gardener's months replace the sheet's", async () => {
    const { listOpenTasks, updatePlan } = await createGarden({ speciesName: 'Rosa (bush)' });

    await updatePlan({ kind: 'prune', months: [1, 12] });

    expect(await listOpenTasks('prune')).toMatchObject([
      { dueOn: '2027-12-01', windowEndsOn: '2028-01-31' },
    ]);
  });

  test('a kind that follows the weather takes no months', async () => {
    const { updatePlan } = await createGarden();

    await expect(updatePlan({ kind: 'lift', months: [10] })).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });
});

describe('own tasks', () => {
  async function createWeeklyTask(overrides = {}) {
    const garden = await createGarden();
    const input = { title: 'Hoe', dueOn: '2027-05-10', repeat: { unit: 'day', every: 7 } };
    return { ...garden, task: await garden.gardener.post('/tasks', { ...input, ...overrides }) };
  }

  test('a repeated completion schedules one next task, with its zone and reminder', async () => {
    const { gardener, listOpenTasks, task } = await createWeeklyTask({
      zone: 'Bed 1',
      remindAt: '2027-05-10T16:00:00.000Z',
    });

    await completeTask(gardener, task);
    await completeTask(gardener, task);

    expect(await listOpenTasks('custom')).toMatchObject([
      { dueOn: '2027-05-17', zone: 'Bed 1', remindAt: '2027-05-17T16:00:00.000Z' },
    ]);
  });

  test('missed dates do not pile up', async () => {
    const { gardener, listOpenTasks, task } = await createWeeklyTask();
    server.clock.setTime('2027-06-02T10:00:00Z');

    await completeTask(gardener, task);

    expect(await listOpenTasks('custom')).toMatchObject([{ dueOn: '2027-06-07' }]);
  });

  test('an undo removes the next task', async () => {
    const { gardener, listOpenTasks, task, undoTask } = await createWeeklyTask();

    await undoTask(await completeTask(gardener, task));

    expect(await listOpenTasks('custom')).toMatchObject([{ id: task.id }]);
  });

  test('a task whose repeat was removed has no successor', async () => {
    const { gardener, listOpenTasks, task } = await createWeeklyTask();

    await completeTask(gardener, await gardener.patch(`/tasks/${task.id}`, { repeat: null }));

    expect(await listOpenTasks('custom')).toEqual([]);
  });

  test("a task cannot be moved to another gardener's plant", async () => {
    const { plant } = await createGarden();
    const { gardener, task } = await createWeeklyTask();

    await expect(gardener.patch(`/tasks/${task.id}`, { plantId: plant.id })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('a later date has its digest', async () => {
    const { gardener } = await createWeeklyTask({ dueOn: '2027-05-12' });

    const { upcoming } = await gardener.get('/agenda/reminders');

    expect(upcoming.map((reminder) => reminder.id)).toContain('digest-2027-05-19');
  });

  test('the calendar projects the later dates', async () => {
    const { gardener } = await createWeeklyTask();

    const { items } = await gardener.get('/agenda/repeats?from=2027-05-01&to=2027-05-24');

    expect(items).toMatchObject([{ date: '2027-05-17', title: 'Hoe' }, { date: '2027-05-24' }]);
  });
});

test("giant hogweed's task warns of its sap and names its guide", async () => {
  const { listOpenTasks } = await createGarden({ speciesName: 'Heracleum mantegazzianum' });

  expect(await listOpenTasks('remove')).toMatchObject([
    { contactHazard: 'burnsSkinInSunlight', guideId: 'giant-hogweed' },
  ]);
});

test("this month's first job is the garden's own task, with its plant", async () => {
  const { gardener } = await createGarden(
    { speciesName: 'Rosa (bush)', plantedOn: '2020-03-01' },
    '2027-02-10',
  );

  const { jobs } = await gardener.get('/agenda/month');

  expect(jobs[0]).toMatchObject({ guideId: 'prune-bush-rose', type: 'prune', plantCount: 1 });
});

test('a garden without plants has no jobs this month', async () => {
  const gardener = await server.createGardener();

  expect((await gardener.get('/agenda/month')).jobs).toEqual([]);
});

test.each([
  [
    'Leipzig',
    {},
    { lastFrost: expect.stringMatching(/^04-/), firstFrost: expect.stringMatching(/^1[01]-/) },
  ],
  ['Singapore', { lat: 1.3, lng: 103.8 }, { lastFrost: null, firstFrost: null }],
])('the frost dates of %s are estimated', async (_name, position, expected) => {
  const gardener = await server.createGardener(position);

  expect(await gardener.get(`/gardens/${gardener.garden.id}/climate`)).toMatchObject(expected);
});
