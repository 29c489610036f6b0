import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Props for a list or a `RefreshControl`. A pull refetches every mounted query. */
export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: refreshQueries };
}
