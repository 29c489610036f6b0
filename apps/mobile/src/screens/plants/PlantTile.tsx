import type { Plant } from '@plotling/contract';
import { AppText, PlantSprite, Tag, Touchable } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from './styles/PlantTile.styles';
import { usePlantState } from './usePlantState';

/** At a larger scale, a long name breaks inside a word. */
const MAX_NAME_FONT_SCALE = 1.6;

export function PlantTile({ plant, today }: { plant: Plant; today: string }) {
  const navigation = useAppNavigation();
  const { mood, label, tone } = usePlantState(plant, today);
  const visibleZone = mood === 'content' ? plant.zone : null;

  return (
    <Touchable
      aria-label={[plant.commonName, visibleZone, label].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
      style={styles.tile}
    >
      <PlantSprite plant={plant} mood={mood} size={96} />
      <AppText
        variant="captionStrong"
        color="primary"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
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
          {visibleZone ?? label}
        </AppText>
      ) : (
        <Tag tone={tone} label={label} />
      )}
    </Touchable>
  );
}
