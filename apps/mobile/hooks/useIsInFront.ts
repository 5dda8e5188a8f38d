import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

export const isInFront = (navigation?: { isFocused(): boolean }) => navigation?.isFocused() ?? true;

/** Whether the screen around the caller has the focus. Unlike `useIsFocused`, it works outside one. */
export function useIsInFront() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => isInFront(navigation));
}
