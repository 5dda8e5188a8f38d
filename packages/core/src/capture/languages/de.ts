import type { Language } from './language';

const PART_OF_DAY = '( früh| morgen| vormittag| mittag| nachmittag| abend)?';
const BEFORE_DATE = '({by} )?({dayName} (den |dem )?)?';

export const de: Language = {
  weekdays: ['montag', 'dienstag', 'mittwoch', 'donnerstag', 'freitag', 'samstag', 'sonntag'],
  shortWeekdays: ['mo', 'di', 'mi', 'do', 'fr', 'sa', 'so'],
  weekdayPlural: 's',
  months: [
    ...['jan(uar)?|jänner', 'feb(ruar)?', 'märz?|maerz|mrz', 'apr(il)?', 'mai', 'juni?', 'juli?'],
    ...['aug(ust)?', 'sep(t|tember)?', 'okt(ober)?', 'nov(ember)?', 'dez(ember)?'],
  ],
  units: ['tag(en?)?', 'wochen?', 'monat(en?)?', 'jahr(en?)?'],
  adverbs: ['täglich', 'wöchentlich', 'monatlich', 'jährlich'],
  counts: [
    ...['eine[mr]', 'zwei(te[ns]?)?', 'drei|dritte[ns]?', 'vier(te[ns]?)?', 'fünf', 'sechs'],
    ...['sieben', 'acht', 'neun', 'zehn'],
  ],
  // "Morgen" is also the morning.
  nearDays: ['heute', '(?<!\\b(am|zum|guten|diesen|nächsten) )morgen', 'übermorgen|uebermorgen'],
  and: 'und',
  by: '(fällig |spätestens )?(am|bis( zum| spätestens)?)|spätestens|zum|ab( dem)?',
  notAfter:
    'der|den|des|ein|vom|von|seit|für|auf|über|nach|nicht|oder|letzten|letzter|vergangenen|' +
    'ersten|jeden|version|kapitel|abschnitt|punkt',
  notBefore: 'oder|letzter woche|im monat|kündbar',
  dates: {
    nearDay: [`({by} )?{nearDay}${PART_OF_DAY}`],
    weekday: [
      `({by}|({by} )?(diesen|kommenden)) {weekday}${PART_OF_DAY}`,
      `{weekday}${PART_OF_DAY}{end}`,
    ],
    weekdayPastTomorrow: [`({by} )?nächste[nr] {weekday}${PART_OF_DAY}`],
    nextWeek: [
      '({by} )?(nächste|kommende)r? woche(( am)? {weekday})?',
      '({by} )?{weekday} nächster? woche',
    ],
    nextMonth: ['({by} |im )?nächsten monat'],
    weekend: ['({by}|dieses) wochenende'],
    endOfWeek: ['({by} )?ende der woche'],
    endOfMonth: ['({by} )?ende des monats', '{by} monatsende'],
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
      'jeden ({count} )?{weekdays}',
      'jeden (morgen|abend)',
      'jeden {day}\\. (des monats|im monat)',
      'einmal (pro|im|am|die|in der) {unit}',
      '(immer )?{pluralWeekdays}',
      '{adverb}',
    ],
    workdays: ['jeden (werktag|wochentag|arbeitstag)', 'werktags|wochentags'],
  },
};
