import { useDisclosure } from './useDisclosure';

/** State of a `Dialog` that closes and calls `onConfirm` when the user confirms. */
export function useConfirmation(onConfirm: () => void) {
  const { isOpen, open, close } = useDisclosure();

  function handleConfirm() {
    close();
    onConfirm();
  }

  return { open, dialogProps: { isVisible: isOpen, onConfirm: handleConfirm, onCancel: close } };
}
