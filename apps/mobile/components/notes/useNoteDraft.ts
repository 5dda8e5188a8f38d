import { SEEN_NOTHING } from '@fourmost/core';
import { NoteDraft } from '@fourmost/core/drafts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useGetState } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { errorText } from '../../locales/errorText';
import { withEngine } from '../../store/engine';
import { selectRecord } from '../../store/selectors/records';
import { useLastChance } from './useLastChance';

/** Each save queues the whole text, so a long note waits longer: 2.5 seconds at the limit. */
const pauseFor = (text: string) => 500 + text.length / 50;
/** For someone who types without a pause. */
const LONGEST_WAIT_MS = 8000;

/** Returns the way to stop. */
function saveAtPauses(draft: NoteDraft) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let deadline = Infinity;
  const unsubscribe = draft.subscribe(() => {
    const { status, text } = draft.state;
    clearTimeout(timer);
    deadline = status === 'typing' ? Math.min(deadline, Date.now() + LONGEST_WAIT_MS) : Infinity;
    if (status !== 'typing') return;
    timer = setTimeout(() => draft.save(), Math.min(pauseFor(text), deadline - Date.now()));
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export const useDraftState = <Key extends keyof NoteDraft['state']>(draft: NoteDraft, key: Key) =>
  useSyncExternalStore(draft.subscribe, () => draft.state[key]);

/** A note's text, saved at each pause, on leaving, and when the app goes out of sight. */
export function useNoteDraft(id: string, projectId: string | null) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const { notify } = useFeedback();
  const { newId } = useServices();
  const [draft] = useState(
    () =>
      new NoteDraft(
        {
          newId,
          now: Date.now,
          find: (noteId) => selectRecord(getState(), 'note', noteId),
          hasProject: (wanted) => !!selectRecord(getState(), 'project', wanted),
          seen: () => dispatch(withEngine((engine) => engine.seen())) ?? SEEN_NOTHING,
          save(intent, seen) {
            const outcome = dispatch(
              withEngine((engine) => engine.save({ intents: [intent] }, seen)),
            );
            if (outcome?.ok === false) notify({ message: errorText(t, outcome.error) });
            return !!outcome?.ok;
          },
        },
        { id, projectId },
      ),
  );
  const stored = useRecord('note', useDraftState(draft, 'id'));

  useEffect(() => draft.refresh(), [draft, stored]);
  useEffect(() => saveAtPauses(draft), [draft]);
  useEffect(() => navigation.addListener('blur', () => draft.save()), [draft, navigation]);
  useEffect(() => () => draft.close(), [draft]);
  useLastChance(draft);

  return draft;
}
