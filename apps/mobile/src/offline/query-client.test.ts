import { afterEach, expect, test } from '@jest/globals';
import { ApiError } from '../services/api-error';
import { queryClient } from './query-client';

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
