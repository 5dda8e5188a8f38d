/** Any one of `choices`, each in any case. */
export const anyOf = (...choices: RegExp[]) =>
  new RegExp(choices.map(({ source }) => source).join('|'), 'giu');

/** A template for a pattern that is made of other patterns. */
export const pattern = (text: TemplateStringsArray, ...parts: RegExp[]) =>
  new RegExp(String.raw(text, ...parts.map(({ source }) => `(?:${source})`)), 'giu');

/** Starting only at the head of a word also keeps a search linear. */
export const WORD_START = /(?<![\p{L}\d])/u;
export const WORD_END = /(?![\p{L}\d])/u;
