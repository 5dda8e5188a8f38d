import { fold } from '../../search/fold';

/** A word without its case, accents, spaces and punctuation: "Due_Date" is "duedate". */
export const keyOf = (text: string) => fold(text).replace(/[\s\u200B_.,:;*¿?'"()/-]+|\uFE0F/g, '');

/** Makes a look-up from comma-separated spellings. An earlier spelling has a lower `rank`. */
export function vocabulary<Meaning extends string>(spellings: Record<Meaning, string>) {
  const known = new Map<string, { meaning: Meaning; rank: number }>();
  for (const [meaning, list] of Object.entries(spellings) as [Meaning, string][]) {
    list.split(',').forEach((word, rank) => known.set(keyOf(word), { meaning, rank }));
  }
  return (text: string) => known.get(keyOf(text));
}

/** What does not change a label: "1 - High", "✅ Done", "1.0". */
const TRIMMINGS = /^\(?\d ?[.)–-](?!\d)|\p{So}|[.,]0+$/gu;

function labels<Meaning extends string>(spellings: Record<Meaning, string>) {
  const find = vocabulary(spellings);
  return (text: string) => (find(text) ?? find(text.replace(TRIMMINGS, '')))?.meaning;
}

const YES =
  'yes, y, true, x, 1, ✓, ✔, ✅, ☑, checked, kyllä, k, tosi, ja, j, sant, wahr, sí, verdadero';
const NO = 'no, n, false, 0, ☐, unchecked, ei, e, epätosi, nej, falskt, nein, falsch, falso';

/** What people and programs write for an empty cell. Outlook's "no date" is the year 4501. */
const NOTHING =
  /^([-–—]*|#?n\/?a|null|none|never|ei mitään|ingen|inget|keine?( angabe)?|ohne|ningun[oa]|0\W0\W00|0?1\W0?1\W4501)$/i;

export const saysNothing = (text: string) => NOTHING.test(text);

export const levelOf = labels({
  high: `${YES}, high, highest, very high, critical, blocker, major, hi, top, important, urgent, h, a, p0, p1, !, !!, !!!,
    korkea, suuri, tärkeä, kiireellinen, kriittinen, hög, högst, viktig, viktigt, brådskande, akut,
    hoch, sehr hoch, wichtig, dringend, kritisch, alta, alto, muy alta, importante, urgente, crítica`,
  low: `${NO}, normal, medium, med, low, lowest, minor, lo, m, l, b, c, d, 2, 3, 4, 5, p2, p3, p4,
    normaali, keskitaso, matala, pieni, alhainen, medel, mellan, låg, mittel, niedrig, media, medio, baja, bajo`,
});

const statusNamed = labels({
  DONE: `${YES}, done, complete, completed, finished, closed, resolved, ok,
    valmis, tehty, suoritettu, klar, klart, färdig, slutförd, slutfört, avslutad,
    erledigt, fertig, abgeschlossen, hecho, hecha, completada, completado, terminada, terminado,
    finalizada, finalizado, listo`,
  ARCHIVED: `archived, cancelled, canceled, abandoned, won't do, arkistoitu, peruttu, peruutettu,
    arkiverad, avbruten, archiviert, abgebrochen, storniert, archivada, cancelada, cancelado`,
  OPEN: `${NO}, open, normal, new, to do, not started, in progress, doing, active, pending, started, ongoing,
    not done, backlog, blocked, on hold, waiting, waiting on someone else, deferred,
    avoin, kesken, käynnissä, meneillään, työn alla, ei aloitettu, aloittamatta, tekemättä, odottaa,
    odottaa jotakuta muuta, lykätty, öppen, pågår, pågående, ej påbörjad, inte påbörjad,
    har inte påbörjats, ej klar, väntar, väntar på någon annan, uppskjuten, offen, neu, nicht begonnen,
    in Bearbeitung, in Arbeit, wartet, wartet auf jemand anderen, zurückgestellt, abierta, pendiente,
    no comenzada, no iniciada, en curso, en proceso, en espera, a la espera de otra persona, aplazada`,
});

/** A word, or how much is done, as a percentage or as Outlook's share of one. */
export function statusOf(text: string) {
  if (/^(100([.,]0+)?(\s?%.*)?|1[.,]0+)$/.test(text)) return 'DONE';
  return /^(\d\d?([.,]\d+)?\s?%.*|\d\d|0[.,]\d+)$/.test(text) ? 'OPEN' : statusNamed(text);
}

export const quadrantNamed = labels({
  DO_NOW: 'Do Now, Tee nyt, Gör nu, Sofort, Hacer ya',
  PLAN: 'Plan, Suunnittele, Planera, Planen, Planificar',
  DELEGATE: 'Delegate, Delegoi, Delegera, Abgeben, Delegar',
  LATER: 'Later, Myöhemmin, Senare, Später, Más tarde',
});
