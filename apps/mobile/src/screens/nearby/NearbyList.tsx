import { DEFAULT_NEARBY_RADIUS_KM, type NearbyFilter } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNearbyListings } from '../../hooks/queries/listings';
import { ListingList } from './ListingList';
import { NearbyFilters } from './NearbyFilters';
import { NearbyLinks } from './NearbyLinks';
import { styles } from './styles/NearbyList.styles';

export function NearbyList() {
  const { t } = useTranslation('nearby');
  const [filter, setFilter] = useState<NearbyFilter>({ radiusKm: DEFAULT_NEARBY_RADIUS_KM });
  const query = useNearbyListings(filter);

  return (
    <ListingList
      query={query}
      subtitleKind="owner"
      emptyTitle={t('empty.title')}
      emptyMessage={t('empty.message')}
    >
      <View style={styles.header}>
        <NearbyLinks />
        <NearbyFilters
          filter={filter}
          onChange={(changes) => setFilter({ ...filter, ...changes })}
        />
      </View>
    </ListingList>
  );
}
