import { LOCALES, type Locale } from '@fourmost/core';
import { useLocale } from '../../hooks/useLanguage';
import { useTranslation } from '../../hooks/useTranslation';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { RowCard } from '../common/Card';
import { OptionRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

export function LanguageSheet({
  onPick,
  onClose,
}: {
  onPick(locale: Locale): void;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const current = useLocale();
  function pick(locale: Locale) {
    onClose();
    onPick(locale);
  }
  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <RowCard role="radiogroup" aria-label={t('settings.language')}>
        {LOCALES.map((locale) => (
          <OptionRow
            key={locale}
            title={LANGUAGE_NAMES[locale]}
            selected={locale === current}
            onPress={() => pick(locale)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
