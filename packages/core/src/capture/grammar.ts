import type { Locale } from '../schemas/user';
import { withoutAccents } from './fold';
import { de } from './languages/de';
import { en } from './languages/en';
import { es } from './languages/es';
import { fi } from './languages/fi';
import type { Language } from './languages/language';
import { sv } from './languages/sv';

const LANGUAGES: Record<Locale, Language> = { en, fi, sv, de, es };

/** What a phrase is overwritten with once it is read, so that no other is found inside it. */
export const MASKS = { quote: '_', project: '#', repeat: '~' };

// A phrase stands apart: "Monday's", "monday.com" and "maanantai-ilta" hold none.
const OPENS = '(?<![^\\s(])';
const CLOSES = '(?=[.,;:!?)]*(\\s|$))';
const TIME_OF_DAY =
  '( (at|klo|kl\\.?|um|a las) \\d[\\d:.]*| \\d\\d?(:\\d\\d|(?=\\s?[ap]m)))(\\s?([ap]m|uhr))?';

const anyOf = (words: string[]) => `(${words.join('|')})`;
const compile = (source: string, flags?: string) =>
  new RegExp(withoutAccents(source).replaceAll(' ', '\\s+'), flags);

function slotsOf(language: Language): Record<string, string> {
  const weekday = anyOf(language.weekdays);
  const plural = `${weekday}(${language.weekdayPlural})`;
  const short = anyOf(language.shortWeekdays);
  const listOf = (item: string) => `(?<weekdays>${item}((,? (${language.and}|&) |, |,|/)${item})*)`;
  return {
    by: `(${language.by})`,
    nearDay: `(?<nearDay>${anyOf(language.nearDays)})`,
    weekday: `(?<weekdays>${weekday})`,
    /** "Sat" and "so" are words too, so this needs a word before it and `end` after. */
    shortWeekday: `(?<weekdays>${short})`,
    weekdays: listOf(`(${plural}|${weekday}|${short})`),
    pluralWeekdays: listOf(plural),
    /** A weekday that only accompanies a date. */
    dayName: `(${weekday}|${short}\\.?),?`,
    count: `(?<count>\\d{1,3}|${anyOf(language.counts)})`,
    unit: `(?<unit>${anyOf(language.units)})`,
    adverb: `(?<unit>${anyOf(language.adverbs)})`,
    day: '(?<day>\\d\\d?)',
    month: `(?<month>${anyOf(language.months)})((?<=\\b\\w{3})\\.)?`,
    monthNumber: '(?<month>\\d\\d?)',
    year: '(?<year>(19|20)\\d\\d)',
    shortYear: '(?<year>\\d\\d)',
    /** For words that are a date only when nothing but a time or another phrase follows. */
    end: `(?=(${TIME_OF_DAY})?[\\s.!)${MASKS.project}${MASKS.repeat}]*$)`,
    afterRepeat: `(?<=${MASKS.repeat},? )`,
  };
}

/** Gives a word's place in `words`, counted from one. A numeral is its own place. */
function placeIn(words: string[]) {
  const patterns = words.map((word) => compile(`^(${word})$`));
  return (word: string | undefined) => {
    if (word === undefined) return undefined;
    return /^\d+$/.test(word) ? Number(word) : patterns.findIndex((one) => one.test(word)) + 1;
  };
}

function buildGrammar(language: Language) {
  const slots = slotsOf(language);
  const fill = (pattern: string): string =>
    pattern.replace(/\{([a-z]+)\}/gi, (_, name: string) => fill(slots[name] ?? ''));
  const rulesOf = <Meaning extends string>(patterns: Partial<Record<Meaning, string[]>>) =>
    (Object.entries(patterns) as [Meaning, string[]][]).flatMap(([meaning, sources]) =>
      sources.map((source) => ({
        meaning,
        pattern: compile(`${OPENS}(${fill(source)})${CLOSES}`, 'g'),
      })),
    );
  const weekdayStarts = language.shortWeekdays.map((name) => compile(`\\b(${name})`));
  // "15 March - 20 March", "Montag bis Freitag": neither end of a range is a deadline.
  const dayAndMonth = `\\d\\d?(\\.\\d\\d?\\.|\\.?( de)? ${anyOf(language.months)})`;
  const otherEnd = `(${anyOf(language.weekdays)}|${dayAndMonth})`;
  const clause = `(${language.clauseOpeners})( [^\\s,;:?–-]\\S*(?<![,;:?]))*`;

  return {
    dates: rulesOf(language.dates),
    repeats: rulesOf(language.repeats),
    notAfter: compile(
      `${OPENS}(${language.notAfter}|${otherEnd}( [-–])?|${clause}|§|ios|android) $`,
    ),
    notBefore: compile(`^ (${language.notBefore}|[-–] ${otherEnd})${CLOSES}`),
    nearDay: placeIn(language.nearDays),
    count: placeIn(language.counts),
    unit: placeIn(language.units.map((unit, index) => `${unit}|${language.adverbs[index]}`)),
    month: placeIn(language.months),
    weekdays: (list = '') =>
      weekdayStarts.flatMap((start, index) => (start.test(list) ? [index + 1] : [])),
  };
}

export type Grammar = ReturnType<typeof buildGrammar>;

const built: Partial<Record<Locale, Grammar>> = {};

export const grammarOf = (locale: Locale) => (built[locale] ??= buildGrammar(LANGUAGES[locale]));
