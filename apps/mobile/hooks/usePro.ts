import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ProFeature } from '../navigation/routes/pro.routes';
import type { RootState } from '../store/rootReducer';
import { useAppSelector } from './useStore';

/** The server's last word, never the device's clock: a renewal made while offline still counts. */
function selectProStatus({ records: { user } }: RootState): 'active' | 'lapsed' | 'never' {
  if (user?.isPro) return 'active';
  return user?.proUntil ? 'lapsed' : 'never';
}

export function usePro() {
  const navigation = useNavigation();
  const status = useAppSelector(selectProStatus);
  return useMemo(
    () => ({
      status,
      /** True if the user may go on. Otherwise it opens the upgrade screen. */
      requirePro(feature: ProFeature) {
        if (status !== 'active') navigation.navigate('Upgrade', { feature });
        return status === 'active';
      },
    }),
    [navigation, status],
  );
}
