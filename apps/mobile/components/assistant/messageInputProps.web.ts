import type { KeyboardEvent } from 'react';

/** A browser's field neither grows nor sends by itself. Shift and Enter still break the line. */
export const messageInputProps = (send: () => void) => ({
  rows: 1,
  style: { fieldSizing: 'content' },
  onKeyPress(event: KeyboardEvent) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  },
});
