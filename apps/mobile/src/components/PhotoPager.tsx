import type { Photo } from '@plotling/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useLayoutWidth } from '../hooks/useLayoutWidth';
import { CachedPhoto } from './CachedPhoto';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { styles } from './styles/PhotoPager.styles';

const MIN_SWIPE_DISTANCE = 10;
const RENDERED_PHOTO_COUNT = 3;

interface PhotoPagerProps {
  photos: Photo[];
  label: string;
  shownIndex: number;
  onIndexChange(index: number): void;
}

/** Leaves vertical drags to the page's scroll view. */
function restrictToHorizontalSwipes(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE]);
}

/** A square carousel with previous and next buttons. */
export function PhotoPager({ photos, label, shownIndex, onIndexChange }: PhotoPagerProps) {
  const { t } = useTranslation();
  const carouselRef = useRef<CarouselRef>(null);
  const { width, onLayout } = useLayoutWidth();

  return (
    <View>
      <View onLayout={onLayout} style={styles.frame}>
        {width > 0 && (
          <Carousel
            // Remounts on the shown photo when the list is reordered.
            key={photos.map((photo) => photo.id).join()}
            ref={carouselRef}
            data={photos}
            defaultIndex={shownIndex}
            loop={false}
            renderWindowSize={RENDERED_PHOTO_COUNT}
            keyExtractor={(photo) => photo.id}
            onConfigurePanGesture={restrictToHorizontalSwipes}
            onSnapToItem={onIndexChange}
            style={{ width, height: width }}
            renderItem={({ item }) => (
              <CachedPhoto photo={item} label={label} style={styles.photo} />
            )}
          />
        )}
      </View>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label={t('pager.previous')}
          isDisabled={shownIndex === 0}
          onPress={() => carouselRef.current?.prev()}
        />
        <LiveText variant="label" color="secondary">
          {t('pager.position', { position: shownIndex + 1, total: photos.length })}
        </LiveText>
        <IconButton
          icon="chevron-forward"
          label={t('pager.next')}
          isDisabled={shownIndex === photos.length - 1}
          onPress={() => carouselRef.current?.next()}
        />
      </View>
    </View>
  );
}
