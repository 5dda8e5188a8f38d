import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay';

/** The browser's modal holds the focus, gives it back, and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
