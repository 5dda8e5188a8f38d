import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../hooks/useServices';
import { useAppDispatch } from '../hooks/useStore';
import { withEngine } from '../store/engine';
import { createLinks } from './links';

/** The props with which a navigation container follows links and tapped reminders. */
export function useLinks(isSignedIn: boolean) {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const [links] = useState(createLinks);

  useEffect(() => {
    if (!isSignedIn) return;
    return push?.onMessage((message) => {
      if (message.kind === 'opened') links.open(message.path, isSignedIn);
      else void dispatch(withEngine((engine) => engine.syncNow()));
    });
  }, [dispatch, isSignedIn, links, push]);

  return {
    ref: links.ref,
    linking: useMemo(() => links.optionsFor(isSignedIn), [links, isSignedIn]),
    initialState: links.startFor(isSignedIn),
    onReady: () => links.started(isSignedIn),
  };
}
