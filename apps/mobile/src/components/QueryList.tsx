import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { QueryView, type QueryState } from './QueryView';
import { styles } from './styles/QueryList.styles';

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: QueryState<unknown>;
  items: readonly Item[];
  emptyState: ReactNode;
  skeleton?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** The list of a `Page` with `isScrollable={false}`, with pull to refresh and all query states. */
export function QueryList<Item>({
  query,
  items,
  emptyState,
  skeleton,
  ...listProps
}: QueryListProps<Item>) {
  const refreshProps = usePullToRefresh();
  const contentStyle = { ...styles.content, paddingBottom: useBottomInset() };

  if (items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.placeholder]}
      >
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={items}
      keyboardShouldPersistTaps="handled"
      // The default keeps the scroll offset, which hides an item that was added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      {...refreshProps}
      {...listProps}
    />
  );
}
