import { termsOf, type Matcher, type Terms } from '@fourmost/core/search';
import { useMemo } from 'react';
import { useIsPastFirstFrame } from './useIsPastFirstFrame';

export const useTerms = (query: string) => useMemo(() => termsOf(query), [query]);

/** The records that match, best first. Without terms, all of them. */
export function useMatches<T>(matcher: Matcher<T>, records: readonly T[], terms: Terms) {
  // They are made ready for searching between the first frame and the first key.
  const isWanted = useIsPastFirstFrame() || terms.length > 0;
  const find = useMemo(() => isWanted && matcher(records), [isWanted, matcher, records]);
  return useMemo(() => (find ? find(terms) : records), [find, records, terms]);
}
