import { space } from '@fourmost/theme';
import HardDrive from '@lucide/icons/icons/hard-drive';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import { useTransition } from 'react';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';
import { LongList } from '../../components/common/LongList';
import { Screen } from '../../components/common/Screen';
import { FailedEdit } from '../../components/sync/FailedEdit';
import { useSyncState } from '../../components/sync/useSyncState';
import { useHistory } from '../../hooks/useRecords';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { withEngine } from '../../store/engine';

function useSummary() {
  const { t } = useTranslation();
  const { state, ...summary } = useSyncState();
  const isAllWell = state === 'synced';
  if (!useAppSelector(({ sync }) => sync.storageFailed)) return { ...summary, isAllWell };
  return {
    isAllWell: false,
    icon: HardDrive,
    color: 'danger',
    title: t('sync.storage.title'),
    message: `${t('sync.storage.message')}\n\n${isAllWell ? summary.message : summary.title}`,
  } as const;
}

export default function SyncScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isAllWell, ...summary } = useSummary();
  const failures = useAppSelector(({ sync }) => sync.failures);
  const [busy, whileBusy] = useTransition();
  // A task that could not be reopened is still among the finished, and its title with it.
  useHistory(failures.length > 0);

  if (failures.length === 0) {
    const onPress = () => whileBusy(() => dispatch(withEngine((engine) => engine.syncNow())));
    return (
      <Screen title={t('sync.title')}>
        <EmptyState
          {...summary}
          action={{ icon: RefreshCw, label: t('sync.now'), busy, onPress }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('sync.title')} scrolls={false}>
      <LongList
        items={failures}
        headingOf={() => t('sync.failed.heading')}
        renderRow={(failure) => <FailedEdit key={failure.id} failure={failure} />}
        header={
          isAllWell ? null : (
            <RowCard style={styles.summary}>
              <ListRow
                leading={<IconBadge icon={summary.icon} color={summary.color} />}
                title={summary.title}
                subtitle={summary.message}
              />
            </RowCard>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: space.lg } });
