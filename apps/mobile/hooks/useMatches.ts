import { termsOf, type Matcher, type Terms } from '@fourmost/core/search';
import { useMemo } from 'react';

export const useTerms = (query: string) => useMemo(() => termsOf(query), [query]);

/** The records that match, best first. Without terms, all of them. */
export function useMatches<T>(matcher: Matcher<T>, records: readonly T[], terms: Terms) {
  const find = useMemo(() => matcher(records), [matcher, records]);
  return useMemo(() => find(terms), [find, terms]);
}
