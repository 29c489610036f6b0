/* global jest */
// Replaces the native halves that jest-expo does not, with each library's own mock.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native provides this global on a device; here it never connects.
globalThis.WebSocket = class {
  static OPEN = 1;
  addEventListener() {}
  send() {}
  close() {}
};
// These libraries ship no mock.
jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: {
      scheme: 'plotling',
      version: jest.requireActual('../../apps/mobile/package.json').version,
      extra: { apiUrl: 'https://api.plotling.test' },
    },
  },
}));

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  return { ...zustand, create: jest.requireActual('./stores').trackStores(zustand.create) };
});
// There is no layout pass, and FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 40 }),
  };
});
