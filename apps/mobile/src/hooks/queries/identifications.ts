import { useMutation } from '@tanstack/react-query';
import { throwAnalysisError } from '../../services/api-error';
import { createIdentification } from '../../services/identifications';
import type { LocalPhoto } from '../../utils/local-photo';
import { usePhotoUploader } from '../usePhotoUploader';

/** Uploads and identifies a photo. After a failure, `variables` still holds it for a retry. */
export function useScanPhoto() {
  const uploadLocalPhoto = usePhotoUploader('plant');

  return useMutation({
    mutationFn: async (localPhoto: LocalPhoto) => {
      const photo = await uploadLocalPhoto(localPhoto);
      const identification = await createIdentification(photo.id).catch(throwAnalysisError);
      return { photo, identification };
    },
    meta: { invalidates: [], hasInlineError: true },
  });
}
