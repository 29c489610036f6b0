import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

/** How much of the list's header stays visible above the first item. */
const HEADER_PEEK_HEIGHT = 180;

export function useListScroll<Item>() {
  const listRef = useRef<FlashListRef<Item>>(null);

  function scrollToFirstItem() {
    const list = listRef.current;
    if (!list) return;
    const offset = Math.max(0, list.getFirstItemOffset() - HEADER_PEEK_HEIGHT);
    list.scrollToOffset({ offset, animated: true });
  }

  return { listRef, scrollToFirstItem };
}
