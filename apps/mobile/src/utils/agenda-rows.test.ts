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
