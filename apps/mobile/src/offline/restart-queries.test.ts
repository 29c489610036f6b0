import { expect, jest, test } from '@jest/globals';
import { MutationObserver, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { queryClient } from './query-client';

jest.mock('../utils/toasts', () => ({ removeErrorToast: jest.fn() }));

test('a mutation restarts a query whose first fetch is still pending', async () => {
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockReturnValueOnce(Promise.resolve(['Basilikum']));
  const query = new QueryObserver(queryClient, { queryKey: ['plants'], queryFn });
  const unsubscribe = query.subscribe(() => {});

  await new MutationObserver(queryClient, {
    mutationFn: async () => 'de',
    gcTime: Infinity,
  }).mutate();

  await waitFor(() => expect(query.getCurrentResult().data).toEqual(['Basilikum']));
  unsubscribe();
});
