import type { Task } from '@plotling/contract';
import { addPlant, completeTask, listTasks } from '../../support/garden-fixtures';
import { expectAnyUser, expectOwnerOnly, isOwner, type Expectations } from '../expectation';
import { MARKERS, type Scenario } from '../scenario';

function createTaskInput({ owner, plant }: Scenario) {
  return { title: MARKERS.privateData, dueOn: owner.getDate(), plantId: plant.id };
}

function addTask(scenario: Scenario) {
  return scenario.owner.post<Task>('/tasks', createTaskInput(scenario));
}

function expectOwnTask(body?: object) {
  return expectOwnerOnly(async (scenario) => ({
    params: { id: (await addTask(scenario)).id },
    body,
  }));
}

function createWateringInput({ owner, plant }: Scenario) {
  return { plantIds: [plant.id], wateredOn: owner.getDate(-30) };
}

function expectOwnWatering(body?: object) {
  return expectOwnerOnly(async (scenario) => {
    const input = createWateringInput(scenario);
    await scenario.owner.post('/waterings', input);
    const [watering] = await listTasks(
      scenario.owner,
      `?from=${input.wateredOn}&to=${input.wateredOn}`,
    );
    return { params: { id: String(watering?.id) }, body };
  });
}

// A batch succeeds for anyone, and reports another user's task as missing.
const taskBatch = {
  ...expectAnyUser(async (scenario) => {
    const task = await completeTask(scenario.owner, await addTask(scenario));
    return { body: { taskIds: [task.id] } };
  }),
  contains: { text: '"missingTaskIds":[]', audience: isOwner },
};

export const expectations: Expectations = {
  'GET /agenda': expectAnyUser(),
  'GET /agenda/calendar': expectAnyUser(({ owner }) => ({
    query: { from: owner.getDate(), to: owner.getDate(20) },
  })),
  'GET /agenda/projections': expectAnyUser(({ owner }) => ({
    query: { from: owner.getDate(), to: owner.getDate(20) },
  })),
  'GET /agenda/repeats': expectAnyUser(({ owner }) => ({
    query: { from: owner.getDate(), to: owner.getDate(20) },
  })),
  'GET /agenda/month': expectAnyUser(),
  'GET /agenda/settings': expectAnyUser(),
  'PATCH /agenda/settings': expectAnyUser(() => ({ body: { kind: 'mow', isEnabled: true } })),
  'GET /gardens/{id}/climate': expectOwnerOnly(({ plant }) => ({ params: { id: plant.gardenId } })),
  'GET /plants/{id}/care-plan': expectOwnerOnly(({ plant }) => ({ params: { id: plant.id } })),
  'PATCH /plants/{id}/care-plan': expectOwnerOnly(({ plant }) => ({
    params: { id: plant.id },
    body: { kind: 'mow', isEnabled: true },
  })),
  'POST /tasks/{id}/skip': expectOwnerOnly(async ({ owner }) => {
    const weed = await addPlant(owner, { speciesName: 'Taraxacum' });
    const task = (await listTasks(owner)).find(
      ({ plantId, type }) => plantId === weed.id && type === 'remove',
    );
    return { params: { id: String(task?.id) } };
  }),
  'GET /agenda/reminders': expectAnyUser(),
  'GET /tasks': expectAnyUser(),
  'GET /tasks/changes': expectAnyUser(),
  'POST /tasks': expectOwnerOnly((scenario) => ({ body: createTaskInput(scenario) })),
  'GET /tasks/{id}': expectOwnTask(),
  'PATCH /tasks/{id}': expectOwnTask({}),
  'DELETE /tasks/{id}/snooze': expectOwnTask(),
  'DELETE /tasks/{id}': expectOwnTask(),
  'POST /tasks/{id}/complete': expectOwnTask({}),
  'POST /tasks/{id}/snooze': expectOwnTask({}),
  'POST /tasks/complete': taskBatch,
  'POST /tasks/undo': taskBatch,
  'POST /waterings': expectOwnerOnly((scenario) => ({ body: createWateringInput(scenario) })),
  'PATCH /waterings/{id}': expectOwnWatering({ wateredOn: '2020-01-01' }),
  'DELETE /waterings/{id}': expectOwnWatering(),
};
