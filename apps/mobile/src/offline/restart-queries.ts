import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';
import type { QueryTargets } from '../types/query-keys';

/** Refetches the mounted queries among `targets` once each, and marks the others stale. */
export async function restartQueries(
  queryClient: QueryClient,
  targets: QueryTargets,
): Promise<void> {
  const isTarget = (query: Query) =>
    targets.some((target) =>
      matchQuery({ queryKey: typeof target === 'string' ? [target] : target }, query),
    );

  // Invalidation alone does not restart a first fetch, whose reply may predate the change.
  await queryClient.cancelQueries({
    predicate: (query) => query.state.data === undefined && isTarget(query),
  });
  await queryClient.invalidateQueries({ predicate: isTarget });
}
