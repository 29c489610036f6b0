import { restoreCompletionQueue, useCompletionQueueStore } from '../offline/completion-queue-store';
import { restorePreferences } from '../stores/preferences-store';
import { useSessionStore } from '../stores/session-store';
import type { DeviceServices } from '../types/device-services';
import { createQueueIndex } from '../offline/queued-tasks';
import { getErrorCode } from './api-error';
import { fetchReminders, omitCompletedReminders, scheduleReminders } from './reminders';
import { restoreSession } from './session';
import { syncTimeZone } from './time-zone';

/** Runs without the React tree, so it restores the state that it needs. */
export async function refreshRemindersInBackground(services: DeviceServices): Promise<void> {
  await Promise.all([restorePreferences(), restoreCompletionQueue(), restoreSession(services)]);
  if (!useSessionStore.getState().token) return;

  try {
    await syncTimeZone();
    const { upcoming } = await fetchReminders();
    const queue = createQueueIndex(useCompletionQueueStore.getState().items);
    await scheduleReminders(services.notifications, omitCompletedReminders(upcoming, queue));
  } catch (error) {
    if (getErrorCode(error) !== 'unauthorized') throw error;
    await scheduleReminders(services.notifications, []);
  }
}
