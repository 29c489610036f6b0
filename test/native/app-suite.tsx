// Runs the whole app, with its real device services, against a real server.
import { toast } from '@backpackapp-io/react-native-toast';
import { afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure, renderAsync } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { App } from '../../apps/mobile/src/App';
import { deviceServices } from '../../apps/mobile/src/device';
import { activateLanguage } from '../../apps/mobile/src/locales/i18n';
import { clearQueryCache } from '../../apps/mobile/src/offline/query-client';
import { apiClient } from '../../apps/mobile/src/services/api-client';
import { FormData, network, sendRequest, WebSocket } from './network';
import { phone, resetPhone } from './phone';
import { server } from './server';
import { resetStores } from './stores';

export { network, server };

/** 10:00 in Leipzig on a Thursday. */
export const SUITE_START_TIME = '2027-06-10T08:00:00Z';

/** Only `Date` is replaced, since requests to the server need real timers. */
const REAL_TIMER_APIS = [
  ...['Immediate', 'Interval', 'Timeout'].flatMap((name) => [`set${name}`, `clear${name}`]),
  ...['AnimationFrame', 'IdleCallback'].flatMap((name) => [`request${name}`, `cancel${name}`]),
  ...['hrtime', 'nextTick', 'performance', 'queueMicrotask'],
];

/** Sets the clocks of the phone and the server, which then keep running. */
export async function setTime(instant) {
  jest.setSystemTime(new Date(instant));
  await server.setTime(instant);
}

/** Launches the app; signed out when `user` is null. */
export async function openApp(user) {
  if (user) await deviceServices.tokenStore.writeToken(user.token);
  const services = { ...deviceServices, apiUrl: server.apiUrl };
  await renderAsync(<App services={services} />);
  // Replies arrive at any time, so React cannot demand `act` around their updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export async function closeApp() {
  await cleanupAsync();
  toast.remove();
  network.closeSockets();
}

/** Airplane mode. */
export async function setOffline(isOffline) {
  network.isOffline = isOffline;
  if (isOffline) network.closeSockets();
  phone.isConnected = !isOffline;
  const state = await NativeModules.RNCNetInfo.getCurrentState();
  await act(async () => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state));
}

// On a slow machine, a toast could expire before the test's next query.
const showSuccessToast = toast.success;
toast.success = (message, options) => showSuccessToast(message, { ...options, duration: 60_000 });

configure({ asyncUtilTimeout: 60_000 });
Object.assign(globalThis, { FormData, WebSocket });
apiClient.defaults.adapter = (config) => sendRequest(config, apiClient.getUri(config));

beforeEach(async () => {
  jest.clearAllMocks();
  await server.reset(SUITE_START_TIME);
  jest.useFakeTimers({
    now: new Date(SUITE_START_TIME),
    advanceTimers: true,
    doNotFake: REAL_TIMER_APIS,
  });
  network.reset();
});

afterEach(async () => {
  await closeApp();
  await clearQueryCache();
  resetStores();
  await activateLanguage('en');
  await AsyncStorage.clear();
  resetPhone();
  onlineManager.setOnline(true);
});
