import { useTranslation } from 'react-i18next';
import { Dialog } from '..';
import { useSignOut } from '../../hooks/queries/auth';

export function SignOutDialog({ isVisible, onClose }: { isVisible: boolean; onClose(): void }) {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();

  return (
    <Dialog
      isVisible={isVisible}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    />
  );
}
