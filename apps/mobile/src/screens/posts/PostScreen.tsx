import type { Comment } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header, Page, QueryPage } from '../../components';
import { useComments, type CommentThread } from '../../hooks/queries/comments';
import { usePost } from '../../hooks/queries/posts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CommentCard } from '../../components/community/CommentCard';
import { CommentComposer } from '../../components/community/CommentComposer';
import { EmptyThread } from '../../components/community/EmptyThread';
import { SectionHeading } from '../../components/community/SectionHeading';
import { useListScroll } from '../../hooks/community/useListScroll';
import { PostCard } from '../../components/posts/PostCard';
import { AnchoredList } from '../../components/community/AnchoredList';

export function PostScreen({ route }: StaticScreenProps<{ postId: string; commentId?: string }>) {
  const { t } = useTranslation(['community', 'nearby']);
  const navigation = useAppNavigation();
  const thread: CommentThread = { type: 'post', id: route.params.postId };
  const postQuery = usePost(thread.id);
  const commentsQuery = useComments(thread, route.params.commentId);
  const { listRef } = useListScroll<Comment>();

  return (
    <QueryPage title={t('post.title')} query={postQuery}>
      {(post) => (
        <Page
          isScrollable={false}
          header={<Header title={t('post.title')} onBack={navigation.goBack} />}
          footer={<CommentComposer thread={thread} onSent={commentsQuery.setAnchorId} />}
        >
          <AnchoredList
            listRef={listRef}
            query={commentsQuery}
            skippedItemsLabel={t('nearby:threads.showMore')}
            renderItem={({ item }) => <CommentCard comment={item} />}
            emptyState={<EmptyThread />}
            header={
              <>
                <PostCard post={post} screen="post" />
                <SectionHeading>{t('comments.title')}</SectionHeading>
              </>
            }
          />
        </Page>
      )}
    </QueryPage>
  );
}
