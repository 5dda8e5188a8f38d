import type { Language } from './language';

const PART_OF_DAY = '( bitti| morgon| förmiddag| eftermiddag| kväll)?';
const DAY = '{day}(:?[ae])?';
const END_OF = '(senast )?i slutet (av|på)';
const EVERY = '(varje|(vart? |(?=vart?anna)){count})';

export const sv: Language = {
  weekdays: ['måndag', 'tisdag', 'onsdag', 'torsdag', 'fredag', 'lördag', 'söndag'],
  shortWeekdays: ['mån', 'tis', 'ons', 'tors?', 'fre', 'lör', 'sön'],
  weekdayPlural: 'ar',
  months: [
    ...['jan(uari)?', 'feb(ruari)?', 'mars?', 'apr(il)?', 'maj', 'juni?', 'juli?', 'aug(usti)?'],
    ...['sep(t|tember)?', 'okt(ober)?', 'nov(ember)?', 'dec(ember)?'],
  ],
  units: [
    ...['dag(ar)?', 'vecka|veckor|veckan', 'månad(er|en)?', 'år(et)?'],
    ...['fjorton dagar|fjortonde dag', 'kvartal(et)?', 'halvår(et)?'],
  ],
  adverbs: [
    ...['dagligen', 'veckovis', 'månadsvis|månatligen', 'årligen'],
    ...['varannan vecka', 'kvartalsvis', 'halvårsvis'],
  ],
  counts: [
    ...['en|ett', 'två|ett par|varannan|vartannat', 'tre|tredje', 'fyra|fjärde', 'fem|femte'],
    ...['sex|sjätte', 'sju', 'åtta', 'nio', 'tio'],
  ],
  nearDays: [
    'i dag|idag|i kväll|ikväll|i eftermiddag',
    'i morgon|imorgon|imorr?n',
    '(i )?övermorgon',
  ],
  and: 'och',
  // What is moved "till fredag" is not due then.
  by: 'senast( på)?|på|tills?(?<!flytta.*)( på)?|före|innan|deadline:?|från och med|{afterRepeat}från',
  notAfter:
    'förra|från|sedan|om|för|till|av|efter|inte|eller|varje|första|sista|svarta|daterad|' +
    'version|kapitel|^planera',
  notBefore: 'eller|förra veckan',
  // "Om" alone is also "about".
  clauseOpeners: '(fråga|kolla|höra?|se) om|varför|när|vem',
  dates: {
    nearDay: [`((senast|tills?) )?{nearDay}${PART_OF_DAY}`],
    weekday: [
      `((nu )?{by}|({by} )?kommande) {weekday}${PART_OF_DAY}`,
      '{weekday}{end}',
      '^{weekday}(?=:)',
    ],
    weekdayAndDay: [`({by} )?{weekday}(en)? den ${DAY}`],
    nextWeek: [
      '({by} )?nästa {weekday}',
      '({by} |i )?nästa vecka( på {weekday})?',
      '({by} )?{weekday} (i )?nästa vecka',
    ],
    nextMonth: ['({by} )?nästa månad'],
    weekend: ['(i|till) helgen'],
    endOfWeek: [`${END_OF} veckan`, '(denna vecka|den här veckan){end}'],
    endOfNextWeek: [`${END_OF} nästa vecka`],
    endOfMonth: [`${END_OF} (månaden|{month}(?! \\d))`],
    endOfYear: [`${END_OF} året`, '{by} årsskiftet'],
    fromNow: ['(^om|inom) {count} {unit}', 'om (?!\\d\\d+ år){count} {unit}{end}'],
    calendar: [
      `({by} )?(({dayName}|{weekday}en) )?(den )?${DAY} {month}( {year})?`,
      '({by}( den)?|den|({by} )?{dayName}) (?!24/7){day}/{monthNumber}(( |/){year})?{end}',
      '({by} )?{year}-{monthNumber}-{day}',
      '({by} )?den {day}:?[ae]{end}',
    ],
  },
  repeats: {
    every: [
      `${EVERY} {unit}( på {weekdays})?`,
      `${EVERY} {weekdays}${PART_OF_DAY}`,
      `(på )?{weekdays} ${EVERY} vecka`,
      'varje (morgon|kväll)',
      `den ${DAY} (i )?varje månad`,
      `varje månad den ${DAY}`,
      'en gång (i|om|per) {unit}',
      '(på )?{pluralWeekdays}',
      '{adverb}',
    ],
    workdays: ['varje (vardag|arbetsdag)', '(på|alla) vardagar'],
    weekends: ['varje helg', 'på helgerna'],
  },
};
