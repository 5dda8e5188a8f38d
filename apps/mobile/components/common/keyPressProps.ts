import type { Role } from 'react-native';

/** A phone presses any focused control itself. */
export const keyPressProps = (_role: Role, _onPress: () => void) => ({});
