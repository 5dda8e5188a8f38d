import { space } from '@fourmost/theme';
import Inbox from '@lucide/icons/icons/inbox';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { usePro } from '../../hooks/usePro';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { Connection } from '../../services/inbox/connection';
import { EmptyState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';

/** The list is only as fresh as its oldest account. */
export const oldestFetch = (connections: Connection[]) =>
  connections.flatMap(({ fetchedAt }) => fetchedAt ?? []).sort()[0];

/** Ends the list with the time of its fetch, or stands in for it before the first. */
export function FetchStatus({ connections }: { connections: Connection[] }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { status } = usePro();
  const online = useAppSelector((state) => state.device.online);
  const fetchedAt = oldestFetch(connections);

  if (fetchedAt) {
    return (
      <Text variant="caption" color="muted" centered style={styles.time}>
        {t('inbox.updated', { when: dates.moment(fetchedAt) })}
      </Text>
    );
  }
  const isAwaited = connections.some(({ state, problem }) => state === 'CONNECTED' && !problem);
  if (isAwaited && online && status === 'active') return <Skeleton />;
  return (
    <EmptyState
      icon={Inbox}
      color="muted"
      title={t('inbox.unfetched.title')}
      message={t('inbox.unfetched.message')}
    />
  );
}

const styles = StyleSheet.create({ time: { paddingTop: space.lg } });
