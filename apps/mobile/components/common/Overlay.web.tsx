import { useIsFocused } from '@react-navigation/native';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay';

/** The browser's modal holds the focus, gives it back, and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  // The browser's Back and Forward can put another screen in front.
  const isShown = useIsFocused();
  return (
    <Modal transparent visible={isShown} aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
