import type { User } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Dialog, LinkRow, RowGroup } from '../../components';
import { PhotoTrainingSwitch } from '../../components/settings/PhotoTrainingSwitch';
import { useDeleteAccount, useShareExport } from '../../hooks/queries/account';
import { useConfirmation } from '../../hooks/useConfirmation';
import { StorageUsageRow } from './StorageUsageRow';

export function DataSection({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const shareExport = useShareExport();
  const deleteAccount = useDeleteAccount(user.id);
  const deleteConfirmation = useConfirmation(() => deleteAccount.mutate());

  return (
    <RowGroup icon="archive-outline" title={t('title')} hint={t('export.hint')}>
      <StorageUsageRow />
      <PhotoTrainingSwitch user={user} />
      <LinkRow
        icon="share-outline"
        label={t('export.action')}
        isLoading={shareExport.isPending}
        onPress={shareExport.mutate}
      />
      <LinkRow
        isDestructive
        icon="trash-outline"
        label={t('deletion.action')}
        isLoading={deleteAccount.isPending}
        // Deleting now would leave the running export incomplete.
        isDisabled={shareExport.isPending}
        onPress={deleteConfirmation.open}
      />
      <Dialog
        {...deleteConfirmation.dialogProps}
        isDestructive
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
      />
    </RowGroup>
  );
}
