import { readTitle, type Phrase } from '@fourmost/core/capture';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { useToday } from '../../hooks/useDates';
import { useIsPastFirstFrame } from '../../hooks/useIsPastFirstFrame';
import { useLocale } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectorOfAll } from '../../store/selectors/records';

const selectActiveProjects = createSelector([selectorOfAll('project')], (projects) =>
  projects.filter(({ status }) => status === 'ACTIVE'),
);

/** The date, repeat and project that the user has typed into a title and not dismissed. */
export function useTitlePhrases(title: string, initialTitle: string) {
  const locale = useLocale();
  const today = useToday();
  const projects = useAppSelector(selectActiveProjects);
  const [dismissed, setDismissed] = useState<string[]>([]);
  const wordsOf = ({ start, end }: Phrase) => title.slice(start, end);

  // The first reading builds the grammar. That is done between the first frame and the first key.
  const isRead = useIsPastFirstFrame() || title !== initialTitle;
  const found = useMemo(
    () => (isRead ? readTitle(title, { locale, today, projects }) : []),
    [isRead, locale, projects, title, today],
  );
  // A "tomorrow" in a saved title or a mail's subject meant another day.
  const phrases = found.filter(
    (phrase) => !initialTitle.includes(wordsOf(phrase)) && !dismissed.includes(wordsOf(phrase)),
  );

  return {
    phrases,
    /** Leaves the words of that kind in the title, as plain words. */
    dismiss: (kind: Phrase['kind']) =>
      setDismissed([
        ...dismissed,
        ...phrases.filter((phrase) => phrase.kind === kind).map(wordsOf),
      ]),
  };
}
