import { LIMITS, type Thread } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Header, ListItem, Notice, Page, QueryPage, Sprite } from '../../components';
import { useSetListingState } from '../../hooks/queries/listings';
import { useMarkThreadRead, useSendThreadMessage, useThread } from '../../hooks/queries/threads';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CommunityComposer } from '../../components/community/CommunityComposer';
import { canBeTaken, getListingStatus, LISTING_IMAGES } from './listing-appearance';
import { styles } from './styles/Thread.styles';
import { ThreadMessages } from './ThreadMessages';

export function ThreadScreen({ route }: StaticScreenProps<{ threadId: string }>) {
  const { t } = useTranslation('nearby');
  const query = useThread(route.params.threadId);

  return (
    <QueryPage title={t('threads.title')} query={query}>
      {(thread) => <ThreadPage thread={thread} />}
    </QueryPage>
  );
}

function ThreadPage({ thread }: { thread: Thread }) {
  const { t } = useTranslation('nearby');
  const navigation = useAppNavigation();
  const { listing, partner } = thread;
  const sendMessage = useSendThreadMessage(thread.id);
  const stateChange = useSetListingState(listing.id);
  const isOwner = listing.ownerId !== partner.id;
  const status = getListingStatus(listing);
  const canOpenListing = isOwner || !(listing.hidden || listing.isExpired);
  useMarkThreadRead(thread);

  const openListing = () =>
    navigation.navigate('Listing', { listingId: listing.id }, { pop: true });

  return (
    <Page
      isScrollable={false}
      header={<Header title={partner.displayName} onBack={navigation.goBack} />}
      footer={
        listing.hidden ? (
          <Notice tone="care" icon="eye-off-outline" message={t('threads.paused')} />
        ) : (
          <CommunityComposer
            draftKey={`thread:${thread.id}`}
            label={t('threads.input')}
            maxLength={LIMITS.messageLength}
            onSend={sendMessage.mutateAsync}
          />
        )
      }
    >
      <View style={styles.listing}>
        <ListItem
          leading={<Sprite source={LISTING_IMAGES[listing.type]} size={40} />}
          title={listing.title || t(`types.${listing.type}`)}
          subtitle={status === 'open' ? undefined : t(`statuses.${status}`)}
          onPress={canOpenListing ? openListing : undefined}
        />
        {isOwner && status === 'open' && canBeTaken(listing) && (
          <Button
            variant="plain"
            icon="checkmark"
            label={t('owner.markTaken')}
            isLoading={stateChange.isPending}
            onPress={() => stateChange.mutate('taken')}
          />
        )}
      </View>
      <ThreadMessages thread={thread} />
    </Page>
  );
}
