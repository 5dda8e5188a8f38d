import { anyOf, pattern, WORD_END, WORD_START } from './patterns';

const DIGIT_WORD = anyOf(
  /zero|oh|one|two|three|four|five|six|seven|eight|nine|double/,
  /nolla|yksi|kaksi|kolme|neljä|viisi|kuusi|seitsemän|kahdeksan|yhdeksän/,
  /noll|ett|två|tre|fyra|fem|sex|sju|åtta|nio/,
  /null|eins|ein(?=und|hundert)|zwei|zwo|drei|vier|fünf|sechs|sieben|acht|neun/,
  /cero|uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve/,
);

/** Only what a digit word and an ending do not spell: "sixty" is "six" and "ty". */
const TWO_DIGIT_WORD = anyOf(
  /ten|eleven|twelve|(?:thir|fif|eigh)(?:teen|ty)|twenty|forty|hundred/,
  /kymmenen|sataa?/,
  /elva|tolv|(?:tret|fjor|sjut|ar|nit)ton|tjugo|(?:tret|fyr|sjut|åt|nit)tio|(?<!\p{L})tio|hundra/u,
  /elf|zwölf|(?:sech|sieb)(?:zehn|zig)|zwanzig|drei(?:ß|ss)ig|(?<!\p{L})zehn|hundert/u,
  /diez|once|doce|trece|catorce|quince|dieciséis|veinte|veintid[oó]s|veintitr[eé]s|veintiséis/,
  /(?:trei|cuare|cincue|sese|sete|oche|nove)nta|cien(?:tos?)?|(?:quini|seteci|noveci)entos/,
);
const TENS_AFFIX = /(?<=\p{L})(?:teen|ty|toista|kymmentä|ton|tio|zehn|zig)|dieci|veinti(?![dt])/u;

const PART = anyOf(TWO_DIGIT_WORD, DIGIT_WORD, TENS_AFFIX);
const JOINT = /und| (?:and|y) |[ ,\-]{0,2}/;
const LEAST_DIGITS = 7;

/** Number words in a row, as a transcript spells them. */
export const SPELLED_NUMBER = pattern`${WORD_START}${PART}(?:${JOINT}${PART}){3,}${WORD_END}`;

/** Errs towards too many digits: whatever is masked by mistake comes back in the reply. */
export const isAsLongAsPhone = (spelled: string) =>
  (spelled.match(PART)?.length ?? 0) + (spelled.match(TWO_DIGIT_WORD)?.length ?? 0) >= LEAST_DIGITS;
