import { useState } from 'react';

/** Open state of a sheet, dialog or menu. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
