import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCALES, type Locale } from '@fourmost/core';
import type permissions from '../locales/en/permissions.json';
import type widgets from '../locales/en/widgets.json';

type Areas = { permissions: typeof permissions; widgets: typeof widgets };

const read = <Area extends keyof Areas>(locale: Locale, area: Area): Areas[Area] =>
  JSON.parse(readFileSync(join(__dirname, `../locales/${locale}/${area}.json`), 'utf8'));

export const perLocale = <T>(valueOf: (locale: Locale) => T) =>
  Object.fromEntries(LOCALES.map((locale) => [locale, valueOf(locale)])) as Record<Locale, T>;

/** What the widget gallery says of each widget: `matrix_name`, `matrix_description` and so on. */
const galleryTexts = (locale: Locale): Record<string, string> =>
  Object.fromEntries(
    Object.entries(read(locale, 'widgets').kinds).flatMap(([kind, { name, description }]) => [
      [`${kind}_name`, name],
      [`${kind}_description`, description],
    ]),
  );

/** What the system shows on the app's behalf, in the system's language. */
export const NATIVE_TEXTS = perLocale((locale) => {
  const { microphone, calendar } = read(locale, 'permissions');
  return {
    ios: {
      NSMicrophoneUsageDescription: microphone,
      NSCalendarsUsageDescription: calendar,
      NSCalendarsFullAccessUsageDescription: calendar,
    },
    android: galleryTexts(locale),
  };
});

/** An iOS widget with no snapshot yet cannot ask the app what to say. */
export const IOS_WIDGET_TEXTS = perLocale((locale): Record<string, string> => {
  const { title, message } = read(locale, 'widgets').notices.signedOut;
  return { ...galleryTexts(locale), signedOut_title: title, signedOut_message: message };
});
