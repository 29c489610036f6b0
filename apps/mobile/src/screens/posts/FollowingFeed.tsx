import { useTranslation } from 'react-i18next';
import { AppText, Card, EmptyState, PagedList } from '../../components';
import { spotImages } from '../../constants/art';
import { useFeed } from '../../hooks/queries/posts';
import { Byline } from '../community/Byline';
import { ContentMenu } from '../moderation/ContentMenu';

export function FollowingFeed() {
  const { t } = useTranslation('community');
  const feedQuery = useFeed();

  return (
    <PagedList
      query={feedQuery}
      keyExtractor={(post) => post.id}
      renderItem={({ item: post }) => (
        <Card>
          <Byline content={post}>
            <ContentMenu targetType="post" targetId={post.id} author={post.author} />
          </Byline>
          <AppText>{post.text}</AppText>
        </Card>
      )}
      emptyState={
        <EmptyState
          image={spotImages.signpost}
          title={t('feed.emptyTitle')}
          message={t('feed.emptyMessage')}
        />
      }
    />
  );
}
