import { fold } from './fold';

/** The folded words of a query. A record must hold them all, in any order. */
export type Terms = readonly string[];

export const termsOf = (query: string): Terms => [...new Set(fold(query).match(/[^\s,"]+/g))];

interface Entry<T> {
  record: T;
  /** Led by a space, so that its first word starts like any other. */
  title: string;
  rest: string;
}

/** Those whose title has words that start with the terms, then other titles, then the rest. */
function find<T>(entries: readonly Entry<T>[], terms: Terms) {
  const wordStarts = terms.map((term) => ` ${term}`);
  const [best, good, others]: [T[], T[], T[]] = [[], [], []];
  for (const { record, title, rest } of entries) {
    if (terms.every((term) => title.includes(term))) {
      (wordStarts.every((start) => title.includes(start)) ? best : good).push(record);
    } else if (rest && terms.every((term) => rest.includes(term) || title.includes(term))) {
      others.push(record);
    }
  }
  return best.concat(good, others);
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
    const entry = { record, title: fold(` ${title}`), rest: fold(rest.join('\n')) };
    known.set(record, entry);
    return entry;
  }

  return (records) => {
    const entries = records.map((record) => known.get(record) ?? entryOf(record));
    return (terms) => (terms.length > 0 ? find(entries, terms) : records);
  };
}
