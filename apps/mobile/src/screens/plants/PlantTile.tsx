import type { Plant } from '@plotling/contract';
import { AppText, PlantSprite, Tag, Touchable } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from './styles/PlantTile.styles';
import { MAX_NAME_FONT_SCALE } from './tile-layout';
import { usePlantState } from './usePlantState';

interface PlantTileProps {
  plant: Plant;
  today: string;
  nameFontSize: number;
}

export function PlantTile({ plant, today, nameFontSize }: PlantTileProps) {
  const navigation = useAppNavigation();
  const { mood, label, tone } = usePlantState(plant, today);
  // These tell plants of one species apart.
  const details = [plant.variety, plant.zone].flatMap((detail) => detail ?? []);
  const captions = mood === 'content' && details.length === 0 ? [label] : [...new Set(details)];

  return (
    <Touchable
      aria-label={[plant.commonName, ...details, label].join(', ')}
      onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
      style={styles.tile}
    >
      <PlantSprite plant={plant} mood={mood} size={96} />
      <AppText
        variant="captionStrong"
        color="primary"
        isCentered
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        style={[styles.text, { fontSize: nameFontSize }]}
      >
        {plant.commonName}
      </AppText>
      {captions.map((caption) => (
        <AppText
          key={caption}
          variant="label"
          color="secondary"
          isCentered
          numberOfLines={2}
          style={styles.text}
        >
          {caption}
        </AppText>
      ))}
      {mood !== 'content' && <Tag tone={tone} label={label} />}
    </Touchable>
  );
}
