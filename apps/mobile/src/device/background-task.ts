import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { refreshRemindersInBackground } from '../services/background-refresh';
import type { DeviceServices } from '../types/device-services';

const TASK_NAME = 'refresh-reminders';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

/** Call at the top level of an entry point: a background launch mounts no component. */
export function registerBackgroundRefresh(services: DeviceServices): void {
  defineTask(TASK_NAME, async () => {
    try {
      await refreshRemindersInBackground(services);
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(console.error);
}
