import { grammarOf } from '../../capture/grammar';
import { calendarDay } from '../../capture/meanings';
import { instant } from '../../schemas/fields';
import { LOCALES } from '../../schemas/user';
import { fold } from '../../search/fold';
import { addDays, dateOf, type Day } from '../../time/days';
import type { DateOrder, DateQuestion } from '../reading';
import type { Row } from '../table/readTable';

const LONGEST_DATE = 60;
const TIME = /(?<=\d\D*)(t|\s)\d\d?(:\d\d.*|\.\d\d(\.\d\d)?|\s?[ap]m)$/;
const YEAR_FIRST = /^\D*(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))\D*$/;
// With dashes the year needs four digits: 27-01-15 is 2027 in Sweden and 2015 elsewhere.
const YEAR_LAST = /^\D*(\d\d?)([/.]|-(?=.*\d{4})) ?(\d\d?)\2 ?(\d{4}|\d\d)\D*$/;
/** In "15-17 Jan" and "Jan 15 or 16" the second number is no year. */
const DAY_RANGE = /\d[a-z.]{0,2} ?([-/&+]|\b(to|or|and|tai|till|bis|al|[oy])\b) ?\d\d?(?!\d)/;
/** A spreadsheet counts days from here, and shows the count when a cell has lost its format. */
const SERIAL_ZERO = '1899-12-30';

function dayFrom(year = '', month: string | number = '', day = '') {
  const fullYear = year.length === 2 ? `${year < '70' ? 20 : 19}${year}` : year;
  return /^(19|2\d)\d\d$/.test(fullYear) ? calendarDay(+fullYear, +month, +day) : null;
}

/** "15 Jan 2027", "Friday, January 15th, 2027", "15. tammikuuta 2027", "15-ene-27" */
function withMonthName(text: string) {
  const [first = '', second, extra] = text.match(/\d+/g) ?? [];
  if (!second || extra || DAY_RANGE.test(text)) return null;
  // From the end, because a Spanish Tuesday is "mar" too.
  for (const word of (text.match(/[a-z]{3,}/g) ?? []).reverse()) {
    for (const locale of LOCALES) {
      const month = grammarOf(locale).month(word);
      if (month)
        return first.length === 4 ? dayFrom(first, month, second) : dayFrom(second, month, first);
    }
  }
  return null;
}

/** The day that a cell spells out, or both readings if the order of day and month matters. */
function spelledDay(cell: string) {
  if (cell.length > LONGEST_DATE) return null;
  const text = fold(cell).replace(TIME, '');
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) return addDays(SERIAL_ZERO, parseInt(text, 10));
  const iso = YEAR_FIRST.exec(text);
  if (iso) return dayFrom(iso[1], iso[2] ?? iso[4], iso[3] ?? iso[5]);
  const [, first, mark, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!mark) return withMonthName(text);
  const [dayFirst, monthFirst] = [dayFrom(year, second, first), dayFrom(year, first, second)];
  return dayFirst === monthFirst ? dayFirst : { dayFirst, monthFirst, isDotted: mark === '.' };
}

/** The instant of a timestamp that names its offset, with or without the colon. */
export const exactInstant = (text: string) =>
  /T\d.*(Z|[+-][\d:]{4,5})$/.test(text)
    ? instant.safeParse(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2')).data
    : undefined;

/** Reads the dates of a table's `columns`. One that fits only one order settles it for the rest. */
export function dateReader(rows: readonly Row[], columns: number[], answer?: DateOrder) {
  const spelled = new Map<string, ReturnType<typeof spelledDay>>();
  const read = (text: string) => {
    if (!spelled.has(text)) spelled.set(text, spelledDay(text));
    return spelled.get(text) ?? null;
  };

  const proven = new Set<DateOrder>();
  let doubt: DateQuestion | undefined;
  for (const { number, cells } of rows) {
    for (const text of columns.map((column) => cells[column] ?? '')) {
      const found = read(text);
      if (!found || typeof found === 'string') continue;
      const { dayFirst, monthFirst, isDotted } = found;
      if (!dayFirst || !monthFirst) proven.add(dayFirst ? 'dayFirst' : 'monthFirst');
      else if (!isDotted) doubt ??= { row: number, text, dayFirst, monthFirst };
    }
  }
  const [settled] = proven.size === 1 ? proven : [];

  function day(text: string): Day | null {
    const found = read(text);
    if (!found || typeof found === 'string') return found;
    const order = settled ?? (found.isDotted ? undefined : answer) ?? 'dayFirst';
    return found[order] ?? found.dayFirst ?? found.monthFirst;
  }

  return {
    question: settled ? undefined : doubt,
    day,
    instant(text: string) {
      const found = day(text);
      return found && (exactInstant(text) ?? dateOf(found).toISOString());
    },
  };
}

export type DateReader = ReturnType<typeof dateReader>;
