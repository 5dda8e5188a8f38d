/** React Native hands an app no keys outside a text field. */
export function useShortcuts(_actions: Record<string, () => void>) {}
