import type { Photo, Plant } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CachedPhoto, ChipGroup, Field, QueryView, Skeleton, Touchable } from '..';
import { usePlantPhotos } from '../../hooks/queries/plant-photos';
import { usePlants } from '../../hooks/queries/plants';
import { styles } from './styles/PhotoField.styles';

interface PlantPhotoPickerProps {
  onPicked(photo: Photo): void;
}

/** Renders nothing if no plant has a photo. */
export function PlantPhotoPicker({ onPicked }: PlantPhotoPickerProps) {
  const { t } = useTranslation('community');
  const [selectedPlantId, setSelectedPlantId] = useState<string>();
  const plants = usePlants().data?.filter((plant) => plant.photo) ?? [];
  const selectedPlant = plants.find((plant) => plant.id === selectedPlantId) ?? plants[0];
  if (!selectedPlant) return null;

  return (
    <Field label={t('plantPhotos')}>
      <View style={styles.fullBleed}>
        <ChipGroup
          isScrollable
          label={t('plantPhotos')}
          options={plants.map((plant) => ({ value: plant.id, label: plant.commonName }))}
          value={selectedPlant.id}
          onChange={setSelectedPlantId}
        />
      </View>
      <PlantPhotoGrid plant={selectedPlant} onPicked={onPicked} />
    </Field>
  );
}

function PlantPhotoGrid({ plant, onPicked }: PlantPhotoPickerProps & { plant: Plant }) {
  const { t } = useTranslation('plants');
  const photosQuery = usePlantPhotos(plant.id);
  const label = t('detail.photo', { name: plant.commonName });

  return (
    <QueryView query={photosQuery} skeleton={<Skeleton rowCount={1} columnCount={4} />}>
      {(photos) => (
        <View style={styles.grid}>
          {photos.map((photo) => (
            <Touchable key={photo.id} aria-label={label} onPress={() => onPicked(photo)}>
              <CachedPhoto photo={photo} size="thumbnail" label={label} style={styles.tile} />
            </Touchable>
          ))}
        </View>
      )}
    </QueryView>
  );
}
