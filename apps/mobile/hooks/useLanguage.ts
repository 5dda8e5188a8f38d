import { useEffect, useState } from 'react';
import { deviceLocale, showLanguage } from '../locales/i18n';
import { useAppSelector } from './useStore';

export const useLocale = () =>
  useAppSelector((state) => state.preferences.locale) ?? deviceLocale();

/** Keeps the app in the chosen language. True once there is a language to draw in. */
export function useLanguage() {
  const locale = useLocale();
  const [isReady, setReady] = useState(false);
  useEffect(() => void showLanguage(locale).finally(() => setReady(true)), [locale]);
  return isReady;
}
