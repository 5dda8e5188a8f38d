import RefreshCw from '@lucide/icons/icons/refresh-cw';
import UserRoundCog from '@lucide/icons/icons/user-round-cog';
import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { ItemList } from '../../components/inbox/ItemList';
import { NoAccounts } from '../../components/inbox/NoAccounts';
import { useConnections } from '../../components/inbox/useConnections';
import { useRefresh } from '../../components/inbox/useRefresh';
import { ProGate } from '../../components/pro/ProGate';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../hooks/useTranslation';

function Inbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCramped } = useLayout();
  const connections = useConnections();
  const { isRefreshing, refresh } = useRefresh();

  if (!connections?.length) {
    return <Screen title={t('inbox.title')}>{connections ? <NoAccounts /> : <Skeleton />}</Screen>;
  }
  return (
    <Screen
      title={t('inbox.title')}
      scrolls={false}
      actions={
        <>
          <IconButton
            icon={RefreshCw}
            color={isRefreshing ? 'border' : 'primary'}
            label={t('inbox.refresh')}
            onPress={refresh}
          />
          {!isCramped && (
            <IconButton
              icon={UserRoundCog}
              label={t('inbox.accounts')}
              onPress={() => navigation.navigate('ConnectedAccounts')}
            />
          )}
        </>
      }
    >
      <ItemList connections={connections} isRefreshing={isRefreshing} onRefresh={refresh} />
    </Screen>
  );
}

export default function InboxScreen() {
  const { t } = useTranslation();
  return (
    <ProGate feature="inbox" title={t('inbox.title')}>
      <Inbox />
    </ProGate>
  );
}
