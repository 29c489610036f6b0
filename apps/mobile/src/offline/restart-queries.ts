import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Invalidation alone does not restart a first fetch, whose reply may predate the change. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}
