import type { Language } from './language';

const PART_OF_DAY = '( morning| afternoon| evening| night)?';
const ORDINAL = '{day}(st|nd|rd|th)';
const DAY = `${ORDINAL}?`;
const DAY_MONTH = `({dayName} )?(the )?${DAY}( of)? {month}(,? {year})?`;
const MONTH_DAY = `({dayName} )?{month}\\.? (the )?${DAY}(,? {year})?`;
const ON_DAYS = `( on {weekdays}| on the ${ORDINAL})?`;

export const en: Language = {
  weekdays: ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'],
  shortWeekdays: ['mon', 'tues?', 'wed', 'thu(rs?)?', 'fri', 'sat', 'sun'],
  weekdayPlural: 's',
  months: [
    ...['jan(uary)?', 'feb(ruary)?', 'mar(ch)?', 'apr(il)?', 'may', 'june?', 'july?'],
    ...['aug(ust)?', 'sep(t|tember)?', 'oct(ober)?', 'nov(ember)?', 'dec(ember)?'],
  ],
  units: ['days?', 'weeks?', 'months?', 'years?'],
  adverbs: ['daily', 'weekly', 'monthly', 'yearly|annually'],
  counts: ['a|one', 'two|other', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'],
  nearDays: ['today|tonight', 'tomorrow|tmrw', '(the )?day after tomorrow'],
  and: 'and',
  by: 'on|by|before|until|due( on| by)?|starting( on| from)?|{afterRepeat}from',
  notAfter:
    'the|a|of|for|from|since|about|to|or|not|last|past|every|after|than|first|second|third|' +
    'black|cyber|good|casual|easter|version|chapter|section',
  notBefore: 'of|or|ago|last week',
  dates: {
    nearDay: [`({by} )?{nearDay}${PART_OF_DAY}`],
    weekday: [`({by}|({by} )?this) {weekday}${PART_OF_DAY}`, `{weekday}${PART_OF_DAY}{end}`],
    nextWeek: [
      `({by} )?next {weekday}${PART_OF_DAY}`,
      '({by} )?next week(( on)? {weekday})?',
      '({by} )?{weekday} next week',
    ],
    nextMonth: ['({by} )?next month'],
    weekend: ['(({by} )?this|(on|at|over) the) weekend'],
    endOfWeek: ['({by}|at) (the )?end of (the |this )?week', 'end of (the )?week{end}'],
    endOfMonth: ['({by}|at) (the )?end of (the |this )?month', 'end of (the )?month{end}'],
    fromNow: ['(due )?(in|within) {count} {unit}', '{count} {unit} from (now|today)'],
    calendar: [
      ...[DAY_MONTH, MONTH_DAY].flatMap((date) => [`{by} ${date}`, `${date}{end}`]),
      `{by} the ${ORDINAL}{end}`,
      '({by} )?{year}-{monthNumber}-{day}',
      '({by} )?{day}\\.{monthNumber}\\.{year}',
      '{by} {day}\\.{monthNumber}\\.',
    ],
    eitherOrder: ['{by} (?!24/7){day}/{monthNumber}', '({by} )?{day}/{monthNumber}/{year}'],
  },
  repeats: {
    every: [
      `(every|each) ({count} )?{unit}${ON_DAYS}`,
      '(every|each) ((?=other){count} )?{weekdays}',
      'every (morning|evening|night)',
      `every ${ORDINAL}{end}`,
      `on the ${ORDINAL} of (every|each) month`,
      `every ${DAY} {month}`,
      `every {month} ${DAY}`,
      'on {pluralWeekdays}',
      'once a {unit}',
      `{adverb}${ON_DAYS}({end}|(?= starting| from))`,
    ],
    workdays: ['(every|each) (weekday|workday|working day|business day)', 'on weekdays'],
  },
};
