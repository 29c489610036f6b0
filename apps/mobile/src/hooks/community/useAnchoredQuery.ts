import type { AnchoredPage } from '@plotling/contract';
import type { QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { Cursor } from '../../services/call-api';
import { usePagedQuery } from '../usePagedQuery';

/** A paged list that can open at any item, without loading the pages before it. */
export function useAnchoredQuery<Item>(
  queryKey: QueryKey,
  fetchItems: (cursor: Cursor, anchorId?: string) => Promise<AnchoredPage<Item>>,
  initialAnchorId?: string,
) {
  const [anchorId, setAnchorId] = useState(initialAnchorId);
  const query = usePagedQuery<Item>(
    [...queryKey, { anchorId }],
    (cursor) => fetchItems(cursor, anchorId),
    { keepsPreviousData: true },
  );
  return { ...query, anchorId, setAnchorId };
}

export type AnchoredQuery<Item> = ReturnType<typeof useAnchoredQuery<Item>>;
