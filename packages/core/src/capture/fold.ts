import { fold } from '../search/fold';

const ACCENTED = /[À-ž]/g;

export const withoutAccents = (text: string) =>
  text.replace(ACCENTED, (letter) => fold(letter).charAt(0));

/** Folds letter for letter, so that a place in the result is the same place in `text`. */
export const foldInPlace = (text: string) => withoutAccents(text).toLowerCase();
