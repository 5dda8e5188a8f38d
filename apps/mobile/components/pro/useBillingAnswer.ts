import { useEffect, useReducer, useState } from 'react';
import { useUser } from '../../hooks/useRecords';
import { useAppSelector } from '../../hooks/useStore';

/** Asks again when the connection returns or Pro changes. An answer stands until the next comes. */
export function useBillingAnswer<T>(ask: () => Promise<T>) {
  const { proUntil } = useUser();
  const online = useAppSelector((state) => state.device.online);
  const [attempt, tryAgain] = useReducer((count: number) => count + 1, 0);
  const [outcome, setOutcome] = useState<{ answer?: T; failure?: unknown }>({});

  useEffect(() => {
    let isLatest = true;
    ask().then(
      (answer) => isLatest && setOutcome({ answer }),
      (failure) => isLatest && setOutcome({ failure }),
    );
    return () => {
      isLatest = false;
    };
  }, [ask, attempt, online, proUntil]);

  return {
    ...outcome,
    retry() {
      setOutcome({});
      tryAgain();
    },
  };
}
