import type { Post } from '@plotling/contract';
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { CachedPhoto, PhotoComparison, PhotoPager, Touchable, VideoPlayer } from '..';
import { getPhotoStyle } from '../community/photo-style';

interface PostMediaProps {
  post: Post;
  /** Applies to a single photo; the other media handle their own gestures. */
  onPhotoPress?(): void;
}

export function PostMedia({ post, onPhotoPress }: PostMediaProps) {
  const { t } = useTranslation('community');
  const [shownIndex, setShownIndex] = useRecyclingState(0, [post.id]);
  const label = t('photoBy', { name: post.author.displayName });
  const [firstPhoto, secondPhoto] = post.photos;

  if (post.video) return <VideoPlayer video={post.video} />;
  if (!firstPhoto) return null;
  if (!secondPhoto) {
    const photo = (
      <CachedPhoto photo={firstPhoto} label={label} style={getPhotoStyle(firstPhoto)} />
    );
    if (!onPhotoPress) return photo;
    return (
      <Touchable aria-label={label} onPress={onPhotoPress}>
        {photo}
      </Touchable>
    );
  }
  if (post.kind === 'beforeAfter') {
    return <PhotoComparison key={post.id} before={firstPhoto} after={secondPhoto} />;
  }
  return (
    <PhotoPager
      photos={post.photos}
      label={label}
      shownIndex={shownIndex}
      onIndexChange={setShownIndex}
    />
  );
}
