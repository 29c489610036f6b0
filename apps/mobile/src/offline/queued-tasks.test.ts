import { describe, expect, test } from '@jest/globals';
import { toTaskBatch } from '../utils/provisional-watering';
import { applyQueueToTasks, applyWateringToPlant, createQueueIndex } from './queued-tasks';

const TODAY = '2027-06-10';
const OPEN_TASK = { id: 'a', type: 'water', plantId: 'fern', state: 'pending', dueOn: TODAY };
const DONE_TASK = { ...OPEN_TASK, state: 'done', completedOn: TODAY };

function createQueue(...actions) {
  return createQueueIndex(actions.map((action) => ({ action, taskIds: ['a'], tappedOn: TODAY })));
}

test('a queued completion overrides a skip', () => {
  const task = { ...OPEN_TASK, state: 'skipped', skipReason: 'rain expected' };

  expect(applyQueueToTasks([task], createQueue('complete'))).toMatchObject([
    { state: 'done', skipReason: null },
  ]);
});

test("a task's latest queue item applies", () => {
  expect(applyQueueToTasks([DONE_TASK], createQueue('undo', 'complete'))).toEqual([DONE_TASK]);
});

test('a queued undo replaces the next watering with the reopened one', () => {
  const successor = { ...OPEN_TASK, id: 'b', dueOn: '2027-06-17' };

  expect(applyQueueToTasks([DONE_TASK, successor], createQueue('undo'))).toMatchObject([OPEN_TASK]);
});

test('a reopened watering makes its plant due again', () => {
  const plant = { wateringEveryDays: 7, nextWateringOn: '2027-06-17' };

  expect(applyWateringToPlant(plant, OPEN_TASK).nextWateringOn).toBe(TODAY);
});

test.each([
  [['2027-06-13'], { intervalDays: 4, weekdays: [3, 7], maxShiftDays: 1, endsOn: null }],
  [[], null],
])('a queued watering is followed by %j with the cycle %j', (expectedDates, wateringCycle) => {
  const watering = { ...OPEN_TASK, wateringCycle, plant: { id: 'fern', wateringEveryDays: 4 } };

  const [, ...nextWaterings] = applyQueueToTasks([watering], createQueue('complete'));

  expect(nextWaterings.map((task) => task.dueOn)).toEqual(expectedDates);
});

describe('after a queued watering of a 2-day plant', () => {
  const watering = { ...OPEN_TASK, plant: { id: 'fern', wateringEveryDays: 2 } };
  const [, nextWatering] = applyQueueToTasks([watering], createQueue('complete'));

  test('the next one is due two days later', () => {
    expect(nextWatering).toMatchObject({ state: 'pending', dueOn: '2027-06-12' });
  });

  test('the next one is sent by its plant', () => {
    expect(toTaskBatch([nextWatering.id])).toEqual({ taskIds: [], wateredPlantIds: ['fern'] });
  });
});
