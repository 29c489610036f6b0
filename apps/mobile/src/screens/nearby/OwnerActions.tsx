import type { NearbyListing } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components';
import { useRenewListing, useSetListingState } from '../../hooks/queries/listings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { showToast } from '../../utils/toasts';
import { canBeTaken } from './listing-appearance';
import { isUpcoming, needsStartTime } from './listing-form';
import { styles } from './styles/Listing.styles';

export function OwnerActions({ listing }: { listing: NearbyListing }) {
  const { t } = useTranslation('nearby');
  const navigation = useAppNavigation();
  const stateChange = useSetListingState(listing.id);
  const renewal = useRenewListing(listing.id);
  const pendingState = stateChange.isPending ? stateChange.variables : null;
  const isOpen = listing.state === 'open' && !listing.isExpired;

  function renewListing() {
    if (!isOpen && needsStartTime(listing) && !isUpcoming(listing.startsAt)) {
      // It stays unlisted until the form saves its next date.
      navigation.navigate('ListingForm', {
        listing: { ...listing, startsAt: null },
        isReopening: true,
      });
    } else {
      renewal.mutate(undefined, { onSuccess: () => showToast(t('owner.renewed')) });
    }
  }

  const renewButton = (
    <Button
      variant={isOpen ? 'plain' : 'outline'}
      icon="refresh"
      label={t(isOpen ? 'owner.renew' : 'owner.reopen')}
      isLoading={renewal.isPending}
      onPress={renewListing}
    />
  );
  if (!isOpen) return renewButton;

  return (
    <View style={styles.actions}>
      {canBeTaken(listing) && (
        <Button
          icon="checkmark"
          label={t('owner.markTaken')}
          isLoading={pendingState === 'taken'}
          onPress={() => stateChange.mutate('taken')}
        />
      )}
      <View style={styles.secondaryActions}>
        {renewButton}
        <Button
          variant="plain"
          icon="close"
          label={t('owner.close')}
          isLoading={pendingState === 'closed'}
          onPress={() => stateChange.mutate('closed')}
        />
      </View>
    </View>
  );
}
