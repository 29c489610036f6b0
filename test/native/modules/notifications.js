import { DeviceEventEmitter } from 'react-native';
import { phone } from '../phone';
import { getPermission, requestPermission } from './permissions';

const TASK_EVENT = 'TaskManager.executeTask';
/** `NativeEventEmitter` requires these methods, and receives events from `DeviceEventEmitter`. */
export const EMITTER_METHODS = { addListener() {}, removeListeners() {} };

let reportTaskResult;

export const notificationModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: () => getPermission('notifications'),
    requestPermissionsAsync: () => requestPermission('notifications'),
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      phone.scheduledNotifications.set(identifier, { identifier, content, trigger });
      return identifier;
    },
    cancelScheduledNotificationAsync: async (id) => void phone.scheduledNotifications.delete(id),
    getAllScheduledNotificationsAsync: async () => [...phone.scheduledNotifications.values()],
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id) => void phone.notificationChannelIds.add(id),
  },
  ExpoNotificationsEmitter: {
    ...EMITTER_METHODS,
    getLastNotificationResponse: () => phone.lastNotificationResponse,
    clearLastNotificationResponse: () => void (phone.lastNotificationResponse = null),
  },
  ExpoNotificationsHandlerModule: EMITTER_METHODS,
  ExpoPushTokenManager: EMITTER_METHODS,
  ExpoBackgroundNotificationTasksModule: {},
  ExpoBadgeModule: {},
  ExpoNotificationCategoriesModule: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPresenter: {},
  ExpoTopicSubscriptionModule: {},
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoBackgroundTask: {
    // BackgroundTaskStatus.Available
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name) => void phone.backgroundTaskNames.add(name),
  },
  ExpoTaskManager: {
    ...EMITTER_METHODS,
    EVENT_NAME: TASK_EVENT,
    isTaskRegisteredAsync: async (name) => phone.backgroundTaskNames.has(name),
    notifyTaskFinishedAsync: async (_name, { result }) => reportTaskResult(result),
  },
};

/** Before `openApp`, this is the tap that launches the app. */
export function emitNotificationTap() {
  phone.lastNotificationResponse = { notification: { request: { content: {} } } };
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', phone.lastNotificationResponse);
}

/** Resolves to the result that the app's registered task reports to the system. */
export function runBackgroundTask() {
  const [taskName] = phone.backgroundTaskNames;
  return new Promise((resolve) => {
    reportTaskResult = resolve;
    DeviceEventEmitter.emit(TASK_EVENT, { executionInfo: { eventId: '1', taskName } });
  });
}
