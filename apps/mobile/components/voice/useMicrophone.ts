import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { Microphone } from '../../services/recorder/recorder';

/** Asks for permission as the screen opens, so that no prompt interrupts the first hold. */
export function useMicrophone(isWanted: boolean) {
  const { loadMicrophone } = useServices();
  const [access, setAccess] = useState<Microphone | 'denied' | null>(null);

  const find = useCallback(
    (how: 'requestPermission' | 'hasPermission') =>
      void loadMicrophone().then(async (microphone) =>
        setAccess((await microphone[how]()) ? microphone : 'denied'),
      ),
    [loadMicrophone],
  );

  useEffect(() => {
    if (isWanted) find('requestPermission');
  }, [find, isWanted]);

  useEffect(() => {
    if (access !== 'denied') return;
    // The user may be back from the system's settings.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') find('hasPermission');
    });
    return () => returns.remove();
  }, [access, find]);

  return { access, askAgain: () => find('requestPermission') };
}
