import type { Photo, Plant } from '@plotling/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { AppText, CachedPhoto, IconButton } from '../../components';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { PhotoEditor } from './PhotoEditor';
import { styles } from './styles/PhotoCarousel.styles';

const MIN_SWIPE_DISTANCE = 10;
const RENDERED_PHOTO_COUNT = 3;

/** Leaves vertical drags to the page's scroll view. */
function restrictToHorizontalSwipes(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE]);
}

/** Opens on the newest of `photos`, which are sorted oldest first. */
export function PhotoCarousel({ plant, photos }: { plant: Plant; photos: Photo[] }) {
  const { t } = useTranslation('plants');
  const carouselRef = useRef<CarouselRef>(null);
  const { width, onLayout } = useLayoutWidth();
  const [shownPhotoId, setShownPhotoId] = useState<string>();

  const shownPhoto = photos.find((photo) => photo.id === shownPhotoId) ?? photos.at(-1);
  if (!shownPhoto) return null;
  const shownIndex = photos.indexOf(shownPhoto);

  return (
    <View>
      <View onLayout={onLayout} style={styles.frame}>
        {width > 0 && (
          <Carousel
            // Remounts on the shown photo when a changed date reorders the list.
            key={photos.map((photo) => photo.id).join()}
            ref={carouselRef}
            data={photos}
            defaultIndex={shownIndex}
            loop={false}
            renderWindowSize={RENDERED_PHOTO_COUNT}
            keyExtractor={(photo) => photo.id}
            onConfigurePanGesture={restrictToHorizontalSwipes}
            onSnapToItem={(index) => setShownPhotoId(photos[index]?.id)}
            style={{ width, height: width }}
            renderItem={({ item }) => (
              <CachedPhoto
                photo={item}
                label={t('detail.photo', { name: plant.commonName })}
                style={styles.photo}
              />
            )}
          />
        )}
      </View>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label={t('photos.previous')}
          isDisabled={shownIndex === 0}
          onPress={() => carouselRef.current?.prev()}
        />
        <AppText aria-live="polite" variant="label" color="secondary">
          {t('photos.position', { position: shownIndex + 1, total: photos.length })}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('photos.next')}
          isDisabled={shownIndex === photos.length - 1}
          onPress={() => carouselRef.current?.next()}
        />
      </View>
      <PhotoEditor plantId={plant.id} photo={shownPhoto} onEdit={setShownPhotoId} />
    </View>
  );
}
