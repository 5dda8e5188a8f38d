const ACCENTED = /[À-ž]/g;

/** Takes accents off, letter for letter, so that a place in the result is the same in `text`. */
export const withoutAccents = (text: string) =>
  text.replace(ACCENTED, (letter) => letter.normalize('NFD').charAt(0));

export const fold = (text: string) => withoutAccents(text).toLowerCase();
