import type { ForumTopic } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CachedPhoto, PhotoPager } from '../../components';
import { getPhotoStyle } from '../../components/community/photo-style';

export function TopicPhotos({ topic: { photo, extraPhotos, author } }: { topic: ForumTopic }) {
  const { t } = useTranslation('community');
  const [shownIndex, setShownIndex] = useState(0);
  const label = t('photoBy', { name: author.displayName });

  if (!photo) return null;
  if (extraPhotos.length === 0) {
    return <CachedPhoto photo={photo} label={label} style={getPhotoStyle(photo)} />;
  }
  return (
    <PhotoPager
      photos={[photo, ...extraPhotos]}
      label={label}
      shownIndex={shownIndex}
      onIndexChange={setShownIndex}
    />
  );
}
