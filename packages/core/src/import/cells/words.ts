import { fold } from '../../search/fold';

/** A word without its case, accents, spaces and punctuation: "Due_Date" is "duedate". */
export const keyOf = (text: string) => fold(text).replace(/[\s\u200B\uFEFF_.,:;*?'’"()/–-]+/g, '');

/** Makes a look-up from comma-separated spellings. An earlier spelling has a lower `rank`. */
export function vocabulary<Meaning extends string>(spellings: Record<Meaning, string>) {
  const known = new Map<string, { meaning: Meaning; rank: number }>();
  for (const [meaning, list] of Object.entries(spellings) as [Meaning, string][]) {
    list.split(',').forEach((word, rank) => known.set(keyOf(word), { meaning, rank }));
  }
  return (text: string) => known.get(keyOf(text));
}

const YES = 'yes, y, true, x, 1, ✓, ✔, ✅, ☑, checked, kyllä, tosi, ja, sant, wahr, sí, verdadero';
const NO = 'no, n, false, 0, ☐, unchecked, ei, epätosi, nej, falskt, nein, falsch, falso';

/** What people and programs write for an empty cell. Outlook's "no date" is the year 4501. */
const NOTHING =
  /^([-–—]*|#?n\/?a|null|none|never|ei mitään|ingen|inget|keine?( angabe)?|ohne|ningun[oa]|0\W0\W00|0?1\W0?1\W4501)$/i;

export const saysNothing = (text: string) => NOTHING.test(text);

export const levelOf = vocabulary({
  high: `${YES}, high, highest, very high, critical, top, important, urgent, h, a, p0, p1, !, !!, !!!,
    korkea, suuri, tärkeä, kiireellinen, kriittinen, hög, högst, viktig, viktigt, brådskande, akut,
    hoch, sehr hoch, wichtig, dringend, kritisch, alta, alto, muy alta, importante, urgente, crítica`,
  low: `${NO}, normal, medium, med, low, lowest, m, l, b, c, d, 2, 3, 4, 5, p2, p3, p4,
    normaali, keskitaso, matala, pieni, alhainen, medel, låg, mittel, niedrig, media, medio, baja, bajo`,
});

export const statusOf = vocabulary({
  DONE: `${YES}, done, complete, completed, finished, closed, resolved, 100%, 100,
    valmis, tehty, suoritettu, klar, klart, färdig, slutförd, slutfört, avslutad,
    erledigt, fertig, abgeschlossen, hecho, hecha, completada, completado, terminada, finalizada`,
  ARCHIVED: `archived, cancelled, canceled, abandoned, won't do, arkistoitu, peruttu, peruutettu,
    arkiverad, avbruten, archiviert, abgebrochen, storniert, archivada, cancelada, cancelado`,
  OPEN: `${NO}, open, normal, new, to do, not started, in progress, doing, active, pending, 0%,
    avoin, kesken, käynnissä, ei aloitettu, aloittamatta, öppen, pågår, pågående, ej påbörjad,
    inte påbörjad, offen, nicht begonnen, in Bearbeitung, abierta, pendiente, no comenzada, en curso`,
});

export const quadrantNamed = vocabulary({
  DO_NOW: 'Do Now, Tee nyt, Gör nu, Sofort, Hacer ya',
  PLAN: 'Plan, Suunnittele, Planera, Planen, Planificar',
  DELEGATE: 'Delegate, Delegoi, Delegera, Abgeben, Delegar',
  LATER: 'Later, Myöhemmin, Senare, Später, Más tarde',
});
