import { space } from '@fourmost/theme';
import CloudAlert from '@lucide/icons/icons/cloud-exclamation-point';
import HardDrive from '@lucide/icons/icons/hard-drive';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { View } from '../common/View';
import { UnreadableBanner } from './UnreadableBanner';
import { selectSyncState, useSyncState } from './useSyncState';

/** Most edits are sent sooner than this, and should not make the screen jump. */
const SLOW_MS = 3000;

function useHasLasted(isSo: boolean) {
  const [hasLasted, setLasted] = useState(false);
  if (hasLasted && !isSo) setLasted(false);
  useEffect(() => {
    if (!isSo) return;
    const timer = setTimeout(() => setLasted(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, [isSo]);
  return hasLasted;
}

function SyncChip({ onPress }: { onPress(): void }) {
  const { icon, title } = useSyncState();
  return (
    <View role="status" style={styles.quiet}>
      <Chip icon={icon} color="muted" label={title} onPress={onPress} />
    </View>
  );
}

/** Nothing while all is well, a quiet chip while edits wait, and a banner when the user must act. */
export function SyncIndicator() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useAppSelector(selectSyncState);
  const isSlow = useHasLasted(state === 'sending');
  const count = useAppSelector(({ sync }) => sync.failures.length);
  const storageFailed = useAppSelector(({ sync }) => sync.storageFailed);
  const hasUnreadable = useAppSelector(({ sync }) => sync.hasUnreadable);
  const open = () => navigation.navigate('Sync');

  if (storageFailed) {
    return (
      <Banner icon={HardDrive} color="danger" message={t('sync.storage.title')} onPress={open} />
    );
  }
  if (count > 0) {
    const message = t('sync.failed.count', { count });
    return <Banner icon={CloudAlert} color="danger" message={message} onPress={open} />;
  }
  if (hasUnreadable) return <UnreadableBanner />;
  if (state === 'synced' || (state === 'sending' && !isSlow)) return null;
  return <SyncChip onPress={open} />;
}

// The chip's touch target reaches into the gaps around it.
const styles = StyleSheet.create({ quiet: { alignItems: 'center', marginVertical: -space.sm } });
