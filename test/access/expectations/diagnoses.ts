import { addDiagnosis, uploadTestPhoto } from '../../support/diagnosis-fixtures';
import { expectAnyUser, expectOwnerOnly, type Expectations } from '../expectation';
import { type Scenario } from '../scenario';

async function prepareDiagnosisRequest({ owner, plant, privatePhoto }: Scenario) {
  const { id } = await addDiagnosis(owner, plant.id, { photoId: privatePhoto.id });
  return { params: { id } };
}

const plantDiagnosis = expectOwnerOnly(async ({ plant }, caller) => ({
  body: {
    plantId: plant.id,
    photoId: (await uploadTestPhoto(caller)).id,
    problemCode: 'aphids',
    severity: 3,
  },
}));

const recoveryCheck = expectOwnerOnly(async (scenario, caller) => ({
  ...(await prepareDiagnosisRequest(scenario)),
  body: { photoId: (await uploadTestPhoto(caller)).id, severity: 2 },
}));

export const expectations: Expectations = {
  'POST /diagnose': plantDiagnosis,
  'POST /diagnoses': plantDiagnosis,
  'GET /diagnoses': expectAnyUser(({ plant }) => ({ query: { plantId: plant.id } })),
  'GET /diagnoses/{id}': expectOwnerOnly(prepareDiagnosisRequest),
  'DELETE /diagnoses/{id}': expectOwnerOnly(prepareDiagnosisRequest),
  'POST /diagnoses/{id}/close': expectOwnerOnly(prepareDiagnosisRequest),
  'POST /diagnoses/{id}/assess': recoveryCheck,
  'POST /diagnoses/{id}/checks': recoveryCheck,
};
