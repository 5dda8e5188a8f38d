import { anyOf, pattern, WORD_END } from './patterns';

const NAME_CHARACTER = /[\p{L}\p{M}\d._%+'’\\-]/u;
const LABEL = /[\p{L}\p{M}\d-]+/u;

const DOT_WORD = /dot|piste|punkt|punto/;
const SPELT_DOT = pattern` ${DOT_WORD} | ?[(\[{](?:${DOT_WORD}|\.)[)\]}] ?`;
const DOT = pattern`\.|${SPELT_DOT}`;
/** The sign, its disguises against spam, and its names as a transcript spells them. */
const AT = anyOf(
  / ?[@＠] ?|%40/,
  / ?[([{](?:at|ät|a|@|arroba)[)\]}] ?/,
  / (?:ät|ätt|miukumauku|snabel[- ]?a|klammeraffe|arroba) /,
);

const NAME = pattern`(?<!${NAME_CHARACTER})${NAME_CHARACTER}+(?:${SPELT_DOT}${LABEL}){0,3}`;
const DOMAIN = pattern`(?:${LABEL}${DOT}){1,6}\p{L}{2,}`;

const MAIL_HOST = /gmail|googlemail|outlook|hotmail|icloud|yahoo|gmx|proton(?:mail)?|t-online/;
/** English "at" needs a second sign of an address, or "Buy tickets at vr.fi" would be one. */
const WITH_PLAIN_AT = anyOf(
  pattern`${NAME} at (?=${LABEL}${SPELT_DOT}|${MAIL_HOST}\.)${DOMAIN}`,
  pattern`${NAME} at (?<=\p{L}[._]\p{L}+ at )${DOMAIN}`,
  pattern`(?<=(?:mail|mail to|mail is|write to|address is):? )${NAME} at ${DOMAIN}`,
);

/** One whose ending is missing or mistyped gives its owner away just as well. */
const UNFINISHED = pattern`${NAME}@\p{L}${LABEL}(?:,\p{L}{2,3}${WORD_END})?`;

export const EMAIL = anyOf(pattern`${NAME}${AT}${DOMAIN}`, WITH_PLAIN_AT, UNFINISHED);
