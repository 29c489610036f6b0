import type { NearbyListing } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CachedPhoto, ListItem, Sprite } from '../../components';
import { useUser } from '../../hooks/queries/user';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../utils/details';
import { LISTING_IMAGES } from './listing-appearance';
import { ListingTags } from './ListingTags';
import { styles } from './styles/Listing.styles';
import { useDistanceText } from './useDistanceText';
import { useExpiryText } from './useExpiryText';

export interface ListingRowProps {
  listing: NearbyListing;
  subtitleKind: 'owner' | 'expiry';
}

export function ListingRow({ listing, subtitleKind }: ListingRowProps) {
  const { t } = useTranslation('nearby');
  const navigation = useAppNavigation();
  const isOwn = useUser().data?.id === listing.ownerId;
  const details = joinDetails(useDistanceText(listing.distanceKm), listing.owner.displayName);
  const subtitles = { owner: isOwn ? t('own.label') : details, expiry: useExpiryText(listing) };

  const picture = listing.photo ? (
    <CachedPhoto
      photo={listing.photo}
      size="thumbnail"
      label={t('form.photo')}
      style={styles.thumbnail}
    />
  ) : (
    <View style={[styles.thumbnail, styles.placeholder]}>
      <Sprite source={LISTING_IMAGES[listing.type]} size={64} />
    </View>
  );

  return (
    <ListItem
      leading={picture}
      title={listing.title}
      subtitle={subtitles[subtitleKind]}
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
    >
      <ListingTags listing={listing} />
    </ListItem>
  );
}
