import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsInFront } from './useIsInFront';

/** While `isWanted` and in front, Android's Back does `onBack` and does not leave the screen. */
export function useAndroidBack(onBack: () => void, isWanted = true) {
  const isActive = useIsInFront() && isWanted && Platform.OS === 'android';
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
