import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Icon, IconButton, ListItem, PagedList, Skeleton } from '../../components';
import { spotImages } from '../../constants/art';
import { useFeed } from '../../hooks/queries/posts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from '../../components/community/styles/Content.styles';
import { GardenSuggestions } from '../../components/garden-page/GardenSuggestions';
import { getPostLayoutType } from '../../utils/post-kinds';
import { PostCard } from '../../components/posts/PostCard';

export function FollowingFeed() {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  const feedQuery = useFeed();

  return (
    <PagedList
      query={feedQuery}
      keyExtractor={(post) => post.id}
      getItemType={getPostLayoutType}
      renderItem={({ item }) => <PostCard post={item} screen="feed" />}
      skeleton={<Skeleton rowCount={2} rowHeight={300} />}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <ListItem
            leading={<Icon name="search" />}
            title={t('find.title')}
            onPress={() => navigation.navigate('FindGardens')}
          />
        </View>
      }
      emptyState={
        <>
          <EmptyState
            image={spotImages.signpost}
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
          />
          <GardenSuggestions />
        </>
      }
    />
  );
}

export function NewPostButton() {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();

  return (
    <IconButton
      icon="add"
      variant="filled"
      label={t('post.new')}
      onPress={() => navigation.navigate('NewPost')}
    />
  );
}
