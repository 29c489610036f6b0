import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_QUERY_OPTIONS } from '../../offline/query-client';
import { createIdentification } from '../../services/identifications';
import { usePhotoAnalysis } from '../usePhotoAnalysis';

export function useScanPhoto(earlierPhotoIds: string[]) {
  return usePhotoAnalysis((photoId) => createIdentification(photoId, earlierPhotoIds));
}

/** Scans a photo that is already uploaded. */
export function useIdentification(photoId: string) {
  return useQuery({
    queryKey: ['species', 'identification', photoId],
    queryFn: () => createIdentification(photoId),
    ...TRANSIENT_QUERY_OPTIONS,
    staleTime: Infinity,
  });
}
