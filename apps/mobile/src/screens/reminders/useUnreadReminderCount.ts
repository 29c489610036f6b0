import { useDueReminders } from '../../hooks/queries/reminders';
import { usePreferencesStore } from '../../stores/preferences-store';

export function useUnreadReminderCount(): number {
  const { data: reminders = [] } = useDueReminders();
  const readUntil = usePreferencesStore((state) => state.remindersReadUntil);
  return reminders.filter((reminder) => reminder.remindAt > readUntil).length;
}
