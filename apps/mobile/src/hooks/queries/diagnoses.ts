import type { CreateDiagnosisInput, CreateRecoveryCheckInput } from '@plotling/contract';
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
import { useIdempotencyKey } from '../useIdempotencyKey';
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
  const { idempotencyKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: (input: CreateDiagnosisInput) => createDiagnosis(input, idempotencyKey),
  });
}

export function useCreateRecoveryCheck() {
  const { idempotencyKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: ({ diagnosisId, ...input }: CreateRecoveryCheckInput & { diagnosisId: string }) =>
      createRecoveryCheck(diagnosisId, input, idempotencyKey),
  });
}

export function useCloseDiagnosis(diagnosisId: string) {
  return useMutation({ mutationFn: () => closeDiagnosis(diagnosisId) });
}

export function useDeleteDiagnosis(diagnosisId: string) {
  return useMutation({ mutationFn: () => deleteDiagnosis(diagnosisId) });
}
