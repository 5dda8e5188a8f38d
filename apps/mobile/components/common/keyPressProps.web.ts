import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** react-native-web leaves out Enter on a link, and Space on a checkbox, option or tab. */
export const keyPressProps = (role: Role, onPress: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (role === 'button' || event.key !== (role === 'link' ? 'Enter' : ' ')) return;
    event.preventDefault();
    onPress();
  },
});
