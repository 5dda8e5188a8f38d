import type { KeyboardEvent } from 'react';

/** react-native-web lets Space press only buttons; checkboxes, options and tabs expect it too. */
export const spaceKeyProps = (onPress: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
