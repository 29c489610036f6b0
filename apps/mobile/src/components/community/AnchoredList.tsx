import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import { Button, PagedList } from '..';
import type { AnchoredQuery } from '../../hooks/community/useAnchoredQuery';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { styles } from './styles/Content.styles';

interface AnchoredListProps<Item> extends Omit<
  ComponentProps<typeof PagedList<Item>>,
  'ref' | 'ListHeaderComponent'
> {
  listRef: RefObject<FlashListRef<Item> | null>;
  query: PagedQuery<Item> & Partial<AnchoredQuery<Item>>;
  header: ReactNode;
  /** Of the button that loads the items before the first one shown. */
  skippedItemsLabel: string;
}

/** The list of a `useAnchoredQuery`. It scrolls to each new anchor once that has loaded. */
export function AnchoredList<Item extends { id: string }>({
  listRef,
  query,
  header,
  skippedItemsLabel,
  ...listProps
}: AnchoredListProps<Item>) {
  const { items, anchorId, setAnchorId, isPlaceholderData, hasNextPage } = query;
  const [isLaidOut, setIsLaidOut] = useState(false);
  const shownAnchorIdRef = useRef<string>(undefined);

  useEffect(() => {
    if (!isLaidOut || isPlaceholderData || anchorId === shownAnchorIdRef.current) return;
    const index = items.findIndex((item) => item.id === anchorId);
    if (index < 0) return;
    shownAnchorIdRef.current = anchorId;
    // `scrollToIndex` stops short of the list's bottom padding.
    if (index === items.length - 1 && !hasNextPage) listRef.current?.scrollToEnd();
    else void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [anchorId, hasNextPage, isLaidOut, isPlaceholderData, items, listRef]);

  return (
    <PagedList
      {...listProps}
      ref={listRef}
      query={query}
      keyExtractor={(item) => item.id}
      onLoad={() => setIsLaidOut(true)}
      ListHeaderComponent={
        <>
          {header}
          {query.data?.pages[0]?.hasSkippedItems && (
            <View style={styles.listHeader}>
              <Button
                variant="plain"
                icon="chevron-up"
                label={skippedItemsLabel}
                isLoading={isPlaceholderData}
                onPress={() => setAnchorId?.(items[0]?.id)}
              />
            </View>
          )}
        </>
      }
    />
  );
}
