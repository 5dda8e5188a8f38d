import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCALES, type Locale } from '@fourmost/core';

const FOLDER = join(__dirname, '../apps/mobile/locales');

const flattened = (value: unknown, key: string): [string, string][] =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value as object).flatMap(([name, inner]) =>
        flattened(inner, `${key}.${name}`),
      );

const stringsOf = (locale: Locale) =>
  readdirSync(join(FOLDER, locale))
    .filter((file) => file.endsWith('.json'))
    .flatMap((file) =>
      flattened(JSON.parse(readFileSync(join(FOLDER, locale, file), 'utf8')), file),
    );

const placeholdersOf = (locale: Locale) =>
  Object.fromEntries(
    stringsOf(locale).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );

describe.each(LOCALES.filter((locale) => locale !== 'en'))('%s', (locale) => {
  test('has the keys and placeholders of English', () => {
    expect(placeholdersOf(locale)).toEqual(placeholdersOf('en'));
  });

  test('leaves no sentence in English', () => {
    const english = new Map(stringsOf('en'));
    const isSentence = (text: string) => /[a-z] [a-z]+ [a-z]/.test(text);
    expect(
      stringsOf(locale).filter(([key, text]) => text === english.get(key) && isSentence(text)),
    ).toEqual([]);
  });
});
