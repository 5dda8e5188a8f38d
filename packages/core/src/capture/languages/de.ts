import type { Language } from './language';

const PART_OF_DAY = '(( )?(früh|morgen|vormittag|mittag|nachmittag|abend|nacht))?';
const BEFORE_DATE = '({by} )?({dayName} (den |dem )?)?';

export const de: Language = {
  weekdays: ['montag', 'dienstag', 'mittwoch', 'donnerstag', 'freitag', 'samstag', 'sonntag'],
  shortWeekdays: ['mo', 'di', 'mi', 'do', 'fr', 'sa', 'so'],
  weekdayPlural: 's',
  months: [
    ...['jan(uar)?|jänner', 'feb(ruar)?', 'märz?|maerz|mrz', 'apr(il)?', 'mai', 'juni?', 'juli?'],
    ...['aug(ust)?', 'sep(t|tember)?', 'okt(ober)?', 'nov(ember)?', 'dez(ember)?'],
  ],
  units: [
    ...['tag(en?)?', 'wochen?', 'monat(en?)?', 'jahr(en?)?'],
    ...['vierzehn tagen?', 'quartal', 'halben? jahr|halbjahr'],
  ],
  adverbs: [
    ...['täglich', 'wöchentlich', 'monatlich', 'jährlich'],
    ...[
      'zweiwöchentlich|(14-|vierzehn)täg(ig|lich)',
      'vierteljährlich|quartalsweise',
      'halbjährlich',
    ],
  ],
  counts: [
    ...['eine[mr]', 'zwei(te[ns]?)?', 'drei|dritte[ns]?', 'vier(te[ns]?)?', 'fünf', 'sechs'],
    ...['sieben', 'acht', 'neun', 'zehn'],
  ],
  // "Morgen" is also the morning.
  nearDays: [
    '(noch )?heute|heute noch',
    '(?<!\\b(am|zum|guten|diesen|nächsten) )morgen',
    'übermorgen|uebermorgen',
  ],
  and: 'und',
  by: '(fällig |spätestens )?(am|bis( zum| spätestens)?)|spätestens|zum|(ab|vor)( dem)?|(frist|deadline):?',
  notAfter:
    'der|die|den|des|ein|vom|von|seit|für|auf|über|nach|nicht|oder|letzten|letzter|vergangenen|' +
    'ersten|jeden|version|kapitel|abschnitt|punkt|aufgabe|raum|seite|frau|herrn?|schwarzer|mitte',
  // An adjective takes the date for its own: "heute eingegangene Rechnung".
  notBefore:
    'oder|letzter woche|im monat|kündbar|(fällig|\\w*[^n ]bar|\\w*ge\\w{3,}(t|en))e[nmrs]? \\S+',
  clauseOpeners: 'ob|dass|warum|wieso|weil|wenn|falls|wer',
  dates: {
    nearDay: [`({by} )?{nearDay}${PART_OF_DAY}`],
    weekday: [
      `({by}|({by} )?(diesen|kommenden)) {weekday}${PART_OF_DAY}`,
      `{weekday}${PART_OF_DAY}{end}`,
      `^{weekday}${PART_OF_DAY}(?! (bis|und|ist) )`,
      '(am|bis) {shortWeekday}\\.?{end}',
    ],
    weekdayAndDay: ['({by} )?{weekday},? de[nm] {day}\\.'],
    weekdayPastTomorrow: [`({by} )?nächste[nr] {weekday}${PART_OF_DAY}`],
    nextWeek: [
      '({by} )?(nächste|kommende)r? woche(( am)? {weekday})?(?! planen)',
      '({by} )?{weekday} nächster? woche',
    ],
    nextMonth: ['({by} |im )?nächsten monat'],
    weekend: ['({by}|dieses) wochenende'],
    endOfWeek: ['({by} )?ende (der |dieser )?woche', '(noch )?diese woche(?! planen)'],
    endOfNextWeek: ['({by} )?ende (nächster|kommender) woche'],
    endOfMonth: ['({by} )?ende des monats', '{by} (monatsende|ende {month}(?! \\d))'],
    endOfYear: ['{by} (jahresende|ende des jahres)'],
    fromNow: ['(in|innerhalb von) {count} {unit}'],
    calendar: [
      `${BEFORE_DATE}{day}\\.{monthNumber}\\.({year})?`,
      '{by} {day}\\.{monthNumber}\\.{shortYear}',
      `${BEFORE_DATE}{day}\\.? {month}( {year})?`,
      '{by} {year}-{monthNumber}-{day}',
      '{by} {day}\\.{end}',
    ],
  },
  repeats: {
    every: [
      '(jede[ns]?|alle(?= \\S+ (tage|wochen|monate|jahre))) ({count} )?{unit}( am {weekdays}| am {day}\\.)?',
      `jeden ({count} )?{weekdays}${PART_OF_DAY}`,
      'jeden (morgen|abend)',
      'jeden {day}\\. (des monats|im monat)',
      'einmal (pro|im|am|die|in der) {unit}',
      '(immer )?{pluralWeekdays}',
      '{adverb}',
    ],
    workdays: ['jeden (werktag|wochentag|arbeitstag)', 'werktags|wochentags'],
    weekends: ['jedes wochenende'],
  },
};
