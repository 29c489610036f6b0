import { useTranslation } from 'react-i18next';
import type { DiscardGuard } from '../hooks/useDiscardGuard';
import { Dialog } from './Dialog';

export function DiscardDialog({ guard }: { guard: DiscardGuard }) {
  const { t } = useTranslation();

  return (
    <Dialog
      isVisible={guard.isConfirming}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={guard.discardChanges}
      onCancel={guard.keepEditing}
    />
  );
}
