import type { Diagnosis, PlantStatus } from '@plotling/contract';

/** The status of a living plant: its worst diagnosis decides. */
export function derivePlantStatus(diagnosisStates: Diagnosis['state'][]): PlantStatus {
  if (diagnosisStates.includes('open')) return 'sick';
  return diagnosisStates.includes('recovering') ? 'recovering' : 'healthy';
}

export function derivePlantHealth(diagnoses: Pick<Diagnosis, 'state' | 'isWorsening'>[]) {
  return {
    status: derivePlantStatus(diagnoses.map((diagnosis) => diagnosis.state)),
    isWorsening: diagnoses.some((diagnosis) => diagnosis.isWorsening),
  };
}
