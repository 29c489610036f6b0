import { expect, test } from '@jest/globals';
import { buildAgendaRows } from './agenda-rows';

const TODAY = '2027-06-10';

function listRowKeys(tasks) {
  return buildAgendaRows(tasks, TODAY).map((row) => row.key);
}

test('puts one heading before the tasks of each day', () => {
  const tasks = [
    { id: 'a', dueOn: '2027-06-12' },
    { id: 'b', dueOn: TODAY },
    { id: 'c', dueOn: '2027-06-12' },
  ];

  expect(listRowKeys(tasks)).toEqual([TODAY, 'b', '2027-06-12', 'a', 'c']);
});

test('groups a day by zone, after the tasks without one', () => {
  const tasks = [
    { id: 'a', dueOn: TODAY, plant: { zone: 'Bed' } },
    { id: 'b', dueOn: TODAY },
    { id: 'c', dueOn: TODAY, plant: { zone: 'Bed' } },
  ];

  expect(listRowKeys(tasks)).toEqual([TODAY, 'b', `${TODAY}/Bed`, 'a', 'c']);
});

const createWaterings = (count, zone, overrides = {}) =>
  Array.from({ length: count }, (_, index) => ({
    id: `${zone}-${index}`,
    type: 'water',
    origin: 'interval',
    dueOn: TODAY,
    plant: { zone },
    ...overrides,
  }));

test.each([
  ["a zone's waterings", createWaterings(2, 'Bed'), ['round']],
  ['three waterings without a zone', createWaterings(3, null), ['task', 'task', 'task']],
  ['four waterings without a zone', createWaterings(4, null), ['round']],
  [
    "a zone's due and skipped waterings",
    [...createWaterings(2, 'Bed'), ...createWaterings(2, 'Bed', { skipReason: 'rain expected' })],
    ['zone', 'round', 'round'],
  ],
  [
    "a zone's prune tasks",
    createWaterings(2, 'Bed', { type: 'prune', origin: 'season' }),
    ['zone', 'task', 'task'],
  ],
])('gives the row types of %s', (_name, tasks, expected) => {
  expect(buildAgendaRows(tasks, TODAY).map((row) => row.type)).toEqual(['day', ...expected]);
});

test('sorts an accented name with its base letter', () => {
  const tasks = [
    { id: 'a', dueOn: TODAY, title: 'Zucchini' },
    { id: 'b', dueOn: TODAY, title: 'Épinard' },
  ];

  expect(listRowKeys(tasks)).toEqual([TODAY, 'b', 'a']);
});

test('lists an overdue task under today', () => {
  expect(listRowKeys([{ id: 'a', dueOn: '2027-06-01' }])).toEqual([TODAY, 'a']);
});

test('keeps a task that was done early under its due date', () => {
  const task = { id: 'a', dueOn: '2027-06-12', state: 'done', completedOn: TODAY };

  expect(listRowKeys([task])).toEqual(['2027-06-12', 'a']);
});

test('omits a cached task that was done on an earlier day', () => {
  const task = { id: 'a', dueOn: '2027-06-09', state: 'done', completedOn: '2027-06-09' };

  expect(listRowKeys([task])).toEqual([]);
});
