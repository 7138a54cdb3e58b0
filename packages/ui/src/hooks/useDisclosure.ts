import { useState } from 'react';

export interface DisclosureProps {
  isOpen: boolean;
  onClose: () => void;
}

export interface Disclosure extends DisclosureProps {
  onOpen: () => void;
}

/** The open state of a sheet or a picker. Spread the result into the overlay's props. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, onOpen: () => setIsOpen(true), onClose: () => setIsOpen(false) };
}
