import { beforeEach, expect, jest, test } from '@jest/globals';
import { BackgroundTaskResult } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundRefresh } from '../device/background-task';
import { appRelease } from '../device/app-release';
import { notifications } from '../device/notifications';
import { activateLanguage } from '../locales/i18n';
import { createQueueIndex } from '../offline/queued-tasks';
import { apiClient } from './api-client';
import { listDueReminders, omitCompletedReminders, scheduleReminders } from './reminders';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => undefined,
}));

const DIGEST = {
  id: 'digest-2099-03-27',
  kind: 'digest',
  remindAt: '2099-03-27T07:00:00.000Z',
  taskTitle: null,
};

beforeEach(async () => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await activateLanguage('en');
});

test('schedules a digest at its time, under its id', async () => {
  await scheduleReminders(notifications, [DIGEST]);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        identifier: DIGEST.id,
        content: { title: 'Time to look at your agenda' },
        trigger: { type: 'date', date: new Date(DIGEST.remindAt) },
      },
    ],
  ]);
});

test('cancels only the notifications that are no longer planned', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: DIGEST.id },
    { identifier: 'task-deleted' },
  ]);

  await scheduleReminders(notifications, [DIGEST]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['task-deleted']]);
});

test('does not schedule a cached reminder whose time has passed', async () => {
  await scheduleReminders(notifications, [{ ...DIGEST, remindAt: '2020-03-27T07:00:00.000Z' }]);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('schedules nothing without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await scheduleReminders(notifications, [DIGEST]);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('omits the reminder of a task whose completion is queued', () => {
  const queue = createQueueIndex([{ action: 'complete', taskIds: ['a'] }]);

  expect(omitCompletedReminders([DIGEST, { id: 'task-a' }], queue)).toEqual([DIGEST]);
});

test('a digest that became due offline replaces the earlier one', () => {
  const earlierDigest = { ...DIGEST, remindAt: '2099-03-26T07:00:00.000Z' };
  const reminders = { due: [earlierDigest], upcoming: [DIGEST] };

  expect(listDueReminders(reminders, Date.parse(DIGEST.remindAt))).toEqual([DIGEST]);
});

test('the background task schedules the reminders from the server', async () => {
  apiClient.defaults.adapter = async () => ({ status: 200, data: { due: [], upcoming: [DIGEST] } });
  const tokenStore = { readToken: async () => 'stored-token' };
  registerBackgroundRefresh({
    apiUrl: 'https://api.plotling.test',
    appRelease,
    tokenStore,
    notifications,
  });
  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});
