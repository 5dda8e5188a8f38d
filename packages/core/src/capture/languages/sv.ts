import type { Language } from './language';

const PART_OF_DAY = '( bitti| morgon| förmiddag| eftermiddag| kväll)?';
const DAY = '{day}(:[ae])?';
const EVERY = '(varje|(vart? |(?=vart?anna)){count})';

export const sv: Language = {
  weekdays: ['måndag', 'tisdag', 'onsdag', 'torsdag', 'fredag', 'lördag', 'söndag'],
  shortWeekdays: ['mån', 'tis', 'ons', 'tors?', 'fre', 'lör', 'sön'],
  weekdayPlural: 'ar',
  months: [
    ...['jan(uari)?', 'feb(ruari)?', 'mars?', 'apr(il)?', 'maj', 'juni?', 'juli?', 'aug(usti)?'],
    ...['sep(t|tember)?', 'okt(ober)?', 'nov(ember)?', 'dec(ember)?'],
  ],
  units: ['dag(ar)?', 'vecka|veckor|veckan', 'månad(er|en)?', 'år(et)?'],
  adverbs: ['dagligen', 'veckovis', 'månadsvis|månatligen', 'årligen'],
  counts: [
    ...['en|ett', 'två|varannan|vartannat', 'tre|tredje', 'fyra|fjärde', 'fem|femte'],
    ...['sex|sjätte', 'sju', 'åtta', 'nio', 'tio'],
  ],
  nearDays: ['i dag|idag|i kväll|ikväll', 'i morgon|imorgon|imorn', '(i )?övermorgon'],
  and: 'och',
  by: 'senast( på)?|på|tills?( på)?|före|innan|från och med|{afterRepeat}från',
  notAfter: 'förra|från|sedan|om|för|efter|inte|eller|varje|första|sista|version|kapitel',
  notBefore: 'eller|förra veckan',
  dates: {
    nearDay: [`((senast|tills?) )?{nearDay}${PART_OF_DAY}`],
    weekday: [`(nu )?{by} {weekday}${PART_OF_DAY}`, '{weekday}{end}'],
    nextWeek: [
      '({by} )?nästa {weekday}',
      '({by} |i )?nästa vecka( på {weekday})?',
      '({by} )?{weekday} (i )?nästa vecka',
    ],
    nextMonth: ['({by} )?nästa månad'],
    weekend: ['(i|till) helgen'],
    endOfWeek: ['(senast )?i slutet (av|på) veckan'],
    endOfMonth: ['(senast )?i slutet (av|på) månaden'],
    fromNow: ['(om|inom) {count} {unit}'],
    calendar: [
      `({by} )?({dayName} )?(den )?${DAY} {month}( {year})?`,
      '({by}( den)?|den) (?!24/7){day}/{monthNumber}(( |/){year})?{end}',
      '({by} )?{year}-{monthNumber}-{day}',
      '({by} )?den {day}:[ae]{end}',
    ],
  },
  repeats: {
    every: [
      `${EVERY} {unit}( på {weekdays})?`,
      `${EVERY} {weekdays}`,
      'varje (morgon|kväll)',
      `den ${DAY} (i )?varje månad`,
      `varje månad den ${DAY}`,
      'en gång (i|om|per) {unit}',
      '(på )?{pluralWeekdays}',
      '{adverb}',
    ],
    workdays: ['varje (vardag|arbetsdag)', '(på|alla) vardagar'],
  },
};
