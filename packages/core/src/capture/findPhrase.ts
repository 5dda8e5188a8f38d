import type { Grammar } from './grammar';
import type { Parts } from './meanings';

export interface Span {
  start: number;
  end: number;
}

interface Match<Meaning> extends Span {
  meaning: Meaning;
  parts: Parts;
}

type RulesOf<Meaning> = (grammar: Grammar) => { meaning: Meaning; pattern: RegExp }[];

/** What a language's `units` stand for. */
const PERIODS = [
  [1, 'day'],
  [1, 'week'],
  [1, 'month'],
  [1, 'year'],
  [2, 'week'],
  [3, 'month'],
  [6, 'month'],
] as const;

function partsOf(grammar: Grammar, slots: Partial<Record<string, string>> = {}): Parts {
  const [length = 1, unit] = PERIODS[(grammar.unit(slots.unit) ?? 0) - 1] ?? [];
  return {
    daysAhead: (grammar.nearDay(slots.nearDay) ?? 1) - 1,
    weekdays: grammar.weekdays(slots.weekdays),
    count: (grammar.count(slots.count) ?? 1) * length,
    unit,
    day: slots.day ? Number(slots.day) : undefined,
    month: grammar.month(slots.month),
    year: slots.year ? Number(slots.year.padStart(4, '20')) : undefined,
  };
}

/** The one phrase of its kind in folded `text`. Two of them are a reason to doubt both. */
export function findPhrase<Meaning>(text: string, grammars: Grammar[], rulesOf: RulesOf<Meaning>) {
  const matches: Match<Meaning>[] = [];
  for (const grammar of grammars) {
    for (const { meaning, pattern } of rulesOf(grammar)) {
      for (let found = pattern.exec(text); found; found = pattern.exec(text)) {
        const parts = partsOf(grammar, found.groups);
        matches.push({ meaning, parts, start: found.index, end: pattern.lastIndex });
      }
    }
  }

  const longest: Match<Meaning>[] = [];
  for (const match of matches.sort((a, b) => b.end - b.start - (a.end - a.start))) {
    if (longest.every(({ start, end }) => match.end <= start || match.start >= end)) {
      longest.push(match);
    }
  }

  const isMeant = ({ start, end }: Span) =>
    !grammars.some(
      ({ notAfter, notBefore }) =>
        notAfter.test(text.slice(0, start)) || notBefore.test(text.slice(end)),
    );
  const meant = longest.filter(isMeant);
  return meant.length === 1 ? meant[0] : undefined;
}
