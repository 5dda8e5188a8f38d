import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { AccountBanner } from '../../components/inbox/AccountBanner';
import { AccountRow } from '../../components/inbox/AccountRow';
import { ConnectFlow } from '../../components/inbox/ConnectFlow';
import { DeviceCalendarCard } from '../../components/inbox/DeviceCalendarCard';
import { NoAccounts } from '../../components/inbox/NoAccounts';
import { useConnections } from '../../components/inbox/useConnections';
import { LapsedBanner } from '../../components/pro/LapsedBanner';
import { ProGate } from '../../components/pro/ProGate';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';

function ConnectedAccounts() {
  const { t } = useTranslation();
  const connections = useConnections();
  const { deviceCalendar } = useServices().inbox;
  const title = t('inbox.accounts');

  if (!connections?.length) {
    return <Screen title={title}>{connections ? <NoAccounts /> : <Skeleton />}</Screen>;
  }
  return (
    <Screen
      title={title}
      width="form"
      footer={<ConnectFlow>{(button) => <Button {...button} />}</ConnectFlow>}
    >
      <LapsedBanner />
      {connections.map((connection) => (
        <AccountBanner key={connection.id} {...connection} />
      ))}
      <RowCard>
        {connections.map((connection) => (
          <AccountRow key={connection.id} connection={connection} />
        ))}
      </RowCard>
      {deviceCalendar && <DeviceCalendarCard calendar={deviceCalendar} />}
      <Text variant="caption" color="muted">
        {t('inbox.privacy')} {t('inbox.perDevice')}
      </Text>
    </Screen>
  );
}

export default function ConnectedAccountsScreen() {
  const { t } = useTranslation();
  return (
    <ProGate feature="inbox" title={t('inbox.accounts')}>
      <ConnectedAccounts />
    </ProGate>
  );
}
