import { useTranslation } from 'react-i18next';
import { Dialog, IconButton } from '../../components';
import { useDeleteReel } from '../../hooks/queries/reels';
import { useDisclosure } from '../../hooks/useDisclosure';

export function DeleteReelButton({ reelId, onDeleted }: { reelId: string; onDeleted(): void }) {
  const { t } = useTranslation('studio');
  const deleteReel = useDeleteReel(reelId);
  const dialog = useDisclosure();

  function confirmDeletion() {
    dialog.close();
    deleteReel.mutate(undefined, { onSuccess: () => onDeleted() });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('delete.action')}
        isDisabled={deleteReel.isPending}
        onPress={dialog.open}
      />
      <Dialog
        isVisible={dialog.isOpen}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        onConfirm={confirmDeletion}
        onCancel={dialog.close}
      />
    </>
  );
}
