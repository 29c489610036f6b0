import type { NearbyListing } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { getListingStatus } from './listing-appearance';
import { styles } from './styles/Listing.styles';

export function ListingTags({ listing }: { listing: NearbyListing }) {
  const { t } = useTranslation('nearby');
  const { formatDayAndTime } = useFormatters();
  const { type, direction, startsAt } = listing;
  const status = getListingStatus(listing);

  return (
    <View style={styles.tags}>
      <Tag tone={direction === 'offer' ? 'leaf' : 'care'} label={t(`kinds.${type}.${direction}`)} />
      {startsAt && (
        <Tag tone="water" icon="calendar-outline" label={formatDayAndTime(new Date(startsAt))} />
      )}
      {status !== 'open' && (
        <Tag tone={status === 'hidden' ? 'danger' : 'neutral'} label={t(`statuses.${status}`)} />
      )}
    </View>
  );
}
