import type {
  NotificationPermission,
  NotificationService,
} from '@plotling/mobile/src/types/device-services';

let permission: NotificationPermission = 'requestable';

/** Behaves like a phone whose user refuses the permission: reminders appear under the bell only. */
export const notifications: NotificationService = {
  getPermission: async () => permission,
  async requestPermission() {
    permission = 'denied';
    return permission;
  },
  schedule: async () => undefined,
  cancel: async () => undefined,
  listScheduledIds: async () => [],
  subscribeToTaps: () => () => undefined,
};
