import AtSign from '@lucide/icons/icons/at-sign';
import KeyRound from '@lucide/icons/icons/key-round';
import MonitorSmartphone from '@lucide/icons/icons/monitor-smartphone';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../common/ListRow';
import { SettingsCard } from '../common/SettingsCard';

export function AccountSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsCard icon={ShieldCheck} color="success" title={t('settings.account')}>
      <ListRow icon={AtSign} title={useUser().email} />
      <ListRow
        icon={RefreshCw}
        title={t('sync.title')}
        onPress={() => navigation.navigate('Sync')}
      />
      <ListRow
        icon={KeyRound}
        title={t('settings.password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        icon={MonitorSmartphone}
        title={t('settings.devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
    </SettingsCard>
  );
}
