/** Letters with no accent to drop, and the punctuation that phone keyboards curl. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
};

const BEYOND_ASCII = /[^\0-\x7f]/gu;
const ACCENTS = /[\u0300-\u036f]/g;
const foldedLetters = new Map<string, string>();

function foldLetter(letter: string) {
  let folded = foldedLetters.get(letter);
  if (folded === undefined) {
    const bare = letter.normalize('NFKD').toLowerCase().replace(ACCENTS, '');
    foldedLetters.set(letter, (folded = PLAIN[bare] ?? bare));
  }
  return folded;
}

/** Text as it is compared: in lower case, without accents. */
export const fold = (text: string) => text.replace(BEYOND_ASCII, foldLetter).toLowerCase();

/**
 * Where a position in `fold(text)` lies in `text`. One that falls inside a letter, as between the
 * halves of ß, moves to that letter's `edge`.
 */
export function unfoldedPosition(text: string, position: number, edge: 'start' | 'end') {
  let shift = 0;
  for (const { 0: letter, index } of text.matchAll(BEYOND_ASCII)) {
    const into = position + shift - index;
    const { length } = foldLetter(letter);
    if (into < 0) break;
    if (into < length) return into > 0 && edge === 'end' ? index + letter.length : index;
    shift += letter.length - length;
  }
  return position + shift;
}
