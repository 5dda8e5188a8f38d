import { startTransition, useMemo, useState, type ReactNode } from 'react';
import { useDoubleClickGuard } from '../../hooks/useDoubleClickGuard';
import {
  FeedbackContext,
  type Feedback,
  type FullQuestion,
  type Notice,
  type Question,
} from '../../hooks/useFeedback';
import { ConfirmDialog } from './ConfirmDialog';
import { FullDialog } from './FullDialog';
import { NoticeBar } from './NoticeBar';
import { OverlayHost } from './OverlayHost';

interface Asked {
  question: Question | FullQuestion;
  resolve(confirmed: boolean): void;
}

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [notice, setNotice] = useState<(Notice & { serial: number }) | null>(null);
  const [[asked], setQuestions] = useState<Asked[]>([]);
  useDoubleClickGuard();

  const feedback = useMemo<Feedback>(() => {
    const ask = (question: Asked['question']) =>
      new Promise<boolean>((resolve) =>
        setQuestions((waiting) => [...waiting, { question, resolve }]),
      );
    return {
      // The change is drawn first, and the snackbar that tells of it a frame later.
      notify: (next) =>
        startTransition(() =>
          setNotice((shown) => ({ ...next, serial: (shown?.serial ?? 0) + 1 })),
        ),
      confirm: ask,
      confirmLater: ask,
    };
  }, []);

  function answer(confirmed: boolean) {
    setQuestions((waiting) => waiting.filter((other) => other !== asked));
    asked?.resolve(confirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost>
        {children}
        <NoticeBar
          notice={notice}
          onDismiss={() => setNotice((shown) => (shown?.serial === notice?.serial ? null : shown))}
        />
        {asked &&
          ('full' in asked.question ? (
            <FullDialog {...asked.question} onAnswer={answer} />
          ) : (
            <ConfirmDialog {...asked.question} onAnswer={answer} />
          ))}
      </OverlayHost>
    </FeedbackContext>
  );
}
