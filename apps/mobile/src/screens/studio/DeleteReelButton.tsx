import { useTranslation } from 'react-i18next';
import { Dialog, IconButton } from '../../components';
import { useDeleteReel } from '../../hooks/queries/reels';
import { useConfirmation } from '../../hooks/useConfirmation';

export function DeleteReelButton({ reelId, onDeleted }: { reelId: string; onDeleted(): void }) {
  const { t } = useTranslation('studio');
  const deleteReel = useDeleteReel(reelId);
  const confirmation = useConfirmation(() =>
    deleteReel.mutate(undefined, { onSuccess: () => onDeleted() }),
  );

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('delete.action')}
        isDisabled={deleteReel.isPending}
        onPress={confirmation.open}
      />
      <Dialog
        {...confirmation.dialogProps}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
      />
    </>
  );
}
