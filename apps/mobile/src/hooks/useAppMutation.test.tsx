import { expect, jest, test } from '@jest/globals';
import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useAppMutation } from './useAppMutation';

function renderQueryWithMutation(queryFn, invalidates) {
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
  const useQueryWithMutation = () => ({
    data: useQuery({ queryKey: ['plants', 'list'], queryFn }).data,
    mutate: useAppMutation({ mutationFn: async () => undefined, invalidates }).mutateAsync,
  });
  return renderHook(useQueryWithMutation, { wrapper }).result;
}

test('restarts a query whose first fetch is still pending', async () => {
  const queryFn = jest.fn(async () => 'Basil').mockReturnValueOnce(new Promise(() => {}));
  const result = renderQueryWithMutation(queryFn, ['plants']);

  await act(() => result.current.mutate());

  await waitFor(() => expect(result.current.data).toBe('Basil'));
});

test.each([
  { invalidates: ['forum', ['plants', 'detail']], expectedRefetchCount: 0 },
  { invalidates: ['plants', ['plants', 'list']], expectedRefetchCount: 1 },
])(
  'refetches $expectedRefetchCount times for $invalidates',
  async ({ invalidates, expectedRefetchCount }) => {
    const queryFn = jest.fn(async () => 'Basil');
    const result = renderQueryWithMutation(queryFn, invalidates);
    await waitFor(() => expect(result.current.data).toBe('Basil'));
    queryFn.mockClear();

    await act(() => result.current.mutate());

    expect(queryFn).toHaveBeenCalledTimes(expectedRefetchCount);
  },
);
