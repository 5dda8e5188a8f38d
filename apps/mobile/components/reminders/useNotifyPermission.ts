import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Push } from '../../services/push/contract';

/** Whether the system lets the app notify. The user can change that whenever the app is away. */
export function useNotifyPermission(push: Push, isWanted: boolean) {
  const [isBlocked, setBlocked] = useState(false);

  useEffect(() => {
    if (!isWanted) return;
    const look = () => void push.isAllowed().then((isAllowed) => setBlocked(!isAllowed));
    look();
    const subscription = AppState.addEventListener('change', look);
    return () => subscription.remove();
  }, [isWanted, push]);

  return {
    isBlocked: isWanted && isBlocked,
    ask: async () => setBlocked(!(await push.register())),
  };
}
