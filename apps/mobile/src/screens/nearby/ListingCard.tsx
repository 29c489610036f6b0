import type { NearbyListing } from '@plotling/contract';
import { View } from 'react-native';
import { AppText, CachedPhoto, Card, Icon, Sprite, type IconName } from '../../components';
import { Byline } from '../../components/community/Byline';
import { LISTING_IMAGES } from './listing-appearance';
import { ListingTags } from './ListingTags';
import { styles } from './styles/Listing.styles';
import { useDistanceText } from './useDistanceText';
import { useExpiryText } from './useExpiryText';

export function ListingCard({ listing, isOwn }: { listing: NearbyListing; isOwn: boolean }) {
  const distanceText = useDistanceText(listing.distanceKm);
  const expiryText = useExpiryText(listing);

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
          {expiryText && <Fact icon="time-outline" text={expiryText} />}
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
