import type { NearbyListing } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components';
import { useRenewListing, useSetListingState } from '../../hooks/queries/listings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { showToast } from '../../utils/toasts';
import { canBeTaken } from './listing-appearance';
import { needsStartTime } from './listing-form';
import { styles } from './styles/Listing.styles';

export function OwnerActions({ listing }: { listing: NearbyListing }) {
  const { t } = useTranslation('nearby');
  const navigation = useAppNavigation();
  const stateChange = useSetListingState(listing.id);
  const renewal = useRenewListing(listing.id);
  const pendingState = stateChange.isPending ? stateChange.variables : null;
  const isOpen = listing.state === 'open' && !listing.isExpired;

  function finishRenewal(renewedListing: NearbyListing) {
    showToast(t('owner.renewed'));
    // Renewal drops an open garden's past date, so the form asks for the next one.
    if (needsStartTime(renewedListing) && renewedListing.startsAt === null) {
      navigation.navigate('ListingForm', { listing: renewedListing });
    }
  }

  const renewButton = (
    <Button
      variant={isOpen ? 'plain' : 'outline'}
      icon="refresh"
      label={t(isOpen ? 'owner.renew' : 'owner.reopen')}
      isLoading={renewal.isPending}
      onPress={() => renewal.mutate(undefined, { onSuccess: finishRenewal })}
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
