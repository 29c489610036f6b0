import { addDays, hasTaskWindow, LIMITS, type Reminder, type Reminders } from '@plotling/contract';
import { getInstantAtHour, getLocalDate } from '../../../lib/local-time';
import type { TaskEntity } from './task.entity';

export interface ReminderInput {
  now: Date;
  timeZone: string;
  reminderHour: number;
  /** Open tasks that are not skipped. */
  tasks: Pick<TaskEntity, 'id' | 'title' | 'type' | 'origin' | 'dueOn' | 'remindAt'>[];
  /** Dates of projected waterings and repeats, so that digests continue while the app stays closed. */
  projectedDates: string[];
}

export function planReminders(input: ReminderInput): Reminders {
  const reminders = [...planDigests(input), ...input.tasks.flatMap(planTaskReminders)];
  reminders.sort((first, second) => first.remindAt.localeCompare(second.remindAt));

  const now = input.now.toISOString();
  const due = reminders.filter((reminder) => reminder.remindAt <= now).reverse();
  const upcoming = reminders.filter((reminder) => reminder.remindAt > now);
  return {
    due: due.slice(0, LIMITS.pendingReminders),
    upcoming: upcoming.slice(0, LIMITS.pendingReminders),
  };
}

function planDigests({
  now,
  timeZone,
  reminderHour,
  tasks,
  projectedDates,
}: ReminderInput): Reminder[] {
  const today = getLocalDate(now, timeZone);
  const dates = new Set([...tasks.map((task) => task.dueOn), ...projectedDates]);

  const hasHourPassed = getInstantAtHour(today, reminderHour, timeZone) <= now;
  // Until today's digest is due, yesterday's stays under the bell while its tasks are open.
  const firstDate = hasHourPassed ? today : addDays(today, -1);
  for (const date of [firstDate, addDays(firstDate, 1)]) {
    // Work left undone is in the next digest too, but a window is announced only once.
    if (tasks.some((task) => task.dueOn < date && !hasTaskWindow(task))) dates.add(date);
  }

  return [...dates]
    .filter((date) => date >= firstDate)
    .map((date) => ({
      id: `digest-${date}`,
      kind: 'digest',
      remindAt: getInstantAtHour(date, reminderHour, timeZone).toISOString(),
      taskTitle: null,
    }));
}

function planTaskReminders({ id, title, remindAt }: ReminderInput['tasks'][number]): Reminder[] {
  if (!remindAt) return [];
  return [{ id: `task-${id}`, kind: 'task', remindAt: remindAt.toISOString(), taskTitle: title }];
}
