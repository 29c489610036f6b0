import type {
  CheckProposal,
  CreateDiagnosisInput,
  CreateRecoveryCheckInput,
  DiagnoseInput,
  Diagnosis,
  DiagnosisProposal,
} from '@plotling/contract';
import { apiClient, createIdempotentConfig, fetchAllPages } from './api-client';

export function fetchDiagnoses(plantId: string): Promise<Diagnosis[]> {
  return fetchAllPages<Diagnosis>('/diagnoses', { plantId });
}

export async function proposeDiagnosis(input: DiagnoseInput): Promise<DiagnosisProposal> {
  return (await apiClient.post<DiagnosisProposal>('/diagnose', input)).data;
}

export async function createDiagnosis(
  input: CreateDiagnosisInput,
  idempotencyKey: string,
): Promise<Diagnosis> {
  const config = createIdempotentConfig(idempotencyKey);
  return (await apiClient.post<Diagnosis>('/diagnoses', input, config)).data;
}

export async function proposeCheck(diagnosisId: string, photoId: string): Promise<CheckProposal> {
  const path = `/diagnoses/${diagnosisId}/assess`;
  return (await apiClient.post<CheckProposal>(path, { photoId })).data;
}

export async function createRecoveryCheck(
  diagnosisId: string,
  input: CreateRecoveryCheckInput,
  idempotencyKey: string,
): Promise<Diagnosis> {
  const config = createIdempotentConfig(idempotencyKey);
  return (await apiClient.post<Diagnosis>(`/diagnoses/${diagnosisId}/checks`, input, config)).data;
}

export async function closeDiagnosis(diagnosisId: string): Promise<Diagnosis> {
  return (await apiClient.post<Diagnosis>(`/diagnoses/${diagnosisId}/close`, {})).data;
}

export async function deleteDiagnosis(diagnosisId: string): Promise<void> {
  await apiClient.delete(`/diagnoses/${diagnosisId}`);
}
