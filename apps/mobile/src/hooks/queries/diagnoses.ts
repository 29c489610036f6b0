import type { CreateRecoveryCheckInput } from '@plotling/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  closeDiagnosis,
  createDiagnosis,
  createRecoveryCheck,
  deleteDiagnosis,
  fetchDiagnoses,
  proposeCheck,
  proposeDiagnosis,
} from '../../services/diagnoses';
import { useIdempotentRequest } from '../useIdempotentRequest';
import { usePhotoAnalysis } from '../usePhotoAnalysis';

/** Newest first. */
export function useDiagnoses(plantId: string) {
  return useQuery({ queryKey: ['diagnoses', plantId], queryFn: () => fetchDiagnoses(plantId) });
}

export function useDiagnosePhoto(plantId: string) {
  return usePhotoAnalysis((photoId) => proposeDiagnosis({ plantId, photoId }));
}

export function useAssessPhoto(diagnosisId: string) {
  return usePhotoAnalysis((photoId) => proposeCheck(diagnosisId, photoId));
}

export function useCreateDiagnosis() {
  return useMutation({ mutationFn: useIdempotentRequest(createDiagnosis) });
}

export function useCreateRecoveryCheck() {
  const sendCheck = useIdempotentRequest(
    (
      { diagnosisId, ...input }: CreateRecoveryCheckInput & { diagnosisId: string },
      idempotencyKey,
    ) => createRecoveryCheck(diagnosisId, input, idempotencyKey),
  );
  return useMutation({ mutationFn: sendCheck });
}

export function useCloseDiagnosis(diagnosisId: string) {
  return useMutation({ mutationFn: () => closeDiagnosis(diagnosisId) });
}

export function useDeleteDiagnosis(diagnosisId: string) {
  return useMutation({ mutationFn: () => deleteDiagnosis(diagnosisId) });
}
