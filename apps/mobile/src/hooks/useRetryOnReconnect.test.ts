import { expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useRetryOnReconnect } from './useRetryOnReconnect';

function countRetries(eventNames) {
  const onRetry = jest.fn();
  const { rerender } = renderHook((isInterrupted) => useRetryOnReconnect(isInterrupted, onRetry), {
    initialProps: false,
  });
  const events = {
    offline: () => act(() => onlineManager.setOnline(false)),
    online: () => act(() => onlineManager.setOnline(true)),
    failure: () => rerender(true),
    pending: () => rerender(false),
  };
  for (const eventName of eventNames) events[eventName]();
  return onRetry.mock.calls.length;
}

test('retries an interrupted request on reconnection', () => {
  expect(countRetries(['offline', 'failure', 'online'])).toBe(1);
});

test('retries a request that reports its failure after the reconnection', () => {
  expect(countRetries(['offline', 'online', 'failure'])).toBe(1);
});

test('does not repeat a retry that fails', () => {
  expect(countRetries(['offline', 'failure', 'online', 'pending', 'failure'])).toBe(1);
});

test('does not retry while the device stays online', () => {
  expect(countRetries(['failure'])).toBe(0);
});

test('does not retry without a failure', () => {
  expect(countRetries(['offline', 'online'])).toBe(0);
});
