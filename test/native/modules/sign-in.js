import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { DeviceEventEmitter } from 'react-native';
import { emitAppState, emitLink, phone } from '../phone';

export const signInModules = {
  ExpoCrypto: {
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  },
  ExpoLinking: {
    getLinkingURL: () => phone.lastLink,
    clearInitialURL: () => void (phone.lastLink = null),
    addListener: (_eventName, listener) => DeviceEventEmitter.addListener('url', listener),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => phone.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void phone.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
  },
  ExpoWebBrowser: {
    /** iOS returns the redirect to the caller only. */
    openAuthSessionAsync: (url) =>
      new Promise((resolve) => {
        const redirect = (redirectUrl) => resolve({ type: 'success', url: redirectUrl });
        phone.browserTabs.push({ url, redirect });
      }),
    /** Android resolves at once, and delivers the redirect as a link before it resumes the app. */
    async openBrowserAsync(url) {
      function redirect(redirectUrl) {
        emitLink(redirectUrl);
        emitAppState('active');
      }
      phone.browserTabs.push({ url, redirect });
      emitAppState('background');
      return { type: 'opened' };
    },
  },
};
