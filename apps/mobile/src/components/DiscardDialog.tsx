import { useTranslation } from 'react-i18next';
import type { DiscardGuard } from '../hooks/useDiscardGuard';
import { Dialog } from './Dialog';

interface DiscardDialogProps {
  guard: DiscardGuard;
  /** A running save continues after leaving, so the dialog must not offer to discard it. */
  isSaving?: boolean;
}

export function DiscardDialog({ guard, isSaving }: DiscardDialogProps) {
  const { t } = useTranslation();
  const topic = isSaving ? 'sending' : 'discard';

  return (
    <Dialog
      isVisible={guard.isConfirming}
      isDestructive
      title={t(`${topic}.title`)}
      message={t(`${topic}.message`)}
      confirmLabel={t(`${topic}.confirm`)}
      cancelLabel={t(`${topic}.cancel`)}
      onConfirm={guard.discardChanges}
      onCancel={guard.keepEditing}
    />
  );
}
