import { expect, test } from '@jest/globals';
import { canSnoozeTask, findLockedTaskIds } from './task-state';

const TODAY = '2027-06-10';
const NEXT_WATERING = { id: 'next', type: 'water', plantId: 'a', state: 'pending' };
const DONE_WATERING = { ...NEXT_WATERING, id: 'done', state: 'done', completedOn: TODAY };

test('a frost task cannot be snoozed', () => {
  expect(canSnoozeTask({ state: 'pending', type: 'check', origin: 'frost' })).toBe(false);
});

test("today's watering locks the plant's next one", () => {
  expect(findLockedTaskIds([DONE_WATERING, NEXT_WATERING], TODAY)).toEqual(new Set(['next']));
});

test.each([
  ["yesterday's watering", { completedOn: '2027-06-09' }],
  ["another plant's watering", { plantId: 'b' }],
  ['a harvest', { type: 'harvest' }],
])('%s locks no task', (_name, overrides) => {
  const tasks = [{ ...DONE_WATERING, ...overrides }, NEXT_WATERING];

  expect(findLockedTaskIds(tasks, TODAY)).toEqual(new Set());
});
