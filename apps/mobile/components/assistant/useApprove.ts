import type { Suggestion } from '@fourmost/core';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { approve } from '../../store/assistant/approve';

/** Returns the approval's Undo, or null if the suggestion failed. */
export function useApprove() {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  return ({ id }: Suggestion) => {
    const undo = dispatch(approve(id));
    if (undo) haptics.succeed();
    else haptics.warn();
    return undo;
  };
}
