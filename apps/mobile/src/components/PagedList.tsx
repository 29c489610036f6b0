import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { Button } from './Button';
import { QueryView } from './QueryView';
import { Skeleton } from './Skeleton';
import { styles } from './styles/PagedList.styles';

/** In screen heights from the end of the list. */
const PREFETCH_DISTANCE = 2;

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery<Item>;
  emptyState: ReactNode;
  skeleton?: ReactNode;
}

/** The list of a `usePagedQuery`. Unlike `QueryList`, it keeps its header in every query state. */
export function PagedList<Item>({
  query,
  emptyState,
  skeleton,
  ...listProps
}: PagedListProps<Item>) {
  const refreshProps = usePullToRefresh();
  const contentStyle = { ...styles.content, paddingBottom: useBottomInset() };

  return (
    <FlashList
      data={query.items}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={PREFETCH_DISTANCE}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={<NextPageState query={query} />}
      {...refreshProps}
      {...listProps}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

function NextPageState<Item>({ query }: { query: PagedQuery<Item> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;

  return (
    <View style={styles.footer}>
      {query.error ? (
        <Button
          variant="outline"
          icon="refresh"
          label={t('actions.retry')}
          onPress={query.loadNextPage}
        />
      ) : (
        <Skeleton rowCount={1} />
      )}
    </View>
  );
}
