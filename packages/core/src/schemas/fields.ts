import { z } from 'zod';

export const TITLE_MAX = 200;
export const NAME_MAX = 100;
export const NOTES_MAX = 100_000;

/** PostgreSQL can store neither NUL nor half of a surrogate pair, and neither is visible. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;
const LINE_BREAKS = /[\t\n\r\u2028\u2029]+/g;

/** Limits count code points, so that an emoji costs one. */
export const fitsLength = (text: string, max: number) =>
  text.length <= max || (text.length <= max * 2 && [...text].length <= max);

const atMost = (max: number) =>
  z.refine<string>((text) => fitsLength(text, max), { error: 'tooLong', params: { max } });

const storableText = z
  .string({ error: (issue) => (issue.input == null ? 'required' : 'invalid') })
  .overwrite((text) => text.replace(UNSTORABLE, ''));

export const longText = (max: number) => storableText.check(atMost(max));

export const line = (max: number) =>
  storableText.overwrite((text) => text.replace(LINE_BREAKS, ' ').trim()).check(atMost(max));

export const requiredLine = (max: number) => line(max).min(1, 'required');

/** A field left blank is stored as null, whichever way it arrives. */
export const orBlank = <T extends z.ZodType>(schema: T) =>
  z.preprocess(
    (value) => (typeof value === 'string' && value.trim() === '' ? null : value),
    schema.nullable(),
  );

export const id = z.guid().toLowerCase();

export const email = z
  .string({ error: 'required' })
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .check(atMost(254))
  .regex(/^[^\s@<>(),;:"\\\p{C}]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u, 'invalidEmail');

const hasFourDigitYear = (text: string) => /^[1-9]\d{3}-/.test(text);

/** A calendar day, `YYYY-MM-DD`. It is never an instant, so no time zone can move it. */
export const day = z.iso.date('invalidDate').refine(hasFourDigitYear, 'invalidDate');

const isInUtcMilliseconds = (text: string) => /\.\d{3}Z$/.test(text);

/** One spelling per instant, so that instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, error: 'invalidDate', abort: true })
  .overwrite((text) => (isInUtcMilliseconds(text) ? text : new Date(text).toISOString()))
  .refine(hasFourDigitYear, 'invalidDate');

export const wholeNumber = (min: number, max: number) =>
  z.int().refine((value) => value >= min && value <= max, {
    error: 'outOfRange',
    params: { min, max },
  });

/** Counted first, so that an oversized list is not checked item by item. */
export const list = <T extends z.ZodType>(item: T, max: number) =>
  z
    .custom<z.input<T>[]>((value) => Array.isArray(value) && value.length <= max)
    .pipe(z.array(item));
