import type { NearbyListing } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components';
import { useRenewListing, useSetListingState } from '../../hooks/queries/listings';
import { showToast } from '../../utils/toasts';
import { styles } from './styles/Listing.styles';

export function OwnerActions({ listing }: { listing: NearbyListing }) {
  const { t } = useTranslation('nearby');
  const stateChange = useSetListingState(listing.id);
  const renewal = useRenewListing(listing.id);
  const pendingState = stateChange.isPending ? stateChange.variables : null;
  const isOpen = listing.state === 'open' && !listing.isExpired;

  const renewButton = (
    <Button
      variant={isOpen ? 'plain' : 'outline'}
      icon="refresh"
      label={t(isOpen ? 'owner.renew' : 'owner.reopen')}
      isLoading={renewal.isPending}
      onPress={() => renewal.mutate(undefined, { onSuccess: () => showToast(t('owner.renewed')) })}
    />
  );
  if (!isOpen) return renewButton;

  return (
    <View style={styles.actions}>
      <Button
        icon="checkmark"
        label={t('owner.markTaken')}
        isLoading={pendingState === 'taken'}
        onPress={() => stateChange.mutate('taken')}
      />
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
