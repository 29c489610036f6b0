import type { ReelTemplate } from '@plotling/contract';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Sprite, Touchable } from '../../components';
import { skyImages, spotImages } from '../../constants/art';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from './styles/TemplateRow.styles';

const IMAGES_BY_TEMPLATE: Record<ReelTemplate, { sky: number; sprite: number }> = {
  reel: { sky: skyImages.clear, sprite: spotImages.clapperboard },
  timelapse: { sky: skyImages.dawn, sprite: spotImages.seedling },
  weekly: { sky: skyImages.dusk, sprite: spotImages.calendar },
};

/** Starts a new video from `template`. */
export function TemplateRow({ template, hint }: { template: ReelTemplate; hint: string }) {
  const { t } = useTranslation('studio');
  const navigation = useAppNavigation();
  const { sky, sprite } = IMAGES_BY_TEMPLATE[template];

  return (
    <Touchable onPress={() => navigation.navigate('NewReel', { template })} style={styles.row}>
      <View aria-hidden style={styles.scene}>
        <Image source={sky} style={styles.sky} />
        <View style={styles.grass} />
        <Sprite source={sprite} size={72} />
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">{t(`templates.${template}`)}</AppText>
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}
