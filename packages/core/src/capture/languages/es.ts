import type { Language } from './language';

const PART_OF_DAY = '( (por|en|a) la (mañana|tarde|noche)| temprano)?';
const END_OF = '({by}|a) (fin|finales|final) de';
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
  units: [
    ...['días?', 'semanas?', 'mes(es)?', 'años?'],
    ...['quince días|quincena', 'trimestre', 'semestre'],
  ],
  adverbs: [
    ...['diariamente|a diario', 'semanalmente', 'mensualmente', 'anualmente'],
    ...['quincenalmente', 'trimestralmente', 'semestralmente'],
  ],
  counts: [
    ...['una?', 'dos|un par de', 'tres', 'cuatro', 'cinco'],
    ...['seis', 'siete', 'ocho', 'nueve', 'diez'],
  ],
  nearDays: ['hoy|esta (tarde|noche)', 'mañana', 'pasado mañana'],
  and: 'y( los)?',
  by: 'para|hasta|antes de|a partir de|a más tardar|fecha límite:?|{afterRepeat}desde',
  notAfter:
    'la|el|una|esta|media|de|del|al|desde|sobre|no|o|cada|pasado|primer|último|versión|capítulo|' +
    'calle|avenida|plaza|hospital|horario|fecha|(recibid|enviad)[oa]s?|^planificar|^planear',
  notBefore: 'o|pasado|santo|en día|por hoy|de la semana pasada',
  clauseOpeners: 'si|¿?por qué|porque|¿?quién',
  dates: {
    nearDay: [`({by} )?{nearDay}( mismo)?${PART_OF_DAY}`],
    weekday: [
      `(${THE}|({by} )?este) {weekday}${PART_OF_DAY}`,
      '(?<!\\b(a|con|santo) ){weekday}{end}',
    ],
    weekdayAndDay: [`(${THE} )?{weekday} {day}{end}`],
    weekdayPastTomorrow: [`(${THE} )?próximo {weekday}`, `${THE} {weekday} (que viene|próximo)`],
    nextWeek: [`({by} )?${NEXT_WEEK}`, `${THE} {weekday} de ${NEXT_WEEK}`],
    nextMonth: [`${THE} (próximo mes|mes que viene)`],
    weekend: [`(${THE}|({by} )?este) (fin de semana|finde)`],
    endOfWeek: ['({by} )?esta semana'],
    endOfMonth: [`${END_OF} (mes|{month}(?! (de )?\\d))`],
    endOfYear: [`${END_OF} año`],
    fromNow: ['(en|dentro de) ({count} |(?=quince)){unit}'],
    calendar: [
      `(${THE} |{by} )?({dayName} |día )?{day}( de)? {month}(( del?)? {year})?`,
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
      `(cada|(todos )?los) {pluralWeekdays}${PART_OF_DAY}`,
      'cada (mañana|noche)|todas las (mañanas|noches)',
      'el (día )?{day} de cada mes',
      'una vez (al|a la|por) {unit}',
      '{adverb}',
    ],
    workdays: [
      '(cada|(todos )?los) días? (laborables?|hábil(es)?)',
      'entre semana|de lunes a viernes',
    ],
    weekends: ['cada fin de semana', '(todos )?los fines de semana'],
  },
};
