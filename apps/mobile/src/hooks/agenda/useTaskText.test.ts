import { beforeAll, expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { activateLanguage } from '../../locales/i18n';
import { useTaskText } from './useTaskText';

jest.mock('../queries/user', () => ({ useUser: () => ({}) }));

const TODAY = '2027-06-10';
const WATERING = {
  type: 'water',
  origin: 'interval',
  state: 'pending',
  dueOn: TODAY,
  plant: { wateringEveryDays: 7 },
  forecastValue: null,
  windowEndsOn: null,
  frostPlants: [],
};

function getTaskText(overrides) {
  return renderHook(() => useTaskText({ ...WATERING, ...overrides }, TODAY)).result.current;
}

beforeAll(() => activateLanguage('en'));

test.each([
  ['Every 7 days', {}],
  ['Every 7 days; 3 days late', { dueOn: '2027-06-07' }],
  ['Root rot: water only once the soil has dried', { problem: 'Root rot', dueOn: '2027-06-07' }],
  ['Root rot', { type: 'treat', origin: 'diagnosis', problem: 'Root rot' }],
  ['Earlier: the soil is dry', { wateringReason: 'soilDry', moistUntil: TODAY }],
  ['Every 7 days', { dueOn: '2027-06-07', moistUntil: '2027-06-12' }],
  ['Every 7 days; Later: it has rained', { wateringReason: 'rainFell' }],
  ['Every 7 days; Moved to your watering day', { wateringReason: 'round' }],
  ['Long dry spell: water deeply', { wateringReason: 'drought', moistUntil: TODAY }],
  ['Every 7 days; Snoozed', { state: 'snoozed' }],
  ['Every 7 days; Weather unavailable', { weatherTag: 'weather unavailable' }],
  [
    'Every 7 days; A day early for heat (32 °C)',
    { weatherTag: 'moved for heat', forecastValue: 32 },
  ],
  [
    'Skipped: ground frozen (0 °C)',
    { state: 'skipped', skipReason: 'ground frozen', forecastValue: 0 },
  ],
  [
    'In season until July 31',
    { type: 'prune', origin: 'season', dueOn: '2027-06-01', windowEndsOn: '2027-07-31' },
  ],
])('gives the reasons "%s"', (expected, overrides) => {
  const texts = getTaskText(overrides).reasons.map((reason) => reason.text);

  expect(texts.join('; ').replace(/\s/g, ' ')).toBe(expected);
});

test('a frost task lists each plant name once', () => {
  const frostPlants = ['Basil', 'Tomato', 'Basil'].map((commonName) => ({ commonName }));

  expect(getTaskText({ type: 'check', origin: 'frost', plant: null, frostPlants }).detail).toBe(
    'Basil, Tomato',
  );
});

test('a prune task names its method', () => {
  expect(getTaskText({ type: 'prune', pruneMethod: 'pinchTips' }).action).toBe(
    'Pinch out the tips',
  );
});

test('a harvest task warns about a toxic lookalike', () => {
  const { reasons } = getTaskText({ type: 'harvest', origin: 'season', hasToxicLookalike: true });

  expect(reasons[1].text).toBe('Beware of poisonous lookalikes');
});
