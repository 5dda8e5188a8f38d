import { readTitle, withoutPhrases } from '../../capture';
import type { Schedule } from '../../capture/meanings';
import { readRrule } from '../../export/rrule';
import { LOCALES, type Locale } from '../../schemas/user';
import { daysBetween, type Day } from '../../time/days';
import { keepInNotes, type TaskDraft } from '../drafts/taskDraft';
import type { Cell } from '../table/columns';
import { exactInstant, type DateReader } from './dates';
import { wallClock } from './wallClock';
import { saysNothing } from './words';

/** Further off than this, a date without a year may as well be one that has passed. */
const SURE_DAYS = 183;
const LONGEST_PHRASE = 80;
/** A column with this many cells that say no date is about something else, and not worth the wait. */
const MAX_MISSES = 300;
const ONLY_A_TIME =
  /^((at|@|klo|kl\.?|um|a las?) ?\d\d?([:.]\d\d)?|\d\d?([:.]\d\d|(?= ?[apu])))( ?([ap]m|uhr))?$/i;
const TIME_OF_DAY = /\d\d?:\d\d(:\d\d)?(\s?[ap]m)?|\d\s?[ap]m/i;
const MIDNIGHT = /^(0?0:00|12:00.*am)/i;

const hasTimeOfDay = (text: string) => !MIDNIGHT.test(TIME_OF_DAY.exec(text)?.[0] ?? '0:00');

/** "15.1", "15/1" and Excel's "15-Jan" are no dates in a title, but in a column of dates they are. */
const asPhrase = (text: string) =>
  text
    .replace(/^\d\d?\.\d\d?$/, '$&.')
    .replace(/^\d\d?\/\d\d?$/, 'by $&')
    .replace(/^(\d\d?)-(?=\D+$)/, '$1 ');

/** Words that say when and nothing else, such as "every Friday at 2pm". */
function readWords(text: string, locales: readonly Locale[], today: Day) {
  for (const locale of text.length > LONGEST_PHRASE ? [] : locales) {
    const phrases = readTitle(text.replace('!', ' '), { locale, today, projects: [] });
    const rest = withoutPhrases(text, phrases);
    const hasTime = ONLY_A_TIME.test(rest);
    const { dueDate, repeat }: Partial<Schedule> = Object.assign(
      {},
      ...phrases.map(({ fields }) => fields),
    );
    if (!dueDate || (rest !== text && !hasTime)) continue;
    if (!repeat) return daysBetween(today, dueDate) > SURE_DAYS ? null : { hasTime, dueDate };
    // Todoist's "every!" counts from completion.
    const from = text.includes('!') ? 'completion' : repeat.from;
    return { hasTime, dueDate, repeat: { ...repeat, from } };
  }
  return null;
}

/** Sets tasks' due dates and repeats from cells. What it cannot be sure of goes into the notes. */
export function scheduler(dates: DateReader, today: Day) {
  const known = new Map<string, ReturnType<typeof readWords>>();
  let misses = 0;
  function wordsOf(text: string, locale?: Locale) {
    const key = `${locale} ${text}`;
    if (known.has(key) || misses > MAX_MISSES) return known.get(key);
    const found = readWords(asPhrase(text), locale ? [locale] : LOCALES, today);
    if (!found) misses += 1;
    known.set(key, found);
    return found;
  }

  return {
    setDue(task: TaskDraft, cell: Cell, locale?: Locale) {
      if (saysNothing(cell.text)) return;
      const inUtc = hasTimeOfDay(cell.text) && cell.text.endsWith('Z') && exactInstant(cell.text);
      const text = (inUtc && wallClock(inUtc)) || cell.text;
      const dueDate = dates.day(text);
      task.due = dueDate ?? text;
      const found = dueDate ? { dueDate, hasTime: hasTimeOfDay(text) } : wordsOf(text, locale);
      if (!found) return keepInNotes(task, 'date', cell);
      const { hasTime, ...fields } = found;
      Object.assign(task.fields, fields);
      if (hasTime) keepInNotes(task, 'time', { ...cell, text });
    },

    setRepeat(task: TaskDraft, cell: Cell) {
      if (saysNothing(cell.text)) return;
      const rule = readRrule(cell.text);
      const found = rule ? { repeat: rule, dueDate: null } : wordsOf(cell.text);
      if (!found?.repeat) return keepInNotes(task, 'repeat', cell);
      task.fields.repeat = found.repeat;
      task.fields.dueDate ??= found.dueDate;
    },
  };
}
