import { LOCALES, type Locale } from '@fourmost/core';
import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import english from './en';
import type { Language } from './language';

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  fi: 'Suomi',
  sv: 'Svenska',
  de: 'Deutsch',
  es: 'Español',
};

const LANGUAGES: Record<Locale, () => Promise<{ default: Language }>> = {
  en: async () => ({ default: english }),
  fi: () => import('./fi'),
  sv: () => import('./sv'),
  de: () => import('./de'),
  es: () => import('./es'),
};

setDefaultOptions({ locale: english.dates });
void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english.strings } },
  // React draws every string as text.
  interpolation: { escapeValue: false },
});

export const deviceLocale = (): Locale =>
  getLocales().flatMap(({ languageCode }) => LOCALES.filter((ours) => ours === languageCode))[0] ??
  'en';

let wanted: Locale = 'en';

export async function showLanguage(locale: Locale) {
  wanted = locale;
  const { strings, dates } = (await LANGUAGES[locale]()).default;
  if (wanted !== locale || i18next.language === locale) return;
  setDefaultOptions({ locale: dates });
  i18next.addResourceBundle(locale, 'translation', strings);
  await i18next.changeLanguage(locale);
}
