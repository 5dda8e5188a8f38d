import { anyOf, pattern, WORD_START } from './patterns';

/** For a shape that a part of a phone number could have too: no other digits may stand beside it. */
const alone = (shape: RegExp) =>
  pattern`(?=\d)(?<![\d+]|[\d)][\p{Pd}\p{Zs}./]{1,3})${shape}(?![\p{Pd}\p{Zs}./]{0,3}\d)`;
const unbroken = (shape: RegExp) => pattern`(?=\d)(?<![\d+]|\d[\-./])${shape}(?![./]?\d)`;

const DAY = /0?[1-9]|[12]\d|3[01]/;
const MONTH = /0?[1-9]|1[0-2]/;
const YEAR = /(?:19|20)\d\d/;
const CLOCK = /[0-2]?\d[.:][0-5]\d/;
const TO = / ?[-–] ?/;
const orRange = (shape: RegExp) => pattern`${shape}(?:${TO}${shape})?`;

const FULL_DATE = anyOf(
  pattern`${YEAR}[\-./]${MONTH}[\-./]${DAY}`,
  pattern`(?:${DAY}-)?${DAY}(?:\. ?|/)${DAY}(?:\. ?|/)${YEAR}`,
);
const DATE_OR_TIME = anyOf(
  pattern`${FULL_DATE}(?: ${orRange(CLOCK)})?`,
  pattern`${DAY}\.${MONTH}\.`,
  pattern`${CLOCK}${TO}${CLOCK}`,
  pattern`(?<=${WORD_START}(?:at|klo|kl\.?|um|las) )${CLOCK}`,
  /[0-2]?\d(?::[0-5]\d){1,2}/,
);
const SHORT_DATE_OR_TIME = anyOf(
  pattern`${DAY}[./]${DAY}[./]\d\d`,
  pattern`${DAY}-${DAY}-${YEAR}`,
  pattern`(?:${DAY}[./ ])?${YEAR}(?:/${YEAR})?`,
  pattern`${DAY}[./]${MONTH}`,
  pattern`${CLOCK}${TO}[0-2]?\d`,
  /20[23]\d(?:0\d|1[0-2])[0-3]\d/,
);

const CURRENCY_WORD = /eur|euro\p{L}{0,3}|usd|dollars?|dólares|gbp|pounds|sek|kr|kronor|chf|pesos/u;
const CURRENCY = pattern`[€$£]|(?<!\p{L})${CURRENCY_WORD}(?!\p{L})`;
/** Nine digits from a 6 up are how a Spanish number is written, and more than a task costs. */
const FIGURE = /(?![6-9](?:[\s.]?\d){8})[1-9](?:\d{0,2}(?:[\s.,]\d{3}){1,3}|\d{0,8})(?:[.,]\d\d)?/;
const FIGURES = pattern`(?:${FIGURE}(?<=0)${TO})?${FIGURE}`;
const AMOUNT = anyOf(
  pattern`(?<![\d+]|[\d)][\-./\s])${FIGURES}(?:\s?(?:${CURRENCY}|(?<=000\s?)e(?![\p{L}\-]))|[:,]-)(?!\d)`,
  pattern`(?<!\d\s?)${CURRENCY}\s?${FIGURES}(?![\-./\s]?\d)`,
  pattern`[€$£][1-9]\d{0,3}(?= \(?\d(?:[\-./) ]{0,3}\d){6})`,
  alone(/[1-9]\d?[\s.]\d{3}[\s.]000/),
);

const DOCUMENT = anyOf(
  /invoice|order|receipt|ticket|ref(?:erence)?|po/,
  /laskun?|tilaus|tilauksen|viite|faktura|ocr/,
  /rechnungs?|bestell(?:ung)?|auftrags?|factura|pedido/,
);
const NUMBER_WORD = /#|n[or]|nro|n\.?[º°]|n[uú]m(?:ber|mer|ero)?/;
const YEAR_AND_SERIAL = /20[1-3]\d(?:[-/]\d{1,5}|\d{3,5})/;
/** "Ask about the invoice 0401234567" holds a phone number, so a document's name is not enough. */
const REFERENCE = anyOf(
  pattern`${DOCUMENT}[ \-]?${NUMBER_WORD}[.:]{0,2} ?${alone(pattern`${YEAR_AND_SERIAL}|\d+`)}`,
  pattern`${DOCUMENT}[.:]? ${alone(pattern`${YEAR_AND_SERIAL}|(?:[1-9]\d\d|000)\d{3,5}`)}`,
  pattern`(?:inv|re|rg|fa?|fac|po)-?${alone(YEAR_AND_SERIAL)}`,
);

/** Digits that are plainly no phone number. Its one group makes `split` keep them. */
export const OTHER_FIGURE = pattern`(${anyOf(
  unbroken(orRange(DATE_OR_TIME)),
  AMOUNT,
  alone(pattern`${orRange(SHORT_DATE_OR_TIME)}(?: ${orRange(CLOCK)})?`),
  pattern`${WORD_START}${REFERENCE}`,
)})`;
