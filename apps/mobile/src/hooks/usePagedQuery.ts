import type { AnchoredPage, Page } from '@plotling/contract';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Cursor } from '../services/call-api';
import { LIVE_QUERY_OPTIONS } from '../offline/query-client';

/** A list that loads as it scrolls. Render the result in a `PagedList`. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchItems: (cursor: Cursor) => Promise<Page<Item> & Partial<AnchoredPage<Item>>>,
  { keepsPreviousData = false } = {},
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchItems(pageParam),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page) => page.nextCursor,
    // A refetch requests every loaded page, so a covered screen defers it.
    enabled: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...LIVE_QUERY_OPTIONS,
  });
  const { data, error, isPaused, hasNextPage, refetch } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  async function loadNextPage() {
    if (!hasNextPage) return;
    // A call during a refetch only joins that refetch, so the page is then requested again.
    const result = await query.fetchNextPage({ cancelRefetch: false });
    if (result.isSuccess && result.data.pages.length === data?.pages.length) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    data,
    error,
    isPaused,
    refetch,
    items,
    hasNextPage,
    loadNextPage,
    isPlaceholderData: query.isPlaceholderData,
  };
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;
