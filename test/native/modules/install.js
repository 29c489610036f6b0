// Installs the native module mocks. The libraries' own JavaScript runs on top of them.
import { jest } from '@jest/globals';
import { AppState, DeviceEventEmitter, Linking, NativeModules, View } from 'react-native';
import { phone } from '../phone';
import { mediaModules } from './media';
import { EMITTER_METHODS, notificationModules } from './notifications';
import { signInModules } from './sign-in';

const expoModules = { ...mediaModules, ...notificationModules, ...signInModules, ExpoGo: null };

// jest-expo's generated mocks, which return nothing, remain for every other module.
const expoCore = jest.requireMock('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requireGeneratedMock = expoCore[functionName];
  expoCore[functionName] = (name) =>
    name in expoModules ? expoModules[name] : requireGeneratedMock(name);
}

/** jest-expo defines some modules as getters, which ignore an assignment. */
function defineNativeModule(name, value) {
  Object.defineProperty(NativeModules, name, { value, configurable: true });
}

defineNativeModule('RNCNetInfo', {
  ...EMITTER_METHODS,
  configure() {},
  getCurrentState: async () => ({
    type: phone.isConnected ? 'wifi' : 'none',
    isConnected: phone.isConnected,
  }),
});
defineNativeModule('ActionSheetManager', {
  showShareActionSheetWithOptions({ message }, _onFailure, onSuccess) {
    phone.sharedItems.push({ message });
    onSuccess(true);
  },
});
for (const kind of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  defineNativeModule(`RNC${kind}Picker`, { open: jest.fn(), dismiss: jest.fn() });
}

// Home's menu opens once its button is measured.
View.prototype.measureInWindow.mockImplementation((reportFrame) => reportFrame(0, 0, 44, 44));

// React Native's preset replaces these two with functions that never report an event.
Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(type, listener),
);
AppState.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener('appStateDidChange', (event) => {
    if (type === 'change') listener(event.app_state);
  }),
);
