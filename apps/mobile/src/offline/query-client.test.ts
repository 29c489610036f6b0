import { afterEach, expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '../services/api-error';
import { queryClient, subscribeToDeviceState } from './query-client';

const queryKey = ['post'];

async function failRefetch(errorCode) {
  queryClient.setQueryData(queryKey, 'cached');
  const queryFn = () => Promise.reject(new ApiError(errorCode, 'request failed'));
  await queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });
}

afterEach(() => queryClient.clear());

test.each(['notFound', 'forbidden'])('drops the cached data after %s', async (errorCode) => {
  await failRefetch(errorCode);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('keeps the cached data after a timeout', async () => {
  await failRefetch('timeout');

  expect(queryClient.getQueryData(queryKey)).toBe('cached');
});

test('detects the connection without a request', async () => {
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  onlineManager.setOnline(false);

  subscribeToDeviceState();
  await new Promise((resolve) => setTimeout(resolve));

  expect(onlineManager.isOnline()).toBe(true);
  expect(globalThis.fetch).not.toHaveBeenCalled();
});
