import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { enqueueModal, useIsFirstInQueue } from '../stores/modal-queue-store';

const ParentModalIdContext = createContext<string | null>(null);

interface QueuedModalProps {
  label: string;
  /** Called on Android's back button, and when a link or a reminder opens another screen. */
  onClose(): void;
  children: ReactNode;
}

export function useIsInsideModal(): boolean {
  return use(ParentModalIdContext) !== null;
}

/**
 * A transparent full-screen modal that opens once its earlier siblings have unmounted. iOS never
 * shows a modal that is presented while a sibling is still open or closing.
 */
export function QueuedModal({ label, onClose, children }: QueuedModalProps) {
  const id = useId();
  const parentId = use(ParentModalIdContext);
  const navigation = use(NavigationContext);
  const isFirstInQueue = useIsFirstInQueue({ id, parentId });

  useLayoutEffect(() => enqueueModal({ id, parentId }), [id, parentId]);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  if (!isFirstInQueue) return null;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ParentModalIdContext value={id}>{children}</ParentModalIdContext>
    </Modal>
  );
}
