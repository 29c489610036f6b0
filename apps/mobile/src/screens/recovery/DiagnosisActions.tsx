import type { Diagnosis } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../components';
import { useCloseDiagnosis, useDeleteDiagnosis } from '../../hooks/queries/diagnoses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showToast } from '../../utils/toasts';

export function DiagnosisActions({ diagnosis }: { diagnosis: Diagnosis }) {
  const { t } = useTranslation(['recovery', 'plants']);
  const navigation = useAppNavigation();
  const closeDiagnosis = useCloseDiagnosis(diagnosis.id);
  const deleteDiagnosis = useDeleteDiagnosis(diagnosis.id);
  const closeDialog = useDisclosure();
  const deleteDialog = useDisclosure();

  function confirmClosing() {
    closeDialog.close();
    closeDiagnosis.mutate(undefined, {
      onSuccess: () => {
        showToast(t('resolved'));
        navigation.goBack();
      },
    });
  }

  function confirmDeletion() {
    deleteDialog.close();
    deleteDiagnosis.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <>
      {diagnosis.state !== 'resolved' && (
        <Button
          variant="outline"
          icon="checkmark"
          label={t('close.action')}
          isLoading={closeDiagnosis.isPending}
          onPress={closeDialog.open}
        />
      )}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('delete.action')}
        isLoading={deleteDiagnosis.isPending}
        onPress={deleteDialog.open}
      />
      <Dialog
        isVisible={closeDialog.isOpen}
        title={t('close.title')}
        message={t('close.message')}
        confirmLabel={t('close.action')}
        onConfirm={confirmClosing}
        onCancel={closeDialog.close}
      />
      <Dialog
        isVisible={deleteDialog.isOpen}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('plants:delete.confirm')}
        onConfirm={confirmDeletion}
        onCancel={deleteDialog.close}
      />
    </>
  );
}
