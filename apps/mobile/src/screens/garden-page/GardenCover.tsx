import { BlurView } from 'expo-blur';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CachedPhoto, SceneText } from '../../components';
import { meadowImages, skyImages } from '../../constants/art';
import { colors } from '../../constants/theme';
import { RatingSummary } from '../../components/garden-page/RatingSummary';
import type { Showcase } from '../../utils/showcase';
import { styles } from './styles/GardenCover.styles';

/** The part of the picture that stays clear, between the status bar and the caption. */
const PICTURE_HEIGHT = 220;

export function GardenCover({ garden }: { garden: Showcase }) {
  const { t } = useTranslation('gardenPage');
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.cover, { paddingTop: top + PICTURE_HEIGHT }]}>
      {garden.cover ? (
        <CachedPhoto photo={garden.cover} label={t('edit.cover')} style={StyleSheet.absoluteFill} />
      ) : (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={skyImages.clear} style={StyleSheet.absoluteFill} />
          <Image source={meadowImages.summer} contentPosition="top" style={styles.meadow} />
        </View>
      )}
      <LinearGradient
        colors={[colors.scrim, colors.transparent, colors.transparent, colors.scrim]}
        locations={[0, 0.25, 0.55, 0.85]}
        style={StyleSheet.absoluteFill}
      />
      <BlurView intensity={20} tint="dark">
        <View style={styles.caption}>
          <SceneText role="heading" variant="title">
            {garden.name}
          </SceneText>
          <RatingSummary garden={garden} color="inverse" />
        </View>
      </BlurView>
    </View>
  );
}
