import type { Diagnosis } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../components';
import { useCloseDiagnosis, useDeleteDiagnosis } from '../../hooks/queries/diagnoses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { showToast } from '../../utils/toasts';

export function DiagnosisActions({ diagnosis }: { diagnosis: Diagnosis }) {
  const { t } = useTranslation(['recovery', 'plants']);
  const navigation = useAppNavigation();
  const closeDiagnosis = useCloseDiagnosis(diagnosis.id);
  const deleteDiagnosis = useDeleteDiagnosis(diagnosis.id);
  const closeConfirmation = useConfirmation(() =>
    closeDiagnosis.mutate(undefined, {
      onSuccess: () => {
        showToast(t('resolved'));
        navigation.goBack();
      },
    }),
  );
  const deleteConfirmation = useConfirmation(() =>
    deleteDiagnosis.mutate(undefined, { onSuccess: () => navigation.goBack() }),
  );

  return (
    <>
      {diagnosis.state !== 'resolved' && (
        <Button
          variant="outline"
          icon="checkmark"
          label={t('close.action')}
          isLoading={closeDiagnosis.isPending}
          onPress={closeConfirmation.open}
        />
      )}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('delete.action')}
        isLoading={deleteDiagnosis.isPending}
        onPress={deleteConfirmation.open}
      />
      <Dialog
        {...closeConfirmation.dialogProps}
        title={t('close.title')}
        message={t('close.message')}
        confirmLabel={t('close.action')}
      />
      <Dialog
        {...deleteConfirmation.dialogProps}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('plants:delete.confirm')}
      />
    </>
  );
}
