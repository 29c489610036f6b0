import type { NearbyListing } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Header, Page, QueryPage } from '../../components';
import { useDeleteListing, useListing } from '../../hooks/queries/listings';
import { useOpenThread } from '../../hooks/queries/threads';
import { useUser } from '../../hooks/queries/user';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { HiddenNotice } from '../../components/community/HiddenNotice';
import { ContentMenu } from '../../components/moderation/ContentMenu';
import { getListingStatus } from './listing-appearance';
import { ListingCard } from './ListingCard';
import { ListingThreads } from './ListingThreads';
import { OwnerActions } from './OwnerActions';

export function ListingScreen({ route }: StaticScreenProps<{ listingId: string }>) {
  const { t } = useTranslation('nearby');
  const query = useListing(route.params.listingId);

  return (
    <QueryPage title={t('title')} query={query}>
      {(listing) => <ListingPage listing={listing} />}
    </QueryPage>
  );
}

function ListingPage({ listing }: { listing: NearbyListing }) {
  const { t } = useTranslation('nearby');
  const navigation = useAppNavigation();
  const isOwn = useUser().data?.id === listing.ownerId;
  const deletion = useDeleteListing(listing.id);
  const isOpen = getListingStatus(listing) === 'open';

  const menu = (
    <ContentMenu
      targetType="listing"
      targetId={listing.id}
      author={listing.owner}
      deletion={deletion}
      onEdit={() => navigation.navigate('ListingForm', { listing })}
      onRemoved={navigation.goBack}
    />
  );

  return (
    <Page
      header={
        <Header title={t(`types.${listing.type}`)} onBack={navigation.goBack} action={menu} />
      }
      footer={
        isOwn ? (
          <OwnerActions listing={listing} />
        ) : (
          isOpen && <ContactButton listingId={listing.id} />
        )
      }
    >
      {listing.hidden && <HiddenNotice />}
      {isOwn && <ListingThreads listingId={listing.id} />}
      <ListingCard listing={listing} isOwn={isOwn} />
    </Page>
  );
}

function ContactButton({ listingId }: { listingId: string }) {
  const { t } = useTranslation('nearby');
  const navigation = useAppNavigation();
  const { mutate: openThread, isPending } = useOpenThread();

  function showThread() {
    openThread(listingId, {
      onSuccess: ({ id }) => navigation.navigate('Thread', { threadId: id }, { pop: true }),
    });
  }

  return (
    <Button icon="chatbubble" label={t('contact')} isLoading={isPending} onPress={showThread} />
  );
}
