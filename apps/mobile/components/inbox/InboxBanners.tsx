import CloudOff from '@lucide/icons/icons/cloud-off';
import { useDates } from '../../hooks/useDates';
import { usePro } from '../../hooks/usePro';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { Connection } from '../../services/inbox/connection';
import { Banner } from '../common/Banner';
import { LapsedBanner } from '../pro/LapsedBanner';
import { AccountBanner } from './AccountBanner';
import { oldestFetch } from './FetchStatus';

/** Why the list may be old, or lack an account. */
export function InboxBanners({ connections }: { connections: Connection[] }) {
  const { t } = useTranslation();
  const dates = useDates();
  const online = useAppSelector((state) => state.device.online);
  if (usePro().status !== 'active') return <LapsedBanner />;

  if (!online || connections.some(({ problem }) => problem === 'offline')) {
    const fetchedAt = oldestFetch(connections);
    const message = fetchedAt
      ? t('inbox.offline', { when: dates.moment(fetchedAt) })
      : t('common.errors.offline');
    return <Banner icon={CloudOff} color="muted" message={message} />;
  }
  return connections.map((connection) => <AccountBanner key={connection.id} {...connection} />);
}
