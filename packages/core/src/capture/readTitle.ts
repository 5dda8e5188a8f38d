import { TITLE_MAX } from '../schemas/fields';
import type { Locale } from '../schemas/user';
import type { Day } from '../time/days';
import { findPhrase, type Span } from './findPhrase';
import { findProject, type NamedProject } from './findProject';
import { foldInPlace } from './fold';
import { MASKS, grammarOf } from './grammar';
import { DATE_MEANINGS, REPEAT_MEANINGS, type Schedule } from './meanings';

/** Words of a title, from `start` up to `end`, and what they set on the task. */
export type Phrase = Span &
  (
    | { kind: 'project'; fields: { projectId: string } }
    | { kind: 'repeat'; fields: Schedule }
    | { kind: 'date'; fields: { dueDate: Day } }
  );

interface TitleContext {
  locale: Locale;
  today: Day;
  projects: readonly NamedProject[];
}

const QUOTED = /["“„”«][^"“”»]*["“”»]/g;
const TIME_WORD = '(Today|Tonight|Tomorrow|Daily|Weekly|Monthly|Tänään|Idag|Hoy|Los)';
/** "Read USA Today", "Fix Today view", "in 80 Days": capitals in mid-title make words a name. */
const NAMES = new RegExp(
  [
    `(?<=\\s[A-Z]\\w* )${TIME_WORD}`,
    `(?<=\\w )${TIME_WORD}(?= [a-z])(?! at )`,
    'Tomorrow(?= [A-Z]\\w+ [A-Z])',
    '(?<= in \\d+ )Days',
  ].join('|'),
  'g',
);

const masked = (text: string, { start, end }: Span, mask: string) =>
  text.slice(0, start) + mask.repeat(end - start) + text.slice(end);

const hide = (words: string) => MASKS.quote.repeat(words.length);

/**
 * The phrases of a title in the user's language or English, at most one of each kind. Apply their
 * fields in order: a date comes last, and so becomes the start of a repeat.
 */
export function readTitle(text: string, { locale, today, projects }: TitleContext): Phrase[] {
  if (text.length > TITLE_MAX * 2) return [];
  const grammars = [...new Set<Locale>([locale, 'en'])].map(grammarOf);
  const phrases: Phrase[] = [];
  const unquoted = text.replace(QUOTED, hide);
  let rest = foldInPlace(unquoted.replace(NAMES, hide));

  const project = findProject(foldInPlace(unquoted), projects);
  if (project) {
    const { projectId, ...span } = project;
    phrases.push({ kind: 'project', ...span, fields: { projectId } });
    rest = masked(rest, span, MASKS.project);
  }

  const repeat = findPhrase(rest, grammars, (grammar) => grammar.repeats);
  if (repeat) {
    const fields = REPEAT_MEANINGS[repeat.meaning](repeat.parts, today);
    if (fields) phrases.push({ kind: 'repeat', start: repeat.start, end: repeat.end, fields });
    rest = masked(rest, repeat, MASKS.repeat);
  }

  const date = findPhrase(rest, grammars, (grammar) => grammar.dates);
  const dueDate = date && DATE_MEANINGS[date.meaning](date.parts, today);
  if (dueDate)
    phrases.push({ kind: 'date', start: date.start, end: date.end, fields: { dueDate } });
  return phrases;
}

/** The title less `phrases` and the punctuation that set them off. If that is all of it, it stays. */
export function withoutPhrases(text: string, phrases: readonly Span[]) {
  let title = text;
  for (const { start, end } of [...phrases].sort((a, b) => b.start - a.start)) {
    const inBrackets = title[start - 1] === '(' && title[end] === ')' ? 1 : 0;
    const before = title.slice(0, start - inBrackets).replace(/[\s,;:–—-]+$/, '');
    const after = title.slice(end + inBrackets);
    title = before ? before + after : after.replace(/^[.,;:!]*(\s+[–—-](?=\s))?/, '');
  }
  return title.trim() || text.trim();
}
