import { useTranslation } from 'react-i18next';
import { Dialog } from '..';
import { useSignOut } from '../../hooks/queries/auth';
import { useUser } from '../../hooks/queries/user';
import { useCompletionQueueStore } from '../../offline/completion-queue-store';

export function SignOutDialog({ isVisible, onClose }: { isVisible: boolean; onClose(): void }) {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  const userId = useUser().data?.id;
  const hasUnsentItems = useCompletionQueueStore(({ items }) =>
    items.some((item) => item.userId === userId && item.state !== 'synced'),
  );

  return (
    <Dialog
      isVisible={isVisible}
      title={t('signOut.title')}
      message={t(hasUnsentItems ? 'signOut.unsentMessage' : 'signOut.message')}
      isDestructive={hasUnsentItems}
      confirmLabel={t('signOut.action')}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    />
  );
}
