import type { Photo } from '@plotling/contract';
import { Image, type ImageProps } from 'expo-image';
import { durationsMs } from '../constants/theme';
import type { LocalPhoto } from '../utils/local-photo';
import { styles } from './styles/CachedPhoto.styles';

export interface CachedPhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  photo: Photo | LocalPhoto;
  label: string;
  size?: 'full' | 'thumbnail';
}

/** Caches by photo id, so that the image still shows offline after its signed URL expires. */
export function CachedPhoto({ photo, label, size = 'full', style, contentFit }: CachedPhotoProps) {
  const source =
    'id' in photo
      ? { uri: size === 'full' ? photo.url : photo.thumbnailUrl, cacheKey: `${photo.id}-${size}` }
      : { uri: photo.uri, cacheKey: undefined };

  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={source}
      recyclingKey={source.cacheKey}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      transition={durationsMs.enter}
      style={[styles.photo, style]}
    />
  );
}
