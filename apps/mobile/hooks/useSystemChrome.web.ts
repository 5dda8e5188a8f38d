import type { Palette, Scheme } from '@fourmost/theme';
import { useEffect } from 'react';
import { useLocale } from './useLanguage';

/** Tells the browser the theme, for its scroll bars and pickers, and the language, for reading aloud. */
export function useSystemChrome({ scheme, colors }: { scheme: Scheme; colors: Palette }) {
  const locale = useLocale();
  useEffect(() => {
    const root = document.documentElement;
    root.lang = locale;
    root.style.colorScheme = scheme;
    root.style.backgroundColor = colors.page;
  }, [colors, locale, scheme]);
}
