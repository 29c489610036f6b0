import type { Plant } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../components';
import { useDeletePlant } from '../../hooks/queries/plants';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showToast } from '../../utils/toasts';

export function DeletePlantButton({ plant, onDeleted }: { plant: Plant; onDeleted(): void }) {
  const { t } = useTranslation('plants');
  const deletePlant = useDeletePlant(plant.id);
  const dialog = useDisclosure();
  const name = plant.commonName;

  function confirmDeletion() {
    dialog.close();
    deletePlant.mutate(undefined, {
      onSuccess: () => {
        showToast(t('delete.done', { name }));
        onDeleted();
      },
    });
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('delete.action')}
        isLoading={deletePlant.isPending}
        onPress={dialog.open}
      />
      <Dialog
        isVisible={dialog.isOpen}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message', { name })}
        confirmLabel={t('delete.confirm')}
        onConfirm={confirmDeletion}
        onCancel={dialog.close}
      />
    </>
  );
}
