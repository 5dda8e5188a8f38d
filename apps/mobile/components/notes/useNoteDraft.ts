import { SEEN_NOTHING } from '@fourmost/core';
import { NoteDraft } from '@fourmost/core/drafts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useGetState } from '../../hooks/useStore';
import { errorText } from '../../locales/errorText';
import { withEngine } from '../../store/engine';
import { selectRecord } from '../../store/selectors/records';
import { useLastChance } from './useLastChance';

/** Each save queues the whole text, so a long note waits longer: 2.5 seconds at the limit. */
const pauseFor = (text: string) => 500 + text.length / 50;
/** For someone who types without a pause. */
const LONGEST_WAIT_MS = 8000;

function saveAfter(ms: number, draft: NoteDraft) {
  const timer = setTimeout(() => draft.save(), ms);
  return () => clearTimeout(timer);
}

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
  const state = useSyncExternalStore(draft.subscribe, () => draft.state);
  const stored = useRecord('note', state.id);
  const isTyping = state.status === 'typing';

  useEffect(() => draft.refresh(), [draft, stored]);
  useEffect(
    () => (isTyping ? saveAfter(pauseFor(state.text), draft) : undefined),
    [draft, isTyping, state.text],
  );
  useEffect(() => (isTyping ? saveAfter(LONGEST_WAIT_MS, draft) : undefined), [draft, isTyping]);
  useEffect(() => navigation.addListener('blur', () => draft.save()), [draft, navigation]);
  useEffect(() => () => draft.close(), [draft]);
  useLastChance(draft);

  return [state, draft] as const;
}
