import { fold } from './fold';

/** The folded words of a query. A record must hold them all, in any order. */
export type Terms = readonly string[];

export const termsOf = (query: string): Terms => [...new Set(fold(query).match(/[^\s,"]+/g))];

interface Entry<T> {
  record: T;
  /** The title, led by a space so that its first word starts like any other, and then the rest. */
  text: string;
  titleEnd: number;
}

/** 0 if words of the title start with the terms, 1 if it holds them, 2 if the rest must help. */
function rankOf({ text, titleEnd }: Entry<unknown>, terms: Terms) {
  let rank = 0;
  for (const term of terms) {
    let at = text.indexOf(term);
    if (at < 0) return null;
    if (at >= titleEnd) rank = 2;
    while (rank === 0 && text[at - 1] !== ' ') {
      at = text.indexOf(term, at + 1);
      if (at < 0 || at >= titleEnd) rank = 1;
    }
  }
  return rank;
}

function finderIn<T>(all: readonly Entry<T>[]) {
  let last = { terms: [] as Terms, entries: all };
  return (terms: Terms) => {
    // Typing on can only narrow what the last key found.
    const narrows = last.terms.every((old) => terms.some((term) => term.includes(old)));
    const entries: Entry<T>[] = [];
    const ranks: T[][] = [[], [], []];
    for (const entry of narrows ? last.entries : all) {
      const rank = rankOf(entry, terms);
      if (rank === null) continue;
      entries.push(entry);
      ranks[rank]?.push(entry.record);
    }
    last = { terms, entries };
    return ([] as T[]).concat(...ranks);
  };
}

/** Prepares a list for searching. Equal matches keep the list's order. */
export type Matcher<T> = (records: readonly T[]) => (terms: Terms) => readonly T[];

/** A record is folded once, however often the list around it changes. */
export function createMatcher<T extends object>(
  textsOf: (record: T) => readonly [title: string, ...rest: (string | null | undefined)[]],
): Matcher<T> {
  const known = new WeakMap<T, Entry<T>>();

  function entryOf(record: T) {
    const [title, ...rest] = textsOf(record);
    const text = fold([` ${title}`, ...rest, ''].join('\n'));
    const entry = { record, text, titleEnd: text.indexOf('\n') };
    known.set(record, entry);
    return entry;
  }

  return (records) => {
    const find = finderIn(records.map((record) => known.get(record) ?? entryOf(record)));
    return (terms) => (terms.length > 0 ? find(terms) : records);
  };
}
