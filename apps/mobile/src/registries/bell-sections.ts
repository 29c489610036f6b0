import type { ComponentType } from 'react';
import { useUnreadActivityCount } from '../hooks/queries/activity';
import { ActivitySection } from '../screens/activity/ActivitySection';
import { ReminderSection } from '../screens/reminders/ReminderSection';
import { useUnreadReminderCount } from '../screens/reminders/useUnreadReminderCount';

/** The sections behind the bell, from top to bottom. Each renders its own heading and states. */
export const BELL_SECTIONS: Record<string, ComponentType> = {
  reminders: ReminderSection,
  activity: ActivitySection,
};

/** One count for each section. */
export function useUnreadCounts(): number[] {
  return [useUnreadReminderCount(), useUnreadActivityCount()];
}
