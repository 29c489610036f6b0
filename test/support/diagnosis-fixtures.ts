import type { CreateDiagnosisInput, Diagnosis, Severity } from '@plotling/contract';
import type { ProblemPrediction } from '../../apps/api/src/adapters/recognizer/recognizer';
import type { ApiClient } from '../../dev/server/api-client';
import { createSolidJpeg } from './test-images';

export async function uploadTestPhoto(client: ApiClient, fields?: Record<string, string>) {
  return client.uploadPhoto(await createSolidJpeg({ width: 64, height: 48 }), fields);
}

/** Powdery mildew by default, which any plant can have and which is followed up after 7 days. */
export async function addDiagnosis(
  client: ApiClient,
  plantId: string,
  overrides: Partial<CreateDiagnosisInput> = {},
) {
  const { id: photoId } = await uploadTestPhoto(client);
  const input = { plantId, photoId, problemCode: 'powdery-mildew', severity: 4, ...overrides };
  return client.post<Diagnosis>('/diagnoses', input);
}

export async function addRecoveryCheck(client: ApiClient, diagnosisId: string, severity: Severity) {
  const { id: photoId } = await uploadTestPhoto(client);
  return client.post<Diagnosis>(`/diagnoses/${diagnosisId}/checks`, { photoId, severity });
}

/** Early blight on half of the foliage by default, which is severity 4. */
export function createProblemPrediction(
  overrides: Partial<ProblemPrediction> = {},
): ProblemPrediction {
  return {
    outcome: 'problem',
    problems: [
      { code: 'early-blight', confidence: 0.82 },
      { code: 'septoria-leaf-spot', confidence: 0.11 },
    ],
    healthyConfidence: 0.02,
    likelihoodRatios: {},
    affectedFraction: 0.5,
    ...overrides,
  };
}
