import type { CreateRecoveryCheckInput } from '@plotling/contract';
import { useQuery } from '@tanstack/react-query';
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
import { useAppMutation } from '../useAppMutation';
import { DIAGNOSIS_QUERIES } from './query-groups';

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
  return useAppMutation({
    mutationFn: useIdempotentRequest(createDiagnosis, { remove: ({ id }) => deleteDiagnosis(id) }),
    invalidates: DIAGNOSIS_QUERIES,
  });
}

export function useCreateRecoveryCheck() {
  const sendCheck = useIdempotentRequest(
    (
      { diagnosisId, ...input }: CreateRecoveryCheckInput & { diagnosisId: string },
      idempotencyKey,
    ) => createRecoveryCheck(diagnosisId, input, idempotencyKey),
    'upsert',
  );
  return useAppMutation({ mutationFn: sendCheck, invalidates: DIAGNOSIS_QUERIES });
}

export function useCloseDiagnosis(diagnosisId: string) {
  return useAppMutation({
    mutationFn: () => closeDiagnosis(diagnosisId),
    invalidates: DIAGNOSIS_QUERIES,
  });
}

export function useDeleteDiagnosis(diagnosisId: string) {
  return useAppMutation({
    mutationFn: () => deleteDiagnosis(diagnosisId),
    invalidates: DIAGNOSIS_QUERIES,
  });
}
