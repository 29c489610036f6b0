import type { Post } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Icon, Tag, Touchable } from '..';
import { useDeletePost } from '../../hooks/queries/posts';
import { useUser } from '../../hooks/queries/user';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Byline } from '../community/Byline';
import { HiddenNotice } from '../community/HiddenNotice';
import { styles } from '../community/styles/Content.styles';
import { ContentMenu } from '../moderation/ContentMenu';
import { POST_KIND_TAGS } from '../../utils/post-kinds';
import { PostMedia } from './PostMedia';

const PREVIEW_LINE_COUNT = 5;

interface PostCardProps {
  post: Post;
  /** `post` is the post's own screen, which shows the whole text. */
  screen: 'feed' | 'garden' | 'post';
}

export function PostCard({ post, screen }: PostCardProps) {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  const deletePost = useDeletePost(post.id);
  const isOwn = useUser().data?.id === post.author.id;
  const { id, kind, text } = post;
  const isExpanded = screen === 'post';
  // A visitor can remove a post only by blocking its author, which also removes their garden.
  const isScreenRemovedWithPost = isExpanded || (screen === 'garden' && !isOwn);
  const kindTag = <Tag {...POST_KIND_TAGS[kind]} label={t(`post.kinds.${kind}`)} />;

  const openPost = () => navigation.push('Post', { postId: id });
  const openEditor = () => navigation.navigate('EditPost', { post });

  return (
    <Card style={styles.card}>
      <Byline content={post} isOnGardenPage={screen === 'garden'}>
        <ContentMenu
          targetType="post"
          targetId={id}
          author={post.author}
          deletion={deletePost}
          onEdit={openEditor}
          onRemoved={isScreenRemovedWithPost ? navigation.goBack : undefined}
        />
      </Byline>
      {post.hidden && <HiddenNotice />}
      <PostMedia post={post} onPhotoPress={isExpanded ? undefined : openPost} />
      {isExpanded ? (
        <View style={styles.stack}>
          {text !== '' && <AppText selectable>{text}</AppText>}
          <View style={styles.inline}>{kindTag}</View>
        </View>
      ) : (
        <Touchable onPress={openPost} style={styles.stack}>
          {text !== '' && <AppText numberOfLines={PREVIEW_LINE_COUNT}>{text}</AppText>}
          <View style={styles.footer}>
            {kindTag}
            <View style={styles.inline}>
              <Icon name="chatbubble-outline" size={18} color="primary" />
              <AppText variant="captionStrong" color="primary">
                {t('comments.count', { count: post.commentCount })}
              </AppText>
            </View>
          </View>
        </Touchable>
      )}
    </Card>
  );
}
