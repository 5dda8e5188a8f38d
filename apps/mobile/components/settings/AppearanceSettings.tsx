import { updating } from '@fourmost/core';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { ListRow, OptionRow } from '../common/ListRow';
import { SettingsCard } from '../common/SettingsCard';
import { AccentPicker } from './AccentPicker';
import { LanguageSheet } from './LanguageSheet';

const THEMES = [
  { theme: 'system', icon: Smartphone },
  { theme: 'light', icon: Sun },
  { theme: 'dark', icon: Moon },
] as const;

export function AppearanceSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const save = useSave();
  const user = useUser();
  const chosenTheme = useAppSelector((state) => state.preferences.theme);
  const [isPickingLanguage, setPickingLanguage] = useState(false);

  return (
    <>
      <SettingsCard icon={Palette} title={t('settings.appearance')}>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          value={LANGUAGE_NAMES[user.locale]}
          onPress={() => setPickingLanguage(true)}
        />
        {THEMES.map(({ theme, icon }) => (
          <OptionRow
            key={theme}
            icon={icon}
            title={t(`settings.themes.${theme}`)}
            selected={theme === chosenTheme}
            onPress={() => dispatch(preferencesChanged({ theme }))}
          />
        ))}
        <AccentPicker />
      </SettingsCard>
      {isPickingLanguage && (
        <LanguageSheet
          onPick={(locale) => save({ intents: [updating('user', user.id, { locale })] })}
          onClose={() => setPickingLanguage(false)}
        />
      )}
    </>
  );
}
