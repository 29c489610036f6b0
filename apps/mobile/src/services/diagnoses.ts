import type {
  CheckProposal,
  CreateDiagnosisInput,
  CreateRecoveryCheckInput,
  DiagnoseInput,
  Diagnosis,
  DiagnosisProposal,
} from '@plotling/contract';
import { callApi, fetchAllPages } from './call-api';

export function fetchDiagnoses(plantId: string): Promise<Diagnosis[]> {
  return fetchAllPages('GET /diagnoses', { query: { plantId } });
}

export function proposeDiagnosis(input: DiagnoseInput): Promise<DiagnosisProposal> {
  return callApi('POST /diagnose', { body: input });
}

export function createDiagnosis(
  input: CreateDiagnosisInput,
  idempotencyKey: string,
): Promise<Diagnosis> {
  return callApi('POST /diagnoses', { body: input, idempotencyKey });
}

export function proposeCheck(diagnosisId: string, photoId: string): Promise<CheckProposal> {
  return callApi('POST /diagnoses/:id/assess', { params: { id: diagnosisId }, body: { photoId } });
}

export function createRecoveryCheck(
  diagnosisId: string,
  input: CreateRecoveryCheckInput,
  idempotencyKey: string,
): Promise<Diagnosis> {
  return callApi('POST /diagnoses/:id/checks', {
    params: { id: diagnosisId },
    body: input,
    idempotencyKey,
  });
}

export function closeDiagnosis(diagnosisId: string): Promise<Diagnosis> {
  return callApi('POST /diagnoses/:id/close', { params: { id: diagnosisId } });
}

export async function deleteDiagnosis(diagnosisId: string): Promise<void> {
  await callApi('DELETE /diagnoses/:id', { params: { id: diagnosisId } });
}
