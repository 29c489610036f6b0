import type { PlantSummary } from '@plotling/contract';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { plantImages, potImages } from '../constants/art';
import type { PlantMood } from '../utils/plant-mood';
import { styles } from './styles/PlantSprite.styles';

export type PlantAppearance = Pick<PlantSummary, 'growthForm' | 'accentColor'>;

interface PlantSpriteProps {
  plant: PlantAppearance;
  mood?: PlantMood;
  size: number;
}

export function PlantSprite({ plant, mood = 'content', size }: PlantSpriteProps) {
  // A newer server may name a growth form or a colour that has no image here.
  const imagesByColor = plantImages[plant.growthForm] ?? plantImages.herb;
  const plantImage = imagesByColor[plant.accentColor] ?? imagesByColor.white;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Image source={potImages[mood]} style={styles.layer} />
      <Image source={plantImage} style={[styles.layer, mood === 'dead' && styles.faded]} />
    </View>
  );
}
