import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton, PlantSprite } from '../../components';
import { usePlant } from '../../hooks/queries/plants';
import { styles } from './styles/PlantScopeBar.styles';

/** Shows which plant the next question is about. */
export function PlantScopeBar({ plantId, onClear }: { plantId: string; onClear(): void }) {
  const { t } = useTranslation('assistant');
  const plant = usePlant(plantId).data;
  if (!plant) return null;

  return (
    <View style={styles.bar}>
      <PlantSprite plant={plant} size={36} />
      <AppText variant="captionStrong" color="primary" numberOfLines={1} style={styles.name}>
        {t('scope.label', { name: plant.commonName })}
      </AppText>
      <IconButton icon="close" label={t('scope.clear')} onPress={onClear} />
    </View>
  );
}
