import { rejecting } from '@fourmost/core/assistant';
import { useEffect, useState } from 'react';
import { useLocale } from '../../hooks/useLanguage';
import { useSave } from '../../hooks/useSave';
import type { Provider } from '../../services/ai/providers';
import type { Recording } from '../../services/recorder/recorder';
import { transcribe, type StoredAnswer } from '../../store/assistant/requests';
import { useAiCall } from '../assistant/useAiCall';
import { useAsk } from '../assistant/useAsk';
import { useSuggestions } from '../assistant/useSuggestions';

type Capture =
  | { stage: 'ready'; wasSilent?: boolean }
  | { stage: 'recorded'; recording: Recording }
  | { stage: 'written'; words: string; answer?: StoredAnswer };

/** From a recording, or typed words, to the suggestions that they lead to. */
export function useVoiceCapture(transcriber: Provider | null) {
  const locale = useLocale();
  const save = useSave();
  const ask = useAsk();
  const call = useAiCall();
  const [capture, setCapture] = useState<Capture>({ stage: 'ready' });
  const { words = '', answer } = capture.stage === 'written' ? capture : {};
  const suggestions = useSuggestions(answer?.proposals.map(({ id }) => id) ?? []);

  // A recording stays on the device for just as long as it may have to be sent again.
  const held = capture.stage === 'recorded' ? capture.recording : null;
  useEffect(() => () => held?.discard(), [held]);

  function goTo(next: Capture) {
    call.cancel();
    if (suggestions.length > 0) void save(rejecting(suggestions));
    setCapture(next);
  }

  function propose(message: string) {
    goTo({ stage: 'written', words: message });
    void call.run(ask({ origin: 'VOICE', message }), (given) =>
      setCapture({ stage: 'written', words: message, answer: given }),
    );
  }

  const keep = (recording: Recording) => goTo({ stage: 'recorded', recording });

  function send(recording: Recording) {
    if (!transcriber) return;
    keep(recording);
    void call.run(
      (signal) => transcribe(transcriber, recording, locale, signal),
      (heard) => (heard ? propose(heard) : goTo({ stage: 'ready', wasSilent: true })),
    );
  }

  return {
    stage: capture.stage,
    wasSilent: capture.stage === 'ready' && !!capture.wasSilent,
    words,
    answer,
    suggestions,
    isBusy: call.isBusy,
    failure: call.failure,
    keep,
    send,
    propose,
    retry: () => held && send(held),
    cancel: call.cancel,
    typeInstead: () => goTo({ stage: 'written', words: '' }),
    startOver: () => goTo({ stage: 'ready' }),
  };
}

export type VoiceCapture = ReturnType<typeof useVoiceCapture>;
