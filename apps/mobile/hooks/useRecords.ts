import type { ItemEntity, Quadrant } from '@fourmost/core';
import { useEffect, useState } from 'react';
import { withEngine } from '../store/engine';
import { selectLimit, selectRecord } from '../store/selectors/records';
import { useAppDispatch, useAppSelector } from './useStore';

export const useRecord = <E extends ItemEntity>(entity: E, id: string | null | undefined) =>
  useAppSelector((state) => selectRecord(state, entity, id));

export function useUser() {
  const user = useAppSelector((state) => state.records.user);
  if (!user) throw new Error('useUser is for signed-in screens.');
  return user;
}

/** How many of a quadrant's places the whole account takes. */
export const useSlots = (quadrant: Quadrant) => ({
  count: useAppSelector((state) => state.records.open[quadrant].length),
  limit: useAppSelector((state) => selectLimit(state, quadrant)),
});

/** Finished tasks stay in storage until a screen wants them. True once they are in the store. */
export function useHistory(wanted = true) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (wanted) void dispatch(withEngine((engine) => engine.loadHistory()));
  }, [dispatch, wanted]);
  return useAppSelector((state) => state.sync.hasHistory && state.sync.hasData);
}

/** The account version as of when a form opened. Saving with it keeps text that came meanwhile. */
export function useSeenAtOpen() {
  const dispatch = useAppDispatch();
  const [seen] = useState(() => dispatch(withEngine((engine) => engine.seen())));
  return seen;
}
