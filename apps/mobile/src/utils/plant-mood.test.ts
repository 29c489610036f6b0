import { expect, test } from '@jest/globals';
import { getPlantMood, indicatesThirst } from './plant-mood';

const TODAY = '2027-06-10';
const DUE_WATERING = { type: 'water', state: 'pending', dueOn: TODAY, moistUntil: null };

test.each([
  ['a due watering without a soil estimate', true, {}],
  ['a due watering whose soil dries today', true, { moistUntil: TODAY }],
  ['a due watering whose soil is still moist', false, { moistUntil: '2027-06-11' }],
  ['a due watering that waits for dry soil', false, { problem: 'Root rot' }],
  ['a skipped watering', false, { state: 'skipped' }],
  ['a due harvest', false, { type: 'harvest' }],
])('%s indicates thirst: %s', (_name, expected, overrides) => {
  expect(indicatesThirst({ ...DUE_WATERING, ...overrides }, TODAY)).toBe(expected);
});

test('a worsening plant looks sick although its status is recovering', () => {
  expect(getPlantMood({ status: 'recovering', isWorsening: true }, false)).toBe('sick');
});
