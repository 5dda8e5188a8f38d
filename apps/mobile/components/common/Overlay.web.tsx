import { Modal } from 'react-native';
import { useIsInFront } from '../../hooks/useIsInFront';
import type { OverlayProps } from './Overlay';

/** The browser's modal holds the focus, gives it back, and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  // The browser's Back and Forward can put another screen in front.
  const isShown = useIsInFront();
  return (
    <Modal transparent visible={isShown} aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
