import { anyOf, pattern, WORD_END, WORD_START } from './patterns';

const DIGIT = anyOf(
  /zero|oh|nought|one|two|three|four|five|six|seven|eight|nine|double/,
  /nolla|yksi?|kaksi?|kolme|neljä|viisi?|kuusi?|seitsemän|seiska|kahdeksan|kasi|yhdeksän|ysi/,
  /noll|ett|(?<=tjugo|tio)en|två|tre|fyra|fem|sex|sju|åtta|nio/,
  /null|eins|ein(?=und|hundert|tausend)|zwei|zwo|drei|vier|fünf|sechs|sieben|acht|neun/,
  /cero|uno|d[oó]s|tr[eé]s|cuatro|cinco|s[eé]is|siete|ocho|nueve/,
);

const TEEN = anyOf(
  pattern`${DIGIT}(?:teen|toista|ton|zehn)|dieci${DIGIT}`,
  /ten|eleven|twelve|(?:thir|fif|eigh)teen|triple|kymmenen/,
  /tio|elva|tolv|(?:tret|fjor|sjut|ar|nit)ton/,
  /zehn|elf|zwölf|(?:sech|sieb)zehn|diez|once|doce|trece|catorce|quince/,
);

const TENS = anyOf(
  pattern`${DIGIT}(?:ty|kymmentä|kyt|tio|zig)`,
  /(?:twen|thir|for|fif|eigh)ty|tjugo|(?:tret|fyr|sjut|åt|nit)tio/,
  /(?:zwan|sech|sieb)zig|drei(?:ß|ss)ig|veint[ei]|(?:trei|cuare|cincue|sese|sete|oche|nove)nta/,
);

const TWO_DIGITS = pattern`${DIGIT}und${TENS}|${TEEN}|${TENS}(?:(?: y |[ \-])?${DIGIT}${WORD_END})?`;

const multiplesOf = (word: RegExp) =>
  pattern`(?:${DIGIT} ?)?${word}(?:(?: and | )?${TWO_DIGITS}|(?: and )?${DIGIT})?`;

const HUNDRED = /hundred|sataa?|hundra|hundert|(?:sete|nove)?cien(?:tos?)?|quinientos/;
const THREE_DIGITS = multiplesOf(HUNDRED);
const FOUR_DIGITS = multiplesOf(
  pattern`(?:thousand|tuhat(?:ta)?|tusen|tausend|mil)(?: ?(?:${DIGIT} ?)?${HUNDRED})?`,
);

/** One number below 10,000. The group that matches tells how many digits it has. */
const NUMBER = pattern`${WORD_START}(?:(${FOUR_DIGITS})|(${THREE_DIGITS})|(${TWO_DIGITS})|${DIGIT})${WORD_END}`;

const LEAST_DIGITS = 7;

/** Numbers in a row, as a transcript spells them. */
export const SPELLED_NUMBER = pattern`(?=\p{L})(?:[ ,.\-–]{0,3}${NUMBER})+`;

export function isAsLongAsPhone(spelled: string) {
  let digits = 0;
  for (const [, four, three, two] of spelled.matchAll(NUMBER)) {
    digits += four ? 4 : three ? 3 : two ? 2 : 1;
  }
  return digits >= LEAST_DIGITS;
}
