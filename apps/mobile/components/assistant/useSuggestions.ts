import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useStore';
import { selectSuggestions, selectWaitingSuggestions } from '../../store/selectors/suggestions';

export const useSuggestions = (ids: readonly string[]) =>
  useAppSelector((state) => selectSuggestions(state, ids), shallowEqual);

/** One that is approved stays until the screen closes, so that its card can offer Undo. */
export function useWaitingSuggestions() {
  const waiting = useAppSelector(selectWaitingSuggestions);
  const [ids, setIds] = useState<string[]>([]);
  const arrived = waiting.map(({ id }) => id).filter((id) => !ids.includes(id));
  if (arrived.length > 0) setIds([...ids, ...arrived]);
  return useSuggestions(ids).filter(({ state }) => state !== 'REJECTED');
}
