import { fold, unfoldedPosition } from './fold';
import type { Terms } from './matcher';

type Range = [start: number, end: number];

const SNIPPET = { lead: 24, length: 110 };

/** The parts of `text` to mark, in order and never touching. */
export function rangesIn(text: string, terms: Terms): Range[] {
  const folded = fold(text);
  const found: Range[] = [];
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      found.push([
        unfoldedPosition(text, at, 'start'),
        unfoldedPosition(text, at + term.length, 'end'),
      ]);
    }
  }

  const ranges: Range[] = [];
  for (const [start, end] of found.sort(([a], [b]) => a - b)) {
    const last = ranges.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else ranges.push([start, end]);
  }
  return ranges;
}

/** The terms that a title does not account for, and a snippet therefore should. */
export function termsNotIn(title: string, terms: Terms): Terms {
  const folded = fold(title);
  return terms.filter((term) => !folded.includes(term));
}

/** One line of `text` from just before its first match, or null if it has none. */
export function snippetOf(text: string, terms: Terms, tidy = (cut: string) => cut) {
  if (terms.length === 0) return null;
  const folded = fold(text);
  const places = terms.map((term) => folded.indexOf(term)).filter((at) => at >= 0);
  if (places.length === 0) return null;

  const match = unfoldedPosition(text, Math.min(...places), 'start');
  const from = Math.max(0, match - SNIPPET.lead);
  const start = from > 0 ? from + text.slice(from, match).search(/\s/) + 1 : 0;
  const end = start + SNIPPET.length;
  const line = tidy(text.slice(start, end))
    // A cut can leave half of an emoji.
    .replace(/[\s\uD800-\uDFFF]+/gu, ' ')
    .trim();
  return `${start > 0 ? '…' : ''}${line}${end < text.length ? '…' : ''}`;
}
