import type { NearbyListing } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CachedPhoto, Card, Icon, Sprite, type IconName } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { getCalendarDate } from '../../utils/dates';
import { Byline } from '../community/Byline';
import { getListingStatus, LISTING_IMAGES } from './listing-appearance';
import { ListingTags } from './ListingTags';
import { styles } from './styles/Listing.styles';
import { useDistanceText } from './useDistanceText';

export function ListingCard({ listing, isOwn }: { listing: NearbyListing; isOwn: boolean }) {
  const { t } = useTranslation('nearby');
  const { formatDayAndMonth } = useFormatters();
  const distanceText = useDistanceText(listing.distanceKm);
  const expiryDate = formatDayAndMonth(getCalendarDate(new Date(listing.expiresAt)));

  return (
    <>
      {listing.photo ? (
        <CachedPhoto photo={listing.photo} label={listing.title} style={styles.photo} />
      ) : (
        <View style={[styles.banner, styles.placeholder]}>
          <Sprite source={LISTING_IMAGES[listing.type]} size={96} />
        </View>
      )}
      <Card>
        <ListingTags listing={listing} />
        <AppText role="heading" variant="heading">
          {listing.title}
        </AppText>
        {listing.body !== '' && <AppText selectable>{listing.body}</AppText>}
        <View style={styles.facts}>
          {!isOwn && <Fact icon="location-outline" text={distanceText} />}
          {getListingStatus(listing) === 'open' && listing.startsAt === null && (
            <Fact icon="time-outline" text={t('listedUntil', { date: expiryDate })} />
          )}
        </View>
        <Byline content={{ author: listing.owner, createdAt: listing.createdAt }} />
      </Card>
    </>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color="secondary" />
      <AppText variant="caption" color="secondary" style={styles.factText}>
        {text}
      </AppText>
    </View>
  );
}
