/** A phone presses any focused control itself. */
export const spaceKeyProps = (_onPress: () => void) => ({});
