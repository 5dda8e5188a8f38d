import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { preferencesChanged } from '../store/slices/preferencesSlice';
import { useAppDispatch, useAppSelector } from './useStore';

/** Shows the introduction once on a device, and only to someone who has no tasks yet. */
export function useWelcome(hasNoTasks: boolean) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isDue = useAppSelector(({ preferences, sync }) => !preferences.onboarded && sync.hasData);

  useFocusEffect(
    useCallback(() => {
      if (!isDue) return;
      dispatch(preferencesChanged({ onboarded: true }));
      if (hasNoTasks) navigation.navigate('Welcome');
    }, [dispatch, hasNoTasks, isDue, navigation]),
  );
}
