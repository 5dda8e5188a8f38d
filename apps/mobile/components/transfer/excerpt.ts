import { fitTitle } from '@fourmost/core';

const LENGTH = 80;

/** The start of a cell, which may be a whole document, on one line. */
export const excerpt = (text: string) => fitTitle(text.slice(0, LENGTH * 4), LENGTH).title;
