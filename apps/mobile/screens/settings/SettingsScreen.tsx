import Info from '@lucide/icons/icons/info';
import { useNavigation } from '@react-navigation/native';
import { AssistantSettings } from '../../components/assistant/AssistantSettings';
import { AfterFirstFrame } from '../../components/common/AfterFirstFrame';
import { RowCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { InboxSettings } from '../../components/inbox/InboxSettings';
import { ProSettings } from '../../components/pro/ProSettings';
import { ReminderSettings } from '../../components/reminders/ReminderSettings';
import { AccountSettings } from '../../components/settings/AccountSettings';
import { AppearanceSettings } from '../../components/settings/AppearanceSettings';
import { LeaveSettings } from '../../components/settings/LeaveSettings';
import { LimitSettings } from '../../components/settings/LimitSettings';
import { TransferSettings } from '../../components/transfer/TransferSettings';
import { WidgetSettings } from '../../components/widgets/WidgetSettings';
import { useTranslation } from '../../hooks/useTranslation';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.tabs.settings')} width="form">
      <LimitSettings />
      <AppearanceSettings />
      <AssistantSettings />
      <AfterFirstFrame>
        <InboxSettings />
        <ReminderSettings />
        <WidgetSettings />
        <TransferSettings />
        <ProSettings />
        <AccountSettings />
        <RowCard>
          <ListRow
            icon={Info}
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowCard>
        <LeaveSettings />
      </AfterFirstFrame>
    </Screen>
  );
}
