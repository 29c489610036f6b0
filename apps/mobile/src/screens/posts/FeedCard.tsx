import type { Post } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Avatar,
  Button,
  CachedPhoto,
  Card,
  ListItem,
  Skeleton,
  VideoPoster,
} from '../../components';
import { useHomeWithLiveFeed } from '../../hooks/queries/posts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles as contentStyles } from '../../components/community/styles/Content.styles';
import { styles } from '../../components/home/styles/TodayCard.styles';

/** The newest posts of the Following feed, on Home. */
export function FeedCard() {
  const { t } = useTranslation('community');
  const { data: home, isFetching } = useHomeWithLiveFeed();
  if (!home?.feed) return isFetching ? <Skeleton rowCount={1} /> : null;

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading" style={styles.message}>
        {t('feed.latest')}
      </AppText>
      {home.feed.length > 0 ? <PostPreviews posts={home.feed} /> : <EmptyFeed />}
    </Card>
  );
}

function EmptyFeed() {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();

  return (
    <>
      <AppText variant="caption" color="secondary" style={styles.message}>
        {t('feed.emptyMessage')}
      </AppText>
      <Button
        variant="outline"
        icon="search"
        label={t('find.title')}
        onPress={() => navigation.navigate('FindGardens')}
      />
    </>
  );
}

function PostPreviews({ posts }: { posts: Post[] }) {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();

  function openFeed() {
    navigation.navigate('Dock', { screen: 'Community', params: { segment: 'following' } });
  }

  return (
    <>
      {posts.map((post) => (
        <PostPreview key={post.id} post={post} />
      ))}
      <Button variant="plain" label={t('feed.seeAll')} onPress={openFeed} />
    </>
  );
}

function PostPreview({ post }: { post: Post }) {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  const kindLabel = t(`post.kinds.${post.kind}`);

  return (
    <ListItem
      title={post.gardenName}
      leading={<PostThumbnail post={post} label={kindLabel} />}
      onPress={() => navigation.navigate('Post', { postId: post.id })}
    >
      <AppText variant="caption" color="secondary" numberOfLines={2}>
        {post.text || kindLabel}
      </AppText>
    </ListItem>
  );
}

function PostThumbnail({ post, label }: { post: Post; label: string }) {
  const [photo] = post.photos;
  const style = contentStyles.thumbnail;

  if (post.video) return <VideoPoster video={post.video} style={style} />;
  if (photo) return <CachedPhoto photo={photo} size="thumbnail" label={label} style={style} />;
  return (
    <View style={style}>
      <Avatar user={post.author} />
    </View>
  );
}
