import { describe, expect, test } from 'vitest';
import { addDiagnosis, addRecoveryCheck } from '../../../../../../test/support/diagnosis-fixtures';
import {
  addPlant,
  completeTask,
  listOpenWaterings,
  listTasks,
} from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

/** A plant diagnosed at severity 4 on 10 June, with its follow-up on 17 June. The score is 10. */
async function prepareSickPlant() {
  const gardener = await server.createGardener();
  const plant = await addPlant(gardener);
  const diagnosis = await addDiagnosis(gardener, plant.id);
  return {
    gardener,
    plant,
    diagnosis,
    addCheck: (severity) => addRecoveryCheck(gardener, diagnosis.id, severity),
    closeDiagnosis: () => gardener.post(`/diagnoses/${diagnosis.id}/close`),
    setStatus: (status) => gardener.patch(`/plants/${plant.id}`, { status }),
    getStatus: async () => (await gardener.get(`/plants/${plant.id}`)).status,
    getScore: async () => (await gardener.get('/me')).score,
    listOpenTasks: async () =>
      (await listTasks(gardener)).filter(
        (task) => task.origin === 'diagnosis' && task.state !== 'done',
      ),
  };
}

describe('saving a diagnosis', () => {
  test('starts it open and makes the plant sick', async () => {
    const { diagnosis, getStatus } = await prepareSickPlant();

    expect(diagnosis).toMatchObject({ state: 'open', severity: 4, checks: [], trend: null });
    expect(await getStatus()).toBe('sick');
  });

  test('creates a treat task for today and a check task for the follow-up date', async () => {
    const { listOpenTasks } = await prepareSickPlant();

    expect(await listOpenTasks()).toMatchObject([
      { type: 'treat', dueOn: '2027-06-10' },
      { type: 'check', dueOn: '2027-06-17' },
    ]);
  });

  test("adds its photo to the plant's", async () => {
    const { gardener, plant, diagnosis } = await prepareSickPlant();

    const { items } = await gardener.get(`/plants/${plant.id}/photos`);

    expect(items).toMatchObject([{ id: diagnosis.photoId }]);
  });

  test('is idempotent', async () => {
    const { gardener, plant, diagnosis } = await prepareSickPlant();
    const input = { ...diagnosis, plantId: plant.id, problemCode: 'aphids' };
    const headers = { 'idempotency-key': 'retry' };

    await gardener.post('/diagnoses', input, headers);
    await gardener.post('/diagnoses', input, headers);

    expect((await gardener.get('/diagnoses')).items).toHaveLength(2);
  });

  test.each([{ problemCode: 'corn-leaf-blight' }, { severity: 0 }, { severity: 6 }])(
    'refuses %o',
    async (overrides) => {
      const { gardener, plant } = await prepareSickPlant();

      await expect(addDiagnosis(gardener, plant.id, overrides)).rejects.toMatchObject({
        code: 'invalidRequest',
      });
    },
  );
});

describe('a recovery check', () => {
  test('above severity 1 makes the diagnosis and the plant recovering', async () => {
    const { addCheck, getStatus } = await prepareSickPlant();

    expect(await addCheck(2)).toMatchObject({ state: 'recovering', trend: 'better' });
    expect(await getStatus()).toBe('recovering');
  });

  test('at severity 1 resolves the diagnosis and makes the plant healthy', async () => {
    const { addCheck, getStatus } = await prepareSickPlant();

    expect(await addCheck(1)).toMatchObject({ state: 'resolved', resolvedOn: '2027-06-10' });
    expect(await getStatus()).toBe('healthy');
  });

  test('at severity 1 earns 15 points', async () => {
    const { addCheck, getScore } = await prepareSickPlant();

    await addCheck(1);

    expect(await getScore()).toBe(10 + 15);
  });

  test('on the follow-up date completes the check task and schedules the next', async () => {
    const { addCheck, getScore, listOpenTasks } = await prepareSickPlant();
    server.clock.setTime('2027-06-17T08:00:00Z');

    await addCheck(3);

    expect(await getScore()).toBe(10 + 5);
    expect(await listOpenTasks()).toMatchObject([{ type: 'treat' }, { dueOn: '2027-06-24' }]);
  });

  test('before the follow-up date moves the check task and earns nothing', async () => {
    const { addCheck, getScore, listOpenTasks } = await prepareSickPlant();
    server.clock.setTime('2027-06-12T08:00:00Z');

    await addCheck(3);

    expect(await getScore()).toBe(10);
    expect(await listOpenTasks()).toMatchObject([{ type: 'treat' }, { dueOn: '2027-06-19' }]);
  });

  test('that is worse than the previous one warns', async () => {
    const { addCheck } = await prepareSickPlant();
    await addCheck(2);

    expect((await addCheck(3)).trend).toBe('worse');
  });

  test('that is worse asks for another treatment', async () => {
    const { gardener, addCheck, listOpenTasks } = await prepareSickPlant();
    const [treatTask] = await listOpenTasks();
    await completeTask(gardener, treatTask);

    await addCheck(5);

    expect(await listOpenTasks()).toMatchObject([{ type: 'treat' }, { type: 'check' }]);
  });

  test('that resolved the diagnosis can be retried', async () => {
    const { gardener, diagnosis } = await prepareSickPlant();
    const input = { photoId: diagnosis.photoId, severity: 1 };
    const sendCheck = () =>
      gardener.post(`/diagnoses/${diagnosis.id}/checks`, input, { 'idempotency-key': 'retry' });
    await sendCheck();

    expect((await sendCheck()).checks).toHaveLength(1);
  });

  test('that is retried with another severity is replaced', async () => {
    const { gardener, diagnosis } = await prepareSickPlant();
    const sendCheck = (severity) =>
      gardener.post(
        `/diagnoses/${diagnosis.id}/checks`,
        { photoId: diagnosis.photoId, severity },
        { 'idempotency-key': 'retry' },
      );
    await sendCheck(1);

    expect(await sendCheck(3)).toMatchObject({ state: 'recovering', checks: [{ severity: 3 }] });
  });

  test('is refused for a resolved diagnosis', async () => {
    const { addCheck, closeDiagnosis } = await prepareSickPlant();
    await closeDiagnosis();

    await expect(addCheck(3)).rejects.toMatchObject({ code: 'diagnosisResolved' });
  });
});

describe('closing a diagnosis', () => {
  test('cancels its tasks', async () => {
    const { closeDiagnosis, listOpenTasks } = await prepareSickPlant();

    await closeDiagnosis();

    expect(await listOpenTasks()).toEqual([]);
  });

  test('twice earns 15 points once', async () => {
    const { closeDiagnosis, getScore } = await prepareSickPlant();

    await Promise.all([closeDiagnosis(), closeDiagnosis()]);

    expect(await getScore()).toBe(10 + 15);
  });

  test('leaves a plant with a second diagnosis sick', async () => {
    const { gardener, plant, closeDiagnosis, getStatus } = await prepareSickPlant();
    await addDiagnosis(gardener, plant.id, { problemCode: 'aphids' });

    await closeDiagnosis();

    expect(await getStatus()).toBe('sick');
  });

  test('never revives a dead plant', async () => {
    const { closeDiagnosis, setStatus, getStatus } = await prepareSickPlant();
    await setStatus('dead');

    await closeDiagnosis();

    expect(await getStatus()).toBe('dead');
  });
});

describe('a dead plant', () => {
  test('loses its open tasks and keeps its diagnoses', async () => {
    const { gardener, plant, setStatus, listOpenTasks } = await prepareSickPlant();

    await setStatus('dead');

    expect(await listOpenTasks()).toEqual([]);
    expect((await gardener.get(`/diagnoses?plantId=${plant.id}`)).items).toHaveLength(1);
  });

  test('cannot be diagnosed', async () => {
    const { gardener, plant, setStatus } = await prepareSickPlant();
    await setStatus('dead');

    await expect(addDiagnosis(gardener, plant.id)).rejects.toMatchObject({
      code: 'plantNotLiving',
    });
  });

  test('that is revived resumes its unresolved diagnosis', async () => {
    const { setStatus, listOpenTasks } = await prepareSickPlant();
    await setStatus('dead');

    expect((await setStatus('healthy')).status).toBe('sick');
    expect(await listOpenTasks()).toMatchObject([{ type: 'check', dueOn: '2027-06-17' }]);
  });
});

describe('deleting', () => {
  test('an open diagnosis makes the plant healthy and removes its tasks', async () => {
    const { gardener, diagnosis, getStatus, listOpenTasks } = await prepareSickPlant();

    await gardener.delete(`/diagnoses/${diagnosis.id}`);

    expect(await getStatus()).toBe('healthy');
    expect(await listOpenTasks()).toEqual([]);
  });

  test('a diagnosis that was resolved today takes its points back', async () => {
    const { gardener, diagnosis, closeDiagnosis, getScore } = await prepareSickPlant();
    await closeDiagnosis();

    await gardener.delete(`/diagnoses/${diagnosis.id}`);

    expect(await getScore()).toBe(10);
  });

  test("a plant takes back today's points for its diagnoses", async () => {
    const { gardener, plant, closeDiagnosis, getScore } = await prepareSickPlant();
    await closeDiagnosis();

    await gardener.delete(`/plants/${plant.id}`);

    expect(await getScore()).toBe(0);
  });
});

describe('another user', () => {
  test.each([
    ['read it', (user, { id }) => user.get(`/diagnoses/${id}`)],
    ['close it', (user, { id }) => user.post(`/diagnoses/${id}/close`)],
    ['delete it', (user, { id }) => user.delete(`/diagnoses/${id}`)],
    ['check it', (user, { id }) => addRecoveryCheck(user, id, 1)],
    ['diagnose its plant', (user, { plantId }) => addDiagnosis(user, plantId)],
  ])('cannot %s', async (_action, sendRequest) => {
    const { diagnosis } = await prepareSickPlant();
    const stranger = await server.createGardener();

    await expect(sendRequest(stranger, diagnosis)).rejects.toMatchObject({ status: 404 });
  });

  test("cannot list the plant's diagnoses", async () => {
    const { plant } = await prepareSickPlant();
    const stranger = await server.createGardener();

    expect((await stranger.get(`/diagnoses?plantId=${plant.id}`)).items).toEqual([]);
  });
});

describe('effect on care', () => {
  async function diagnoseDuePlant(overrides) {
    const gardener = await server.createGardener();
    const plant = await addPlant(gardener, { exposure: 'indoor', wateringEveryDays: 2 });
    return { gardener, plant, diagnosis: await addDiagnosis(gardener, plant.id, overrides) };
  }

  test.each(['overwatering', 'root-rot'])(
    '%s makes the watering wait for the check',
    async (problemCode) => {
      const { gardener, diagnosis } = await diagnoseDuePlant({ problemCode });

      expect(await listOpenWaterings(gardener)).toMatchObject([
        { dueOn: diagnosis.followUpOn, problem: diagnosis.problem },
      ]);
    },
  );

  test('a better check ends the wait', async () => {
    const { gardener, diagnosis } = await diagnoseDuePlant({ problemCode: 'overwatering' });

    await addRecoveryCheck(gardener, diagnosis.id, 2);

    expect(await listOpenWaterings(gardener)).toMatchObject([
      { dueOn: gardener.getDate(), problem: null },
    ]);
  });

  test('a diagnosis that got worse and stays so warns and is checked early', async () => {
    const { gardener, plant, diagnosis } = await diagnoseDuePlant({ severity: 3 });
    await addRecoveryCheck(gardener, diagnosis.id, 5);

    expect(await addRecoveryCheck(gardener, diagnosis.id, 5)).toMatchObject({
      state: 'recovering',
      isWorsening: true,
      followUpOn: gardener.getDate(3),
    });
    expect(await gardener.get(`/plants/${plant.id}`)).toMatchObject({
      status: 'recovering',
      isWorsening: true,
    });
  });

  test('a diagnosis at severity 1 opens no problem', async () => {
    const { gardener, plant, diagnosis } = await diagnoseDuePlant({ severity: 1 });

    expect(diagnosis.state).toBe('resolved');
    expect((await gardener.get(`/plants/${plant.id}`)).status).toBe('healthy');
  });

  test('the treat and check tasks name the problem', async () => {
    const { gardener } = await diagnoseDuePlant({});

    const tasks = (await listTasks(gardener)).filter((task) => task.origin === 'diagnosis');

    expect(tasks.map((task) => task.problem)).toEqual(['Powdery mildew', 'Powdery mildew']);
  });
});
