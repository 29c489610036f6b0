import { getErrorCode, isConnectionErrorCode, throwAnalysisError } from '../services/api-error';
import type { LocalPhoto } from '../utils/local-photo';
import { usePhotoUploader } from './usePhotoUploader';
import { useRetryOnReconnect } from './useRetryOnReconnect';
import { useAppMutation } from './useAppMutation';

/** Uploads and analyzes a photo. After a failure, `variables` still holds it for a retry. */
export function usePhotoAnalysis<Result>(analyzePhoto: (photoId: string) => Promise<Result>) {
  const uploadLocalPhoto = usePhotoUploader('plant');

  const analysis = useAppMutation({
    mutationFn: async (localPhoto: LocalPhoto) => {
      const photo = await uploadLocalPhoto(localPhoto);
      const result = await analyzePhoto(photo.id).catch(throwAnalysisError);
      return { localPhoto, photo, result };
    },
    invalidates: [],
    hasInlineError: true,
  });

  useRetryOnReconnect(isConnectionErrorCode(getErrorCode(analysis.error)), () => {
    if (analysis.variables) analysis.mutate(analysis.variables);
  });

  return analysis;
}

export type PhotoAnalysis<Result> = ReturnType<typeof usePhotoAnalysis<Result>>;
export type AnalyzedPhoto<Result> = NonNullable<PhotoAnalysis<Result>['data']>;
