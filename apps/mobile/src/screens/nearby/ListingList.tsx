import type { NearbyListing } from '@plotling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList } from '../../components';
import { spotImages } from '../../constants/art';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { ListingRow, type ListingRowProps } from './ListingRow';

interface ListingListProps extends Pick<ListingRowProps, 'subtitleKind'> {
  query: PagedQuery<NearbyListing>;
  emptyTitle: string;
  emptyMessage: string;
  /** The list's header. */
  children?: ReactElement;
}

export function ListingList({
  query,
  subtitleKind,
  emptyTitle,
  emptyMessage,
  children,
}: ListingListProps) {
  const { t } = useTranslation('nearby');
  const navigation = useAppNavigation();

  return (
    <PagedList
      query={query}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => <ListingRow listing={item} subtitleKind={subtitleKind} />}
      ListHeaderComponent={children}
      emptyState={
        <EmptyState image={spotImages.signpost} title={emptyTitle} message={emptyMessage}>
          <Button
            icon="add"
            label={t('empty.action')}
            onPress={() => navigation.navigate('ListingForm')}
          />
        </EmptyState>
      }
    />
  );
}
