import type { Language } from './language';

const PART_OF_DAY = '( aamulla| aamupäivällä| iltapäivällä| illalla)?';
const ON_WEEKDAY = `{weekday}(na${PART_OF_DAY}|ksi|(hin|on) mennessä|sta alkaen)`;
const BEFORE_DATE = '({by} )?(({dayName}|{weekday}na) )?';
const AFTER_DATE = '( mennessä| alkaen)?';

export const fi: Language = {
  weekdays: [
    'maanantai',
    'tiistai',
    'keskiviikk?o',
    'torstai',
    'perjantai',
    'lauantai',
    'sunnuntai',
  ],
  shortWeekdays: ['ma', 'ti', 'ke', 'to', 'pe', 'la', 'su'],
  weekdayPlural: 'i?sin',
  months: 'tammi helmi maalis huhti touko kesä heinä elo syys loka marras joulu'
    .split(' ')
    .map((stem) => `${stem}(kuuta|kuun|kuu|k)?`),
  units: [
    'päivä[nä]?',
    'viikkoa?|viikon|viikossa',
    'kuukau(si|den|tta|dessa)|kuussa|kuu',
    'vuosi|vuoden|vuodessa',
  ],
  adverbs: ['päivittäin', 'viikoittain', 'kuukausittain', 'vuosittain'],
  counts: [
    ...['yhden', 'kahden|parin|toinen', 'kolmen|kolmas', 'neljän|neljäs', 'viiden', 'kuuden'],
    ...['seitsemän', 'kahdeksan', 'yhdeksän', 'kymmenen'],
  ],
  nearDays: [
    'tänään|tänä iltana',
    'huomenna|huomiseksi|huomiseen mennessä',
    'ylihuomenna|ylihuomiseksi|ylihuomiseen mennessä',
  ],
  and: 'ja',
  by: 'viimeistään|alkaen|eräpäivä',
  notAfter: 'viime|edellisenä|ei|tai|versio|versioon|luku|kohta|klo|kello',
  notBefore: 'tai|asti|jälkeen|(pidet|sovit|tul|saapun|ol)(ty|yn|tu|un|lut|leen|ut|een)',
  dates: {
    nearDay: [`({by} )?{nearDay}${PART_OF_DAY}`],
    weekday: [`({by} )?(tänä )?${ON_WEEKDAY}`],
    weekdayPastTomorrow: [`({by} )?ensi ${ON_WEEKDAY}`],
    nextWeek: ['({by} )?ensi viiko(lla|ksi)', `({by} )?ensi viiko(n|lla) ${ON_WEEKDAY}`],
    nextMonth: ['({by} )?ensi kuussa'],
    weekend: ['({by} )?(tänä |ensi )?viikonloppuna'],
    endOfWeek: ['(?<!ensi )(tämän )?viikon loppuun mennessä'],
    endOfMonth: ['(?<!ensi )(tämän )?kuun (lopussa|loppuun mennessä)'],
    fromNow: ['({count} )?{unit} (päästä|kuluttua|kuluessa|sisällä)'],
    calendar: [
      `${BEFORE_DATE}{day}\\.{monthNumber}\\.({year})?${AFTER_DATE}`,
      '{day}\\.{monthNumber} mennessä',
      `${BEFORE_DATE}{day}\\.? (?=\\w+kuuta){month}( {year})?${AFTER_DATE}`,
      '({by} )?{month} {day}\\. (päivänä|päivä|päivään mennessä)',
    ],
  },
  repeats: {
    every: [
      'joka ({count} )?{unit}( {pluralWeekdays})?',
      'joka ({count} )?{weekdays}',
      'joka (aamu|ilta)',
      'joka (kuun|kuukauden) {day}\\.( päivä| päivänä)?',
      '({count} )?{unit} välein',
      'kerran {unit}',
      '{pluralWeekdays}',
      '{adverb}',
    ],
    workdays: ['joka arkipäivä', 'arkisin|arkipäivisin'],
  },
};
