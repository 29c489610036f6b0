import type { Post } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Icon, Tag, Touchable } from '../../components';
import { useDeletePost } from '../../hooks/queries/posts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Byline } from '../community/Byline';
import { HiddenNotice } from '../community/HiddenNotice';
import { styles } from '../community/styles/Content.styles';
import { ContentMenu } from '../moderation/ContentMenu';
import { POST_KIND_TAGS } from './post-kinds';
import { PostMedia } from './PostMedia';

const PREVIEW_LINE_COUNT = 5;

interface PostCardProps {
  post: Post;
  /** Set on the post's own screen, which shows the whole text. */
  isExpanded?: boolean;
}

export function PostCard({ post, isExpanded }: PostCardProps) {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  const deletePost = useDeletePost(post.id);
  const { id, kind, text } = post;
  const kindTag = <Tag {...POST_KIND_TAGS[kind]} label={t(`post.kinds.${kind}`)} />;

  return (
    <Card style={styles.card}>
      <Byline content={post}>
        <ContentMenu
          targetType="post"
          targetId={id}
          author={post.author}
          deletion={deletePost}
          onEdit={() => navigation.navigate('EditText', { type: 'post', id, text })}
          onRemoved={isExpanded ? navigation.goBack : undefined}
        />
      </Byline>
      {post.hidden && <HiddenNotice />}
      <PostMedia post={post} />
      {isExpanded ? (
        <View style={styles.stack}>
          {text !== '' && <AppText selectable>{text}</AppText>}
          <View style={styles.inline}>{kindTag}</View>
        </View>
      ) : (
        <Touchable onPress={() => navigation.push('Post', { postId: id })} style={styles.stack}>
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
