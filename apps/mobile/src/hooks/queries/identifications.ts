import { createIdentification } from '../../services/identifications';
import { usePhotoAnalysis } from '../usePhotoAnalysis';

export function useScanPhoto() {
  return usePhotoAnalysis(createIdentification);
}
