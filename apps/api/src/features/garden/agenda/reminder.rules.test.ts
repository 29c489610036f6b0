import { addDays } from '@plotling/contract';
import { expect, test } from 'vitest';
import { planReminders } from './reminder.rules';

const createTask = (dueOn, overrides = {}) => ({
  id: dueOn,
  title: null,
  origin: 'interval',
  dueOn,
  remindAt: null,
  ...overrides,
});

function planLeipzigReminders(tasks, projectedDates = []) {
  const now = new Date('2027-03-26T12:00:00Z');
  return planReminders({ now, timeZone: 'Europe/Berlin', reminderHour: 8, tasks, projectedDates });
}

test('120 tasks give one digest a day at 08:00 across the daylight saving change', () => {
  const tasks = Array.from({ length: 120 }, (_, index) =>
    createTask(addDays('2027-03-27', index % 2)),
  );

  expect(planLeipzigReminders(tasks).upcoming.map((reminder) => reminder.remindAt)).toEqual([
    '2027-03-27T07:00:00.000Z',
    '2027-03-28T06:00:00.000Z',
  ]);
});

test("a task's own remindAt adds a reminder", () => {
  const task = createTask('2027-03-27', {
    title: 'Mow',
    remindAt: new Date('2027-03-27T15:00:00Z'),
  });

  expect(planLeipzigReminders([task]).upcoming).toMatchObject([
    { kind: 'digest' },
    { kind: 'task', taskTitle: 'Mow' },
  ]);
});

test('only the 64 soonest reminders are pending', () => {
  const tasks = Array.from({ length: 100 }, (_, index) => createTask(addDays('2027-03-27', index)));

  expect(planLeipzigReminders(tasks.reverse()).upcoming.at(-1).id).toBe(
    `digest-${addDays('2027-03-27', 63)}`,
  );
});

test("an overdue task is in today's and tomorrow's digest", () => {
  expect(planLeipzigReminders([createTask('2027-03-01')])).toMatchObject({
    due: [{ id: 'digest-2027-03-26' }],
    upcoming: [{ id: 'digest-2027-03-27' }],
  });
});

test('a projected watering gets a digest', () => {
  expect(planLeipzigReminders([], ['2027-04-02']).upcoming).toMatchObject([
    { id: 'digest-2027-04-02' },
  ]);
});

test("yesterday's evening digest stays due in the morning while its task is open", () => {
  const { due } = planReminders({
    now: new Date('2027-06-11T05:00:00Z'),
    timeZone: 'Europe/Berlin',
    reminderHour: 19,
    tasks: [{ type: 'water', origin: 'interval', dueOn: '2027-06-10' }],
    projectedDates: [],
  });

  expect(due).toMatchObject([{ id: 'digest-2027-06-10' }]);
});
