import { useTranslation } from 'react-i18next';
import { Header, Page } from '../../components';
import { useOwnListings } from '../../hooks/queries/listings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListingList } from './ListingList';
import { NewListingButton } from './NewListingButton';

export function OwnListingsScreen() {
  const { t } = useTranslation('nearby');
  const navigation = useAppNavigation();
  const query = useOwnListings();

  return (
    <Page
      isScrollable={false}
      header={
        <Header title={t('own.title')} onBack={navigation.goBack} action={<NewListingButton />} />
      }
    >
      <ListingList
        query={query}
        subtitleKind="expiry"
        emptyTitle={t('own.emptyTitle')}
        emptyMessage={t('own.emptyMessage')}
      />
    </Page>
  );
}
