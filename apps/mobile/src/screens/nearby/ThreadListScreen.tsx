import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Page, PagedList } from '../../components';
import { spotImages } from '../../constants/art';
import { useThreads } from '../../hooks/queries/threads';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ThreadRow } from './ThreadRow';

export function ThreadListScreen() {
  const { t } = useTranslation('nearby');
  const navigation = useAppNavigation();
  const query = useThreads();

  return (
    <Page
      isScrollable={false}
      header={<Header title={t('threads.title')} onBack={navigation.goBack} />}
    >
      <PagedList
        query={query}
        keyExtractor={(thread) => thread.id}
        renderItem={({ item }) => <ThreadRow thread={item} subtitle={item.listing.title} />}
        emptyState={
          <EmptyState
            image={spotImages.speech}
            title={t('threads.emptyTitle')}
            message={t('threads.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
