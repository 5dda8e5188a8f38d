import { field, type Day, type Locale } from '@fourmost/core';
import { readTitle } from '@fourmost/core/capture';

/** The day comes before the month in all our languages. */
const IN_FIGURES = /^(\d\d?)[./](\d\d?)(?:[./](\d{4}|\d\d)?)?$/;

const isDay = (text: string) => field.day.safeParse(text).success;

/** The day typed into a date field, in figures or in words. Without a year, its next occurrence. */
export function readDay(typed: string, locale: Locale, today: Day): Day | undefined {
  const text = typed.trim();
  if (isDay(text)) return text;

  const [, day, month, year] = IN_FIGURES.exec(text) ?? [];
  if (day && month) {
    const thisYear = Number(today.slice(0, 4));
    return (year ? [year.padStart(4, '20')] : [thisYear, thisYear + 1])
      .map((inYear) => `${inYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
      .find((candidate) => isDay(candidate) && (year || candidate >= today));
  }

  const [phrase] = readTitle(text, { locale, today, projects: [] });
  const isAllOfIt = phrase?.kind === 'date' && phrase.end - phrase.start === text.length;
  return isAllOfIt ? phrase.fields.dueDate : undefined;
}
