import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { loadSetup } from '../../store/assistant/keys';
import { selectAiSetup } from '../../store/slices/assistantSlice';

/** Which providers have a key. Null for the moment that it takes to read them. */
export function useAiSetup() {
  const dispatch = useAppDispatch();
  const setup = useAppSelector(selectAiSetup);
  useEffect(() => {
    if (!setup) void dispatch(loadSetup());
  }, [dispatch, setup]);
  return setup;
}
