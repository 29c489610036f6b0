import { expect, jest, test } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createGarden, updateGarden } from '../../services/gardens';
import { useCompleteOnboarding } from './gardens';

jest.mock('../../services/gardens');
jest.mock('../../services/user');

const queryClient = new QueryClient({
  defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
});

function QueryWrapper({ children }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

test('onboarding saves a garden name that was edited after a lost reply', async () => {
  createGarden.mockRejectedValueOnce(new Error('no reply'));
  createGarden.mockResolvedValueOnce({ id: 'garden', name: 'First' });
  updateGarden.mockResolvedValueOnce({ id: 'garden', name: 'Edited' });
  const { result } = renderHook(useCompleteOnboarding, { wrapper: QueryWrapper });
  act(() => result.current.mutate({ name: 'First' }));
  await waitFor(() => expect(result.current.isError).toBe(true));

  act(() => result.current.mutate({ name: 'Edited' }));
  await waitFor(() => expect(result.current.isSuccess).toBe(true));

  expect(updateGarden).toHaveBeenCalledWith('garden', { name: 'Edited' });
});
