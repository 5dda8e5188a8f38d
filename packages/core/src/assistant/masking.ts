const anyOf = (...patterns: RegExp[]) => patterns.map(({ source }) => source).join('|');

const PLACEHOLDER = /\[(?:phone|email) \d+\]/gi;

const AT = /@|%40| ?[([](?:at|ät)[)\]] ?/;
const DOMAIN = /[\p{L}\p{M}\d-]+(?:\.[\p{L}\p{M}\d-]+)+/u;
/** As a transcript may spell it: "at example dot com". */
const SPOKEN_DOMAIN = / (?:at|ät|snabel-a|arroba) [^\s.]+(?: (?:dot|piste|punkt|punto) \w+)+/;
const NAME_CHARACTER = /[\p{L}\p{M}\d._%+'-]/u.source;
// Starting only at the head of a word keeps the search linear.
const EMAIL = new RegExp(
  `(?<!${NAME_CHARACTER})${NAME_CHARACTER}+(?:(?:${AT.source})${DOMAIN.source}|${SPOKEN_DOMAIN.source})`,
  'giu',
);

const DATE_OR_TIME = anyOf(
  /(?:19|20)\d\d[-/](?:0\d|1[0-2])[-/][0-3]\d/,
  /[0-3]?\d[./][0-3]?\d[./](?:19|20)\d\d/,
  /[0-3]?\d\.[01]?\d\./,
  /(?<![\d)]\s)(?:19|20)\d\d ?[-–/] ?20\d\d/,
  /[0-2]?\d[.:][0-5]\d ?[-–] ?[0-2]?\d[.:][0-5]\d/,
  /[0-2]?\d:[0-5]\d/,
);
const FIGURE = /[1-9](?:\d{0,2}(?:[\s.,]\d{3}){1,3}|\d{0,8})(?:[.,]\d\d)?/.source;
const CURRENCY = /(?:[€$£]|\b(?:eur|euro[as]?|usd|gbp|sek|kr|kronor|chf)\b)/.source;
/** Runs of digits that are plainly something else. Its one group makes `split` keep them. */
const NOT_A_PHONE = new RegExp(
  `((?<![\\d+]|\\d[-./])(?:${DATE_OR_TIME})(?:-(?:${DATE_OR_TIME}))?(?![./]?\\d)` +
    `|(?<![\\d+]|[\\d)][-./\\s])${FIGURE}\\s?${CURRENCY}` +
    `|(?<!\\d\\s?)${CURRENCY}\\s?${FIGURE}(?![-./\\s]?\\d))`,
  'i',
);

/**
 * Seven digits or more, however they are grouped. No country's numbering plan is asked: a
 * mistyped number is private too, and an order number that is masked comes back in the reply.
 */
const PHONE = /(?:\((?=\+?\d+\)))?\+?\d(?:[ \t\u00A0\u2009\u202F()./\u2010-\u2015-]{0,3}\d){6,}/g;

/** Swaps phone numbers and email addresses for placeholders, and back, within one request. */
export function createMask() {
  const placeholders = new Map<string, string>();
  const originals = new Map<string, string>();

  const hiding = (kind: 'phone' | 'email') => (original: string) => {
    const placeholder = placeholders.get(original) ?? `[${kind} ${placeholders.size + 1}]`;
    placeholders.set(original, placeholder);
    originals.set(placeholder, original);
    return placeholder;
  };

  return {
    hide: (text: string) =>
      text
        // The user's own "[phone 1]" must not come back as somebody's number.
        .replace(PLACEHOLDER, hiding('phone'))
        .replace(EMAIL, hiding('email'))
        .split(NOT_A_PHONE)
        .map((part, index) => (index % 2 ? part : part.replace(PHONE, hiding('phone'))))
        .join(''),
    reveal: (text: string) =>
      text.replace(PLACEHOLDER, (found) => originals.get(found.toLowerCase()) ?? found),
  };
}

export type Mask = ReturnType<typeof createMask>;
