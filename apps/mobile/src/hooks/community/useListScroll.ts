import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the list's header stays between the status bar and the first item. */
const VISIBLE_HEADER_HEIGHT = 150;

export function useListScroll<Item>() {
  const listRef = useRef<FlashListRef<Item>>(null);
  const topInset = useSafeAreaInsets().top;

  const scrollToFirstItem = useCallback(() => {
    const list = listRef.current;
    if (!list) return;
    const offset = Math.max(0, list.getFirstItemOffset() - VISIBLE_HEADER_HEIGHT - topInset);
    list.scrollToOffset({ offset, animated: true });
  }, [topInset]);

  return { listRef, scrollToFirstItem };
}
