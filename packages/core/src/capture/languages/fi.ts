import type { Language } from './language';

const PART_OF_DAY = '( aamulla| aamupäivällä| iltapäivällä| illalla)?';
const ON_WEEKDAY = `{weekday}(na${PART_OF_DAY}|(-| )?(aamuna|iltapäivänä|iltana)|ksi|(hin|on) mennessä|sta alkaen)`;
const BEFORE_DATE = '({by} )?(({dayName}|{weekday}na) )?';
const AFTER_DATE = '( mennessä| alkaen)?';
const END = '(lopussa|loppuun mennessä)';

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
    'päivä[nä]?|pv',
    'viikkoa?|viikon|viikossa|vkon?',
    'kuukau(si|den|tta|dessa)|kuussa|kuu|kk',
    'vuosi|vuoden|vuodessa',
    'kahdessa viikossa',
    'kvartaali(n|ssa)?',
    'puolen vuoden|puolessa vuodessa',
  ],
  adverbs: [
    ...['päivittäin', 'viikoi?ttain', 'kuukausittain', 'vuosittain', 'vuoroviikoin'],
    ...['neljännesvuosittain|kvartaaleittain', 'puolivuosittain'],
  ],
  counts: [
    ...['yhden', 'kahden|parin|toinen', 'kolmen|kolmas', 'neljän|neljäs', 'viiden', 'kuuden'],
    ...['seitsemän', 'kahdeksan', 'yhdeksän', 'kymmenen'],
  ],
  nearDays: [
    'tänään|tänä (iltana|iltapäivänä)',
    'huomenna|huomen( )?(aamulla|illalla)|huomiseksi|huomiseen mennessä',
    'ylihuomenna|ylihuomiseksi|ylihuomiseen mennessä',
  ],
  and: 'ja',
  by: 'viimeistään|viim\\.|alkaen|(eräpäivä|deadline|dl):?',
  notAfter:
    'viime|edellisenä|ei|tai|versio|versioon|luku|kohta|pykälä|sivu|tehtävä|huone|klo|kello|' +
    'ensi?|muutaman|\\w+(toista|kymmenen\\w*)',
  // A participle takes the date for its own: "huomenna alkava kampanja".
  notBefore:
    'tai|asti|jälkeen|(pidet|sovit|tul|saapun|ol)(ty|yn|tu|un|lut|leen|ut|een)|' +
    '\\w{2,}[aeouy]va[nt]? \\S+',
  clauseOpeners: 'että|jos|miksi|onko|oliko|voiko|sopiiko|käykö|\\w+(aa|ee|uu|yy|vat)ko',
  dates: {
    nearDay: [`({by} )?{nearDay}${PART_OF_DAY}`],
    weekday: [`({by} )?(tänä |tämän viikon )?${ON_WEEKDAY}`, 'ennen {weekday}t?a'],
    weekdayPastTomorrow: [`({by} )?ensi? ${ON_WEEKDAY}`],
    nextWeek: ['({by} )?ensi? viiko(lla|ksi)', `({by} )?ensi? viiko(n|lla) ${ON_WEEKDAY}`],
    nextMonth: ['({by} )?ensi? kuussa'],
    weekend: ['({by} )?(tänä |ensi? )?viikonloppuna'],
    endOfWeek: ['(tämän )?viikon loppuun mennessä', '(vielä )?tällä viikolla'],
    endOfNextWeek: [`ensi? viikon ${END}`],
    endOfMonth: [`((tämän )?kuun|{month}) ${END}`],
    endOfYear: [`(tämän )?vuoden ${END}`],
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
      'joka ({count} )?{weekdays}((-| )?(aamu|ilta))?',
      'joka (aamu|ilta)',
      'joka (kuun|kuukauden) {day}\\.( päivä| päivänä)?',
      '({count} )?{unit} välein',
      'kerran {unit}',
      '{pluralWeekdays}',
      '{adverb}',
    ],
    workdays: ['joka arkipäivä', 'arkisin|arkipäivisin'],
    weekends: ['joka viikonloppu', 'viikonloppuisin'],
  },
};
