import { expect, test } from 'vitest';
import { addDiagnosis } from '../../../../../../test/support/diagnosis-fixtures';
import { addPlant, completeTask, listTasks } from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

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
