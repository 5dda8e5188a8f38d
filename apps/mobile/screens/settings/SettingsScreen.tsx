import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ProSettings } from '../../components/pro/ProSettings';
import { AccountSettings } from '../../components/settings/AccountSettings';
import { AppearanceSettings } from '../../components/settings/AppearanceSettings';
import { LeaveSettings } from '../../components/settings/LeaveSettings';
import { LimitSettings } from '../../components/settings/LimitSettings';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.settings')} width="form">
      <LimitSettings />
      <AppearanceSettings />
      <ProSettings />
      <AccountSettings />
      <LeaveSettings />
    </Screen>
  );
}
