import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import type { AppThunk } from '../../store/thunk';

const IDLE = { isBusy: false, failure: null as unknown };

/** One call to a provider at a time. Starting another, or leaving the screen, cancels it. */
export function useAiCall() {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState(IDLE);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  /** `onDone` is not called after a failure or a cancellation. */
  const run = useCallback(
    async <T>(
      call: (signal: AbortSignal) => AppThunk<Promise<T>>,
      onDone?: (result: T) => void,
    ) => {
      running.current?.abort();
      const { signal } = (running.current = new AbortController());
      setStatus({ ...IDLE, isBusy: true });
      try {
        const result = await dispatch(call(signal));
        if (signal.aborted) return;
        setStatus(IDLE);
        onDone?.(result);
      } catch (failure) {
        if (!signal.aborted) setStatus({ ...IDLE, failure });
      }
    },
    [dispatch],
  );

  /** Also forgets a failure. */
  const cancel = useCallback(() => {
    running.current?.abort();
    setStatus(IDLE);
  }, []);

  return { ...status, run, cancel };
}
