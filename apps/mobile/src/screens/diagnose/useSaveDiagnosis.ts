import type { CreateDiagnosisInput } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import {
  useCreateDiagnosis,
  useCreateRecoveryCheck,
  useDiagnoses,
} from '../../hooks/queries/diagnoses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showToast } from '../../utils/toasts';

/** A problem that the plant is already being treated for is saved as a re-check of it. */
export function useSaveDiagnosis(input: CreateDiagnosisInput) {
  const { plantId, photoId, problemCode, severity } = input;
  const { t } = useTranslation('diagnose');
  const navigation = useAppNavigation();
  const createDiagnosis = useCreateDiagnosis();
  const createCheck = useCreateRecoveryCheck();
  // The system's back gesture leaves the whole flow, with its photo and answers.
  const guard = useDiscardGuard(true);
  const openDiagnosis = useDiagnoses(plantId).data?.find(
    (diagnosis) => diagnosis.problemCode === problemCode && diagnosis.state !== 'resolved',
  );

  function showPlant() {
    guard.allowLeaving();
    showToast(t('saved'));
    navigation.popTo('PlantDetail', { plantId });
  }

  function saveDiagnosis() {
    if (openDiagnosis) {
      const check = { diagnosisId: openDiagnosis.id, photoId, severity };
      createCheck.mutate(check, { onSuccess: showPlant });
    } else {
      createDiagnosis.mutate(input, { onSuccess: showPlant });
    }
  }

  return {
    guard,
    saveDiagnosis,
    isSaving: createDiagnosis.isPending || createCheck.isPending,
    isAlreadyOpen: openDiagnosis !== undefined,
  };
}
