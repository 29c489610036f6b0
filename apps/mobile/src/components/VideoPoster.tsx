import type { Video } from '@plotling/contract';
import { Image, type ImageProps } from 'expo-image';
import { styles } from './styles/CachedPhoto.styles';

/** Decorative. Cached by video id, like `CachedPhoto`. */
export function VideoPoster({ video, style }: { video: Video } & Pick<ImageProps, 'style'>) {
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: video.posterUrl, cacheKey: `${video.id}-poster` }}
      recyclingKey={video.id}
      style={[styles.photo, style]}
    />
  );
}
