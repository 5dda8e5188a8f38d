import type { ReviewSession } from '@fourmost/core/review';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import type { StoredAnswer } from '../../store/assistant/requests';
import { selectCanReachAi } from '../../store/slices/assistantSlice';
import { useAiCall } from '../assistant/useAiCall';
import { useAiSetup } from '../assistant/useAiSetup';
import { useAsk } from '../assistant/useAsk';

export interface Note {
  /** Null while it is on its way. */
  text: string | null;
  suggestionId?: string;
}

/** One request for the batch in sight, and then one for the next. A failure waits for `retry`. */
export function useReviewNotes({ batches, position }: ReviewSession) {
  const hasKey = !!useAiSetup()?.provider;
  const canAsk = useAppSelector(selectCanReachAi) && hasKey;
  const ask = useAsk();
  const { run, cancel, failure } = useAiCall();
  const [answers, setAnswers] = useState<Record<number, StoredAnswer>>({});
  const wanted = [position, position + 1].find((index) => !answers[index]) ?? -1;
  const tasks = canAsk && !failure ? batches[wanted]?.tasks : undefined;

  useEffect(() => {
    if (!tasks) return;
    void run(ask({ origin: 'REVIEW', tasks }), (answer) =>
      setAnswers((earlier) => ({ ...earlier, [wanted]: answer })),
    );
  }, [ask, run, tasks, wanted]);

  // What failed for want of a connection is asked for again as soon as there is one.
  useEffect(() => {
    if (!canAsk) cancel();
  }, [canAsk, cancel]);

  function noteOn(batch: number, taskId: string): Note | null {
    const answer = answers[batch];
    if (!canAsk) return null;
    if (!answer) return failure ? null : { text: null };
    const proposal = answer.proposals.find((proposed) => proposed.taskId === taskId);
    const text = answer.notes[taskId] || proposal?.payload.reason;
    return text ? { text, suggestionId: proposal?.id } : null;
  }

  // A failure of the request made ahead is told when its batch comes into sight.
  return { noteOn, failure: answers[position] ? null : failure, retry: cancel };
}
