import { updating } from '@fourmost/core';
import { space } from '@fourmost/theme';
import Keyboard from '@lucide/icons/icons/keyboard';
import Languages from '@lucide/icons/icons/languages';
import Moon from '@lucide/icons/icons/moon';
import Palette from '@lucide/icons/icons/palette';
import Smartphone from '@lucide/icons/icons/smartphone';
import Sun from '@lucide/icons/icons/sun';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useUser } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { SettingsCard } from '../common/SettingsCard';
import { SwitchRow } from '../common/SwitchRow';
import { AccentPicker } from './AccentPicker';
import { ChoiceRow } from './ChoiceRow';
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
  const hasShortcuts = useAppSelector((state) => state.preferences.shortcuts);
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
        <ChoiceRow title={t('settings.theme')} choicesStyle={{ columnGap: space.sm }}>
          {THEMES.map(({ theme, icon }) => (
            <Chip
              key={theme}
              icon={icon}
              label={t(`settings.themes.${theme}`)}
              selected={theme === chosenTheme}
              onPress={() => dispatch(preferencesChanged({ theme }))}
            />
          ))}
        </ChoiceRow>
        <AccentPicker />
        {Platform.OS === 'web' && (
          <SwitchRow
            icon={Keyboard}
            title={t('common.shortcuts')}
            isOn={hasShortcuts}
            onChange={(shortcuts) => dispatch(preferencesChanged({ shortcuts }))}
          />
        )}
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
