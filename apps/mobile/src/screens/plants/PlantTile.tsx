import type { Plant } from '@plotling/contract';
import { useWindowDimensions } from 'react-native';
import { AppText, PlantSprite, Tag, Touchable } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from './styles/PlantTile.styles';
import { usePlantState } from './usePlantState';

const MIN_REGULAR_SCREEN_WIDTH = 360;

export function PlantTile({ plant, today }: { plant: Plant; today: string }) {
  const navigation = useAppNavigation();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_SCREEN_WIDTH;
  const { mood, label, tone } = usePlantState(plant, today);

  return (
    <Touchable
      aria-label={`${plant.commonName}, ${label}`}
      onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
      style={styles.tile}
    >
      <PlantSprite plant={plant} mood={mood} size={isCompact ? 80 : 96} />
      <AppText
        variant={isCompact ? 'label' : 'captionStrong'}
        pixelWeight={0.5}
        color="primary"
        isCentered
        numberOfLines={2}
        style={styles.text}
      >
        {plant.commonName}
      </AppText>
      {mood === 'content' ? (
        <AppText
          variant="label"
          color="secondary"
          isCentered
          numberOfLines={1}
          style={[styles.text, styles.zone]}
        >
          {plant.zone ?? label}
        </AppText>
      ) : (
        <Tag tone={tone} label={label} />
      )}
    </Touchable>
  );
}
