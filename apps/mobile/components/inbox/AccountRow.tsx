import Trash from '@lucide/icons/icons/trash';
import Unplug from '@lucide/icons/icons/unplug';
import { useFeedback } from '../../hooks/useFeedback';
import { useLayout } from '../../hooks/useLayout';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { Connection } from '../../services/inbox/connection';
import { openMailboxes } from '../../store/mailboxes';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { permissionsPageOf, PROVIDER_NAMES } from './providers';

export function AccountRow({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const dispatch = useAppDispatch();
  const { confirm, notify } = useFeedback();
  const { isCramped } = useLayout();
  const { provider, accountEmail: account, state } = connection;

  async function disconnect() {
    const isSure = await confirm({
      icon: Unplug,
      color: 'danger',
      title: t('inbox.disconnect.title'),
      message: t(`inbox.disconnect.${provider}`, { account }),
      confirmLabel: t('inbox.disconnect.action'),
    });
    if (!isSure) return;
    const isGrantEnded = await (await dispatch(openMailboxes()))?.disconnect(connection);
    if (isGrantEnded) return notify({ message: t('inbox.disconnect.done', { account }) });
    notify({
      message: t('inbox.disconnect.stillListed', { provider: PROVIDER_NAMES[provider] }),
      action: {
        label: t('inbox.disconnect.manage'),
        onPress: () => openLink(permissionsPageOf(connection)),
      },
    });
  }

  const subtitle = `${PROVIDER_NAMES[provider]} · ${t(`inbox.states.${state}`)}`;
  const label = t('inbox.disconnect.action');
  if (isCramped) {
    return (
      <>
        <ListRow title={account} subtitle={subtitle} />
        <Button variant="text" label={label} about={account} onPress={disconnect} />
      </>
    );
  }
  return (
    <ListRow
      leading={<Avatar name={PROVIDER_NAMES[provider]} />}
      title={account}
      subtitle={subtitle}
      trailing={
        <IconButton
          icon={Trash}
          color="danger"
          label={`${label}, ${account}`}
          onPress={disconnect}
        />
      }
    />
  );
}
