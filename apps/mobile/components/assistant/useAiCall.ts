import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector, useGetState } from '../../hooks/useStore';
import { selectAiSetup, type AiSetup } from '../../store/slices/assistantSlice';
import type { AppThunk } from '../../store/thunk';

interface Status {
  isBusy: boolean;
  failure?: unknown;
  /** A failure says nothing about a key or a model that has been chosen since. */
  failedWith?: AiSetup | null;
}

const IDLE: Status = { isBusy: false };

/** One call to a provider at a time. Starting another, or leaving the screen, cancels it. */
export function useAiCall() {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const setup = useAppSelector(selectAiSetup);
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
      setStatus({ isBusy: true });
      try {
        const result = await dispatch(call(signal));
        if (signal.aborted) return;
        setStatus(IDLE);
        onDone?.(result);
      } catch (failure) {
        if (!signal.aborted) setStatus({ ...IDLE, failure, failedWith: selectAiSetup(getState()) });
      }
    },
    [dispatch, getState],
  );

  /** Also forgets a failure. */
  const cancel = useCallback(() => {
    running.current?.abort();
    setStatus(IDLE);
  }, []);

  const failure = status.failedWith === setup ? status.failure : null;
  return { isBusy: status.isBusy, failure, run, cancel };
}
