import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, CachedPhoto, IconButton, Touchable } from '../../components';
import { getPhotoKey } from '../../utils/local-photo';
import { styles, THUMBNAIL_STRIDE } from './styles/PhotoOrderEditor.styles';
import { usePhotoLabel } from './usePhotoLabel';
import type { ReelDraft } from './useReelDraft';

/** Thumbnails that stay visible to the left of the active one. */
const LEADING_THUMBNAIL_COUNT = 2;

/** A thumbnail strip above the active photo, which two buttons move along the strip. */
export function PhotoOrderEditor({ draft }: { draft: ReelDraft }) {
  const { t } = useTranslation('studio');
  const { photos, isTimelapse } = draft;
  const stripRef = useRef<ScrollView>(null);
  const firstUndatedIndex = isTimelapse ? photos.findIndex((photo) => !photo.takenAt) : -1;
  const [activeIndex, setActiveIndex] = useState(Math.max(0, firstUndatedIndex));
  const getPhotoLabel = usePhotoLabel();
  const formatPosition = (index: number) =>
    t('order.position', { position: index + 1, photoCount: photos.length });

  useEffect(() => {
    const x = Math.max(0, activeIndex - LEADING_THUMBNAIL_COUNT) * THUMBNAIL_STRIDE;
    stripRef.current?.scrollTo({ x });
  }, [activeIndex]);

  function moveActivePhoto(toIndex: number) {
    draft.movePhoto(activeIndex, toIndex);
    setActiveIndex(toIndex);
  }

  const activePhoto = photos[activeIndex];
  if (!activePhoto) return null;
  const activeLabel = getPhotoLabel(activePhoto);
  const isMovable = !isTimelapse || !activePhoto.takenAt;

  return (
    <>
      <AppText role="heading" variant="title" color="primary">
        {isTimelapse ? t('order.byDate') : t('order.title')}
      </AppText>
      {firstUndatedIndex >= 0 && <AppText color="secondary">{t('order.undatedHint')}</AppText>}
      <ScrollView
        ref={stripRef}
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={getPhotoKey(photo)}
            role="radio"
            aria-label={formatPosition(index)}
            aria-checked={index === activeIndex}
            onPress={() => setActiveIndex(index)}
            style={[styles.thumbnail, index === activeIndex && styles.activeThumbnail]}
          >
            <CachedPhoto
              photo={photo}
              size="thumbnail"
              label={formatPosition(index)}
              style={styles.thumbnailPhoto}
            />
          </Touchable>
        ))}
      </ScrollView>
      <View style={styles.preview}>
        <CachedPhoto photo={activePhoto} label={activeLabel} style={styles.previewPhoto} />
        <View style={styles.controls}>
          {isMovable && (
            <IconButton
              icon="arrow-back"
              color="primary"
              label={t('order.earlier')}
              isDisabled={activeIndex === 0}
              onPress={() => moveActivePhoto(activeIndex - 1)}
            />
          )}
          <AppText variant="captionStrong" isCentered style={styles.caption}>
            {isTimelapse ? activeLabel : t('order.move')}
          </AppText>
          {isMovable && (
            <IconButton
              icon="arrow-forward"
              color="primary"
              label={t('order.later')}
              isDisabled={activeIndex === photos.length - 1}
              onPress={() => moveActivePhoto(activeIndex + 1)}
            />
          )}
        </View>
      </View>
    </>
  );
}
