import type { Photo } from '@plotling/contract';
import { useQuery } from '@tanstack/react-query';
import { updatePhoto } from '../../services/photos';
import { addPlantPhoto, fetchPlantPhotos, removePlantPhoto } from '../../services/plant-photos';
import type { LocalPhoto } from '../../utils/local-photo';
import { usePhotoUploader } from '../usePhotoUploader';
import { plantKeys } from './plants';
import { useAppMutation } from '../useAppMutation';
import { PLANT_PHOTO_QUERIES } from './query-groups';

/** By capture date, oldest first. */
export function usePlantPhotos(plantId: string) {
  return useQuery({
    queryKey: plantKeys.photos(plantId),
    queryFn: () => fetchPlantPhotos(plantId),
  });
}

export function useAddPlantPhoto(plantId: string) {
  const uploadLocalPhoto = usePhotoUploader('plant');
  return useAppMutation({
    mutationFn: async (localPhoto: LocalPhoto) => {
      const photo = await uploadLocalPhoto(localPhoto);
      await addPlantPhoto(plantId, photo.id);
    },
    invalidates: PLANT_PHOTO_QUERIES,
    hasInlineError: true,
  });
}

export function useRemovePlantPhoto(plantId: string) {
  return useAppMutation({
    mutationFn: (photoId: string) => removePlantPhoto(plantId, photoId),
    invalidates: PLANT_PHOTO_QUERIES,
  });
}

export function useUpdateCaptureTime() {
  return useAppMutation({
    mutationFn: ({ id, takenAt }: Pick<Photo, 'id' | 'takenAt'>) => updatePhoto(id, { takenAt }),
    invalidates: PLANT_PHOTO_QUERIES,
  });
}
