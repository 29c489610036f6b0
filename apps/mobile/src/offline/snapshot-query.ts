import type { Snapshot, SnapshotQuery, SnapshotReply } from '@plotling/contract';
import { queryOptions } from '@tanstack/react-query';
import type { AppQueryKey } from '../types/query-keys';

/** A stored list whose refetch transfers the items only if they changed. */
export function createSnapshotQueryOptions<Item>(
  queryKey: AppQueryKey,
  fetchSnapshot: (query: SnapshotQuery) => Promise<SnapshotReply<Item>>,
) {
  return queryOptions({
    queryKey,
    queryFn: async ({ client }): Promise<Snapshot<Item>> => {
      const cached = client.getQueryData<Snapshot<Item>>(queryKey);
      const { version, items } = await fetchSnapshot({ knownVersion: cached?.version });
      return { version, items: items ?? cached?.items ?? [] };
    },
  });
}
