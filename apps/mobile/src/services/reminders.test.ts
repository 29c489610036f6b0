import { beforeEach, expect, test } from '@jest/globals';
import { phone, resetPhone } from '../../../../test/native/phone';
import { notifications } from '../device/notifications';
import { activateLanguage } from '../locales/i18n';
import { createQueueIndex } from '../offline/queued-tasks';
import { listDueReminders, omitCompletedReminders, scheduleReminders } from './reminders';

const DIGEST = {
  id: 'digest-2099-03-27',
  kind: 'digest',
  remindAt: '2099-03-27T07:00:00.000Z',
  taskTitle: null,
};

beforeEach(async () => {
  resetPhone();
  phone.permissions.notifications = 'granted';
  await activateLanguage('en');
});

test('schedules a digest at its time, under its id', async () => {
  await scheduleReminders(notifications, [DIGEST]);

  expect(phone.scheduledNotifications.get(DIGEST.id)).toMatchObject({
    content: { title: 'Time to look at your agenda' },
    trigger: { type: 'date', timestamp: Date.parse(DIGEST.remindAt) },
  });
});

test('cancels only the notifications that are no longer planned', async () => {
  await scheduleReminders(notifications, [DIGEST, { ...DIGEST, id: 'task-deleted' }]);

  await scheduleReminders(notifications, [DIGEST]);

  expect([...phone.scheduledNotifications.keys()]).toEqual([DIGEST.id]);
});

test('does not schedule a cached reminder whose time has passed', async () => {
  await scheduleReminders(notifications, [{ ...DIGEST, remindAt: '2020-03-27T07:00:00.000Z' }]);

  expect(phone.scheduledNotifications.size).toBe(0);
});

test('schedules nothing without the permission', async () => {
  phone.permissions.notifications = 'denied';

  await scheduleReminders(notifications, [DIGEST]);

  expect(phone.scheduledNotifications.size).toBe(0);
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
