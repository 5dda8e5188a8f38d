import Inbox from '@lucide/icons/icons/inbox';
import Link from '@lucide/icons/icons/link';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../common/ListRow';
import { SettingsCard } from '../common/SettingsCard';
import { useConnections } from './useConnections';

export function InboxSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = useConnections();
  const hasExpired = connections?.some(({ state }) => state === 'EXPIRED');
  const count = connections && String(connections.length || t('inbox.noAccounts'));
  return (
    <SettingsCard icon={Inbox} color="info" title={t('inbox.title')}>
      <ListRow
        icon={Link}
        title={t('inbox.accounts')}
        value={hasExpired ? t('inbox.states.EXPIRED') : count}
        onPress={() => navigation.navigate('ConnectedAccounts')}
      />
    </SettingsCard>
  );
}
