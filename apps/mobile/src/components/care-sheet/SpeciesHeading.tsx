import { View } from 'react-native';
import { AppText, PlantSprite, Sprite, type PlantAppearance } from '..';
import { spotImages } from '../../constants/art';
import { styles } from './styles/SpeciesHeading.styles';

const SPRITE_SIZE = 64;

interface SpeciesHeadingProps {
  appearance?: PlantAppearance;
  commonName: string;
  speciesName: string;
}

export function SpeciesHeading({ appearance, commonName, speciesName }: SpeciesHeadingProps) {
  return (
    <View style={styles.heading}>
      {appearance ? (
        <PlantSprite plant={appearance} size={SPRITE_SIZE} />
      ) : (
        <Sprite source={spotImages.seedling} size={SPRITE_SIZE} />
      )}
      <View style={styles.names}>
        <AppText variant="heading">{commonName}</AppText>
        {speciesName !== commonName && (
          <AppText variant="caption" color="secondary">
            {speciesName}
          </AppText>
        )}
      </View>
    </View>
  );
}
