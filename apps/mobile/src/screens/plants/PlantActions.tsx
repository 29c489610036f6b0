import type { Plant } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlassAction } from '../../components';
import { spotImages } from '../../constants/art';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isLiving } from '../../utils/plant-mood';
import { styles } from './styles/PlantActions.styles';

/** The glass buttons beside the pot. */
export function PlantActions({ plant, onAddPhoto }: { plant: Plant; onAddPhoto(): void }) {
  const { t } = useTranslation(['plants', 'diagnose']);
  const navigation = useAppNavigation();

  return (
    <View style={styles.actions}>
      <View style={styles.slot}>
        <GlassAction
          isLabelVisible
          icon={spotImages.camera}
          label={t('photos.add')}
          onPress={onAddPhoto}
        />
      </View>
      {isLiving(plant.status) && (
        <View style={styles.slot}>
          <GlassAction
            isLabelVisible
            icon={spotImages.stethoscope}
            label={t('diagnose:title')}
            onPress={() => navigation.navigate('Diagnose', { plantId: plant.id })}
          />
        </View>
      )}
    </View>
  );
}
