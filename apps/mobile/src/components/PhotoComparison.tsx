import type { Photo } from '@plotling/contract';
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import { useLayoutWidth } from '../hooks/useLayoutWidth';
import { getCalendarDate } from '../utils/dates';
import { AppText } from './AppText';
import { CachedPhoto } from './CachedPhoto';
import { styles } from './styles/PhotoComparison.styles';
import { Tag } from './Tag';

const INITIAL_POSITION = 0.5;

/** Two photos in one frame: `before` shows left of the slider's position and `after` right of it. */
export function PhotoComparison({ before, after }: { before: Photo; after: Photo }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { width, onLayout } = useLayoutWidth();
  const [position, setPosition] = useState(INITIAL_POSITION);

  return (
    <View>
      <View onLayout={onLayout} style={styles.frame}>
        <CachedPhoto photo={after} label={t('comparison.after')} style={styles.photo} />
        <View style={[styles.clip, { width: width * position }]}>
          <CachedPhoto
            photo={before}
            label={t('comparison.before')}
            style={[styles.photo, { width }]}
          />
        </View>
        <View style={[styles.divider, { left: width * position }]} />
        <View aria-hidden style={[styles.row, styles.tags]}>
          <Tag tone="neutral" label={t('comparison.before')} />
          <Tag label={t('comparison.after')} />
        </View>
      </View>
      <Slider
        accessibilityLabel={t('comparison.title')}
        aria-valuenow={Math.round(position * 100)}
        value={INITIAL_POSITION}
        tapToSeek
        minimumTrackTintColor={colors.controlBorder}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.primary}
        onValueChange={setPosition}
        style={styles.slider}
      />
      <View style={styles.row}>
        {[before, after].map((photo, index) => (
          <AppText key={index} variant="caption" color="secondary" style={styles.date}>
            {photo.hasCaptureDate && formatDate(getCalendarDate(new Date(photo.takenAt)))}
          </AppText>
        ))}
      </View>
    </View>
  );
}
