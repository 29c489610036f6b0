import type { Reminder, Reminders } from '@plotling/contract';
import { i18n } from '../locales/i18n';
import type { LocalNotification, NotificationService } from '../types/device-services';
import type { QueueIndex } from '../offline/queued-tasks';
import { serializeCalls } from '../utils/serialize-calls';
import { callApi } from './call-api';

export function fetchReminders(): Promise<Reminders> {
  return callApi('GET /agenda/reminders');
}

/** Newest first, including those that became due after the fetch. Only the newest digest is kept. */
export function listDueReminders({ due, upcoming }: Reminders, nowMs: number): Reminder[] {
  const elapsed = upcoming.filter((reminder) => Date.parse(reminder.remindAt) <= nowMs);
  const reminders = [...elapsed.reverse(), ...due];
  const newestDigest = reminders.find((reminder) => reminder.kind === 'digest');
  return reminders.filter((reminder) => reminder.kind !== 'digest' || reminder === newestDigest);
}

/** Leaves out the reminders of tasks whose completion is still in the queue. */
export function omitCompletedReminders(reminders: Reminder[], queue: QueueIndex): Reminder[] {
  return reminders.filter(({ id }) => queue.get(id.replace('task-', ''))?.action !== 'complete');
}

/** Makes `reminders` the only scheduled notifications. Without the permission there are none. */
export const scheduleReminders = serializeCalls(
  async (notifications: NotificationService, reminders: Reminder[]) => {
    const isGranted = (await notifications.getPermission()) === 'granted';
    const futureReminders = isGranted
      ? reminders.filter(({ remindAt }) => Date.parse(remindAt) > Date.now())
      : [];
    const futureIds = new Set(futureReminders.map((reminder) => reminder.id));

    // Cancelling comes first, so that the count never exceeds the iOS limit.
    for (const id of await notifications.listScheduledIds()) {
      if (!futureIds.has(id)) await notifications.cancel(id);
    }
    for (const reminder of futureReminders) {
      await notifications.schedule(createNotification(reminder));
    }
  },
);

/** A digest names no task or count, since the forecast may change them before it is delivered. */
function createNotification({ id, kind, remindAt, taskTitle }: Reminder): LocalNotification {
  return {
    id,
    title: taskTitle ?? i18n.t('reminders:digestTitle'),
    body: i18n.t(`reminders:bodies.${kind}`),
    deliverAt: new Date(remindAt),
  };
}
