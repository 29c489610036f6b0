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

test('lists an overdue task under today', () => {
  expect(listRowKeys([{ id: 'a', dueOn: '2027-06-01' }])).toEqual([TODAY, 'a']);
});

test('lists a task that was done early under its completion date', () => {
  const task = { id: 'a', dueOn: '2027-06-12', state: 'done', completedOn: TODAY };

  expect(listRowKeys([task])).toEqual([TODAY, 'a']);
});
