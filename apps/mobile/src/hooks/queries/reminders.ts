import type { Reminder, Reminders } from '@plotling/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { fetchReminders } from '../../services/reminders';
import { useNow } from '../useNow';

const remindersQuery = queryOptions({ queryKey: ['agenda', 'reminders'], queryFn: fetchReminders });

/** Newest first, including those whose time has come since the fetch. */
function listDueReminders({ due, upcoming }: Reminders, nowMs: number): Reminder[] {
  const elapsed = upcoming.filter((reminder) => Date.parse(reminder.remindAt) <= nowMs);
  return [...elapsed.reverse(), ...due];
}

export function useDueReminders() {
  const nowMs = useNow();
  return useQuery({ ...remindersQuery, select: (reminders) => listDueReminders(reminders, nowMs) });
}
