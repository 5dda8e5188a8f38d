import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { usePro } from '../../hooks/usePro';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { openMailboxes } from '../../store/mailboxes';

const FRESH_MS = 60_000;
const POLL_MS = 5 * FRESH_MS;

/** Keeps the accounts fresh while the screen is in sight, and refreshes them on request. */
export function useRefresh() {
  const dispatch = useAppDispatch();
  const { status, requirePro } = usePro();
  const online = useAppSelector((state) => state.device.online);
  const [isRefreshing, setRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!online || status !== 'active') return undefined;
      const freshen = async () => {
        if (AppState.currentState === 'background') return;
        await (await dispatch(openMailboxes()))?.refresh(FRESH_MS);
      };
      void freshen();
      const timer = setInterval(freshen, POLL_MS);
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void freshen();
      });
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, [dispatch, online, status]),
  );

  async function refresh() {
    if (!requirePro('inbox')) return;
    setRefreshing(true);
    await (await dispatch(openMailboxes()))?.refresh();
    setRefreshing(false);
  }

  return { isRefreshing, refresh };
}
