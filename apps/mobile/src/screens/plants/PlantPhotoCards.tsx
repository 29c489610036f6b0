import type { Plant } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, PhotoComparison } from '../../components';
import { usePlantPhotos } from '../../hooks/queries/plant-photos';
import { PhotoCarousel } from './PhotoCarousel';

/** The carousel, and the oldest photo against the newest. */
export function PlantPhotoCards({ plant, onAddPhoto }: { plant: Plant; onAddPhoto(): void }) {
  const { t } = useTranslation(['plants', 'common']);
  // The inventory has the newest photo, which stands in until the full list is cached.
  const { data: photos = plant.photo ? [plant.photo] : [] } = usePlantPhotos(plant.id);
  const [oldestPhoto, ...laterPhotos] = photos;
  const newestPhoto = laterPhotos.at(-1);

  return (
    <>
      <Card title={t('photos.title')}>
        <PhotoCarousel key={photos.length} plant={plant} photos={photos} />
        {!newestPhoto && (
          <AppText variant="caption" color="secondary">
            {t('photos.hint')}
          </AppText>
        )}
        {!oldestPhoto && (
          <Button
            variant="outline"
            icon="camera-outline"
            label={t('photos.addFirst')}
            onPress={onAddPhoto}
          />
        )}
      </Card>
      {oldestPhoto && newestPhoto && (
        <Card title={t('common:comparison.title')}>
          <PhotoComparison before={oldestPhoto} after={newestPhoto} />
        </Card>
      )}
    </>
  );
}
