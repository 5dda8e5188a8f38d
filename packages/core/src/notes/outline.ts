import { fitTitle } from '../schemas/fitTitle';

const LINE_MARKS = /^[ \t]*(?:(?:#{1,6}|>|[-*+]|\[[ xX]\])[ \t]+)+|^(?:```.*|[-=*_|: ]{3,})$/gm;
const LINKS = /!?\[([^[\]\n]*)\]\([^()\s]*\)/g;
const EMPHASIS = /(\*{1,3}|~~|`)([^\s*~`][^*~`\n]*)\1/g;

/** Enough of a note's start to fill a row, so that a long note costs a list no more than a short. */
const OUTLINED = 400;
const TITLE_LENGTH = 80;

/** Markdown as a row shows it: its words, without the common marks. */
export const plainText = (markdown: string) =>
  markdown
    .replace(LINE_MARKS, '')
    .replace(LINKS, '$1')
    .replace(EMPHASIS, '$2')
    .replaceAll('|', ' ')
    .trim();

/** A note's title is its first line. Both parts are empty for a note without words. */
export function outlineOf(body: string) {
  const [first = '', ...rest] = plainText(body.trimStart().slice(0, OUTLINED)).split('\n');
  return { title: fitTitle(first, TITLE_LENGTH).title, preview: fitTitle(rest.join(' ')).title };
}
