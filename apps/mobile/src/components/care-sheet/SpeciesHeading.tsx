import type { Species } from '@plotling/contract';
import { View } from 'react-native';
import { AppText, PlantSprite, Sprite, type PlantAppearance } from '..';
import { spotImages } from '../../constants/art';
import { styles } from './styles/SpeciesHeading.styles';

const SPRITE_SIZE = 64;

interface SpeciesHeadingProps {
  /** A species or a plant. Its `scientificName` is shown in place of `speciesName`. */
  appearance?: PlantAppearance & Pick<Species, 'scientificName'>;
  commonName: string;
  speciesName: string;
}

export function SpeciesHeading({ appearance, commonName, speciesName }: SpeciesHeadingProps) {
  const scientificName = appearance?.scientificName ?? speciesName;

  return (
    <View style={styles.heading}>
      {appearance ? (
        <PlantSprite plant={appearance} size={SPRITE_SIZE} />
      ) : (
        <Sprite source={spotImages.seedling} size={SPRITE_SIZE} />
      )}
      <View style={styles.names}>
        <AppText variant="heading">{commonName}</AppText>
        {scientificName !== commonName && (
          <AppText variant="caption" color="secondary">
            {scientificName}
          </AppText>
        )}
      </View>
    </View>
  );
}
