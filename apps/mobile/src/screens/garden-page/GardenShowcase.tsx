import type { Comment, Post } from '@plotling/contract';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, Segments } from '../../components';
import { spotImages } from '../../constants/art';
import { useComments, type CommentThread } from '../../hooks/queries/comments';
import { useGardenPosts } from '../../hooks/queries/posts';
import { useBottomInset } from '../../hooks/useBottomInset';
import { CommentCard } from '../../components/community/CommentCard';
import { CommentComposer } from '../../components/community/CommentComposer';
import { EmptyThread } from '../../components/community/EmptyThread';
import { useListScroll } from '../../hooks/community/useListScroll';
import { getPostLayoutType } from '../../utils/post-kinds';
import { PostCard } from '../../components/posts/PostCard';
import { GardenOverview } from './GardenOverview';
import { GardenToolbar } from './GardenToolbar';
import type { Showcase } from '../../utils/showcase';
import { styles } from './styles/GardenShowcase.styles';
import { useStories } from './useStories';
import { AnchoredList } from '../../components/community/AnchoredList';

export type ShowcaseSegment = 'posts' | 'comments';

interface GardenShowcaseProps {
  garden: Showcase;
  initialSegment: ShowcaseSegment;
  initialCommentId?: string;
}

export function GardenShowcase({ garden, initialSegment, initialCommentId }: GardenShowcaseProps) {
  const { t } = useTranslation(['gardenPage', 'community', 'nearby']);
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();
  const homeBarHeight = useSafeAreaInsets().bottom;
  const scrollOffset = useSharedValue(0);
  const { listRef, scrollToFirstItem } = useListScroll<Post | Comment>();
  const [segment, setSegment] = useState(initialSegment);

  const thread: CommentThread = { type: 'garden', id: garden.id };
  const postsQuery = useGardenPosts({ gardenId: garden.id });
  const commentsQuery = useComments(thread, initialCommentId);
  const { stories, isLoading: areStoriesLoading } = useStories(garden.id);

  // The comments start below the first screen, at an offset that depends on the stories.
  const shouldScrollToComments =
    segment === 'comments' &&
    commentsQuery.data !== undefined &&
    !areStoriesLoading &&
    !commentsQuery.anchorId;
  useEffect(() => {
    if (shouldScrollToComments) scrollToFirstItem();
  }, [shouldScrollToComments, scrollToFirstItem]);

  const emptyFeed = (
    <EmptyState
      image={spotImages.seedling}
      title={t('community:feed.emptyTitle')}
      message={t(`emptyFeed.${garden.access}`)}
    />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBarHeight}
      style={styles.page}
    >
      {isFocused && <StatusBar style="light" />}
      <GardenToolbar garden={garden} scrollOffset={scrollOffset} />
      <AnchoredList<Post | Comment>
        listRef={listRef}
        query={segment === 'posts' ? postsQuery : commentsQuery}
        skippedItemsLabel={t('nearby:threads.showMore')}
        getItemType={(item) => ('kind' in item ? getPostLayoutType(item) : 'comment')}
        renderItem={({ item }) =>
          'kind' in item ? <PostCard post={item} screen="garden" /> : <CommentCard comment={item} />
        }
        onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
        emptyState={segment === 'posts' ? emptyFeed : <EmptyThread />}
        header={
          <View style={styles.header}>
            <GardenOverview garden={garden} stories={stories} />
            <Segments<ShowcaseSegment>
              label={garden.name}
              options={[
                { value: 'posts', label: t('lifeFeed') },
                { value: 'comments', label: t('community:comments.title') },
              ]}
              value={segment}
              onChange={setSegment}
            />
          </View>
        }
      />
      {segment === 'comments' && (
        <View style={[styles.composer, { paddingBottom: bottomInset }]}>
          <CommentComposer thread={thread} onSent={commentsQuery.setAnchorId} />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
