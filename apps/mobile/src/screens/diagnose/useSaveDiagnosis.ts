import type { CreateDiagnosisInput } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import {
  useCreateDiagnosis,
  useCreateRecoveryCheck,
  useDiagnoses,
} from '../../hooks/queries/diagnoses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { showToast } from '../../utils/toasts';

/** A problem that the plant is already being treated for is saved as a re-check of it. */
export function useSaveDiagnosis(input: CreateDiagnosisInput) {
  const { plantId, photoId, problemCode, severity } = input;
  const { t } = useTranslation('diagnose');
  const navigation = useAppNavigation();
  const createDiagnosis = useCreateDiagnosis();
  const createCheck = useCreateRecoveryCheck();
  const openDiagnosis = useDiagnoses(plantId).data?.find(
    (diagnosis) => diagnosis.problemCode === problemCode && diagnosis.state !== 'resolved',
  );

  function showPlant() {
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
    saveDiagnosis,
    isSaving: createDiagnosis.isPending || createCheck.isPending,
    isAlreadyOpen: openDiagnosis !== undefined,
  };
}
