import { anyOf, pattern, WORD_START } from './patterns';

/** Any space or dash, and the invisible marks that come along when a number is copied. */
const GAP = /[\p{Zs}\p{Pd}\p{Cf}\t()./·•−_*\\]{0,4}/u;
const NEXT_DIGIT = pattern`${GAP}\p{Nd}`;
const OPENING = /(?:\((?=\+?\d+\)))?\+?/;

const PHONE_WORD =
  /tel(?:[eé]fono?)?|(?:tele)?phone|puh(?:elin)?|tfno?|tlf|m[oó][bv]ile?|handy|fax/;
const PHONE_LABEL = pattern`${WORD_START}${PHONE_WORD}(?:\.?[ \-]?(?:nro?|num(?:ber|mer|ero)))?[.: ]{1,3}`;

/**
 * Seven digits or more, however they are grouped. No country's numbering plan is asked: a
 * mistyped number is private too, and whatever is masked by mistake comes back in the reply.
 */
export const PHONE = pattern`${OPENING}\p{Nd}${NEXT_DIGIT}{6,}`;

/** Looked for in what `PHONE` leaves: short numbers, and those that a transcript breaks up. */
export const ODD_PHONE = anyOf(
  pattern`${WORD_START}(?:\+\d|0)(?:(?:, |${GAP})\d){6,}`,
  pattern`${WORD_START}${OPENING}0[1-9]${NEXT_DIGIT}{4}`,
  pattern`(?=\d)(?<=${PHONE_LABEL})\d${NEXT_DIGIT}{4,}`,
);
