import type { Photo } from '@plotling/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { updatePhoto } from '../../services/photos';
import { addPlantPhoto, fetchPlantPhotos, removePlantPhoto } from '../../services/plant-photos';
import type { LocalPhoto } from '../../utils/local-photo';
import { usePhotoUploader } from '../usePhotoUploader';
import { plantKeys } from './plants';

/** By capture date, oldest first. */
export function usePlantPhotos(plantId: string) {
  return useQuery({
    queryKey: plantKeys.photos(plantId),
    queryFn: () => fetchPlantPhotos(plantId),
  });
}

export function useAddPlantPhoto(plantId: string) {
  const uploadLocalPhoto = usePhotoUploader('plant');
  return useMutation({
    mutationFn: async (localPhoto: LocalPhoto) => {
      const photo = await uploadLocalPhoto(localPhoto);
      await addPlantPhoto(plantId, photo.id);
    },
    meta: { hasInlineError: true },
  });
}

export function useRemovePlantPhoto(plantId: string) {
  return useMutation({ mutationFn: (photoId: string) => removePlantPhoto(plantId, photoId) });
}

export function useUpdateCaptureTime() {
  return useMutation({
    mutationFn: ({ id, takenAt }: Pick<Photo, 'id' | 'takenAt'>) => updatePhoto(id, { takenAt }),
  });
}
