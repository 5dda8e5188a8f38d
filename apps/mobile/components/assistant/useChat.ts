import { rejecting } from '@fourmost/core/assistant';
import { useEffect, useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useGetState } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { savedChat, type ChatEntry } from '../../store/assistant/onDevice';
import { selectSuggestions } from '../../store/selectors/suggestions';
import { draftTyped, selectDraft } from '../../store/slices/assistantSlice';
import { useAiCall } from './useAiCall';
import { useAsk } from './useAsk';

const ENTRIES_KEPT = 100;

export function useChat() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const { newId } = useServices();
  const { notify } = useFeedback();
  const save = useSave();
  const ask = useAsk();
  const call = useAiCall();
  const [entries, setEntries] = useState<ChatEntry[] | null>(null);
  const [asked, setAsked] = useState('');

  useEffect(() => {
    void dispatch(savedChat())
      .read()
      .then((saved) => setEntries(saved ?? []));
  }, [dispatch]);

  const earlier = entries ?? [];
  const suggestionsOf = (entry: ChatEntry) => selectSuggestions(getState(), entry.suggestionIds);

  function keep(next: ChatEntry[]) {
    setEntries(next);
    dispatch(savedChat())
      .write(next)
      .catch(() => notify({ message: t('assistant.chat.notKept') }));
  }

  function send(question: string) {
    const history = earlier.map((entry) => ({ ...entry, suggestions: suggestionsOf(entry) }));
    setAsked(question);
    void call.run(ask({ origin: 'CHAT', message: question, history }), (answer) => {
      const suggestionIds = answer.proposals.map(({ id }) => id);
      const reply = answer.reply || (suggestionIds.length > 0 ? '' : t('assistant.noAnswer'));
      keep([...earlier, { id: newId(), question, reply, suggestionIds }].slice(-ENTRIES_KEPT));
      if (selectDraft(getState()).trim() === question) dispatch(draftTyped(''));
    });
  }

  return {
    /** Null until they have been read from the device. */
    entries,
    /** The question that is waiting for its answer. */
    pending: call.isBusy ? asked : null,
    failure: call.failure,
    send,
    retry: () => send(asked),
    cancel: call.cancel,
    clear() {
      call.cancel();
      void save(rejecting(earlier.flatMap(suggestionsOf)));
      keep([]);
    },
  };
}
