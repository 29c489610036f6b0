import { useTranslation } from 'react-i18next';
import { AppText, Button, QueryView, Skeleton } from '../../components';
import { useThreads } from '../../hooks/queries/threads';
import { ThreadRow } from './ThreadRow';

/** The conversations about one of the user's own listings. They come first, to be in view. */
export function ListingThreads({ listingId }: { listingId: string }) {
  const { t } = useTranslation('nearby');
  const query = useThreads(listingId);

  return (
    <>
      <AppText role="heading" variant="heading" color="primary">
        {t('threads.title')}
      </AppText>
      <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
        {() =>
          query.items.length > 0 ? (
            query.items.map((thread) => <ThreadRow key={thread.id} thread={thread} />)
          ) : (
            <AppText color="secondary">{t('threads.noneForListing')}</AppText>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button variant="plain" label={t('threads.showMore')} onPress={query.loadNextPage} />
      )}
    </>
  );
}
