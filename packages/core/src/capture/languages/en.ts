import type { Language } from './language';

const PART_OF_DAY = '( morning| afternoon| evening| night)?';
const ORDINAL = '{day}(st|nd|rd|th)';
const DAY = `${ORDINAL}?`;
const DAY_MONTH = `({dayName} )?(the )?${DAY}( of)? {month}(,? {year})?`;
const MONTH_DAY = `({dayName} )?{month}\\.? (the )?${DAY}(,? {year})?`;
const ON_DAYS = `( on {weekdays}| on the ${ORDINAL})?`;
const END_OF = '({by}|at) (the )?end of';
const NOT_ITS_TOPIC = '(?<!^(plan|prepare|review|schedule) )';

export const en: Language = {
  weekdays: ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'],
  shortWeekdays: ['mon', 'tues?', 'wed', 'thu(rs?)?', 'fri', 'sat', 'sun'],
  weekdayPlural: 's',
  months: [
    ...['jan(uary)?', 'feb(ruary)?', 'mar(ch)?', 'apr(il)?', 'may', 'june?', 'july?'],
    ...['aug(ust)?', 'sep(t|tember)?', 'oct(ober)?', 'nov(ember)?', 'dec(ember)?'],
  ],
  units: ['days?', 'weeks?|wks?', 'months?', 'years?', 'fortnight', 'quarter', 'half (a )?year'],
  adverbs: [
    ...['daily|everyday', 'weekly', 'monthly', 'yearly|annually'],
    ...['fortnightly', 'quarterly', 'half-yearly|twice a year'],
  ],
  counts: [
    ...['a|one', 'two|other|2nd|a couple( of)?', 'three|3rd', 'four', 'five'],
    ...['six', 'seven', 'eight', 'nine', 'ten'],
  ],
  nearDays: [
    'today|tonight|this (afternoon|evening)',
    'tomm?orr?ow|tmrw',
    '(the )?day after tomorrow',
  ],
  and: 'and',
  by:
    'on|(by|before)( noon| eod)?|until|till|no later than|deadline:?|due( on| by|:)?|' +
    'starting( on| from)?|{afterRepeat}from',
  notAfter:
    'the|a|of|for|from|since|about|to|or|not|last|past|every|after|than|first|second|third|' +
    'black|cyber|good|casual|easter|ash|palm|shrove|taco|version|chapter|section|' +
    'vs|dated|ending|expiring|sent|received|(?<!once a )(?<=a )week',
  notBefore: 'of|or|ago|last week',
  clauseOpeners: 'if|whether|why|where|when|who',
  dates: {
    nearDay: [`({by} )?{nearDay}${PART_OF_DAY}`, 'by (eod|(the )?end of (the )?day){end}'],
    weekday: [
      `({by}|({by} )?this) {weekday}${PART_OF_DAY}`,
      `{weekday}${PART_OF_DAY}{end}`,
      '({by}|this) {shortWeekday}{end}',
      '^{weekday}(?=:)',
    ],
    weekdayAndDay: [`({by} )?{weekday},? (the )?${ORDINAL}`],
    nextWeek: [
      `({by} )?next {weekday}${PART_OF_DAY}`,
      '({by} )?next {shortWeekday}{end}',
      `({by} )?${NOT_ITS_TOPIC}next week(( on)? {weekday})?`,
      '({by} )?{weekday} next week',
    ],
    nextMonth: [`({by} )?${NOT_ITS_TOPIC}next month`],
    weekend: ['(({by} )?this|(on|at|over) the) weekend'],
    endOfWeek: [`${END_OF} (the |this )?week`, `(end of( the)?|${NOT_ITS_TOPIC}this) week{end}`],
    endOfNextWeek: [`(${END_OF}|end of) next week`],
    endOfMonth: [`${END_OF} ((the |this )?month|{month}(?! \\d))`, 'end of (the )?month{end}'],
    endOfYear: [`${END_OF} (the |this )?year`],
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
      `(every|each) ((?=other){count} )?{weekdays}${PART_OF_DAY}`,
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
    weekends: ['(every|each) weekend', '(on|at) weekends'],
  },
};
