import type { Language } from './language';

const PART_OF_DAY = '( (por|en|a) la (mañana|tarde|noche))?';
const THE = '(({by} )?el|antes del|a partir del)';
const NEXT_WEEK = 'la (próxima semana|semana (que viene|próxima))';

export const es: Language = {
  weekdays: ['lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado', 'domingo'],
  shortWeekdays: ['lun', 'mar', 'mié', 'jue', 'vie', 'sáb', 'dom'],
  weekdayPlural: 's?',
  months: [
    ...['ene(ro)?', 'feb(rero)?', 'mar(zo)?', 'abr(il)?', 'mayo?', 'jun(io)?', 'jul(io)?'],
    ...['ago(sto)?', 'sept?|sep?tiembre', 'oct(ubre)?', 'nov(iembre)?', 'dic(iembre)?'],
  ],
  units: ['días?', 'semanas?', 'mes(es)?', 'años?'],
  adverbs: ['diariamente|a diario', 'semanalmente', 'mensualmente', 'anualmente'],
  counts: ['una?', 'dos', 'tres', 'cuatro', 'cinco', 'seis', 'siete', 'ocho', 'nueve', 'diez'],
  nearDays: ['hoy|esta (tarde|noche)', 'mañana', 'pasado mañana'],
  and: 'y( los)?',
  by: 'para|hasta|antes de|a partir de|{afterRepeat}desde',
  notAfter:
    'la|el|una|esta|media|de|del|al|desde|sobre|no|o|cada|pasado|primer|último|versión|capítulo',
  notBefore: 'o|pasado|santo|en día|por hoy|de la semana pasada',
  dates: {
    nearDay: [`({by} )?{nearDay}( mismo)?${PART_OF_DAY}`],
    weekday: [`(${THE}|({by} )?este) {weekday}${PART_OF_DAY}`],
    weekdayPastTomorrow: [`(${THE} )?próximo {weekday}`, `${THE} {weekday} (que viene|próximo)`],
    nextWeek: [`({by} )?${NEXT_WEEK}`, `${THE} {weekday} de ${NEXT_WEEK}`],
    nextMonth: [`${THE} (próximo mes|mes que viene)`],
    weekend: [`(${THE}|({by} )?este) fin de semana`],
    endOfMonth: ['({by}|a) (fin|finales|final) de mes'],
    fromNow: ['(en|dentro de) {count} {unit}'],
    calendar: [
      `(${THE} )?({dayName} |día )?{day}( de)? {month}(( del?)? {year})?`,
      `${THE} {day}/{monthNumber}(/{year})?`,
      '{day}/{monthNumber}/{year}',
      `${THE} {year}-{monthNumber}-{day}`,
      `${THE} día {day}{end}`,
    ],
  },
  repeats: {
    every: [
      'cada ({count} )?{unit}( los {weekdays})?',
      'tod[oa]s l[oa]s {unit}',
      '(cada|(todos )?los) {pluralWeekdays}',
      'cada (mañana|noche)|todas las (mañanas|noches)',
      'el (día )?{day} de cada mes',
      'una vez (al|a la|por) {unit}',
      '{adverb}',
    ],
    workdays: [
      '(cada|(todos )?los) días? (laborables?|hábil(es)?)',
      'entre semana|de lunes a viernes',
    ],
  },
};
