import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { openMailboxes } from '../../store/mailboxes';
import { selectConnections } from '../../store/slices/inboxSlice';

/** Null for the moment that it takes to read them. */
export function useConnections() {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(openMailboxes()), [dispatch]);
  return useAppSelector(selectConnections);
}
