import type { PinPreview } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CachedPhoto, ListItem, Sprite } from '../../components';
import { iconImages, pinImages } from '../../constants/art';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { joinDetails } from '../../utils/details';
import { styles } from './styles/PinPreviewCard.styles';

const PLACEHOLDER_IMAGES = { bloom: iconImages.flower, harvest: iconImages.basket };

interface PinPreviewCardProps {
  preview: PinPreview;
  /** Called before the garden page opens. */
  onOpen?(): void;
}

export function PinPreviewCard({ preview, onOpen }: PinPreviewCardProps) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { type, gardenId, gardenName, townName, excerpt, photo, createdAt } = preview;
  const details = joinDetails(townName, useRelativeTime(createdAt));

  function openGarden() {
    onOpen?.();
    navigation.navigate('GardenPage', { gardenId });
  }

  const picture = photo ? (
    <View>
      <CachedPhoto photo={photo} size="thumbnail" label={t(`types.${type}`)} style={styles.photo} />
      <View style={styles.pin}>
        <Sprite source={pinImages[type]} size={32} />
      </View>
    </View>
  ) : (
    <View style={[styles.photo, styles.placeholder]}>
      <Sprite source={PLACEHOLDER_IMAGES[type]} size={48} />
    </View>
  );

  return (
    <ListItem leading={picture} title={gardenName} subtitle={details} onPress={openGarden}>
      <AppText variant="caption" numberOfLines={2}>
        {excerpt || t(`types.${type}`)}
      </AppText>
    </ListItem>
  );
}
