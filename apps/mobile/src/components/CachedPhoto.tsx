import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { durationsMs } from '../constants/theme';
import type { DraftPhoto } from '../utils/local-photo';
import { Icon } from './Icon';
import { styles } from './styles/CachedPhoto.styles';

export interface CachedPhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  photo: DraftPhoto;
  label: string;
  size?: 'full' | 'thumbnail';
}

/** Caches by photo id, so that the image still shows offline after its signed URL expires. */
export function CachedPhoto({ photo, label, size = 'full', style, contentFit }: CachedPhotoProps) {
  const source =
    'id' in photo
      ? { uri: size === 'full' ? photo.url : photo.thumbnailUrl, cacheKey: `${photo.id}-${size}` }
      : { uri: photo.uri, cacheKey: undefined };
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasFailed = failedUri === source.uri;

  // Loads the photo again when the connection returns.
  useEffect(() => {
    if (hasFailed) return onlineManager.subscribe(() => setFailedUri(null));
  }, [hasFailed]);

  if (hasFailed) {
    return (
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.photo, styles.missingPhoto, style]}
      >
        <Icon name="image-outline" size={28} color="controlBorder" />
      </View>
    );
  }

  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={source}
      recyclingKey={source.cacheKey}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      transition={durationsMs.enter}
      onError={() => setFailedUri(source.uri)}
      style={[styles.photo, style]}
    />
  );
}
