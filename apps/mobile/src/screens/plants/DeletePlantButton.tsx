import type { Plant } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../components';
import { useDeletePlant } from '../../hooks/queries/plants';
import { useConfirmation } from '../../hooks/useConfirmation';
import { showToast } from '../../utils/toasts';

export function DeletePlantButton({ plant, onDeleted }: { plant: Plant; onDeleted(): void }) {
  const { t } = useTranslation('plants');
  const deletePlant = useDeletePlant(plant.id);
  const name = plant.commonName;
  const confirmation = useConfirmation(() =>
    deletePlant.mutate(undefined, {
      onSuccess: () => {
        showToast(t('delete.done', { name }));
        onDeleted();
      },
    }),
  );

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('delete.action')}
        isLoading={deletePlant.isPending}
        onPress={confirmation.open}
      />
      <Dialog
        {...confirmation.dialogProps}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message', { name })}
        confirmLabel={t('delete.confirm')}
      />
    </>
  );
}
