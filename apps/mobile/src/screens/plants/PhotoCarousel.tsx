import type { Photo, Plant } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoPager } from '../../components';
import { PhotoEditor } from './PhotoEditor';

/** Opens on the newest of `photos`, which are sorted oldest first. */
export function PhotoCarousel({ plant, photos }: { plant: Plant; photos: Photo[] }) {
  const { t } = useTranslation('plants');
  const [shownPhotoId, setShownPhotoId] = useState<string>();

  const shownPhoto = photos.find((photo) => photo.id === shownPhotoId) ?? photos.at(-1);
  if (!shownPhoto) return null;

  return (
    <View>
      <PhotoPager
        photos={photos}
        label={t('detail.photo', { name: plant.commonName })}
        shownIndex={photos.indexOf(shownPhoto)}
        onIndexChange={(index) => setShownPhotoId(photos[index]?.id)}
      />
      <PhotoEditor plantId={plant.id} photo={shownPhoto} onEdit={setShownPhotoId} />
    </View>
  );
}
