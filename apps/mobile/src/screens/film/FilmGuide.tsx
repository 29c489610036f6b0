import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, PlantSprite, type PlantAppearance } from '../../components';
import { meadowImages } from '../../constants/art';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { styles } from './styles/FilmGuide.styles';

const SPRITE_WIDTH_RATIO = 0.3;

const ILLUSTRATED_PLANTS: PlantAppearance[] = [
  { growthForm: 'rose', accentColor: 'pink' },
  { growthForm: 'fruiting', accentColor: 'red' },
  { growthForm: 'spike', accentColor: 'purple' },
];

const TIPS = [
  { name: 'pace', icon: 'walk-outline' },
  { name: 'distance', icon: 'scan-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function FilmGuide() {
  const { t } = useTranslation('film');
  const { width, onLayout } = useLayoutWidth();

  return (
    <View style={styles.guide}>
      <View aria-hidden onLayout={onLayout} style={styles.illustration}>
        <Image source={meadowImages.summer} contentPosition="top" style={StyleSheet.absoluteFill} />
        {ILLUSTRATED_PLANTS.map((plant) => (
          <PlantSprite key={plant.growthForm} plant={plant} size={width * SPRITE_WIDTH_RATIO} />
        ))}
        <View style={styles.viewfinder}>
          <View style={styles.recordingDot} />
        </View>
      </View>
      <AppText role="heading" variant="title" color="primary" isCentered>
        {t('guide.title')}
      </AppText>
      <AppText color="secondary" isCentered>
        {t('guide.message')}
      </AppText>
      <Card>
        {TIPS.map(({ name, icon }) => (
          <View key={name} style={styles.tip}>
            <Icon name={icon} color="selected" />
            <AppText variant="caption" style={styles.tipText}>
              {t(`guide.tips.${name}`)}
            </AppText>
          </View>
        ))}
      </Card>
    </View>
  );
}
