import type { ComponentType } from 'react';
import { ReminderSection } from '../screens/reminders/ReminderSection';
import { useUnreadReminderCount } from '../screens/reminders/useUnreadReminderCount';

/** The sections behind the bell, from top to bottom. Each renders its own heading and states. */
export const BELL_SECTIONS: Record<string, ComponentType> = {
  reminders: ReminderSection,
};

/** One count for each section. */
export function useUnreadCounts(): number[] {
  return [useUnreadReminderCount()];
}
