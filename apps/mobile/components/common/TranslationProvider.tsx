import '../../locales/i18n';
import type { TFunction } from 'i18next';
import { useMemo, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one subscriber
import { useTranslation } from 'react-i18next';
import { TranslationContext } from '../../hooks/useTranslation';

type Translate = (key: string, values?: object) => string;

/** A string without values is looked up once per language. */
function remembering(translate: Translate): Translate {
  const known: Record<string, string> = {};
  return (key, values) => (values ? translate(key, values) : (known[key] ??= translate(key)));
}

export function TranslationProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const translation = useMemo(() => ({ t: remembering(t as Translate) as TFunction }), [t]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}
